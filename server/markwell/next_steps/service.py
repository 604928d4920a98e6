"""Reading a member's steps and changing their state."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, update

from markwell.clock import get_utc_now
from markwell.database import db, read_rows
from markwell.errors import ApiError, NotFoundError
from markwell.next_steps.models import (
    IS_CURRENT_STEP,
    IS_OPEN_STEP,
    IS_VISIBLE_STEP,
    NextStep,
    StepGenerationRequest,
    StepState,
)
from markwell.next_steps.schemas import (
    HomeNextSteps,
    NextStepItem,
    NextStepList,
    StepHistoryPage,
    StepHistoryQuery,
)
from markwell.pagination import fetch_page
from markwell.results.models import Result
from markwell.reviews.member_notes import list_rejection_notes
from markwell.reviews.models import ReviewItemType

_SELECT_ITEMS = select(*(getattr(NextStep, field) for field in NextStepItem.model_fields))
_SELECT_OPEN_ITEMS = _SELECT_ITEMS.where(
    NextStep.user_id == bindparam("user_id"), IS_OPEN_STEP
).order_by(NextStep.priority.desc(), NextStep.template_key)


def list_next_steps(user_id: UUID) -> NextStepList:
    is_held = (NextStep.user_id == user_id) & (NextStep.state == StepState.HELD) & IS_CURRENT_STEP
    held_count, is_blocked, has_results = db.session.execute(
        select(
            select(func.count()).where(is_held).scalar_subquery(),
            select(StepGenerationRequest.is_blocked).filter_by(user_id=user_id).scalar_subquery(),
            exists().where(Result.user_id == user_id),
        )
    ).one()
    if is_blocked is None:
        status = "ready" if has_results else "no_results"
    else:
        status = "blocked" if is_blocked else "preparing"
    return NextStepList(
        items=_list_open_steps(user_id),
        held_count=held_count,
        status=status,
        follow_ups=list_rejection_notes(user_id, ReviewItemType.NEXT_STEP),
    )


def get_home_next_steps(user_id: UUID) -> HomeNextSteps:
    steps = _list_open_steps(user_id)
    unread_steps = [step for step in steps if step.read_at is None]
    return HomeNextSteps(unread=unread_steps, open_count=len(steps))


def list_step_history(user_id: UUID, query: StepHistoryQuery) -> StepHistoryPage:
    statement = _SELECT_ITEMS.filter_by(user_id=user_id, state=StepState(query.state))
    rows, next_cursor = fetch_page(statement, query, NextStep.state_changed_at, NextStep.id)
    return StepHistoryPage(items=rows, next_cursor=next_cursor)


def set_step_state(user_id: UUID, step_id: UUID, state: StepState) -> NextStepItem:
    statement = select(NextStep).filter_by(id=step_id, user_id=user_id).where(IS_VISIBLE_STEP)
    step = db.session.scalar(statement.with_for_update())
    if step is None:
        raise NotFoundError("next step")
    if state is StepState.RELEASED and step.superseded_at is not None:
        raise ApiError(409, "step_superseded", "A superseded step cannot be reopened.")
    if step.state is not state:
        step.state, step.state_changed_at = state, get_utc_now()
    step.read_at = step.read_at or get_utc_now()
    db.session.commit()
    return NextStepItem.model_validate(step)


def mark_steps_read(user_id: UUID, step_ids: list[UUID]) -> None:
    db.session.execute(
        update(NextStep)
        .filter_by(user_id=user_id, read_at=None)
        .where(NextStep.id.in_(step_ids), IS_VISIBLE_STEP)
        .values(read_at=get_utc_now())
    )
    db.session.commit()


def _list_open_steps(user_id: UUID) -> list[NextStepItem]:
    rows = read_rows(_SELECT_OPEN_ITEMS, user_id=user_id)
    return [NextStepItem.model_validate(row._asdict()) for row in rows]
