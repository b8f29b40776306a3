from uuid import UUID

from cloche.database import db_session
from cloche.dependencies import get_dependencies
from cloche.models import DiningTable, Zone
from cloche.models.tables import build_label_order, generate_call_token
from cloche.schemas.qr_codes import QrCodeResponse
from cloche.services.records import get_record, select_records


def list_qr_codes(restaurant_id: UUID) -> list[QrCodeResponse]:
    query = (
        select_records(DiningTable, restaurant_id)
        .join(Zone, Zone.id == DiningTable.zone_id)
        .order_by(Zone.sort, *build_label_order(DiningTable.label))
    )
    return [_build_qr_code(table) for table in db_session.scalars(query)]


def replace_qr_code(restaurant_id: UUID, table_id: UUID) -> QrCodeResponse:
    table = get_record(DiningTable, restaurant_id, table_id)
    table.call_token = generate_call_token()
    return _build_qr_code(table)


def _build_qr_code(table: DiningTable) -> QrCodeResponse:
    base_url = str(get_dependencies().settings.public_base_url).rstrip("/")
    return QrCodeResponse(
        table_id=table.id,
        zone_id=table.zone_id,
        label=table.label,
        call_token=table.call_token,
        url=f"{base_url}/call/{table.call_token}",
    )
