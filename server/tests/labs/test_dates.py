from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from markwell.labs.parsing.dates import DateOrder, detect_date_order, parse_date
from markwell.labs.parsing.labelled_dates import find_labelled_dates, select_dates


@pytest.mark.parametrize(
    "text",
    [
        "2025-04-23",
        "2025/4/23 08:15",
        "2025-04-23T23:30:00-08:00",
        "20250423",
        "23/04/2025",
        "4/23/25 8:15 AM",
        "23.04.2025",
        "23-Apr-25",
        "23rd April 2025",
        "Wednesday, April 23, 2025",
        "45770",
        "23 de abril de 2025",
        "23 avr. 2025",
        "23 Nisan 2025",
        "2025年4月23日",
    ],
)
def test_each_spelling_gives_the_same_day(text):
    assert parse_date(text) == (date(2025, 4, 23),)


def test_day_and_month_that_could_be_swapped_have_two_readings():
    assert parse_date("03/04/2025") == (date(2025, 3, 4), date(2025, 4, 3))


@pytest.mark.parametrize("text", ["", "31/02/2025", "April 2025", "08:15", "3.5-5.1"])
def test_text_without_a_whole_date_has_no_reading(text):
    assert parse_date(text) == ()


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/04/2025", "DOB 23/11/1985"], DateOrder.DAY_FIRST),
        (["Date (MM/DD/YYYY)"], DateOrder.MONTH_FIRST),
        (["23/04/2025", "04/23/2025"], None),
    ],
)
def test_the_order_is_the_one_that_all_evidence_shares(texts, expected):
    assert detect_date_order(texts) is expected


@given(st.dates(date(1970, 1, 1), date(2060, 1, 1)), st.sampled_from(["%d/%m/%Y", "%m-%d-%y"]))
def test_the_written_day_is_always_among_the_readings(day, pattern):
    assert day in parse_date(day.strftime(pattern))


def select_line_dates(cells):
    return select_dates(find_labelled_dates(cells), earliest_other_date=date.max, order=None)


def test_the_collection_date_is_told_apart_from_the_other_dates():
    cells = ["DOB: 1985-03-12", "Collected", ": 2025-04-23 08:15 Reported: 2025-04-25"]

    assert select_line_dates(cells) == ("2025-04-23", "2025-04-25")


@pytest.mark.parametrize(
    "label", ["Data da coleta:", "Prélevé le", "Datum odběru:", "Data:", "Date & Time:"]
)
def test_collection_and_bare_date_labels_give_the_collection_date(label):
    assert select_line_dates([label, "2025-04-23"])[0] == "2025-04-23"


@pytest.mark.parametrize(
    "label", ["Date of expiry:", "Date Entered:", "Datum narození:", "Fecha de impresión:"]
)
def test_date_of_another_event_is_not_the_collection_date(label):
    assert select_line_dates([label, "2025-04-23"])[0] == ""
