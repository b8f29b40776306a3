from uuid import UUID

from apiflask import APIBlueprint

from cloche.routes.access import get_current_member, lock_current_manager, require_manager
from cloche.schemas.qr_codes import QrCodeListResponse, QrCodeResponse
from cloche.services import qr_codes as qr_code_service
from cloche.services.changes import ChangeSet, commit_and_publish_changes

blueprint = APIBlueprint("qr_codes", __name__)


@blueprint.get("/tables/qr-codes")
@require_manager
@blueprint.output(QrCodeListResponse)
def list_qr_codes() -> QrCodeListResponse:
    """Return the link of each table's QR code, ordered by zone and label."""
    qr_codes = qr_code_service.list_qr_codes(get_current_member().restaurant_id)
    return QrCodeListResponse(qr_codes=qr_codes)


@blueprint.post("/tables/<uuid:table_id>/qr-code")
@require_manager
@blueprint.output(QrCodeResponse)
def replace_qr_code(table_id: UUID) -> QrCodeResponse:
    """Give the table a new call token. The previous one returns 404 from now on."""
    restaurant = lock_current_manager().restaurant
    qr_code = qr_code_service.replace_qr_code(restaurant.id, table_id)
    commit_and_publish_changes(ChangeSet(restaurant, is_restaurant_changed=True))
    return qr_code
