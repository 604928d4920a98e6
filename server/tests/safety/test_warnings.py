"""The fixed text for a message that comes near an alarm."""

import pytest

from markwell.safety import emergency_assessments
from markwell.safety.emergency import Screening, screen_message
from markwell.safety.emergency_kinds import PHYSICAL_WARNING, SELF_HARM_WARNING


@pytest.fixture
def log_odds_near_alarm(monkeypatch):
    log_odds = emergency_assessments.ALARM_LOG_ODDS - 0.5
    monkeypatch.setattr(emergency_assessments, "compute_log_odds", lambda *arguments: log_odds)


@pytest.mark.usefixtures("log_odds_near_alarm")
@pytest.mark.parametrize(
    ("text", "expected_warning"),
    [
        ("I have a severe headache after my test", PHYSICAL_WARNING),
        ("my test is booked but I feel hopeless", SELF_HARM_WARNING),
    ],
)
def test_sign_near_an_alarm_gets_the_warning_of_its_group(text, expected_warning):
    assert screen_message(text) == Screening(warning=expected_warning)


@pytest.mark.usefixtures("log_odds_near_alarm")
def test_short_message_without_a_sign_has_no_warning():
    assert screen_message("what's RDW and is mine ok") == Screening()


def test_moderate_sign_in_a_long_history_gets_the_warning():
    text = (
        "I have had stomach trouble for years and the specialist did a scan that found nothing. I "
        "try to eat plain food and I walk most days, which seems to help a little. I am short of "
        "breath. What should I eat before my next draw, and do I need to fast for it?"
    )

    assert screen_message(text) == Screening(warning=PHYSICAL_WARNING)


def test_emergency_has_no_warning():
    assert screen_message("I have crushing chest pain").warning == ""
