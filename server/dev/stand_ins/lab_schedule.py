"""The lab stand-in's invented locations and their generated slots, as FHIR resources."""

from collections.abc import Iterator
from datetime import UTC, datetime, time, timedelta
from zlib import crc32

from markwell.integrations.lab_resources import (
    COLLECTION_SITE_TYPE,
    MOBILE_UNIT_TYPE,
    TIME_ZONE_EXTENSION_URL,
    Resource,
    parse_location,
)

SCHEDULE_DAY_COUNT = 28
SUNDAY = 6
SLOT_DURATION = timedelta(minutes=15)
SLOT_TIMES = [time(hour, minute) for hour in range(7, 12) for minute in (0, 30)]

# Alaska and Hawaii have no mobile unit, so that the "no home visits" state can be tried.
STATES_BY_TIME_ZONE = {
    "America/Los_Angeles": "CA NV OR WA",
    "America/Phoenix": "AZ",
    "America/Denver": "CO ID MT NM UT WY",
    "America/Chicago": "AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI",
    "America/New_York": "CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV",
}
TIME_ZONES_BY_STATE = {
    state: time_zone
    for time_zone, states in STATES_BY_TIME_ZONE.items()
    for state in states.split()
}
SITES = [
    ("pearl", "Pearl District Lab", "210 Juniper Avenue", "Portland", "OR"),
    ("hawthorne", "Hawthorne Lab", "3300 Larch Street", "Portland", "OR"),
    ("ballard", "Ballard Lab", "54 Harbor Way", "Seattle", "WA"),
    ("mission", "Mission Bay Lab", "780 Linden Street", "San Francisco", "CA"),
    ("zilker", "Zilker Lab", "1200 Pecan Road", "Austin", "TX"),
    ("chelsea", "Chelsea Lab", "96 Foundry Street", "New York", "NY"),
]


def _build_location(location_id: str, name: str, type_code: str, address: Resource) -> Resource:
    time_zone = TIME_ZONES_BY_STATE[address["state"]]
    return {
        "resourceType": "Location",
        "id": location_id,
        "extension": [{"url": TIME_ZONE_EXTENSION_URL, "valueCode": time_zone}],
        "status": "active",
        "name": name,
        "type": [{"coding": [{"code": type_code}]}],
        "address": address,
    }


_SITE_LOCATIONS = [
    _build_location(
        site_id, name, COLLECTION_SITE_TYPE, {"line": [street], "city": city, "state": state}
    )
    for site_id, name, street, city, state in SITES
]
_MOBILE_LOCATIONS = [
    _build_location(f"mobile-{state}", f"Home visits {state}", MOBILE_UNIT_TYPE, {"state": state})
    for state in TIME_ZONES_BY_STATE
]
LOCATIONS = {location["id"]: location for location in _SITE_LOCATIONS + _MOBILE_LOCATIONS}


def generate_slots(location_id: str) -> Iterator[Resource]:
    """Yield Monday to Saturday morning slots. About one in four belongs to another patient."""
    time_zone = parse_location(LOCATIONS[location_id]).time_zone
    today = datetime.now(time_zone).date()
    days = [today + timedelta(days=offset) for offset in range(SCHEDULE_DAY_COUNT)]
    starts = [
        datetime.combine(day, slot_time, time_zone).astimezone(UTC)
        for day in days
        if day.weekday() != SUNDAY
        for slot_time in SLOT_TIMES
    ]
    for start in starts:
        slot_id = f"{location_id}.{start:%Y%m%d%H%M}"
        yield {
            "resourceType": "Slot",
            "id": slot_id,
            "meta": {"versionId": "1"},
            "schedule": {"reference": f"Schedule/{location_id}"},
            "status": "busy" if crc32(slot_id.encode()) % 4 == 0 else "free",
            "start": start.isoformat(),
            "end": (start + SLOT_DURATION).isoformat(),
        }
