"""No input causes a 5xx or a response outside openapi.json."""

import json
import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.route_cases import ROUTE_CASES

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
EXTREME_JSON_VALUES = [
    r'"a\u0000b"',
    r'"\ud800"',
    '"0001-01-01T00:00:00+23:00"',
    str(2**31),
    str(10**30),
    "9" * 5000,
    "1e999",
    '"0e-99999"',
    "NaN",
    "[" * 20_000 + "]" * 20_000,
]

schema = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT,
    config=schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}}),
)


@pytest.fixture
def record_ids(create_record_ids, restaurant):
    return {name: str(value) for name, value in create_record_ids(restaurant).items()}


def replace_ids(values, record_ids):
    """Use the IDs of real records, so that a generated request does not return 404."""
    if not isinstance(values, dict):
        return values
    return {name: record_ids.get(to_snake(name), value) for name, value in values.items()}


def get_operation(case):
    method, path = case.route.split()
    return OPENAPI_DOCUMENT["paths"].get(path, {}).get(method.lower(), {})


def list_body_fields(case):
    content = get_operation(case).get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"])


@schema.parametrize()
@settings(max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_response_in_the_schema(case, app, manager_client, record_ids):
    case.path_parameters = replace_ids(case.path_parameters, record_ids)
    case.body = replace_ids(case.body, record_ids)
    headers = {
        "Authorization": manager_client.environ_base["HTTP_AUTHORIZATION"],
        "Accept-Encoding": "identity",
    }

    response = case.call(app=app, base_url="http://localhost", headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@pytest.mark.parametrize(
    "case", [case for case in ROUTE_CASES if list_body_fields(case)], ids=lambda case: case.route
)
def test_extreme_field_value_causes_no_server_error(case, manager_client, record_ids):
    method, path = case.route.format(**record_ids).split()
    bodies = [
        json.dumps((case.build_body(record_ids) or {}) | {field: "VALUE"}, default=str).replace(
            '"VALUE"', value
        )
        for field in list_body_fields(case)
        for value in EXTREME_JSON_VALUES
    ]

    responses = [manager_client.open(path, method=method, data=body) for body in bodies]

    assert max(response.status_code for response in responses) < 500


@pytest.mark.parametrize(
    "case",
    [case for case in ROUTE_CASES if get_operation(case).get("parameters")],
    ids=lambda case: case.route,
)
@pytest.mark.parametrize("value", ["%00", str(10**30), "0001-01-01", "9999-12-31"])
def test_extreme_parameter_causes_no_server_error(case, manager_client, value):
    method, path = re.sub(r"{\w+}", value, case.route).split()
    query = "&".join(
        f"{parameter['name']}={value}" for parameter in get_operation(case)["parameters"]
    )

    assert manager_client.open(f"{path}?{query}", method=method).status_code < 500
