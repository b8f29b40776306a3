import json
from decimal import Decimal
from pathlib import Path

import pytest

from cloche.models import TabLine
from cloche.services.totals import calculate_totals

CASES_PATH = Path(__file__).parents[2] / "cases" / "totals.json"


@pytest.mark.parametrize("number_type", [Decimal, float])
@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text()), ids=lambda case: case["name"])
def test_calculate_totals(case, number_type):
    lines = [
        TabLine(
            price_cents_snapshot=line["priceCentsSnapshot"], qty=line["qty"], status=line["status"]
        )
        for line in case["lines"]
    ]

    totals = calculate_totals(lines, number_type(str(case["serviceFeePct"])), case["guests"])

    assert totals.model_dump(by_alias=True) == case["expected"]
