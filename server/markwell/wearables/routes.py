"""Wearable links, the OAuth callback, and trends."""

from apiflask import APIBlueprint
from flask import redirect
from werkzeug import Response

from markwell.auth.access import get_principal, member_auth
from markwell.errors import NotFoundError
from markwell.integrations.wearables.protocol import Provider
from markwell.wearables import authorization, links, metrics
from markwell.wearables.schemas import (
    AuthorizationRequest,
    AuthorizationStart,
    CallbackQuery,
    DrawAveragesList,
    DrawAveragesQuery,
    LinkDetail,
    LinkList,
    LinkRequest,
    TrendQuery,
    Trends,
    parse_dates,
)

blueprint = APIBlueprint("wearables", __name__, url_prefix="/wearables")


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.output(LinkList)
def list_links() -> LinkList:
    """List every provider with the state of the member's link."""
    return links.list_links(get_principal().user_id)


@blueprint.post("/authorizations")
@blueprint.auth_required(member_auth)
@blueprint.input(AuthorizationRequest, arg_name="body")
@blueprint.output(AuthorizationStart, status_code=201)
def start_authorization(body: AuthorizationRequest) -> AuthorizationStart:
    """Start linking. Open the returned URL in the browser, which comes back to `returnUrl`."""
    url = authorization.start_authorization(get_principal().user_id, body.provider, body.return_url)
    return AuthorizationStart(authorization_url=url)


@blueprint.get("/callback")
@blueprint.input(CallbackQuery, location="query", arg_name="query")
@blueprint.doc(hide=True)
def accept_callback(query: CallbackQuery) -> Response:
    return redirect(authorization.accept_callback(query.state, query.code))


@blueprint.post("")
@blueprint.auth_required(member_auth)
@blueprint.input(LinkRequest, arg_name="body")
@blueprint.output(LinkDetail, status_code=201)
def complete_link(body: LinkRequest) -> LinkDetail:
    """Finish linking with the ticket from the return URL, and start the backfill."""
    return LinkDetail.model_validate(links.complete_link(get_principal().user_id, body.ticket))


@blueprint.post("/<provider>/sync")
@blueprint.auth_required(member_auth)
@blueprint.output(LinkDetail, status_code=202)
def request_sync(provider: str) -> LinkDetail:
    """Sync in the background. Refused within five minutes of the last attempt."""
    link = links.request_sync(get_principal().user_id, _parse_provider(provider))
    return LinkDetail.model_validate(link)


@blueprint.delete("/<provider>")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def remove_link(provider: str) -> str:
    """Erase the provider's data and revoke access."""
    links.remove_link(get_principal().user_id, _parse_provider(provider))
    return ""


@blueprint.get("/trends")
@blueprint.auth_required(member_auth)
@blueprint.input(TrendQuery, location="query", arg_name="query")
@blueprint.output(Trends)
def get_trends(query: TrendQuery) -> Trends:
    """Get each metric's daily values up to the member's today, and the draw dates among them."""
    member = get_principal()
    return metrics.get_trends(member.user_id, member.today, query.days)


@blueprint.get("/draw-averages")
@blueprint.auth_required(member_auth)
@blueprint.input(DrawAveragesQuery, location="query", arg_name="query")
@blueprint.output(DrawAveragesList)
def list_draw_averages(query: DrawAveragesQuery) -> DrawAveragesList:
    """Get each metric's average in the 30 days before each date."""
    return metrics.list_draw_averages(get_principal().user_id, parse_dates(query.dates))


def _parse_provider(name: str) -> Provider:
    try:
        return Provider(name)
    except ValueError:
        raise NotFoundError("wearable provider") from None
