"""The API errors for the lab's refusals."""

from collections.abc import Iterator
from contextlib import contextmanager

from markwell.errors import ApiError
from markwell.integrations.lab import AlreadyDrawnError, LabUnavailableError, SlotTakenError


class OrderNotScheduledError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "order_not_scheduled", "Only a scheduled order can be changed.")


@contextmanager
def translate_lab_errors() -> Iterator[None]:
    try:
        yield
    except SlotTakenError as error:
        raise ApiError(409, "slot_taken", "slotId is not a free slot at this location.") from error
    except AlreadyDrawnError as error:
        raise OrderNotScheduledError from error
    except LabUnavailableError as error:
        raise ApiError(503, "lab_unavailable", f"{error}. Retry later.") from error
