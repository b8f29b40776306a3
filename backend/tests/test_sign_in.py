from datetime import timedelta

import pytest

from cloche.models import Language, SignInCode, get_current_time
from tests import factories
from tests.api import read_mailed_code, run_concurrently

EMAIL = "ana@bistro.example"


@pytest.fixture
def receive_code(anonymous_client, mail_sender):
    def request_and_read_code(email=EMAIL):
        request_code(anonymous_client, email)
        return read_mailed_code(mail_sender)

    return request_and_read_code


def request_code(client, email=EMAIL):
    return client.post("/auth/codes", json={"email": email})


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def create_codes(count, **overrides):
    defaults = {"email": EMAIL, "ip_address": "192.0.2.1", "code_hash": ""}
    for _ in range(count):
        factories.insert_record(SignInCode, defaults, overrides)


def test_mailed_code_creates_a_session(anonymous_client, create_client, receive_code):
    token = submit_code(anonymous_client, receive_code()).json["token"]

    assert create_client(token).get("/me").json["user"]["email"] == EMAIL


def test_email_is_trimmed_and_case_insensitive(anonymous_client, receive_code):
    code = receive_code(" Ana@Bistro.Example ")

    assert submit_code(anonymous_client, code).status_code == 200


def test_invalid_email_returns_422_with_the_field_name(anonymous_client):
    response = request_code(anonymous_client, "ana")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["email"])


def test_code_submitted_concurrently_creates_one_session(app, receive_code):
    code = receive_code()

    responses = run_concurrently(*[lambda: submit_code(app.test_client(), code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_expires_after_10_minutes(anonymous_client, receive_code):
    code = receive_code()
    [record] = factories.list_records(SignInCode)

    factories.update_stored_record(record, created_at=get_current_time() - timedelta(minutes=10))

    assert submit_code(anonymous_client, code).json["code"] == "invalid_code"


def test_newer_code_invalidates_the_older_one(anonymous_client, receive_code):
    older_code = receive_code()

    create_codes(1)

    assert submit_code(anonymous_client, older_code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_fifth_wrong_attempt_invalidates_the_code(
    anonymous_client, receive_code, wrong_attempt_count, expected_status
):
    code = receive_code()

    for _ in range(wrong_attempt_count):
        submit_code(anonymous_client, get_wrong_code(code))

    assert submit_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("limit", "age"), [(5, timedelta(minutes=14)), (20, timedelta(hours=23))])
def test_codes_are_limited_per_address(anonymous_client, limit, age):
    create_codes(limit - 1, created_at=get_current_time() - age)

    statuses = [request_code(anonymous_client).status_code for _ in range(2)]

    assert statuses == [200, 429]


def test_codes_are_limited_to_60_per_ip_address(anonymous_client):
    create_codes(59, email="other@bistro.example", ip_address="127.0.0.1")

    statuses = [request_code(anonymous_client).status_code for _ in range(2)]

    assert statuses == [200, 429]


def test_response_does_not_reveal_an_existing_account(anonymous_client, waiter):
    known_response = request_code(anonymous_client, waiter.email)
    unknown_response = request_code(anonymous_client, "unknown@bistro.example")

    assert known_response.json == unknown_response.json


def test_mail_failure_returns_503(anonymous_client, mail_sender):
    mail_sender.is_failing = True

    response = request_code(anonymous_client)

    assert (response.status_code, response.json["code"]) == (503, "mail_failed")


def test_undelivered_codes_count_toward_the_limit(anonymous_client, mail_sender):
    mail_sender.is_failing = True

    statuses = [request_code(anonymous_client).status_code for _ in range(6)]

    assert statuses == [503] * 5 + [429]


def test_mail_failure_keeps_the_earlier_code_valid(anonymous_client, mail_sender, receive_code):
    code = receive_code()
    mail_sender.is_failing = True

    request_code(anonymous_client)

    assert submit_code(anonymous_client, code).status_code == 200


def test_mail_to_a_member_uses_the_restaurant_language(anonymous_client, mail_sender):
    member = factories.create_member(factories.create_restaurant(language=Language.FRENCH))

    request_code(anonymous_client, member.email)

    assert mail_sender.sent_mails[0].subject.endswith("est votre code Cloche")
