"""Requests that several test modules make."""

import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4


def open_tab(client, table, **fields):
    return client.post("/tabs", json={"id": uuid4(), "tableId": table.id, "guests": 3} | fields)


def build_line(menu_item, **fields):
    return {"id": uuid4(), "menuItemId": menu_item.id, "qty": 1} | fields


def send_round(client, tab, *lines, **fields):
    return client.post(f"/tabs/{tab.id}/rounds", json={"id": uuid4(), "lines": lines} | fields)


def send_line(client, tab, menu_item, **fields):
    """Send a round of one line and return the stored line."""
    return get_changed_tab(send_round(client, tab, build_line(menu_item, **fields)))["lines"][-1]


def cancel_line(client, line, **fields):
    body = {"id": uuid4(), "reason": "Sold out", "qty": line["qty"], "expectedQty": line["qty"]}
    return client.post(f"/lines/{line['id']}/cancel", json=body | fields)


def fetch_tab(client, tab):
    return client.get(f"/tabs/{tab.id}").json


def fetch_expected_tab(client, tab):
    current_tab = fetch_tab(client, tab)
    return {
        "tableId": current_tab["tableId"],
        "totalCents": current_tab["totals"]["totalCents"],
        "itemCount": sum(line["qty"] for line in current_tab["lines"] if line["status"] == "sent"),
    }


def print_check(client, tab, **fields):
    body = {"id": uuid4(), "expectedTab": fetch_expected_tab(client, tab)}
    return client.post(f"/tabs/{tab.id}/check", json=body | fields)


def call_waiter(client, table):
    return client.post("/public/call", json={"token": table.call_token})


def fetch_public_table(client, table):
    return client.get(f"/public/tables/{table.call_token}")


def close_tab(client, tab, **fields):
    body = {"id": uuid4(), "expectedTab": fetch_expected_tab(client, tab)}
    return client.post(f"/tabs/{tab.id}/close", json=body | fields)


def transfer_tab(client, tab, **fields):
    body = {"id": uuid4(), "expectedTab": fetch_expected_tab(client, tab)}
    return client.post(f"/tabs/{tab.id}/transfer", json=body | fields)


def move_tab(client, tab, free_table, **fields):
    return transfer_tab(client, tab, toTableId=free_table.id, expectedTargetTabId=None, **fields)


def merge_tab(client, tab, target_tab, **fields):
    return transfer_tab(
        client, tab, toTableId=target_tab.table_id, expectedTargetTabId=target_tab.id, **fields
    )


def move_lines(client, tab, target_tab, *lines, **fields):
    selections = [{"id": line["id"], "qty": line["qty"]} for line in lines]
    return merge_tab(client, tab, target_tab, lines=selections, **fields)


def fetch_tables(client):
    return client.get("/tables").json["tables"]


def fetch_table(client, table):
    return next(candidate for candidate in fetch_tables(client) if candidate["id"] == str(table.id))


def fetch_unprinted_tickets(client):
    return client.get("/tables").json["unprintedTickets"]


def get_changed_tab(response):
    return response.json["tables"][0]["tab"]


def read_mailed_code(mail_sender):
    return re.search(r"\d{6}", mail_sender.sent_mails[-1].text)[0]


def list_event_payloads(socket, event_name):
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


def run_concurrently(*functions):
    """Start each function in its own thread at the same moment, and return the results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
