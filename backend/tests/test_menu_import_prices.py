from datetime import date

import pytest

from cloche.services.menu_files.cells import RowError
from cloche.services.menu_files.prices import parse_price_cents


@pytest.mark.parametrize(
    "text",
    [
        "1250.5",
        "1250,50",
        "1,250.50",
        "1.250,50",
        "1 250,50",
        "1\u202f250.50",
        "1'250.50",
        "1250.500",
        "$1,250.50",
        "R$ 1.250,50",
        "1250,50€",
        "1250.50 eur",
    ],
)
def test_notation_gives_the_same_price(text):
    assert parse_price_cents(text, currency_decimals=2) == 125050


@pytest.mark.parametrize("cell", ["0", "0,00", 0, 0.0])
def test_zero_is_a_price(cell):
    assert parse_price_cents(cell, currency_decimals=2) == 0


def test_separator_groups_thousands_in_a_currency_without_decimals():
    assert parse_price_cents("12.000", currency_decimals=0) == 12000


def test_separator_is_decimal_in_a_currency_with_three_decimals():
    assert parse_price_cents("1.250", currency_decimals=3) == 1250


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("1.234", "ambiguous_price"),
        ("$1,250", "ambiguous_price"),
        ("9 14", "invalid_price"),
        ("12€50", "invalid_price"),
        ("25K", "invalid_price"),
        ("from 12", "invalid_price"),
        ("1e3", "invalid_price"),
        ("NaN", "invalid_price"),
        ("1.2.3", "invalid_price"),
        (True, "invalid_price"),
        (date(2027, 5, 12), "invalid_price"),
        ("-$5", "negative_price"),
        (-0.5, "negative_price"),
        ("1000000.01", "price_too_high"),
        (float("inf"), "price_too_high"),
        ("0.125", "too_many_decimals"),
        (1.234, "too_many_decimals"),
    ],
)
def test_unusable_price_is_rejected_with_its_cause(cell, expected_code):
    with pytest.raises(RowError, match=expected_code):
        parse_price_cents(cell, currency_decimals=2)
