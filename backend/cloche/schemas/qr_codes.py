from uuid import UUID

from cloche.schemas.base import ApiModel


class QrCodeResponse(ApiModel):
    table_id: UUID
    zone_id: UUID
    label: str
    call_token: str
    url: str


class QrCodeListResponse(ApiModel):
    qr_codes: list[QrCodeResponse]
