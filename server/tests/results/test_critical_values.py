from dataclasses import replace

import pytest
from sqlalchemy import select, update

from markwell.database import db
from markwell.notifications.models import Notification, NotificationKind
from markwell.results.critical_values import URGENT_RESULT_MESSAGE, list_blocked_draw_dates
from markwell.results.models import ReportSource
from markwell.results.observations import ResultStatus
from markwell.reviews.models import Review, ReviewDecision, ReviewItemType
from tests.results.reports import (
    MARCH,
    build_observation,
    get_history,
    get_past_date,
    store_observations,
)

CRITICAL_POTASSIUM = build_observation("potassium", 6.4, identifier="k1")


def list_urgent_items(member):
    return member.get("/results/urgent").json["items"]


def list_alerts(app):
    with app.app_context():
        is_alert = Review.item_type == ReviewItemType.CRITICAL_RESULT
        return db.session.scalars(select(Review).where(is_alert)).all()


def list_notification_kinds(app):
    with app.app_context():
        return db.session.scalars(select(Notification.kind)).all()


def test_critical_value_gives_the_fixed_urgent_message(member):
    store_observations(member, CRITICAL_POTASSIUM)

    urgent = member.get("/results/urgent").json

    assert (urgent["message"], urgent["items"][0]["valueText"]) == (URGENT_RESULT_MESSAGE, "6.4")


def test_lapsed_member_gets_the_urgent_message(create_user):
    member = create_user("lapsed")

    store_observations(member, CRITICAL_POTASSIUM)

    assert len(list_urgent_items(member)) == 1


def test_critical_value_notifies_the_member(app, member):
    store_observations(member, CRITICAL_POTASSIUM)

    assert NotificationKind.CRITICAL_RESULT in list_notification_kinds(app)


def test_ordinary_delivery_notifies_that_results_are_ready(app, member):
    store_observations(member, build_observation("potassium", 4.2))

    assert NotificationKind.RESULTS_READY in list_notification_kinds(app)


def test_critical_value_opens_one_alert_for_clinicians_despite_redelivery(app, member):
    store_observations(member, CRITICAL_POTASSIUM)
    store_observations(member, CRITICAL_POTASSIUM)

    (alert,) = list_alerts(app)

    assert alert.draft["text"].startswith("Potassium 6.4 mEq/L, collected 5 March 2026")


def test_acknowledgement_ends_the_urgent_message(member):
    store_observations(member, CRITICAL_POTASSIUM)

    member.post(f"/results/urgent/{list_urgent_items(member)[0]['id']}/acknowledge")

    assert list_urgent_items(member) == []


def test_another_member_cannot_acknowledge(member, create_user):
    store_observations(member, CRITICAL_POTASSIUM)

    path = f"/results/urgent/{list_urgent_items(member)[0]['id']}/acknowledge"

    assert create_user().post(path).status_code == 404


def test_correction_to_a_safe_value_ends_the_urgent_message(member):
    store_observations(member, CRITICAL_POTASSIUM)

    store_observations(
        member, replace(CRITICAL_POTASSIUM, value=4.6, status=ResultStatus.CORRECTED)
    )

    assert list_urgent_items(member) == []


@pytest.mark.parametrize(("age_days", "expected"), [(29, True), (32, False)])
def test_imported_critical_value_is_urgent_only_within_30_days(app, member, age_days, expected):
    observation = replace(CRITICAL_POTASSIUM, collected_on=get_past_date(age_days))

    store_observations(member, observation, source=ReportSource.IMPORT)

    (result,) = get_history(member, "potassium")["results"]
    assert result["isCritical"]
    assert (result["isUrgent"], bool(list_alerts(app))) == (expected, expected)


def test_critical_value_has_no_flag_explanation(member):
    store_observations(member, CRITICAL_POTASSIUM)

    assert get_history(member, "potassium")["meaning"] is None


def test_draw_is_blocked_while_its_alert_is_pending(app, member):
    store_observations(member, CRITICAL_POTASSIUM)

    with app.app_context():
        assert list_blocked_draw_dates(member.user_id) == {MARCH}


def test_draw_is_unblocked_once_a_clinician_has_decided(app, member):
    store_observations(member, CRITICAL_POTASSIUM)

    with app.app_context():
        db.session.execute(update(Review).values(decision=ReviewDecision.CLOSED))

        assert list_blocked_draw_dates(member.user_id) == set()
