"""The bundled knowledge base in `data/`, parsed once per process."""

from collections.abc import Mapping
from dataclasses import field
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict
from pydantic.dataclasses import dataclass

from markwell.advisor.context import MarkerResult, SignalKind
from markwell.data_files import read_yaml_file
from markwell.results.flags import Flag

DATA_DIRECTORY = Path(__file__).parent / "data"

Direction = Literal["low", "high", "any"]


class TopicKind(StrEnum):
    """Each value names a file in `data/topics/`. Earlier kinds win a tie between matches."""

    SYMPTOM = "symptom"
    APP = "app"
    IMPROVEMENT = "improvement"
    GENERAL = "general"
    MEDICATION = "medication"


class Entry(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Indication(Entry):
    """`text` applies when the marker has `flag`, and `otherwise` when it does not."""

    marker_code: str
    flag: Flag
    text: str
    otherwise: str

    def is_met(self, results: Mapping[str, MarkerResult]) -> bool:
        return self.marker_code in results and results[self.marker_code].flag is self.flag


# Slots, because each worker holds hundreds of topics.
@dataclass(frozen=True, slots=True, kw_only=True, config=ConfigDict(extra="forbid"))
class Topic:
    id: str
    kind: TopicKind
    title: str
    # A keyword is a phrase, or phrases joined by "+" (all, in any order) and "|" (any).
    keywords: tuple[str, ...]
    is_broad: bool = False
    # Kept even when the member mentions it only as background, as in "I'm pregnant."
    is_always_relevant: bool = False
    # A marker that the question names is answered instead.
    yields_to_markers: bool = False
    uses_flagged_results: bool = False
    uses_bmi: bool = False
    markers: dict[str, Direction] = field(default_factory=dict)
    related_markers: tuple[str, ...] = ()
    signals: tuple[SignalKind, ...] = ()
    summary: str
    foods: tuple[str, ...] = ()
    tips: tuple[str, ...] = ()
    detail: str = ""
    # How much a flagged result matters.
    concern: str = ""
    # The level that mainstream guidance aims for.
    target: str = ""
    retest: str = ""
    seek_care: str = ""
    indication: Indication | None = None
    # Keyed by the id of the medication topic that the member already takes.
    interactions: dict[str, str] = field(default_factory=dict)

    @property
    def marker_codes(self) -> tuple[str, ...]:
        return (*self.markers, *self.related_markers)


def read_data_file(name: str) -> Any:
    return read_yaml_file(DATA_DIRECTORY / f"{name}.yaml")


@cache
def load_topics() -> dict[str, Topic]:
    """Return every topic by its id."""
    return {
        fields["id"]: Topic(kind=kind, **fields)
        for kind in TopicKind
        for fields in read_data_file(f"topics/{kind}")
    }


def matches_direction(result: MarkerResult, directions: Mapping[str, Direction]) -> bool:
    """Return whether `result` is flagged in the direction that `directions` gives its marker."""
    return result.is_flagged and directions.get(result.marker_code) in (result.flag, "any")


def find_improvement_topic(result: MarkerResult) -> Topic | None:
    """Return the topic that says how to bring a flagged `result` into range."""
    topics = (topic for topic in load_topics().values() if topic.kind is TopicKind.IMPROVEMENT)
    return next((topic for topic in topics if matches_direction(result, topic.markers)), None)
