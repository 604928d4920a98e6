"""Converts between steps and drafts. The first line of a draft's text is the step's title."""

from markwell.next_steps.models import NextStep, StepState
from markwell.next_steps.planning import PlannedStep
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
