import json
from uuid import uuid4

import pytest

from markwell.database import db
from markwell.integrations.lab import LabUnavailableError
from markwell.labs.signatures import build_signature_headers
from markwell.orders.cancellation import cancel_open_orders
from markwell.orders.tasks import retry_lab_cancellations
from tests.support.billing import (
    HEART_PRODUCT_ID,
    book_draw,
    build_appointment,
    build_home_appointment,
    get_credit_count,
    list_order_statuses,
    list_slot_ids,
    purchase_product,
)


def get_order(member, order):
    return member.get(f"/orders/{order['id']}").json


def cancel_order(member, order):
    return member.post(f"/orders/{order['id']}/cancel")


def reschedule_order(member, order, appointment):
    return member.put(f"/orders/{order['id']}/appointment", json=appointment)


def get_service_request(lab, order):
    return lab.state.resources[f"ServiceRequest/{order['id']}"]


def post_signed_status(client, settings, resource):
    body = json.dumps(resource).encode()
    headers = build_signature_headers(settings.lab_webhook_secret.get_secret_value(), body)
    return client.post("/webhooks/lab/order-status", data=body, headers=headers)


def cancel_for_deletion(app, member):
    with app.app_context():
        cancel_open_orders(member.user_id)
        db.session.commit()


def test_rescheduling_releases_the_old_slot_and_reserves_the_new_one(member):
    *_, new_slot_id, old_slot_id = list_slot_ids(member)
    order = book_draw(member, slotId=old_slot_id).json

    reschedule_order(member, order, build_appointment(member, slotId=new_slot_id))

    assert {old_slot_id, new_slot_id} & set(list_slot_ids(member)) == {old_slot_id}


def test_rescheduling_to_a_site_removes_the_home_address(member):
    body = build_home_appointment(member) | {"panelIds": ["baseline"]}
    order = member.post("/orders", json=body).json

    changed_order = reschedule_order(member, order, build_appointment(member)).json

    assert (changed_order["mode"], changed_order["address"]) == ("site", None)


def test_refused_rescheduling_keeps_the_appointment(member, order):
    reschedule_order(member, order, build_home_appointment(member) | {"slotId": "taken"})

    assert get_order(member, order) == order


def test_cancelling_returns_the_baseline_and_add_on_credits(member):
    purchase_product(member, HEART_PRODUCT_ID)

    cancel_order(member, book_draw(member, ["baseline", "heart"]).json)

    assert (list_order_statuses(member), get_credit_count(member)) == (["pending", "cancelled"], 1)


def test_cancelling_releases_the_slot(member):
    slot_id = list_slot_ids(member)[-1]

    cancel_order(member, book_draw(member, slotId=slot_id).json)

    assert slot_id in list_slot_ids(member)


def test_repeated_cancellation_returns_the_cancelled_order(member, order):
    assert cancel_order(member, order).json == cancel_order(member, order).json


def test_cancelling_during_a_lab_outage_keeps_the_order(member, order, lab):
    lab.state.is_unavailable = True

    assert cancel_order(member, order).json["code"] == "lab_unavailable"
    assert list_order_statuses(member) == ["scheduled"]


def test_drawn_order_cannot_be_rescheduled(member, order, lab):
    lab.advance_order(order["id"], "draw")

    response = reschedule_order(member, order, build_appointment(member))

    assert response.json["code"] == "order_not_scheduled"


def test_order_cannot_be_cancelled_between_the_draw_and_its_webhook(member, order, lab):
    get_service_request(lab, order)["specimen"] = [{"reference": "Specimen/1"}]

    assert cancel_order(member, order).json["code"] == "order_not_scheduled"


def test_order_of_another_member_is_not_found(create_user, order):
    other_member = create_user()

    responses = [
        other_member.get(f"/orders/{order['id']}"),
        cancel_order(other_member, order),
        reschedule_order(other_member, order, build_appointment(other_member)),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_lab_update_marks_the_order_drawn(member, order, lab):
    lab.advance_order(order["id"], "draw")

    assert get_order(member, order)["status"] == "drawn"


def test_delivered_report_marks_the_order_resulted(member, order, lab):
    lab.advance_order(order["id"], "result")

    assert get_order(member, order)["status"] == "resulted"


def test_late_draw_update_does_not_reopen_a_resulted_order(member, order, lab):
    lab.advance_order(order["id"], "result")

    lab.advance_order(order["id"], "draw")

    assert get_order(member, order)["status"] == "resulted"


def test_order_that_the_lab_revokes_returns_the_baseline(member, order, lab):
    lab.advance_order(order["id"], "revoke")

    assert list_order_statuses(member) == ["pending", "cancelled"]


def test_unsigned_lab_update_is_refused(client, order):
    resource = {"resourceType": "ServiceRequest", "id": order["id"], "status": "revoked"}

    assert client.post("/webhooks/lab/order-status", json=resource).status_code == 401


def test_lab_update_for_an_unknown_order_is_not_found(client, settings):
    resource = {"resourceType": "ServiceRequest", "id": str(uuid4()), "status": "revoked"}

    assert post_signed_status(client, settings, resource).status_code == 404


def test_lab_update_of_another_resource_type_is_refused(client, settings):
    assert post_signed_status(client, settings, {"resourceType": "Patient"}).status_code == 422


def test_cancel_open_orders_revokes_the_order_at_the_lab(app, member, order, lab, run_jobs):
    cancel_for_deletion(app, member)
    run_jobs()

    assert get_service_request(lab, order)["status"] == "revoked"


def test_lab_cancellation_is_retried_after_an_outage(app, member, order, lab, run_jobs):
    lab.state.is_unavailable = True
    cancel_for_deletion(app, member)
    with pytest.raises(LabUnavailableError):
        run_jobs()
    lab.state.is_unavailable = False

    with app.app_context():
        retry_lab_cancellations()
    run_jobs()

    assert get_service_request(lab, order)["status"] == "revoked"


def test_results_arrive_after_the_member_corrects_their_date_of_birth(member, lab, order):
    member.patch("/profile", json={"dob": "1985-02-03"})

    lab.advance_order(order["id"], "result")

    assert member.get(f"/orders/{order['id']}").json["status"] == "resulted"
