"""Who may call each route, written from the product's rules and not from the route's decorator.

An outcome is `OK` or an error code. The request names the owner's records.
"""

OK = "ok"

PUBLIC = dict.fromkeys(
    ("anonymous", "deleted", "onboarding", "other_member", "clinician", "lapsed", "owner"), OK
)
ANY_USER = PUBLIC | {"anonymous": "unauthorized", "deleted": "account_deleted"}
ANY_MEMBER = ANY_USER | {"clinician": "forbidden"}
ONBOARDED_MEMBER = ANY_MEMBER | {"onboarding": "onboarding_required"}
PAYING_MEMBER = ONBOARDED_MEMBER | {"lapsed": "membership_lapsed"}
# Another member is not told that the record exists.
OWNER = ONBOARDED_MEMBER | {"other_member": "not_found"}
PAYING_OWNER = PAYING_MEMBER | {"other_member": "not_found"}
CLINICIAN = dict.fromkeys(PUBLIC, "forbidden") | {
    "anonymous": "unauthorized",
    "deleted": "account_deleted",
    "clinician": OK,
}

_OPERATIONS_BY_OUTCOMES = [
    (
        PUBLIC,
        "GET /health",
        "GET /ready",
        "POST /auth/code/request",
        "POST /auth/code/verify",
        "POST /auth/oauth",
        # The credential of these two is in the request: a state, and Apple's signature.
        "GET /wearables/callback",
        "POST /webhooks/app-store",
    ),
    (
        dict.fromkeys(PUBLIC, "invalid_signature"),
        "POST /webhooks/lab/order-status",
        "POST /webhooks/lab/results",
    ),
    (dict.fromkeys(PUBLIC, "unauthorized"), "POST /webhooks/play-store"),
    (
        ANY_USER,
        "GET /account",
        "GET /notifications",
        "POST /auth/logout",
        "POST /notifications/read",
        "PUT /notifications/device",
    ),
    (
        ANY_USER | dict.fromkeys(("onboarding", "other_member", "clinician"), "not_found"),
        "POST /notifications/{notification_id}/read",
    ),
    (
        ANY_MEMBER,
        "GET /export",
        "GET /membership",
        "GET /profile",
        "GET /profile/focus-areas",
        "PATCH /profile",
        "POST /account/deletion",
        "POST /export",
        "PUT /profile/focus-areas",
    ),
    (ANY_MEMBER | {"onboarding": "validation_failed"}, "POST /profile/onboarding/complete"),
    (
        ANY_MEMBER | dict.fromkeys(("onboarding", "other_member"), "not_found"),
        "GET /export/{export_id}/file",
    ),
    (
        ANY_MEMBER | dict.fromkeys(("onboarding", "other_member"), "purchase_not_owned"),
        "POST /membership/purchases",
    ),
    (
        ONBOARDED_MEMBER,
        "DELETE /checkins/code",
        "GET /advisor/conversations",
        "GET /advisor/memory",
        "GET /advisor/starters",
        "GET /checkins",
        "GET /checkins/code",
        "GET /export/doctor-summary",
        "GET /home",
        "GET /imports",
        "GET /logs",
        "GET /logs/summary",
        "GET /mealplans/current",
        "GET /nextsteps",
        "GET /nextsteps/history",
        "GET /notifications/settings",
        "GET /orders",
        "GET /results",
        "GET /results/biomarkers",
        "GET /results/markers",
        "GET /results/urgent",
        "GET /vitality",
        "GET /wearables",
        "GET /wearables/draw-averages",
        "GET /wearables/trends",
        "POST /checkins",
        "POST /checkins/code",
        "POST /imports",
        "POST /imports/drafts",
        "POST /wearables/authorizations",
        "PUT /notifications/settings",
        # Idempotent writes: for another member, the id names no record or a new one of their own.
        "DELETE /logs/{entry_id}",
        "DELETE /wearables/{provider}",
        "POST /nextsteps/read",
        "PUT /logs/{entry_id}",
    ),
    (ONBOARDED_MEMBER | {"other_member": "authorization_expired"}, "POST /wearables"),
    (
        OWNER,
        "DELETE /advisor/memory/{fact_id}",
        "DELETE /imports/{report_id}",
        "GET /advisor/conversations/{conversation_id}/messages",
        "GET /clinician-notes/{review_id}",
        "GET /imports/{report_id}",
        "GET /logs/{entry_id}/photos/{photo_id}",
        "GET /orders/{order_id}",
        "GET /results/comparison",
        "GET /results/draws/{collected_on}",
        "GET /results/draws/{collected_on}/pdf",
        "GET /results/markers/{marker_code}",
        "GET /results/reports/{report_id}/pdf",
        "PATCH /nextsteps/{step_id}",
        "POST /orders/{order_id}/cancel",
        "POST /results/urgent/{result_id}/acknowledge",
        "POST /wearables/{provider}/sync",
        "PUT /imports/{report_id}",
        "PUT /logs/{entry_id}/photos/{photo_id}",
        "PUT /mealplans/{plan_id}/shopping-list/{ingredient_id}",
    ),
    (
        PAYING_MEMBER,
        "GET /orders/availability",
        "GET /orders/sites",
        "POST /mealplans",
        "POST /orders",
    ),
    (PAYING_OWNER, "POST /mealplans/{plan_id}/swaps", "PUT /orders/{order_id}/appointment"),
    (
        CLINICIAN,
        "GET /reviews",
        "GET /reviews/{review_id}",
        "POST /reviews/{review_id}/decision",
        "POST /reviews/{review_id}/follow-up",
    ),
]

EXPECTED_OUTCOMES = {
    operation: outcomes
    for outcomes, *operations in _OPERATIONS_BY_OUTCOMES
    for operation in operations
}
