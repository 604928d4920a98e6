import pytest

from markwell.labs.parsing.unit_text import find_unit, split_trailing_unit


@pytest.mark.parametrize("text", ["10 ^ 3 / uL", "10 3 / uL"])
def test_spaced_power_of_ten_stays_in_the_unit(text):
    assert find_unit(text) == "10^3 / uL"


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("hba1c_mmol_mol", ("hba1c", "mmol/mol")),
        ("wbc_10e9_l", ("wbc", "10e9/l")),
        ("wbc_10_9_l", ("wbc", "10^9/l")),
    ],
)
def test_snake_case_heading_gives_its_unit(heading, expected):
    assert split_trailing_unit(heading) == expected
