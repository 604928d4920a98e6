from unittest.mock import Mock

import pytest
from sqlalchemy.exc import SQLAlchemyError

from markwell.advisor import service
from markwell.safety import emergency
from markwell.safety.emergency_kinds import URGENT_MESSAGE
from tests.check_ins.test_check_ins import count_notifications, save_check_in

TEXT = "I feel strange"


@pytest.fixture(autouse=True)
def failing_detection(monkeypatch):
    monkeypatch.setattr(emergency, "assess_message", Mock(side_effect=ValueError(TEXT)))


def test_message_is_stored_with_the_urgent_text(chat):
    chat.send_message(TEXT)

    assert [message["text"] for message in chat.list_messages()] == [TEXT, URGENT_MESSAGE]


def test_message_alerts_a_clinician(chat):
    chat.send_message(TEXT)

    assert [review.item_type for review in chat.list_reviews()] == ["urgent_message"]


def test_message_during_an_outage_gets_the_urgent_text(chat, monkeypatch):
    monkeypatch.setattr(service, "send_message", Mock(side_effect=SQLAlchemyError))

    assert chat.send_message(TEXT)["error"]["details"]["urgentText"] == URGENT_MESSAGE


def test_check_in_is_stored_with_the_urgent_text(member):
    save_check_in(member, symptoms=[TEXT])

    [item] = member.get("/checkins").json["items"]
    assert (item["symptoms"], item["urgentMessage"]) == ([TEXT], URGENT_MESSAGE)


def test_check_in_alerts_a_clinician(member, clinician):
    save_check_in(member, symptoms=[TEXT])

    assert count_notifications(clinician) == 1


def test_log_has_only_the_exception_type(caplog):
    emergency.detect_emergency(TEXT)

    assert "ValueError" in caplog.text
    assert TEXT not in caplog.text
