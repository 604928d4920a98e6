import pytest
from hypothesis import given
from hypothesis import strategies as st

from markwell.labs.parsing.numbers import detect_decimal_separator, parse_number
from markwell.labs.parsing.ranges import parse_range
from markwell.results.observations import LabRange


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("72,4", 72.4),
        ("0,250", 0.25),
        (".5", 0.5),
        ("-2.5", -2.5),
        ("1,250.5", 1250.5),
        ("1.250,5", 1250.5),
        ("2,50,000", 250000),
        ("250'000", 250000),
        ("1.2E+03", 1200),
    ],
)
def test_an_unambiguous_number_has_one_reading(text, expected):
    assert parse_number(text, None) == (expected,)


@pytest.mark.parametrize("text", ["1,250", "1.250"])
def test_three_digits_after_one_separator_have_two_readings(text):
    assert parse_number(text, None) == (1.25, 1250)


@pytest.mark.parametrize(("separator", "expected"), [(".", 1250), (",", 1.25)])
def test_the_files_separator_settles_an_ambiguous_number(separator, expected):
    assert parse_number("1,250", separator) == (expected,)


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["12", "4,9"], ","), (["1,250", "4.9"], "."), (["1,250"], None), (["4,9", "4.9"], None)],
)
def test_the_separator_is_the_one_that_all_clear_numbers_share(texts, expected):
    assert detect_decimal_separator(texts) == expected


@given(st.decimals(min_value=0, max_value=10**7, places=3), st.sampled_from([",.", ".,"]))
def test_the_written_number_is_always_among_the_readings(number, separators):
    text = f"{number:,}".translate(str.maketrans(",.", separators))

    assert float(number) in parse_number(text, None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3.5-5.1", LabRange(3.5, 5.1)),
        ("(3,5 – 5,1)", LabRange(3.5, 5.1)),
        ("4.3 to 6.2", LabRange(4.3, 6.2)),
        ("70_105", LabRange(70, 105)),
        ("-2 - +2", LabRange(-2, 2)),
        ("150 000 - 400 000", LabRange(150000, 400000)),
        (">=60", LabRange(low=60)),
        ("> OR = 60 mL/min/1.73m2", LabRange(low=60)),
        ("<3.0", LabRange(high=3, is_high_inclusive=False)),
        ("Up to 40", LabRange(high=40)),
        ("De 3,5 a 5,1", LabRange(3.5, 5.1)),
        ("Inferior ou igual a 40", LabRange(high=40)),
        ("Maior que 60", LabRange(low=60, is_low_inclusive=False)),
        ("Optimal <100, Borderline 130-159", LabRange(high=100, is_high_inclusive=False)),
    ],
)
def test_a_range_gives_its_bounds(text, expected):
    assert parse_range(text, None) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "[ ]",
        "Negative",
        "5-3",
        "Male: 13-17",
        "M 13-17 F 12-15",
        "Deficient <20",
        "13-17 (M)",
        "136-146 134-144",
        "40-180 luteal",
        "<200 Desirable 200-239 Borderline",
        "Under 20 years: Desirable: <170",
    ],
)
def test_a_missing_or_conditional_range_is_not_used(text):
    assert parse_range(text, ".") is None
