"""The rows and columns of each table that an export contains."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, Text, case, cast, func, inspect, select, true

from markwell.advisor.models import Conversation, MemoryFact, Message
from markwell.auth.models import Identity, User, UserSession
from markwell.check_ins.models import CheckIn, KeychainCode
from markwell.database import Model
from markwell.exports.models import Export
from markwell.logs.models import LogEntry
from markwell.meal_plans.models import IS_RELEASED_PLAN, MealPlan
from markwell.memberships.models import Membership, Purchase
from markwell.next_steps.models import IS_VISIBLE_STEP, NextStep
from markwell.notifications.models import MutedPushTopic, Notification
from markwell.orders.models import LabOrder, Redemption
from markwell.profiles.models import FocusArea, Profile
from markwell.results.models import LabReport, Result
from markwell.reviews.models import Review
from markwell.vitality.models import VitalityScore
from markwell.wearables.models import DailyMetric, WearableLink


@dataclass(frozen=True)
class Dataset:
    """One table's JSON and CSV files. Rows are sorted by `sort_column`, then by primary key."""

    name: str
    model: type[Model]
    columns: list[ColumnElement[Any]]
    sort_column: str | None = None
    condition: ColumnElement[bool] | None = None

    def build_statement(self, user_id: UUID) -> Select[*tuple[Any, ...]]:
        mapper = inspect(self.model)
        owner_column = mapper.columns["id" if self.model is User else "user_id"]
        sort_columns = [mapper.columns[self.sort_column]] if self.sort_column else []
        return (
            select(*self.columns)
            .where(owner_column == user_id, true() if self.condition is None else self.condition)
            .order_by(*sort_columns, *mapper.primary_key)
        )


def _define_dataset(
    name: str,
    model: type[Model],
    sort_column: str | None = None,
    *,
    first: tuple[str, ...] = (),
    omit: tuple[str, ...] = (),
    add: tuple[ColumnElement[Any], ...] = (),
    condition: ColumnElement[bool] | None = None,
) -> Dataset:
    """Select the columns `first`, the other columns except `user_id` and `omit`, and `add`."""
    table_columns = model.__table__.columns
    keys = dict.fromkeys([*first, *table_columns.keys()])
    columns = [table_columns[key] for key in keys if key not in (*omit, "user_id")]
    return Dataset(name, model, [*columns, *add], sort_column, condition)


_REPORT_DATE = func.coalesce(
    select(func.min(Result.collected_on)).where(Result.report_id == LabReport.id).scalar_subquery(),
    cast(LabReport.created_at, Date),
)
# Paths inside the archive, which replace the storage paths. Null for a row without a file.
REPORT_FILE = case(
    (
        LabReport.pdf_path.is_not(None),
        func.format("reports/%s-lab-%s.pdf", _REPORT_DATE, LabReport.id, type_=Text),
    )
).label("pdf_file")
PHOTO_FILE = case(
    (
        LogEntry.photo_path.is_not(None),
        func.format("photos/%s-%s.jpg", cast(LogEntry.at, Date), LogEntry.id, type_=Text),
    )
).label("photo_file")

# A review holds drafts and internal notes, so its columns are listed instead of omitted.
_CLINICIAN_NOTES = Dataset(
    "clinician_notes",
    Review,
    [
        Review.item_type.label("item_type"),
        Review.item_id.label("item_id"),
        case((Review.is_note_for_member, Review.note)).label("note"),
        Review.follow_up_reply.label("reply"),
        Review.decided_at.label("decided_at"),
    ],
    "decided_at",
    Review.is_note_for_member | Review.follow_up_reply.is_not(None),
)

DATASETS = (
    _define_dataset("account", User, omit=("deleted_at",)),
    _define_dataset("sign_in_methods", Identity, omit=("encrypted_refresh_token",)),
    _define_dataset("sessions", UserSession, "created_at", omit=("id",)),
    _define_dataset("profile", Profile),
    _define_dataset("focus_areas", FocusArea),
    _define_dataset("membership", Membership),
    # A store's transaction id can equal its purchase token.
    _define_dataset(
        "purchases", Purchase, "created_at", omit=("store_reference", "transaction_id")
    ),
    _define_dataset("orders", LabOrder, "created_at", omit=("needs_lab_cancellation",)),
    _define_dataset("order_purchases", Redemption),
    _define_dataset(
        "lab_reports",
        LabReport,
        "created_at",
        omit=("content_hash", "pdf_path"),
        add=(REPORT_FILE,),
    ),
    _define_dataset(
        "results",
        Result,
        "collected_on",
        first=("collected_on", "name", "raw_value", "raw_unit", "flag"),
    ),
    _define_dataset("vitality_scores", VitalityScore),
    _define_dataset("conversations", Conversation, "started_at"),
    _define_dataset("messages", Message, "created_at"),
    _define_dataset("memory_facts", MemoryFact, "created_at"),
    _CLINICIAN_NOTES,
    _define_dataset(
        "next_steps",
        NextStep,
        "created_at",
        # After a clinician's edit, these two still identify the draft.
        omit=("template_key", "content_hash"),
        condition=IS_VISIBLE_STEP,
    ),
    _define_dataset("meal_plans", MealPlan, "created_at", condition=IS_RELEASED_PLAN),
    _define_dataset("logs", LogEntry, "at", omit=("photo_id", "photo_path"), add=(PHOTO_FILE,)),
    _define_dataset("check_ins", CheckIn, "date"),
    _define_dataset("keychain_codes", KeychainCode, omit=("id",)),
    _define_dataset("wearable_links", WearableLink, "linked_at", omit=("encrypted_tokens",)),
    _define_dataset("wearable_days", DailyMetric),
    _define_dataset("notifications", Notification, "created_at"),
    _define_dataset("muted_notification_topics", MutedPushTopic),
    _define_dataset("exports", Export, "created_at", omit=("attempt_count", "next_attempt_at")),
)
