"""Decides which incoming results are new, which are repeats and which supersede stored ones."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from datetime import date
from uuid import UUID

from markwell.results.observations import Observation, ResultStatus

_REVISION_STATUSES = (ResultStatus.CORRECTED, ResultStatus.CANCELLED)
# (incoming, stored): the incoming version is older, and was delivered out of order.
_OUTDATED_STATUS_PAIRS = {
    (ResultStatus.PRELIMINARY, ResultStatus.FINAL),
    (ResultStatus.PRELIMINARY, ResultStatus.CORRECTED),
    (ResultStatus.FINAL, ResultStatus.CORRECTED),
}


@dataclass(slots=True, eq=False)
class ResultVersion:
    """A stored or incoming result, with the fields that identify a repeat or a correction."""

    id: UUID
    observation: Observation
    marker_code: str | None
    converted_value: float | None
    lab_name: str | None
    is_from_lab: bool
    superseded_by_id: UUID | None = None

    @property
    def analyte_key(self) -> tuple[str | None, ...]:
        if self.marker_code is not None:
            return (self.marker_code,)
        return (self.observation.name.casefold(), self.observation.specimen)


@dataclass(slots=True)
class Reconciliation:
    # Incoming versions to insert. One that arrived after its correction is already superseded.
    added: list[ResultVersion] = field(default_factory=list)
    # Stored versions whose superseded_by_id was set.
    superseded: list[ResultVersion] = field(default_factory=list)
    # Stored versions that the incoming report repeats.
    repeated: list[ResultVersion] = field(default_factory=list)


def reconcile_results(
    stored: Iterable[ResultVersion], incoming: Iterable[ResultVersion]
) -> Reconciliation:
    """Apply `incoming` to `stored` in order, setting superseded_by_id on replaced versions."""
    versions_by_key: defaultdict[object, list[ResultVersion]] = defaultdict(list)
    stored_ids = set()
    for version in stored:
        stored_ids.add(version.id)
        for key in _list_lookup_keys(version):
            versions_by_key[key].append(version)

    outcome = Reconciliation()
    for version in incoming:
        keys = _list_lookup_keys(version)
        peers = list(dict.fromkeys(peer for key in keys for peer in versions_by_key[key]))
        if original := next((peer for peer in peers if _is_repeat(version, peer)), None):
            if original.id in stored_ids:
                outcome.repeated.append(original)
            continue
        replaced = _link_versions(version, [p for p in peers if p.superseded_by_id is None])
        if version.observation.status is ResultStatus.CANCELLED and not replaced:
            continue
        outcome.added.append(version)
        outcome.superseded.extend(peer for peer in replaced if peer.id in stored_ids)
        for key in keys:
            versions_by_key[key].append(version)
    return outcome


def _list_lookup_keys(version: ResultVersion) -> list[object]:
    observation = version.observation
    keys: list[object] = [(version.analyte_key, observation.collected_on)]
    if observation.identifier:
        keys.append((version.analyte_key, observation.identifier))
    return keys


def _is_repeat(incoming: ResultVersion, peer: ResultVersion) -> bool:
    status = incoming.observation.status
    # A correction can restore an earlier value, so it repeats only the current version.
    if status is ResultStatus.CORRECTED and peer.superseded_by_id is not None:
        return False
    if not _is_same_measurement(incoming, peer):
        return False
    if not incoming.is_from_lab:
        return status is not ResultStatus.CANCELLED
    return peer.is_from_lab and incoming.observation == replace(
        peer.observation, identifier=incoming.observation.identifier
    )


def _link_versions(incoming: ResultVersion, current: list[ResultVersion]) -> list[ResultVersion]:
    """Set superseded_by_id between `incoming` and `current`. Return the versions it replaces."""
    status = incoming.observation.status
    # The lab's delivery is authoritative over the member's copy of the same value.
    replaced = [
        peer
        for peer in current
        if incoming.is_from_lab and not peer.is_from_lab and _is_same_measurement(incoming, peer)
    ]
    if predecessor := _find_predecessor(incoming, current):
        predecessor_status = predecessor.observation.status
        if status in _REVISION_STATUSES or predecessor_status is ResultStatus.PRELIMINARY:
            replaced.append(predecessor)
        elif (status, predecessor_status) in _OUTDATED_STATUS_PAIRS:
            incoming.superseded_by_id = predecessor.id
    for peer in replaced:
        peer.superseded_by_id = incoming.id
    return replaced


def _find_predecessor(
    incoming: ResultVersion, current: list[ResultVersion]
) -> ResultVersion | None:
    observation = incoming.observation
    same_lab = [
        peer
        for peer in current
        if (peer.is_from_lab, peer.lab_name) == (incoming.is_from_lab, incoming.lab_name)
    ]
    same_identifier = [p for p in same_lab if p.observation.identifier == observation.identifier]
    same_collection = [p for p in same_lab if _is_same_collection(observation, p.observation)]
    candidates = [peer for peer in same_identifier if peer in same_collection]
    # Some labs reuse or regenerate identifiers, so only a correction matches on one key alone.
    if not candidates and observation.status is ResultStatus.CORRECTED:
        candidates = same_collection or same_identifier
    return max(candidates, key=lambda peer: peer.observation.collected_on or date.min, default=None)


def _is_same_collection(first: Observation, second: Observation) -> bool:
    return first.collected_on == second.collected_on and (
        None in (first.collected_at, second.collected_at)
        or first.collected_at == second.collected_at
    )


def _is_same_measurement(first: ResultVersion, second: ResultVersion) -> bool:
    left, right = first.observation, second.observation
    if not _is_same_collection(left, right) or left.comparator != right.comparator:
        return False
    if first.converted_value is not None and second.converted_value is not None:
        return math.isclose(first.converted_value, second.converted_value, rel_tol=1e-6)
    return (left.value, left.text_value, left.raw_unit) == (
        right.value,
        right.text_value,
        right.raw_unit,
    )
