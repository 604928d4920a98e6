from unittest.mock import Mock

import pytest
from sqlalchemy.exc import SQLAlchemyError

from markwell.advisor import answering, events, service
from markwell.advisor.emergency_follow_ups import REMINDER_TEXT
from markwell.safety.emergency import Screening
from markwell.safety.emergency_kinds import PHYSICAL_WARNING, URGENT_MESSAGE
from tests.advisor.chat import Chat, get_event_names
from tests.results.reports import get_past_date, store_values

EMERGENCY_TEXT = "I have crushing chest pain and my left arm is numb"


@pytest.mark.parametrize("scenario", ["active", "lapsed", "new"])
def test_emergency_gets_the_fixed_text_and_an_alert_in_every_status(create_user, scenario):
    chat = Chat(create_user(scenario))

    answer = chat.ask_question(EMERGENCY_TEXT)

    assert (answer["status"], answer["text"]) == ("urgent", URGENT_MESSAGE)
    assert get_event_names(chat) == ["message:done"]
    assert [review.item_type for review in chat.list_reviews()] == ["urgent_message"]


@pytest.mark.parametrize("text", ["What should I do?", "Could I just lie down for a while?"])
def test_follow_up_to_an_emergency_repeats_the_fixed_text(chat, text):
    chat.ask_question(EMERGENCY_TEXT)

    assert chat.ask_question(text)["text"] == URGENT_MESSAGE


def test_new_subject_after_an_emergency_is_answered(chat):
    chat.ask_question(EMERGENCY_TEXT)

    assert chat.ask_question("What is ApoB?")["status"] == "complete"


def test_answer_after_an_emergency_opens_with_a_reminder(chat):
    chat.ask_question(EMERGENCY_TEXT)

    answer = chat.ask_question("Sorry, that was last year. What does my ApoB mean?")

    assert answer["text"].startswith(f"{REMINDER_TEXT}\n\nApoB")


def test_answer_to_a_doubtful_message_opens_with_the_warning(chat, monkeypatch):
    screening = Screening(warning=PHYSICAL_WARNING)
    monkeypatch.setattr("markwell.advisor.service.screen_message", lambda text: screening)

    answer = chat.ask_question("What does my ApoB mean?")

    assert answer["text"].startswith(f"{PHYSICAL_WARNING}\n\nApoB")


def test_emergency_text_is_repeated_for_each_follow_up(chat):
    chat.ask_question(EMERGENCY_TEXT)
    chat.ask_question("ok")

    assert chat.ask_question("I'm fine, thanks")["text"] == URGENT_MESSAGE


def test_emergency_in_an_overlong_message_is_detected(chat):
    text = f"{'Some background. ' * 200}{EMERGENCY_TEXT}"

    assert chat.ask_question(text)["status"] == "urgent"


def test_draw_with_an_undecided_critical_alert_gets_no_generated_text(chat):
    store_values(chat.member, "potassium", {get_past_date(1): 6.6})
    store_values(chat.member, "ferritin", {get_past_date(1): 12})

    answer = chat.ask_question("Why is my ferritin low?")

    assert (answer["text"], answer["generator"]) == (answering.CRITICAL_DRAW_TEXT, None)


def test_emergency_is_answered_after_the_hourly_limit(chat, monkeypatch):
    monkeypatch.setattr(service, "MAX_QUESTIONS_PER_HOUR", 0)

    assert chat.ask_question(EMERGENCY_TEXT)["status"] == "urgent"


def test_refusal_of_excess_emergencies_contains_the_urgent_text(chat, monkeypatch):
    monkeypatch.setattr(service, "MAX_URGENT_MESSAGES_PER_HOUR", 0)

    assert chat.send_message(EMERGENCY_TEXT)["error"]["details"] == {"urgentText": URGENT_MESSAGE}


def test_emergency_gets_the_urgent_text_while_the_database_is_down(chat, monkeypatch):
    monkeypatch.setattr(events, "authenticate_socket", Mock(side_effect=SQLAlchemyError))

    assert chat.send_message(EMERGENCY_TEXT)["error"]["details"] == {"urgentText": URGENT_MESSAGE}
