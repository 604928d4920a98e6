"""Sites, slots, booking and the lab's status webhook."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.auth.access import get_principal, member_auth, subscriber_auth
from markwell.labs.webhook import read_signed_body
from markwell.orders import availability, booking, cancellation, status_updates, views
from markwell.orders.lookup import get_member_order
from markwell.orders.schemas import (
    AppointmentRequest,
    Availability,
    AvailabilityQuery,
    BookingRequest,
    Order,
    OrderPage,
    SiteList,
)
from markwell.pagination import PageQuery

blueprint = APIBlueprint("orders", __name__)


@blueprint.get("/orders")
@blueprint.auth_required(member_auth)
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(OrderPage)
def list_orders(page: PageQuery) -> OrderPage:
    """List the member's orders, newest first."""
    return views.list_orders(get_principal().user_id, page)


@blueprint.post("/orders")
@blueprint.auth_required(subscriber_auth)
@blueprint.input(BookingRequest, arg_name="body")
@blueprint.output(Order, status_code=201)
def book_draw(body: BookingRequest) -> Order:
    """Book a draw. A used baseline returns 409 `baseline_used` with `details.renewsOn`."""
    return views.describe_order(booking.book_draw(get_principal(), body))


@blueprint.get("/orders/sites")
@blueprint.auth_required(subscriber_auth)
@blueprint.output(SiteList)
def list_sites() -> SiteList:
    """List the partner lab's collection sites."""
    return availability.list_sites()


@blueprint.get("/orders/availability")
@blueprint.auth_required(subscriber_auth)
@blueprint.input(AvailabilityQuery, location="query", arg_name="query")
@blueprint.output(Availability)
def get_availability(query: AvailabilityQuery) -> Availability:
    """List the free slots of a site, or of home visits in a state."""
    return availability.get_availability(query)


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.auth_required(member_auth)
@blueprint.output(Order)
def get_order(order_id: UUID) -> Order:
    """Get one order."""
    return views.describe_order(get_member_order(get_principal().user_id, order_id))


@blueprint.put("/orders/<uuid:order_id>/appointment")
@blueprint.auth_required(subscriber_auth)
@blueprint.input(AppointmentRequest, arg_name="body")
@blueprint.output(Order)
def reschedule_draw(order_id: UUID, body: AppointmentRequest) -> Order:
    """Move a scheduled order to another slot or location."""
    return views.describe_order(booking.reschedule_draw(get_principal().user_id, order_id, body))


@blueprint.post("/orders/<uuid:order_id>/cancel")
@blueprint.auth_required(member_auth)
@blueprint.output(Order)
def cancel_order(order_id: UUID) -> Order:
    """Cancel a scheduled order and return its baseline and add-on credits."""
    return views.describe_order(cancellation.cancel_order(get_principal().user_id, order_id))


@blueprint.post("/webhooks/lab/order-status")
@blueprint.output({}, status_code=204)
def receive_order_status() -> str:
    """Receive a changed FHIR ServiceRequest, signed like the lab's results."""
    status_updates.apply_lab_update(read_signed_body())
    return ""
