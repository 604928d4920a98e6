import pytest

from markwell.results.display import build_reported_scale, get_marker_scale


def test_value_is_rounded_to_the_marker_precision():
    assert get_marker_scale("hba1c", "us").format_value(5.2000001) == "5.2"


@pytest.mark.parametrize(
    ("marker_code", "value", "expected"), [("shbg", 188.5, "189"), ("hba1c", 5.35, "5.4")]
)
def test_half_is_rounded_up(marker_code, value, expected):
    assert get_marker_scale(marker_code, "us").format_value(value) == expected


def test_si_scale_converts_the_value_and_names_its_unit():
    scale = get_marker_scale("glucose", "si")

    assert (scale.format_value(scale.convert(90)), scale.unit_label) == ("5.0", "mmol/L")


def test_value_just_outside_the_range_is_not_rounded_onto_the_bound():
    scale = get_marker_scale("glucose", "us").fit_precision(99.4, 70, 99)

    assert (scale.format_value(99.4), scale.format_range(70, 99)) == ("99.4", "70.0–99.0")


def test_small_value_is_not_rounded_to_zero():
    assert get_marker_scale("tsh", "us").format_value(0.004) == "0.004"


@pytest.mark.parametrize(("value", "expected"), [(12.5, "12.5"), (300.0, "300"), (0, "0")])
def test_unconverted_value_is_shown_as_reported(value, expected):
    assert build_reported_scale("g/mL").format_value(value) == expected


@pytest.mark.parametrize(
    ("low", "high", "is_high_inclusive", "expected"),
    [
        (70, 99, True, "70–99"),
        (None, 100, False, "< 100"),
        (None, 100, True, "≤ 100"),
        (60, None, True, "≥ 60"),
        (None, None, True, None),
    ],
)
def test_range_text_shows_which_bounds_exist(low, high, is_high_inclusive, expected):
    scale = get_marker_scale("glucose", "us")

    assert scale.format_range(low, high, is_high_inclusive=is_high_inclusive) == expected
