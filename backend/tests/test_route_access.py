import re

import pytest

from tests import factories
from tests.route_cases import ROUTE_CASES, Access

RESTAURANT_ACCESS_LEVELS = (Access.MEMBER, Access.MANAGER)


def parametrize_cases(predicate):
    cases = [case for case in ROUTE_CASES if predicate(case)]
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.route)


def send_request(client, case, ids):
    method, path = case.route.split()
    return client.open(path.format(**ids), method=method, json=case.build_body(ids))


def test_every_route_has_a_case(app):
    routes = {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint != "static"
    }

    assert routes == {case.route for case in ROUTE_CASES}


@parametrize_cases(lambda case: case.access != Access.PUBLIC)
def test_route_returns_401_without_token(case, anonymous_client, create_record_ids, restaurant):
    response = send_request(anonymous_client, case, create_record_ids(restaurant))

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@parametrize_cases(lambda case: case.access in RESTAURANT_ACCESS_LEVELS)
def test_route_returns_403_without_membership(case, create_client, create_record_ids, restaurant):
    client = create_client(factories.create_token(factories.create_user().id))

    response = send_request(client, case, create_record_ids(restaurant))

    assert (response.status_code, response.json["code"]) == (403, "not_member")


@parametrize_cases(lambda case: case.access == Access.MANAGER)
def test_manager_route_returns_403_to_waiter(case, waiter_client, create_record_ids, restaurant):
    response = send_request(waiter_client, case, create_record_ids(restaurant))

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


@parametrize_cases(lambda case: case.access in RESTAURANT_ACCESS_LEVELS)
def test_route_accepts_its_role(case, manager_client, waiter_client, create_record_ids, restaurant):
    client = manager_client if case.access == Access.MANAGER else waiter_client

    response = send_request(client, case, create_record_ids(restaurant))

    assert response.status_code not in (401, 403, 404, 500)


@parametrize_cases(
    lambda case: (
        case.access in RESTAURANT_ACCESS_LEVELS and ("{" in case.route or case.has_id_in_body)
    )
)
def test_route_returns_404_for_ids_of_another_restaurant(case, manager_client, create_record_ids):
    foreign_ids = create_record_ids(factories.create_restaurant())

    response = send_request(manager_client, case, foreign_ids)

    assert (response.status_code, response.json["code"]) == (404, "not_found")
