"""A Hypothesis state machine that sends random writes through the HTTP API."""

from collections import Counter
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from cloche.models import Tab
from tests import api, factories

TABLE_COUNT = 4
# With the fee of 10%, these prices round up, round down and add nothing.
PRICES_CENTS = (1005, 333, 0)

# Rules take an index into the current state. It wraps around, so that every value is valid.
indexes = st.integers(0, 59)
quantities = st.integers(1, 4)


def select_item(items, index):
    return items[index % len(items)]


def list_sent_lines(tab):
    return [line for line in tab["lines"] if line["status"] == "sent"]


def has_open_tab(machine):
    return bool(machine.list_open_tabs())


def has_sent_line(machine):
    return bool(machine.list_open_lines())


class TabStateMachine(RuleBasedStateMachine):
    def __init__(self, create_client):
        super().__init__()
        restaurant = factories.create_restaurant()
        waiter = factories.create_member(restaurant)
        self.client = create_client(factories.create_token(waiter.user_id))
        self.tables = [factories.create_table(restaurant) for _ in range(TABLE_COUNT)]
        self.menu_items = [
            factories.create_menu_item(restaurant, price_cents=price) for price in PRICES_CENTS
        ]
        # The server's state of every tab, open or closed, in opening order.
        self.tabs_by_id = {}
        self.accepted_writes = []
        # The model: the quantity of each (line status, unit price) across all tabs.
        self.expected_quantities = Counter()

    @initialize()
    def open_two_tabs(self):
        for index in range(2):
            self.open_tab(index, guests=2)
            self.send_round(index, [(index, 3)])

    @rule(table_index=indexes, guests=quantities)
    def open_tab(self, table_index, guests):
        table = select_item(self.tables, table_index)
        body = {"id": str(uuid4()), "tableId": table.id, "guests": guests}
        is_free = self.find_open_tab(table) is None
        if is_free:
            self.tabs_by_id[body["id"]] = None
        self.send_write("/tabs", body, 200 if is_free else 409)

    @rule(tab_index=indexes, order=st.lists(st.tuples(indexes, quantities), min_size=1, max_size=3))
    def send_round(self, tab_index, order):
        """Also send to merged and closed tabs, as a phone that was offline does."""
        tab = select_item(list(self.tabs_by_id.values()), tab_index)
        items = [(select_item(self.menu_items, index), qty) for index, qty in order]
        body = {"lines": [api.build_line(item, qty=qty) for item, qty in items]}
        is_open = self.resolve_tab(tab)["status"] != "closed"
        if is_open:
            for item, qty in items:
                self.expected_quantities["sent", item.price_cents] += qty
        self.send_write(f"/tabs/{tab['id']}/rounds", body, 200 if is_open else 409)

    @precondition(has_sent_line)
    @rule(line_index=indexes, max_qty=quantities)
    def cancel_line(self, line_index, max_qty):
        _, line = select_item(self.list_open_lines(), line_index)
        qty = min(max_qty, line["qty"])
        self.expected_quantities["sent", line["priceCentsSnapshot"]] -= qty
        self.expected_quantities["cancelled", line["priceCentsSnapshot"]] += qty
        body = {"reason": "Cold", "qty": qty, "expectedQty": line["qty"]}
        self.send_write(f"/lines/{line['id']}/cancel", body)

    @precondition(has_open_tab)
    @rule(tab_index=indexes, table_index=indexes)
    def move_or_merge_tab(self, tab_index, table_index):
        tab = select_item(self.list_open_tabs(), tab_index)
        other_tables = [table for table in self.tables if str(table.id) != tab["tableId"]]
        table = select_item(other_tables, table_index)
        target = self.find_open_tab(table)
        self.send_tab_write(
            tab, "transfer", toTableId=table.id, expectedTargetTabId=target and target["id"]
        )

    @precondition(lambda machine: has_sent_line(machine) and len(machine.list_open_tabs()) > 1)
    @rule(line_index=indexes, target_index=indexes, max_qty=quantities)
    def move_line(self, line_index, target_index, max_qty):
        tab, line = select_item(self.list_open_lines(), line_index)
        other_tabs = [other for other in self.list_open_tabs() if other is not tab]
        target = select_item(other_tabs, target_index)
        self.send_tab_write(
            tab,
            "transfer",
            toTableId=target["tableId"],
            expectedTargetTabId=target["id"],
            lines=[{"id": line["id"], "qty": min(max_qty, line["qty"])}],
        )

    @precondition(has_sent_line)
    @rule(line_index=indexes)
    def print_check(self, line_index):
        tab, _ = select_item(self.list_open_lines(), line_index)
        self.send_tab_write(tab, "check")

    @precondition(has_open_tab)
    @rule(tab_index=indexes)
    def close_tab(self, tab_index):
        self.send_tab_write(select_item(self.list_open_tabs(), tab_index), "close")

    @rule(table_index=indexes)
    def call_waiter(self, table_index):
        table = select_item(self.tables, table_index)
        expected_codes = {None, "already_called"} if self.find_open_tab(table) else {"not_open"}
        assert api.call_waiter(self.client, table).json.get("code") in expected_codes

    @rule(write_index=indexes)
    def replay_write(self, write_index):
        expected_state = (self.client.get("/tables").json, self.tabs_by_id)
        self.send_write(*select_item(self.accepted_writes, write_index))
        assert (self.client.get("/tables").json, self.tabs_by_id) == expected_state

    @invariant()
    def check_quantities_are_conserved(self):
        actual_quantities = Counter()
        for tab in self.tabs_by_id.values():
            for line in tab["lines"]:
                actual_quantities[line["status"], line["priceCentsSnapshot"]] += line["qty"]
        assert actual_quantities == self.expected_quantities

    @invariant()
    def check_cents_are_conserved(self):
        expected = sum(price * self.expected_quantities["sent", price] for price in PRICES_CENTS)
        assert sum(tab["totals"]["subtotalCents"] for tab in self.tabs_by_id.values()) == expected

    @invariant()
    def check_closed_tabs_store_their_total(self):
        for tab in self.tabs_by_id.values():
            if tab["status"] == "closed":
                assert tab["totalCents"] == tab["totals"]["totalCents"]

    @invariant()
    def check_tabs_with_a_successor_have_no_lines(self):
        assert not any(tab["lines"] for tab in self.tabs_by_id.values() if tab["successorTabId"])

    @invariant()
    def check_table_is_free_exactly_without_an_open_tab(self):
        tables = api.fetch_tables(self.client)
        occupied_table_ids = [table["id"] for table in tables if table["status"] != "free"]
        assert sorted(occupied_table_ids) == sorted(tab["tableId"] for tab in self.list_open_tabs())

    @invariant()
    def check_free_tables_have_no_open_call(self):
        tables = api.fetch_tables(self.client)
        assert not any(table["openCall"] for table in tables if table["status"] == "free")

    def send_tab_write(self, tab, action, **fields):
        expected_tab = api.fetch_expected_tab(self.client, Tab(id=tab["id"]))
        self.send_write(f"/tabs/{tab['id']}/{action}", {"expectedTab": expected_tab} | fields)

    def send_write(self, path, fields, expected_status=200):
        body = {"id": uuid4()} | fields
        response = self.client.post(path, json=body)
        assert response.status_code == expected_status, response.json
        if expected_status == 200:
            self.accepted_writes.append((path, body))
        self.tabs_by_id = {
            tab_id: self.client.get(f"/tabs/{tab_id}").json for tab_id in self.tabs_by_id
        }

    def list_open_tabs(self):
        return [tab for tab in self.tabs_by_id.values() if tab["status"] != "closed"]

    def list_open_lines(self):
        return [(tab, line) for tab in self.list_open_tabs() for line in list_sent_lines(tab)]

    def find_open_tab(self, table):
        return next((tab for tab in self.list_open_tabs() if tab["tableId"] == str(table.id)), None)

    def resolve_tab(self, tab):
        while tab["successorTabId"]:
            tab = self.tabs_by_id[tab["successorTabId"]]
        return tab
