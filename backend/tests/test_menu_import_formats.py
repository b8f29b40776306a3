from pathlib import Path

import pytest

from tests.menu_files import (
    build_csv,
    build_workbook,
    fetch_items,
    fetch_prices,
    import_file,
    list_problems,
)

CASES_DIRECTORY = Path(__file__).parents[2] / "cases" / "menu-import"
EXPECTED_PRICES_BY_FILE_NAME = {
    "plain.csv": [
        ("Starters", "Soup", 1000),
        ("Starters", "Oysters, half dozen", 2100),
        ("Desserts", "Crème brûlée", 850),
        ("Drinks", "Lemonade", 500),
    ],
    "semicolon-decimal-comma.csv": [
        ("Entrées", "Velouté", 890),
        ("Vins", "Magnum de réserve", 125000),
    ],
    "windows-1252.csv": [
        ("Porções", "Pão de queijo", 1800),
        ("Porções", "Coração de frango", 3250),
        ("Bebidas", "Guaraná", 750),
        ("Bebidas", "Água com gás", 500),
    ],
    "variations.csv": [
        ("Wine", "House red (Glass)", 800),
        ("Wine", "House red (Bottle)", 3200),
        ("Starters", "Soup", 1000),
        ("Starters", "Gazpacho", 900),
    ],
    "invalid-rows.csv": [("Mains", "Duck confit", 2700)],
}


def import_case(client, file_name):
    return import_file(client, (CASES_DIRECTORY / file_name).read_bytes())


@pytest.mark.parametrize("file_name", EXPECTED_PRICES_BY_FILE_NAME)
def test_case_file_gives_its_expected_prices(manager_client, file_name):
    import_case(manager_client, file_name)

    assert fetch_prices(manager_client) == EXPECTED_PRICES_BY_FILE_NAME[file_name]


def test_kitchen_column_sets_print_to_kitchen(manager_client):
    import_case(manager_client, "plain.csv")

    items = fetch_items(manager_client)
    assert [item["name"] for item in items if not item["printToKitchen"]] == ["Lemonade"]


def test_archived_item_is_inactive(manager_client):
    import_case(manager_client, "variations.csv")

    items = fetch_items(manager_client)
    assert [item["name"] for item in items if not item["active"]] == ["Gazpacho"]


def test_invalid_rows_are_each_reported(manager_client):
    assert list_problems(import_case(manager_client, "invalid-rows.csv")) == [
        (2, "invalid_price", "market price"),
        (3, "missing_name", ""),
        (4, "invalid_price", "9.00 / 14.00"),
        (5, "negative_price", "-22.00"),
    ]


@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac-roman", "cp850"]
)
def test_excel_encoding_is_decoded(manager_client, encoding):
    text = (CASES_DIRECTORY / "plain.csv").read_text("utf-8")

    import_file(manager_client, text.encode(encoding))

    assert fetch_prices(manager_client) == EXPECTED_PRICES_BY_FILE_NAME["plain.csv"]


@pytest.mark.parametrize(
    "text",
    [
        "Category\tName\tPrice\nMains\tDuck\t27",
        "Category|Name|Price\rMains|Duck|27",
        "sep=;\nCategory;Name;Price\nMains;Duck;27",
        "Winter menu, 2027\n\nCategory,Name,Price\n,,\nMains,Duck,27\n\n",
        "PRICE (€),SKU,item_name,Menu Group\n27,A1,Duck,Mains",
        "Item,Category,Name,Price USD\n1,Mains,Duck,27",
        "Sección;Plato;PVP\nMains;Duck;27",
    ],
)
def test_layout_gives_the_same_item(manager_client, text):
    import_file(manager_client, text.encode())

    assert fetch_prices(manager_client) == [("Mains", "Duck", 2700)]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_only_accent_at_the_end_of_a_long_file_is_decoded(manager_client, encoding):
    ascii_content = build_csv(*(f"Mains,Dish {index:055},27" for index in range(4000)))
    content = ascii_content + "\nDrinks,Café,2".encode(encoding)

    response = import_file(manager_client, content, dryRun="true")

    assert response.json["rows"][-1]["name"] == "Café"


def test_line_break_in_a_name_becomes_a_space(manager_client):
    import_file(manager_client, build_csv('Mains,"Duck\r\nconfit",27'))

    assert fetch_prices(manager_client) == [("Mains", "Duck confit", 2700)]


@pytest.mark.parametrize(("cell", "expected_cents"), [(5, 500), (1.1 * 3, 330), ("4,50 €", 450)])
def test_workbook_cell_is_read_as_a_price(manager_client, cell, expected_cents):
    import_file(manager_client, build_workbook(Menu=[["Beer", 1664, cell]]))

    assert fetch_prices(manager_client) == [("Beer", "1664", expected_cents)]


def test_every_sheet_of_a_workbook_is_read(manager_client):
    content = build_workbook(Food=[["Mains", "Duck", 27]], Bar=[["Wine", "Red", 8]])

    rows = import_file(manager_client, content).json["rows"]

    assert [(row["sheetName"], row["name"]) for row in rows] == [("Food", "Duck"), ("Bar", "Red")]
