from cloche.routes import (
    account,
    auth,
    calls,
    checks,
    health,
    menu,
    option_groups,
    restaurants,
    rounds,
    tables,
    tabs,
    tickets,
)

BLUEPRINTS = [
    account.blueprint,
    auth.blueprint,
    calls.blueprint,
    checks.blueprint,
    health.blueprint,
    menu.blueprint,
    option_groups.blueprint,
    restaurants.blueprint,
    rounds.blueprint,
    tables.blueprint,
    tabs.blueprint,
    tickets.blueprint,
]
