"""Files and requests that the menu's test modules share."""

from io import BytesIO

from openpyxl import Workbook


def build_csv(*lines, header="Category,Name,Price"):
    return "\n".join([header, *lines]).encode()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in [["Category", "Name", "Price"], *rows]:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def import_file(client, content, **query):
    return client.post(
        "/menu/imports", query_string=query, data={"file": (BytesIO(content), "menu")}
    )


def list_actions(response):
    return [row["action"] for row in response.json["rows"]]


def list_problems(response):
    return [
        (row["rowNumber"], row["problem"]["code"], row["problem"]["value"])
        for row in response.json["rows"]
        if row["problem"]
    ]


def fetch_items(client):
    categories = client.get("/menu").json["categories"]
    return [item for category in categories for item in category["items"]]


def fetch_prices(client):
    return [
        (category["name"], item["name"], item["priceCents"])
        for category in client.get("/menu").json["categories"]
        for item in category["items"]
    ]
