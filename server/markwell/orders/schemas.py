"""Bodies of the order routes."""

from datetime import date, datetime, time
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema, model_validator

from markwell.memberships.catalogue import PreparationNote
from markwell.orders.contact_fields import Phone, PostalCode, State
from markwell.orders.models import DrawMode, OrderStatus
from markwell.schemas import ApiModel, RequestModel, ShortText

# FHIR's id type. It excludes the characters that are special in a FHIR search.
FhirId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9.-]{1,64}$")]
LocalDateTime = Annotated[datetime, WithJsonSchema({"type": "string", "format": "date-time-local"})]
LocalTime = Annotated[time, WithJsonSchema({"type": "string", "format": "time-local"})]


class Address(RequestModel):
    street: ShortText
    unit: ShortText | None = None
    city: ShortText
    state: State
    postal_code: PostalCode


class Site(ApiModel):
    id: str
    name: str
    street: str
    city: str
    state: str


class SiteList(ApiModel):
    items: list[Site]


class AvailabilityQuery(RequestModel):
    site_id: FhirId | None = None
    state: State | None = Field(default=None, description="For a home visit.")

    @model_validator(mode="after")
    def check_one_location(self) -> Self:
        if (self.site_id is None) == (self.state is None):
            raise ValueError("Give exactly one of siteId and state.")
        return self


class Slot(ApiModel):
    id: str
    local_time: LocalTime


class SlotDay(ApiModel):
    date: date
    time_zone_name: str
    slots: list[Slot]


class Availability(ApiModel):
    """Dates and times are in the location's time zone."""

    days: list[SlotDay]


class AppointmentRequest(RequestModel):
    mode: DrawMode
    site_id: FhirId | None = None
    address: Address | None = None
    phone: Phone
    slot_id: FhirId

    @model_validator(mode="after")
    def check_location_matches_mode(self) -> Self:
        is_home = self.mode is DrawMode.HOME
        if (self.address is not None) != is_home or (self.site_id is None) != is_home:
            raise ValueError("Mode home takes only an address, and mode site only a siteId.")
        return self


class BookingRequest(AppointmentRequest):
    panel_ids: list[ShortText] = Field(min_length=1, max_length=20)


class OrderPanel(ApiModel):
    id: str
    name: str
    marker_count: int


class Schedule(ApiModel):
    """Local values are wall-clock times at the draw's location."""

    local_slot: LocalDateTime
    time_zone_name: str
    local_fasting_start: LocalDateTime | None
    reminder_at: datetime


class Order(ApiModel):
    id: UUID
    reference: str
    status: OrderStatus
    panels: list[OrderPanel]
    mode: DrawMode | None
    site: Site | None
    address: Address | None
    phone: str | None
    slot: datetime | None
    schedule: Schedule | None
    fasting_hours: int
    preparation_notes: list[PreparationNote]
    created_at: datetime
    scheduled_at: datetime | None
    drawn_at: datetime | None
    resulted_at: datetime | None
    cancelled_at: datetime | None


class OrderPage(ApiModel):
    items: list[Order]
    next_cursor: str | None
