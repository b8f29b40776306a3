import pytest

from cloche.app import create_app
from cloche.models import SignInCode
from tests import factories


@pytest.fixture
def create_configured_client(app, mail_sender, push_sender):
    """Return a function that creates a client for an app with other settings."""

    def create_client_with_settings(**overrides):
        settings = app.extensions["cloche"].settings.model_copy(update=overrides)
        return create_app(settings, mail_sender, push_sender).test_client()

    yield create_client_with_settings
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.7")])
def test_client_address_comes_only_from_a_trusted_proxy(
    create_configured_client, proxy_count, expected_address
):
    client = create_configured_client(trusted_proxy_count=proxy_count)
    headers = {"X-Forwarded-For": "198.51.100.1, 192.0.2.7"}

    client.post("/auth/codes", json={"email": "ana@bistro.example"}, headers=headers)

    assert factories.list_records(SignInCode)[0].ip_address == expected_address


def test_large_response_is_compressed(waiter_client, tab):
    response = waiter_client.get("/tables", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_unreachable_database_returns_503(create_configured_client, tmp_path):
    client = create_configured_client(database_url=f"postgresql:///cloche?host={tmp_path}")

    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_unknown_path_returns_the_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json["code"] == "not_found"
