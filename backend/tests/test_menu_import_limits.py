from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from cloche.limits import (
    MAX_EXPANDED_WORKBOOK_BYTES,
    MAX_MENU_ITEM_COUNT,
    MAX_SHEET_ROW_COUNT,
    MAX_UPLOAD_BYTES,
)
from tests.menu_files import build_csv, build_workbook, fetch_items, import_file


def build_large_csv(row_count):
    return build_csv(*(f"Mains,Dish {index:055},12.50" for index in range(row_count)))


def build_workbook_with_sheet_xml(transform_xml):
    source = ZipFile(BytesIO(build_workbook(Menu=[["Mains", "Duck", 27]])))
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            xml = source.read(name)
            archive.writestr(name, transform_xml(xml) if name.endswith("sheet1.xml") else xml)
    return output.getvalue()


def test_file_with_the_maximum_row_count_is_imported(manager_client):
    import_file(manager_client, build_large_csv(MAX_MENU_ITEM_COUNT))

    assert len(fetch_items(manager_client)) == MAX_MENU_ITEM_COUNT


def test_file_with_one_more_row_is_rejected(manager_client):
    response = import_file(manager_client, build_large_csv(MAX_MENU_ITEM_COUNT + 1))

    assert response.json["code"] == "file_too_large"


def test_existing_items_count_towards_the_item_limit(manager_client, menu_item):
    response = import_file(manager_client, build_large_csv(MAX_MENU_ITEM_COUNT), dryRun="true")

    assert response.json["code"] == "limit_exceeded"


def test_file_with_too_many_empty_rows_is_rejected(manager_client):
    response = import_file(manager_client, build_csv("\n" * MAX_SHEET_ROW_COUNT))

    assert response.json["code"] == "file_too_large"


def test_oversized_upload_is_rejected(manager_client):
    assert import_file(manager_client, b"x" * (MAX_UPLOAD_BYTES + 1)).status_code == 413


def test_workbook_that_expands_past_the_limit_is_rejected(manager_client):
    content = build_workbook_with_sheet_xml(lambda xml: xml + b" " * MAX_EXPANDED_WORKBOOK_BYTES)

    assert import_file(manager_client, content).json["code"] == "file_too_large"


def test_workbook_with_an_xml_entity_is_rejected(manager_client):
    content = build_workbook_with_sheet_xml(lambda xml: b'<!DOCTYPE x [<!ENTITY a "b">]>' + xml)

    assert import_file(manager_client, content).json["code"] == "unreadable_file"


def test_workbook_with_a_truncated_sheet_is_rejected(manager_client):
    content = build_workbook_with_sheet_xml(lambda xml: xml[:-20])

    assert import_file(manager_client, content).json["code"] == "unreadable_file"


@pytest.mark.parametrize(
    "content", [b"PK\x03\x04truncated", b"\x89PNG\r\n\x1a\n" + bytes(64)], ids=["zip", "png"]
)
def test_file_of_another_format_is_rejected(manager_client, content):
    assert import_file(manager_client, content).json["code"] == "unreadable_file"


@pytest.mark.parametrize("content", [b"", b"Mains,Duck,27", b"Category,Name\nMains,Duck"])
def test_file_without_the_required_headings_is_rejected(manager_client, content):
    assert import_file(manager_client, content).json["code"] == "missing_columns"
