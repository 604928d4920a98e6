"""The baseline panel, the add-on panels and their store product ids."""

from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict

from markwell.data_files import read_yaml_file
from markwell.profiles.choices import Area, Depth, SexAtBirth

MEMBERSHIP_PRODUCT_ID = "markwell.membership.annual"
BASELINE_PANEL_ID = "baseline"
PANELS_PATH = Path(__file__).parent / "data" / "panels.yaml"

PreparationNote = Literal["biotin", "cycle_day", "early_morning", "no_hard_exercise"]


class Panel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    id: str
    name: str
    summary: str
    marker_codes: tuple[str, ...]
    fasting_hours: int = 0
    preparation_notes: tuple[PreparationNote, ...] = ()
    # The lowest depth at which each area suggests the add-on. The first area is the main one.
    suggested_from: dict[Area, Depth] = {}
    suggested_sex: SexAtBirth | None = None

    @property
    def product_id(self) -> str:
        if self.id == BASELINE_PANEL_ID:
            return MEMBERSHIP_PRODUCT_ID
        return f"markwell.addon.{self.id}"

    def find_suggesting_area(
        self, depths_by_area: Mapping[Area, Depth], sex: SexAtBirth | None
    ) -> Area | None:
        """Return the first enabled focus area whose depth reaches this add-on's minimum."""
        if self.suggested_sex not in (None, sex):
            return None
        depths = list(Depth)
        for area, minimum_depth in self.suggested_from.items():
            if depths_by_area.get(area) in depths[depths.index(minimum_depth) :]:
                return area
        return None


@cache
def get_panels_by_id() -> dict[str, Panel]:
    """Return every panel in display order, the baseline first."""
    entries = read_yaml_file(PANELS_PATH)
    return {entry["id"]: Panel.model_validate(entry) for entry in entries}


def list_add_ons() -> list[Panel]:
    return [panel for panel in get_panels_by_id().values() if panel.id != BASELINE_PANEL_ID]


def find_panel_by_product_id(product_id: str) -> Panel | None:
    panels = get_panels_by_id().values()
    return next((panel for panel in panels if panel.product_id == product_id), None)
