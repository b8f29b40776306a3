"""One valid request for each route. test_route_access.py fails for a route without one."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from uuid import uuid4


class Access(Enum):
    PUBLIC = auto()
    ACCOUNT = auto()
    MEMBER = auto()
    MANAGER = auto()


@dataclass(frozen=True)
class RouteCase:
    """`route` and `build_body` take their IDs from the create_record_ids fixture."""

    route: str
    access: Access
    build_body: Callable = lambda ids: None
    has_id_in_body: bool = False


def build_option_group_body(ids):
    return {"name": "Size", "choices": [{"name": "Glass"}]}


def build_expected_tab(ids):
    return {"tableId": ids["occupied_table_id"], "totalCents": 1980, "itemCount": 1}


ROUTE_CASES = [
    # Health
    RouteCase("GET /health", Access.PUBLIC),
    # Guests and QR codes
    RouteCase("GET /call/{token}", Access.PUBLIC),
    RouteCase("GET /public/tables/{token}", Access.PUBLIC),
    RouteCase("POST /public/call", Access.PUBLIC),
    RouteCase("PATCH /public/call", Access.PUBLIC),
    RouteCase("GET /tables/qr-codes", Access.MANAGER),
    RouteCase("POST /tables/{table_id}/qr-code", Access.MANAGER),
    # Accounts and restaurants
    RouteCase("POST /auth/codes", Access.PUBLIC),
    RouteCase("POST /auth/sessions", Access.PUBLIC),
    RouteCase("DELETE /auth/sessions/current", Access.ACCOUNT),
    RouteCase("GET /me", Access.ACCOUNT),
    RouteCase("PATCH /me", Access.MEMBER, lambda ids: {"displayName": "Leon"}),
    RouteCase("DELETE /me", Access.ACCOUNT),
    RouteCase("DELETE /me/membership", Access.MEMBER),
    RouteCase("POST /restaurants", Access.ACCOUNT),
    RouteCase("PATCH /restaurants/{restaurant_id}", Access.MANAGER, lambda ids: {"name": "Nova"}),
    RouteCase("GET /currencies", Access.ACCOUNT),
    RouteCase("GET /time-zones", Access.ACCOUNT),
    # Staff
    RouteCase("GET /members", Access.MANAGER),
    RouteCase(
        "POST /members",
        Access.MANAGER,
        lambda ids: {"email": "zoe@bistro.example", "role": "waiter"},
    ),
    RouteCase("PATCH /members/{member_id}", Access.MANAGER, lambda ids: {"role": "manager"}),
    RouteCase("DELETE /members/{member_id}", Access.MANAGER),
    RouteCase("POST /members/{member_id}/resend", Access.MANAGER),
    # Menu
    RouteCase("GET /menu", Access.MEMBER),
    RouteCase("POST /menu/categories", Access.MANAGER, lambda ids: {"name": "Mains"}),
    RouteCase("PATCH /menu/categories/{category_id}", Access.MANAGER, lambda ids: {"name": "Bar"}),
    RouteCase("DELETE /menu/categories/{category_id}", Access.MANAGER),
    RouteCase(
        "POST /menu/items",
        Access.MANAGER,
        lambda ids: {"categoryId": ids["category_id"], "name": "Soup", "priceCents": 1000},
        has_id_in_body=True,
    ),
    RouteCase("PATCH /menu/items/{item_id}", Access.MANAGER, lambda ids: {"name": "Broth"}),
    RouteCase(
        "PUT /menu/items/{item_id}/availability", Access.MEMBER, lambda ids: {"soldOut": True}
    ),
    RouteCase("DELETE /menu/items/{item_id}", Access.MANAGER),
    RouteCase(
        "PUT /menu/category-order",
        Access.MANAGER,
        lambda ids: {"ids": [ids["category_id"]]},
        has_id_in_body=True,
    ),
    RouteCase(
        "PUT /menu/categories/{category_id}/item-order",
        Access.MANAGER,
        lambda ids: {"ids": [ids["item_id"]]},
    ),
    RouteCase("POST /menu/imports", Access.MANAGER),
    RouteCase("GET /menu/export", Access.MANAGER),
    RouteCase("POST /menu/option-groups", Access.MANAGER, build_option_group_body),
    RouteCase("PUT /menu/option-groups/{group_id}", Access.MANAGER, build_option_group_body),
    RouteCase("DELETE /menu/option-groups/{group_id}", Access.MANAGER),
    # Tables and zones
    RouteCase("GET /tables", Access.MEMBER),
    RouteCase(
        "POST /tables",
        Access.MANAGER,
        lambda ids: {"label": "T9", "zoneId": ids["zone_id"]},
        has_id_in_body=True,
    ),
    RouteCase(
        "POST /tables/batch",
        Access.MANAGER,
        lambda ids: {"labels": ["T8", "T9"], "zoneId": ids["zone_id"]},
        has_id_in_body=True,
    ),
    RouteCase("PATCH /tables/{table_id}", Access.MANAGER, lambda ids: {"x": 120}),
    RouteCase("DELETE /tables/{table_id}", Access.MANAGER),
    RouteCase("POST /zones", Access.MANAGER, lambda ids: {"name": "Bar"}),
    RouteCase("PATCH /zones/{zone_id}", Access.MANAGER, lambda ids: {"name": "Garden"}),
    RouteCase("DELETE /zones/{zone_id}", Access.MANAGER),
    # Tabs
    RouteCase(
        "POST /tabs",
        Access.MEMBER,
        lambda ids: {"id": uuid4(), "tableId": ids["table_id"], "guests": 2},
        has_id_in_body=True,
    ),
    RouteCase("GET /tabs/{tab_id}", Access.MEMBER),
    RouteCase("PATCH /tabs/{tab_id}", Access.MEMBER, lambda ids: {"guests": 4}),
    RouteCase(
        "POST /tabs/{tab_id}/rounds",
        Access.MEMBER,
        lambda ids: {
            "id": uuid4(),
            "lines": [{"id": uuid4(), "menuItemId": ids["item_id"], "qty": 1}],
        },
    ),
    RouteCase(
        "POST /lines/{line_id}/cancel",
        Access.MEMBER,
        lambda ids: {"id": uuid4(), "reason": "Sold out", "qty": 1, "expectedQty": 1},
    ),
    # Checks, transfers and history
    RouteCase("GET /history/tabs", Access.MEMBER),
    RouteCase("GET /history/summary", Access.MANAGER),
    RouteCase(
        "POST /tabs/{tab_id}/check",
        Access.MEMBER,
        lambda ids: {"id": uuid4(), "expectedTab": build_expected_tab(ids)},
    ),
    RouteCase(
        "POST /tabs/{tab_id}/transfer",
        Access.MEMBER,
        lambda ids: {
            "id": uuid4(),
            "expectedTab": build_expected_tab(ids),
            "toTableId": ids["table_id"],
            "expectedTargetTabId": None,
        },
    ),
    RouteCase(
        "POST /tabs/{tab_id}/close",
        Access.MEMBER,
        lambda ids: {"id": uuid4(), "expectedTab": build_expected_tab(ids)},
    ),
    # Tickets
    RouteCase("GET /tickets/{ticket_id}", Access.MEMBER),
    RouteCase("POST /tickets/{ticket_id}/claim", Access.MEMBER, lambda ids: {"deviceId": "phone"}),
    RouteCase("PATCH /tickets/{ticket_id}", Access.MEMBER, lambda ids: {"status": "printed"}),
    # Calls
    RouteCase("POST /calls/{call_id}/attend", Access.MEMBER),
    RouteCase("GET /calls/attended", Access.MEMBER),
    RouteCase("PUT /me/push-token", Access.MEMBER, lambda ids: {"token": "a", "isEnabled": True}),
]
