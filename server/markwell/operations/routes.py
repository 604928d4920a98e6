"""Liveness and readiness probes."""

from apiflask import APIBlueprint
from sqlalchemy import select

from markwell.database import db
from markwell.schemas import ApiModel

blueprint = APIBlueprint("operations", __name__)


class ProbeResult(ApiModel):
    status: str


@blueprint.get("/health")
@blueprint.output(ProbeResult)
def check_liveness() -> ProbeResult:
    """Answer while the process runs."""
    return ProbeResult(status="ok")


@blueprint.get("/ready")
@blueprint.output(ProbeResult)
@blueprint.doc(responses=[503])
def check_readiness() -> ProbeResult:
    """Answer 200 while the database is reachable."""
    db.session.execute(select(1))
    return ProbeResult(status="ok")
