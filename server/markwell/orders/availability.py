"""The lab's sites and free slots."""

from datetime import datetime, timedelta
from itertools import groupby

from markwell.clock import get_utc_now
from markwell.database import release_connection
from markwell.errors import ApiError, NotFoundError
from markwell.integrations.lab_resources import LabLocation
from markwell.orders.errors import translate_lab_errors
from markwell.orders.schemas import Availability, AvailabilityQuery, Site, SiteList, Slot, SlotDay
from markwell.services import get_services

# Longer than any panel's fast, so that every offered slot leaves time for it.
MINIMUM_NOTICE = timedelta(hours=12)
BOOKING_WINDOW = timedelta(days=21)


def get_earliest_start() -> datetime:
    return get_utc_now() + MINIMUM_NOTICE


@translate_lab_errors()
def list_sites() -> SiteList:
    release_connection()
    sites = sorted(get_services().lab.list_sites(), key=lambda site: (site.city, site.name))
    return SiteList(items=[Site.model_validate(site) for site in sites])


@translate_lab_errors()
def get_availability(query: AvailabilityQuery) -> Availability:
    release_connection()
    location = get_location(query.site_id, query.state)
    start = get_earliest_start()
    lab_slots = get_services().lab.list_free_slots(location.id, start, start + BOOKING_WINDOW)
    days = []
    for day, group in groupby(
        lab_slots, key=lambda slot: slot.starts_at.astimezone(location.time_zone).date()
    ):
        starts_by_id = {slot.id: slot.starts_at.astimezone(location.time_zone) for slot in group}
        days.append(
            SlotDay(
                date=day,
                time_zone_name=f"{max(starts_by_id.values()):%Z}",
                slots=[
                    Slot(id=slot_id, local_time=local_start.time())
                    for slot_id, local_start in starts_by_id.items()
                ],
            )
        )
    return Availability(days=days)


def get_location(site_id: str | None, state: str | None) -> LabLocation:
    """Return the mobile unit of `state` if it is given, else the site with `site_id`."""
    lab = get_services().lab
    if state:
        if mobile_unit := lab.find_mobile_unit(state):
            return mobile_unit
        raise ApiError(422, "home_visit_unavailable", f"The lab makes no home visits in {state}.")
    for site in lab.list_sites():
        if site.id == site_id:
            return site
    raise NotFoundError("site")
