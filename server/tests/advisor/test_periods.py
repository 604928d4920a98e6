from datetime import date

import pytest

from markwell.advisor.periods import find_period

SUNDAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    ("text", "first_day", "last_day"),
    [
        ("How did I sleep last night?", 10, 10),
        ("And the night before?", 9, 9),
        ("How many steps did I do yesterday?", 9, 9),
        ("How did I sleep on tuesday?", 5, 5),
        ("How did I sleep on Sunday?", 3, 3),
        ("How was my recovery this week?", 4, 10),
    ],
)
def test_period_covers_the_named_days(text, first_day, last_day):
    period = find_period(text, SUNDAY)

    assert (period.first_day.day, period.last_day.day) == (first_day, last_day)


@pytest.mark.parametrize("text", ["How is my sleep?", "Should I rest the night before a race?"])
def test_question_without_a_recent_day_has_no_period(text):
    assert find_period(text, SUNDAY) is None
