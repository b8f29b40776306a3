"""The demo restaurant's service: open tabs, and closed ones for history and popular items."""

from dataclasses import dataclass

from cloche.models import GuestRequest


@dataclass(frozen=True)
class DemoLine:
    qty: int
    item_name: str
    choice_names: tuple[str, ...] = ()
    note: str = ""
    seat: int | None = None
    cancel_reason: str | None = None


@dataclass(frozen=True)
class DemoTab:
    table_label: str
    waiter_name: str
    guests: int
    age_minutes: int
    rounds: list[list[DemoLine]]
    customer_name: str | None = None
    allergy_note: str | None = None
    is_check_printed: bool = False
    call_request: GuestRequest | None = None
    # None for an open tab.
    duration_minutes: int | None = None


OPEN_TABS = [
    DemoTab(
        "T1",
        "Ana",
        3,
        42,
        customer_name="Moreau",
        rounds=[
            [
                DemoLine(3, "House red", ("Glass",)),
                DemoLine(1, "Lemonade", cancel_reason="Guest changed their mind"),
            ],
            [DemoLine(2, "Soup", note="No croutons"), DemoLine(1, "Burrata", seat=3)],
        ],
    ),
    DemoTab(
        "T3",
        "Leo",
        2,
        71,
        is_check_printed=True,
        rounds=[
            [
                DemoLine(1, "Sea bass", seat=1),
                DemoLine(1, "Duck confit", seat=2),
                DemoLine(1, "Still water"),
            ],
            [DemoLine(2, "Crème brûlée")],
        ],
    ),
    DemoTab(
        "T4",
        "Mia",
        4,
        38,
        call_request=GuestRequest.CHECK,
        rounds=[
            [DemoLine(3, "Draught beer"), DemoLine(1, "Bread and olives")],
            [DemoLine(4, "Mushroom risotto")],
        ],
    ),
    DemoTab(
        "T5",
        "Leo",
        8,
        55,
        customer_name="Okafor",
        allergy_note="nuts (seat 2)",
        rounds=[
            [DemoLine(2, "House red", ("Bottle",)), DemoLine(3, "Still water")],
            [
                DemoLine(4, "Steak frites", ("Medium rare", "Pepper sauce")),
                DemoLine(2, "Sea bass", note="Sauce on the side"),
                DemoLine(2, "Bistro burger", ("Well done",)),
            ],
        ],
    ),
    DemoTab("T7", "Mia", 2, 2, rounds=[]),
    DemoTab(
        "T9",
        "Ana",
        5,
        24,
        rounds=[
            [DemoLine(5, "Aperol spritz"), DemoLine(2, "Beef tartare"), DemoLine(3, "Coq au vin")],
        ],
    ),
    DemoTab("P2", "Mia", 2, 16, rounds=[[DemoLine(2, "Kir"), DemoLine(1, "Duck rillettes")]]),
]

_MAIN_COURSES = ["Sea bass", "Duck confit", "Coq au vin", "Lamb shoulder", "Ratatouille"]
_CLOSED_TAB_AGES_MINUTES = [85, 100, 130, 150, 165, 215, 330, 395, 420, 445, 1530, 1560, 1600]


def _build_closed_tab(tab_index: int, age_minutes: int) -> DemoTab:
    guests = 2 + tab_index % 3
    drinks = [
        DemoLine(guests + 1, "Still water"),
        DemoLine(guests, "House red", ("Glass",)),
        DemoLine(2 + tab_index % 2, "Draught beer"),
        DemoLine(2, "Lemonade"),
    ]
    dishes = [
        DemoLine(1 + tab_index % 2, "Bread and olives"),
        DemoLine(1, "Soup", cancel_reason="Took too long" if tab_index == 1 else None),
        DemoLine(1, _MAIN_COURSES[tab_index % len(_MAIN_COURSES)]),
    ]
    return DemoTab(
        table_label=["T8", "P1", "T2", "T6", "T10"][tab_index % 5],
        waiter_name=["Leo", "Ana", "Mia"][tab_index % 3],
        guests=guests,
        age_minutes=age_minutes,
        rounds=[drinks, dishes],
        duration_minutes=55 + 2 * tab_index,
    )


CLOSED_TABS = [_build_closed_tab(*entry) for entry in enumerate(_CLOSED_TAB_AGES_MINUTES)]
