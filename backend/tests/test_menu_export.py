import csv

import pytest

from cloche.models import Language
from tests import factories
from tests.menu_files import fetch_prices, import_file, list_actions

FORMULA_NAMES = ["=1+1", "+ Bacon", "-10%", "@SUM(A1)", "'=1+1", "Tea;=1+1", 'Tea,"=1+1']


def export_menu(client):
    return client.get("/menu/export").data


def test_export_is_utf8_with_a_byte_order_mark(manager_client, menu_item):
    expected_text = "Category,Name,Price,Kitchen,Active\r\nStarters,Soup,10.00,yes,yes\r\n"

    assert export_menu(manager_client) == expected_text.encode("utf-8-sig")


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("currency", ["EUR", "JPY", "KWD"])
def test_export_imports_back_unchanged(manager_client, restaurant, language, currency):
    factories.update_stored_record(restaurant, language=language, currency=currency)
    factories.create_menu_item(
        restaurant, name='Crème,  "brûlée"; 寿司', price_cents=1250, active=False
    )

    response = import_file(manager_client, export_menu(manager_client))

    assert list_actions(response) == ["keep"]


def test_equally_named_items_import_back_unchanged(manager_client, restaurant):
    category = factories.create_category(restaurant)
    factories.create_menu_item(restaurant, category, price_cents=800, sort=0)
    factories.create_menu_item(restaurant, category, price_cents=3200, sort=1)

    response = import_file(manager_client, export_menu(manager_client))

    assert list_actions(response) == ["keep", "keep"]


@pytest.mark.parametrize("delimiter", ",;")
@pytest.mark.parametrize("name", FORMULA_NAMES)
def test_no_cell_starts_a_formula(manager_client, restaurant, name, delimiter):
    category = factories.create_category(restaurant, name=name)
    factories.create_menu_item(restaurant, category, name=name)

    rows = csv.reader(export_menu(manager_client).decode().splitlines(), delimiter=delimiter)

    assert [cell for row in rows for cell in row if cell.startswith(tuple("=+-@"))] == []


@pytest.mark.parametrize("name", FORMULA_NAMES)
def test_import_restores_an_escaped_name(manager_client, foreign_client, restaurant, name):
    factories.create_menu_item(restaurant, name=name)

    import_file(foreign_client, export_menu(manager_client))

    assert fetch_prices(foreign_client) == fetch_prices(manager_client)
