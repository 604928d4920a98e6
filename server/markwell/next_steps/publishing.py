"""Converts between steps and drafts. The first line of a draft's text is the step's title."""

from collections.abc import Iterable
from uuid import UUID

from markwell.next_steps.models import NextStep, StepState
from markwell.next_steps.planning import PlannedStep
from markwell.profiles.models import Profile
from markwell.results.history import get_results_by_id
from markwell.reviews.drafts import Citation, Draft


def build_draft(planned: PlannedStep) -> Draft:
    result = planned.result
    citation = Citation(
        kind="result",
        record_id=result.id,
        subject=str(result.marker_code),
        label=result.name,
        value=result.value_text,
        unit=result.unit,
        measured_on=result.collected_on,
        flag=result.flag.value if result.flag else None,
    )
    return Draft(text=f"{planned.title}\n{planned.text}", citations=[citation])


def publish_step(step: NextStep, draft: Draft) -> None:
    """Make `draft` visible. Call only after the review gate or a clinician has released it."""
    title, _, text = draft.text.partition("\n")
    step.title, step.text = title.strip(), text.strip()
    step.citation = draft.citations[0].model_dump(mode="json")
    step.state = StepState.RELEASED


def convert_citations(profile: Profile, steps: Iterable[NextStep]) -> None:
    """Restate each step's cited value in the member's current lab units."""
    cited_steps = [
        (step, step.citation, UUID(step.citation["recordId"])) for step in steps if step.citation
    ]
    result_ids = [result_id for _, _, result_id in cited_steps]
    results = get_results_by_id(profile.user_id, result_ids, profile.lab_unit_system)
    for step, citation, result_id in cited_steps:
        if result := results.get(result_id):
            step.citation = citation | {"value": result.value_text, "unit": result.unit}
