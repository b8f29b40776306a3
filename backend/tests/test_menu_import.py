from unittest.mock import Mock

import pytest

from cloche.services.menu_files import importer
from tests import factories
from tests.api import list_event_payloads, run_concurrently
from tests.menu_files import (
    build_csv,
    fetch_items,
    fetch_prices,
    import_file,
    list_actions,
    list_problems,
)

SOUP_CSV = build_csv("Starters,Soup,12")


def test_preview_reports_the_action_of_each_row(manager_client, restaurant, menu_item):
    factories.create_menu_item(restaurant, name="Burrata", price_cents=1800)
    content = build_csv("Mains,Duck,27", "Starters,Soup,12", "Starters,Burrata,18", "Mains,Bass,")

    response = import_file(manager_client, content, dryRun="true")

    assert list_actions(response) == ["add", "update", "keep", "skip"]


def test_preview_of_an_update_has_both_prices(manager_client, menu_item):
    [row] = import_file(manager_client, SOUP_CSV, dryRun="true").json["rows"]

    assert (row["previousValues"]["priceCents"], row["values"]["priceCents"]) == (1000, 1200)


def test_preview_changes_nothing(manager_client):
    import_file(manager_client, SOUP_CSV, dryRun="true")

    assert manager_client.get("/menu").json["categories"] == []


def test_second_import_of_a_file_changes_nothing(manager_client):
    import_file(manager_client, SOUP_CSV)
    expected_menu = manager_client.get("/menu").json

    import_file(manager_client, SOUP_CSV)

    assert manager_client.get("/menu").json == expected_menu


def test_concurrent_imports_add_an_item_once(create_client, manager, manager_client):
    second_client = create_client(factories.create_token(manager.user_id))

    run_concurrently(
        lambda: import_file(manager_client, SOUP_CSV), lambda: import_file(second_client, SOUP_CSV)
    )

    assert fetch_prices(manager_client) == [("Starters", "Soup", 1200)]


def test_failed_import_creates_no_category(manager_client, monkeypatch):
    # The importer calls update_record after it has inserted the categories.
    monkeypatch.setattr(importer, "update_record", Mock(side_effect=RuntimeError))

    import_file(manager_client, SOUP_CSV)

    assert manager_client.get("/menu").json["categories"] == []


def test_import_emits_one_menu_changed(manager_client, waiter_socket):
    import_file(manager_client, build_csv("Starters,Soup,12", "Mains,Duck,27"))

    assert len(list_event_payloads(waiter_socket, "menu.changed")) == 1


def test_row_matches_an_item_regardless_of_case(manager_client, menu_item):
    import_file(manager_client, build_csv("STARTERS, soup ,12"))

    assert fetch_prices(manager_client) == [("Starters", "Soup", 1200)]


def test_straight_apostrophe_matches_a_typographic_one(manager_client, restaurant):
    factories.create_menu_item(restaurant, name="Chef\u2019s soup")

    response = import_file(manager_client, build_csv("Starters,Chef's soup,12"))

    assert list_actions(response) == ["update"]


def test_new_item_follows_the_existing_ones_of_its_category(manager_client, menu_item):
    import_file(manager_client, build_csv("starters,Olives,4"))

    assert fetch_prices(manager_client) == [("Starters", "Soup", 1000), ("Starters", "Olives", 400)]


def test_update_keeps_the_values_that_the_file_omits(manager_client, menu_item):
    factories.update_stored_record(menu_item, active=False, print_to_kitchen=False)
    [item] = fetch_items(manager_client)

    import_file(manager_client, SOUP_CSV)

    assert fetch_items(manager_client) == [item | {"priceCents": 1200}]


@pytest.mark.parametrize(
    ("line", "code", "value"),
    [
        (",Duck,27", "missing_category", ""),
        ("Mains,Duck", "missing_price", ""),
        ("Mains,Duck,1.234", "ambiguous_price", "1.234"),
        ("Mains,Duck,27,maybe", "invalid_flag", "maybe"),
        ("Mains,Duck,27,50,yes", "extra_cell", "yes"),
        ("Starters,Soup,14", "duplicate_item", "2"),
        (f"Mains,{'x' * 61},27", "name_too_long", f"{'x' * 60}…"),
    ],
)
def test_skipped_row_has_its_cause_and_value(manager_client, line, code, value):
    content = build_csv("Starters,Soup,12", line, header="Category,Name,Price,Kitchen")

    assert list_problems(import_file(manager_client, content)) == [(3, code, value)]


def test_two_price_columns_are_reported_by_name(manager_client):
    content = build_csv("Wine,Red,8,32", header="Category,Name,Price (glass),Price (bottle)")

    response = import_file(manager_client, content)

    assert list_problems(response) == [(1, "ambiguous_columns", "Price (glass), Price (bottle)")]
