import json
import subprocess
import sys

import pytest

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://redis.example",
    "SECRET_KEY": "test-secret-key-test-secret-key-test",
    "PUBLIC_BASE_URL": "https://cloche.example",
    "SMTP_HOST": "mail.example",
    "SMTP_SENDER": "Cloche <hello@cloche.example>",
}


def run_entry(environment, statement=""):
    command = [sys.executable, "-c", f"from cloche.wsgi import app; {statement}"]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_entry_refuses_to_start_without_a_required_variable(variable_name):
    process = run_entry(ENVIRONMENT | {variable_name: ""})

    assert process.returncode != 0
    assert process.stderr == f"Environment variable {variable_name}: Field required\n"


def test_request_log_has_the_request_id(database_url):
    statement = "print(app.test_client().get('/health').headers['X-Request-ID'])"

    process = run_entry(ENVIRONMENT | {"DATABASE_URL": database_url}, statement)

    assert json.loads(process.stderr)["requestId"] == process.stdout.strip()


def test_request_log_has_no_call_token(database_url):
    statement = "app.test_client().get('/call/secret-token')"

    process = run_entry(ENVIRONMENT | {"DATABASE_URL": database_url}, statement)

    assert "/call/<token>" in process.stderr
    assert "secret-token" not in process.stderr
