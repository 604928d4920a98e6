"""The member's status, credits and suggested add-ons."""

from collections import Counter
from typing import Any

from markwell.auth.principal import Principal
from markwell.biomarkers.catalogue import get_biomarker
from markwell.database import db
from markwell.memberships.access import get_effective_status, has_membership_access
from markwell.memberships.catalogue import BASELINE_PANEL_ID, Panel, get_panels_by_id, list_add_ons
from markwell.memberships.models import Membership
from markwell.memberships.periods import find_latest_period, list_purchases
from markwell.memberships.schemas import AddOn, MembershipOverview, PanelDetail
from markwell.orders.credits import filter_credits
from markwell.profiles.focus_areas import get_enabled_depths


def get_membership_overview(principal: Principal) -> MembershipOverview:
    # The principal's copy of the membership predates a purchase made in the same request.
    membership = db.session.get(Membership, principal.user_id)
    status, period_end = (membership.status, membership.period_end) if membership else (None, None)
    purchases = list_purchases(principal.user_id)
    period = find_latest_period(purchases)
    credit_counts = Counter(credit.panel_id for credit in filter_credits(purchases))
    has_access = has_membership_access(status, period_end, principal.today)
    return MembershipOverview(
        status=get_effective_status(status, period_end, principal.today),
        period_end=period_end,
        store=period.store if period else None,
        baseline_used_for_period=has_access and not credit_counts[BASELINE_PANEL_ID],
        baseline=PanelDetail(**_describe_panel(get_panels_by_id()[BASELINE_PANEL_ID])),
        add_ons=_list_member_add_ons(principal, credit_counts),
    )


def _list_member_add_ons(principal: Principal, credit_counts: Counter[str]) -> list[AddOn]:
    depths_by_area = get_enabled_depths(principal.user_id)
    return [
        AddOn(
            **_describe_panel(panel),
            focus_area=next(iter(panel.suggested_from)),
            suggested_for=panel.find_suggesting_area(depths_by_area, principal.sex_at_birth),
            credit_count=credit_counts[panel.id],
        )
        for panel in list_add_ons()
    ]


def _describe_panel(panel: Panel) -> dict[str, Any]:
    return {
        **panel.model_dump(include={"id", "name", "summary", "marker_codes", "fasting_hours"}),
        "product_id": panel.product_id,
        "marker_names": [get_biomarker(code).short_name for code in panel.marker_codes],
    }
