from apiflask import APIBlueprint
from sqlalchemy import select

from cloche.database import db_session
from cloche.schemas.base import OkResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(OkResponse)
@blueprint.doc(security=[{}])
def check_health() -> OkResponse:
    """Return 200 when the database responds."""
    db_session.execute(select(1))
    return OkResponse(ok=True)
