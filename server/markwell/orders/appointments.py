"""Copies an appointment's place and contact details to its order."""

from markwell.integrations.lab_resources import HomeAddress, LabLocation, LabPatient
from markwell.orders.models import DrawMode, LabOrder
from markwell.orders.schemas import Address, Site


def set_appointment_details(order: LabOrder, location: LabLocation, patient: LabPatient) -> None:
    """Set everything but `order.slot`, which only the lab can confirm."""
    address = patient.address
    order.mode = DrawMode.HOME if address else DrawMode.SITE
    order.site = None if address else Site.model_validate(location).model_dump()
    order.address = _build_address(address).model_dump() if address else None
    order.phone = patient.phone
    order.patient_dob = patient.date_of_birth
    order.time_zone = location.time_zone.key


def build_home_address(address: Address) -> HomeAddress:
    lines = [line for line in (address.street, address.unit) if line]
    return HomeAddress(lines, address.city, address.state, address.postal_code)


def _build_address(address: HomeAddress) -> Address:
    street, *other_lines = address.lines
    return Address(
        street=street,
        unit=", ".join(other_lines) or None,
        city=address.city,
        state=address.state,
        postal_code=address.postal_code,
    )
