"""The parts of FHIR R4 resources that a lab report needs. Other elements are ignored."""

from decimal import Decimal
from typing import Annotated, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from markwell.labs.parsing.numbers import MAX_MAGNITUDE

_Item = TypeVar("_Item")


def _wrap_in_tuple(value: object) -> object:
    if value is None:
        return ()
    return value if isinstance(value, list) else (value,)


# Several elements that repeat in R4 are single in DSTU2 and STU3, which portals still export.
Repeated = Annotated[tuple[_Item, ...], BeforeValidator(_wrap_in_tuple)]
BoundedDecimal = Annotated[Decimal, Field(gt=-MAX_MAGNITUDE, lt=MAX_MAGNITUDE)]


class Element(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True, coerce_numbers_to_str=True)


class Coding(Element):
    system: str | None = None
    code: str | None = None
    display: str | None = None


class CodeableConcept(Element):
    coding: Repeated[Coding] = ()
    text: str | None = None

    def get_codes(self) -> list[str]:
        return [coding.code for coding in self.coding if coding.code]

    def get_labels(self) -> list[str]:
        labels = [self.text, *(coding.display for coding in self.coding)]
        return [label for label in labels if label] + self.get_codes()


class Identifier(Element):
    value: str | None = None


class Reference(Element):
    reference: str | None = None
    identifier: Identifier | None = None
    display: str | None = None


class Quantity(Element):
    value: BoundedDecimal | None = None
    comparator: str | None = None
    unit: str | None = None
    system: str | None = None
    code: str | None = None


class Period(Element):
    start: str | None = None
    end: str | None = None


class ReferenceRange(Element):
    low: Quantity | None = None
    high: Quantity | None = None
    type: CodeableConcept | None = None
    text: str | None = None


class Ratio(Element):
    numerator: Quantity | None = None
    denominator: Quantity | None = None


class Component(Element):
    """The code and value elements, which an Observation shares with its components."""

    code: CodeableConcept = CodeableConcept()
    value_quantity: Quantity | None = None
    value_integer: BoundedDecimal | None = None
    value_string: str | None = None
    value_boolean: bool | None = None
    value_codeable_concept: CodeableConcept | None = None
    value_range: ReferenceRange | None = None
    value_ratio: Ratio | None = None
    interpretation: Repeated[CodeableConcept] = ()
    reference_range: Repeated[ReferenceRange] = ()


class Event(Element):
    """The elements that an Observation shares with a DiagnosticReport."""

    id: str | None = None
    status: str | None = None
    category: Repeated[CodeableConcept] = ()
    subject: Reference | None = None
    based_on: Repeated[Reference] = ()
    specimen: Repeated[Reference] = ()
    performer: Repeated[Reference] = ()
    effective_date_time: str | None = None
    effective_instant: str | None = None
    effective_period: Period = Period()
    issued: str | None = None

    def get_effective_time(self) -> str | None:
        period = self.effective_period
        return self.effective_date_time or self.effective_instant or period.start or period.end


class FhirObservation(Event, Component):
    identifier: Repeated[Identifier] = ()
    has_member: Repeated[Reference] = ()
    component: Repeated[Component] = ()


class Attachment(Element):
    data: str | None = None


class DiagnosticReport(Event):
    code: CodeableConcept = CodeableConcept()
    result: Repeated[Reference] = ()
    presented_form: Repeated[Attachment] = ()


class Collection(Element):
    collected_date_time: str | None = None
    collected_period: Period = Period()


class FhirSpecimen(Element):
    type: CodeableConcept = CodeableConcept()
    collection: Collection = Collection()


class Patient(Element):
    identifier: Repeated[Identifier] = ()
    birth_date: str | None = None


class ServiceRequest(Element):
    identifier: Repeated[Identifier] = ()


class Organization(Element):
    name: str | None = None


RESOURCE_MODELS: dict[str, type[Element]] = {
    "DiagnosticReport": DiagnosticReport,
    "Observation": FhirObservation,
    "Organization": Organization,
    "Patient": Patient,
    "ServiceRequest": ServiceRequest,
    "Specimen": FhirSpecimen,
}
