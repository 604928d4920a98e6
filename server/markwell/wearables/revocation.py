"""Ends Markwell's access at the provider."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.wearables.protocol import (
    AccessDeniedError,
    AuthorizationError,
    WearableError,
)
from markwell.wearables.models import WearableLink
from markwell.wearables.tokens import call_with_tokens, get_client

# Oura's agreement asks for deletion within 72 hours, so the tokens are not kept beyond that.
RETRY_PERIOD = timedelta(hours=48)

logger = logging.getLogger(__name__)


def revoke_unlinked_link(link_id: UUID) -> None:
    """Revoke and delete an unlinked row. After a failure it stays due, for `RETRY_PERIOD`."""
    link = db.session.get(WearableLink, link_id)
    if link is None or link.unlinked_at is None:
        return
    unlinked_at = link.unlinked_at
    if _revoke_access(link) or unlinked_at + RETRY_PERIOD < get_utc_now():
        # The second condition spares a row that the member has linked again meanwhile.
        db.session.execute(
            delete(WearableLink).where(
                WearableLink.id == link_id, WearableLink.unlinked_at == unlinked_at
            )
        )
    db.session.commit()


def revoke_wearable_links(user_id: UUID) -> bool:
    """Revoke all of a member's links before account erasure. Commits.

    Return False if a provider could not be reached. That link is kept, so a retry is possible.
    """
    links = db.session.scalars(select(WearableLink).where(WearableLink.user_id == user_id)).all()
    revoked_ids = [link.id for link in links if _revoke_access(link)]
    db.session.execute(delete(WearableLink).where(WearableLink.id.in_(revoked_ids)))
    db.session.commit()
    return len(revoked_ids) == len(links)


def _revoke_access(link: WearableLink) -> bool:
    """Return whether the link's tokens no longer give access."""
    try:
        call_with_tokens(link, get_client(link.provider).revoke_access)
    except (AuthorizationError, AccessDeniedError):
        return True
    except WearableError as error:
        logger.warning("Revocation of link %s failed: %s", link.id, error)
        return False
    return True
