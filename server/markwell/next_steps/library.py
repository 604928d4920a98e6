"""The bundled step templates and the foods that they may name."""

from enum import StrEnum
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from markwell.data_files import read_yaml_file
from markwell.next_steps.models import StepCategory
from markwell.profiles.choices import Area

DATA_DIRECTORY = Path(__file__).parent / "data"
ANY_MARKER = "*"


class Finding(StrEnum):
    """What a marker's latest result shows. `RISING` and `FALLING` are still in range."""

    CRITICAL = "critical"
    LOW = "low"
    HIGH = "high"
    RISING = "rising"
    FALLING = "falling"
    IMPROVED = "improved"
    NORMAL = "normal"


class Trait(StrEnum):
    PREGNANT = "pregnant"
    POSTPARTUM = "postpartum"
    TRYING = "trying"
    SMOKER = "smoker"
    DRINKER = "drinker"
    KIDNEY_DISEASE = "kidney_disease"
    HEART_DISEASE = "heart_disease"
    TREATED_THYROID = "treated_thyroid"
    AMPLE_IRON_STORES = "ample_iron_stores"


class _Definition(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class StepTemplate(_Definition):
    """`title` and `text` may use {marker}, {retest_time} and the keys of `foods`."""

    key: str
    category: StepCategory
    title: str
    text: str
    foods: dict[str, list[str]] = {}
    only_for: frozenset[Trait] = frozenset()
    not_for: frozenset[Trait] = frozenset()


class Topic(_Definition):
    """Cites the first marker in `triggers` that has the finding. `steps` is ordered by value."""

    key: str
    priority: int
    triggers: dict[Finding, list[str]]
    areas: frozenset[Area] = frozenset()
    requires_focus: bool = False
    not_for: frozenset[Trait] = frozenset()
    retest_months: int = 3
    steps: list[StepTemplate]


@cache
def list_topics() -> tuple[Topic, ...]:
    return tuple(map(Topic.model_validate, read_yaml_file(DATA_DIRECTORY / "topics.yaml")))


@cache
def get_tags_by_food() -> dict[str, list[str]]:
    return dict(read_yaml_file(DATA_DIRECTORY / "foods.yaml"))
