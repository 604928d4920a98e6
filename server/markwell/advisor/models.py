"""Conversations, their messages, and what the advisor remembers."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from markwell.database import CreatedAt, Model, PrimaryKey, UserId


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    PENDING = "pending"
    COMPLETE = "complete"
    URGENT = "urgent"
    FAILED = "failed"


class ReviewStatus(StrEnum):
    NONE = "none"
    HELD = "held"
    APPROVED = "approved"
    EDITED = "edited"
    REJECTED = "rejected"


class Generator(StrEnum):
    BUILT_IN = "built_in"
    LANGUAGE_MODEL = "language_model"
    CLINICIAN = "clinician"


class Conversation(Model):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    title: Mapped[str]
    started_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]


class Message(Model):
    """Contains only what the member may see. A held or rejected answer has no generated text."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id", "role"),
        Index(None, "conversation_id", "created_at"),
        Index(None, "user_id", "created_at"),
        Index("ix_messages_pending", "created_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # A question and its answer share the id that the app gave the question.
    client_id: Mapped[UUID]
    role: Mapped[MessageRole]
    text: Mapped[str] = mapped_column(default="")
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.COMPLETE)
    created_at: Mapped[CreatedAt]

    marker_code: Mapped[str | None]
    asks_clinician: Mapped[bool] = mapped_column(default=False)

    reasoning: Mapped[str] = mapped_column(default="")
    citations: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    review_status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.NONE)
    generator: Mapped[Generator | None]
    offers_clinician: Mapped[bool] = mapped_column(default=False)
    suggested_questions: Mapped[list[str]] = mapped_column(default=list)
    clinician_note: Mapped[str | None]


class MemoryFact(Model):
    __tablename__ = "memory_facts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    fact: Mapped[str]
    source_message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]


class FactFingerprint(Model):
    """The hash of every fact ever saved. It outlives the fact, so a deleted one stays deleted."""

    __tablename__ = "fact_fingerprints"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    fingerprint: Mapped[str] = mapped_column(primary_key=True)
