from collections.abc import Iterable
from decimal import Decimal

from cloche.models import LineStatus, TabLine
from cloche.schemas.tabs import LineResponse, Totals

BASIS_POINTS_PER_PERCENT = 100
BASIS_POINTS_PER_WHOLE = 10_000


def calculate_totals(
    lines: Iterable[TabLine | LineResponse], service_fee_pct: Decimal | float, guests: int
) -> Totals:
    subtotal_cents = sum(
        line.price_cents_snapshot * line.qty
        for line in lines
        if line.status != LineStatus.CANCELLED
    )
    fee_basis_points = round(service_fee_pct * BASIS_POINTS_PER_PERCENT)
    fee_cents = _divide_rounding_half_up(subtotal_cents * fee_basis_points, BASIS_POINTS_PER_WHOLE)
    total_cents = subtotal_cents + fee_cents
    return Totals(
        subtotal_cents=subtotal_cents,
        fee_cents=fee_cents,
        total_cents=total_cents,
        per_guest_cents=_divide_rounding_half_up(total_cents, guests),
    )


def _divide_rounding_half_up(dividend: int, divisor: int) -> int:
    # Integer arithmetic: round() rounds half to even.
    return (2 * dividend + divisor) // (2 * divisor)
