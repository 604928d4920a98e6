from datetime import timedelta

from dev.seed.daily import seed_daily_use
from markwell.clock import get_utc_now
from markwell.logs.history import compute_log_totals, list_logged_substances
from tests.support.logs import create_entry, list_entries


def test_substance_is_listed_once_with_its_latest_dose(app, member):
    create_entry(member, "medication", days_ago=2, name="metformin", amount=500)
    create_entry(member, "medication", name="Metformin", amount=850)

    with app.app_context():
        (substance,) = list_logged_substances(member.user_id)

    assert (substance.name, substance.amount, substance.entry_count) == ("Metformin", 850, 2)


def test_substances_cover_three_types_for_90_days(app, member):
    for log_type in ("supplement", "medication", "peptide", "meal"):
        create_entry(member, log_type)
    create_entry(member, "medication", days_ago=91, name="Amoxicillin")

    with app.app_context():
        names = [substance.name for substance in list_logged_substances(member.user_id)]

    assert names == ["BPC-157", "Metformin", "Zinc"]


def test_totals_cover_only_the_period(app, member):
    for days_ago, weight_kg in [(1, 70), (2, 72), (40, 90)]:
        create_entry(member, "weight", days_ago=days_ago, weightKg=weight_kg)
        create_entry(member, "workout", days_ago=days_ago)
    now = get_utc_now()

    with app.app_context():
        totals = compute_log_totals(member.user_id, now - timedelta(days=30), now)

    assert (totals.workout_count, totals.workout_minutes, totals.mean_weight_kg) == (2, 60, 71)


def test_seeded_weights_end_at_the_profile_weight(app, member):
    with app.app_context():
        seed_daily_use(member.user_id)

    newest_entry = list_entries(member, category="weight")[0]

    assert newest_entry["payload"]["weightKg"] == member.get("/profile").json["weightKg"]
