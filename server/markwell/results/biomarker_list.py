"""The catalogue as the app searches it, for manual entry and the results filter."""

from functools import cache

from markwell.biomarkers.catalogue import list_biomarkers
from markwell.biomarkers.definitions import Biomarker
from markwell.biomarkers.units import format_unit, list_entry_units
from markwell.profiles.choices import LabUnitSystem
from markwell.results.display import get_marker_scale
from markwell.results.schemas import BiomarkerItem, BiomarkerList, EntryUnit


@cache
def build_biomarker_list(unit_system: LabUnitSystem) -> BiomarkerList:
    return BiomarkerList(items=[_build_item(marker, unit_system) for marker in list_biomarkers()])


def _build_item(biomarker: Biomarker, unit_system: LabUnitSystem) -> BiomarkerItem:
    display_label = get_marker_scale(biomarker.code, unit_system).unit_label
    units = sorted(list_entry_units(biomarker), key=lambda unit: format_unit(unit) != display_label)
    return BiomarkerItem(
        code=biomarker.code,
        name=biomarker.short_name,
        full_name=biomarker.name,
        system_name=biomarker.system.name,
        search_terms=[*biomarker.aliases, *biomarker.search_terms],
        units=[EntryUnit(code=unit, label=format_unit(unit)) for unit in units],
    )
