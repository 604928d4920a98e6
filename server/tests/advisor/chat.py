"""Helpers for tests that talk to the advisor."""

import json
from uuid import uuid4

import httpx
from sqlalchemy import select

from dev.stand_ins.language_model import (
    LanguageModelScript,
    build_completion,
    create_language_model_stand_in,
)
from markwell.database import db
from markwell.integrations.language_model import LanguageModelSettings, build_language_model
from markwell.reviews.models import Review
from tests.results.reports import get_past_date, store_values


class Chat:
    """One member's socket and conversation."""

    def __init__(self, member):
        self.member = member
        self.socket = member.connect_socket()
        self.conversation_id = str(uuid4())

    def send_message(self, text, **fields):
        """Return the acknowledgement."""
        payload = {"clientId": str(uuid4()), "conversationId": self.conversation_id, "text": text}
        return self.socket.emit("message:send", payload | fields, callback=True)

    def ask_question(self, text, **fields):
        return self.send_message(text, **fields)["answer"]

    def take_events(self):
        """Return the (name, payload) pairs received since the last call."""
        return [(event["name"], event["args"][0]) for event in self.socket.get_received()]

    def list_messages(self):
        """Return the stored messages, oldest first."""
        page = self.member.get(f"/advisor/conversations/{self.conversation_id}/messages").json
        return page["items"][::-1]

    def list_reviews(self):
        with self.member.application.app_context():
            statement = select(Review).filter_by(user_id=self.member.user_id)
            return db.session.scalars(statement.order_by(Review.created_at)).all()


def store_falling_ferritin(member):
    store_values(member, "ferritin", {get_past_date(200): 41, get_past_date(20): 12})


def install_language_model(services):
    """Point `services` at the stand-in, and return its script."""
    script = LanguageModelScript()
    http = httpx.Client(transport=httpx.WSGITransport(create_language_model_stand_in(script)))
    settings = LanguageModelSettings(base_url="http://model.test/v1")
    services.language_model = build_language_model(settings, http)
    return script


def build_model_reply(answer, **fields):
    defaults = {"reasoning": [], "citations": [], "needs_clinician": False, "is_emergency": False}
    return build_completion(json.dumps({"answer": answer, **defaults, **fields}))


def get_event_names(chat):
    return [name for name, _payload in chat.take_events()]
