from dataclasses import asdict
from datetime import UTC, date, datetime
from types import SimpleNamespace

from markwell.integrations.wearables.protocol import DailyReading, Provider
from markwell.wearables.merging import Average, DailyValue, Metric, compute_average, merge_rows

MAY_1, MAY_2, MAY_3 = (date(2026, 5, day) for day in (1, 2, 3))


def build_row(source, linked_month, day=MAY_2, **values):
    linked_at = datetime(2026, linked_month, 1, tzinfo=UTC)
    return SimpleNamespace(
        source=source, linked_at=linked_at, **asdict(DailyReading(day, **values))
    )


def test_last_linked_source_wins_per_field_and_null_never_wins():
    first_linked = build_row(Provider.OURA, linked_month=1, steps=8000, sleep_min=420)
    second_linked = build_row(Provider.WHOOP, linked_month=2, steps=7500)

    series = merge_rows([second_linked, first_linked])

    assert series[Metric.STEPS] == [DailyValue(MAY_2, 7500, Provider.WHOOP)]
    assert series[Metric.SLEEP] == [DailyValue(MAY_2, 420, Provider.OURA)]


def test_score_of_zero_wins_like_any_other_value():
    rows = [
        build_row(Provider.OURA, linked_month=1, recovery_score=70),
        build_row(Provider.WHOOP, linked_month=2, recovery_score=0),
    ]

    assert merge_rows(rows)[Metric.RECOVERY][0].value == 0


def test_polar_level_stays_out_of_the_recovery_series():
    rows = [
        build_row(Provider.OURA, linked_month=1, recovery_score=80),
        build_row(Provider.POLAR, linked_month=2, recharge_level=4),
    ]

    assert merge_rows(rows)[Metric.RECOVERY] == [DailyValue(MAY_2, 80, Provider.OURA)]


def test_series_is_ordered_by_day():
    rows = [build_row(Provider.OURA, 1, day, steps=100) for day in (MAY_3, MAY_1, MAY_2)]

    assert [value.day for value in merge_rows(rows)[Metric.STEPS]] == [MAY_1, MAY_2, MAY_3]


def test_average_names_only_the_sources_within_its_range():
    values = [
        DailyValue(MAY_1, 100, Provider.OURA),
        DailyValue(MAY_2, 400, Provider.WHOOP),
        DailyValue(MAY_3, 500, Provider.POLAR),
    ]

    assert compute_average(values, MAY_2, MAY_3) == Average(
        450, 2, (Provider.POLAR, Provider.WHOOP)
    )


def test_range_without_values_has_no_average():
    assert compute_average([DailyValue(MAY_1, 100, Provider.OURA)], MAY_2, MAY_3) is None
