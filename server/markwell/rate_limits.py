"""Per-user request rates. Each process counts in its own memory, which adds no round trip."""

from uuid import UUID

from flask import request
from limits import parse_many
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from markwell.errors import ApiError
from markwell.settings import get_settings

# These parse or render a file, store a large body, or call an outside service.
EXPENSIVE_ENDPOINTS = frozenset(
    {
        "exports.download_export",
        "exports.get_doctor_summary",
        "labs.correct_import",
        "labs.create_draft",
        "labs.save_import",
        "logs.save_photo",
        "memberships.submit_purchase",
        "orders.book_draw",
        "orders.get_availability",
        "orders.list_sites",
        "orders.reschedule_draw",
        "results.get_draw_pdf",
        "results.get_report_pdf",
        "wearables.complete_link",
        "wearables.start_authorization",
    }
)

_limiter = FixedWindowRateLimiter(MemoryStorage())


def enforce_rate_limit(user_id: UUID) -> None:
    """Count the current request, or raise 429. Plain reads are left to the proxy's limit."""
    if request.endpoint in EXPENSIVE_ENDPOINTS:
        # Counted per endpoint, so that a backlog of photos does not block a booking.
        _count_request(get_settings().expensive_rate_limit, f"{user_id}:{request.endpoint}")
    elif request.method != "GET":
        _count_request(get_settings().write_rate_limit, str(user_id))


def _count_request(rates: str, key: str) -> None:
    for rate in parse_many(rates):
        if not _limiter.hit(rate, key):
            raise ApiError(429, "rate_limited", f"The limit is {rate}.")
