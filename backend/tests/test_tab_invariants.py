from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.tab_state_machine import TabStateMachine

SETTINGS = settings(
    max_examples=20,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)


def test_random_writes_preserve_the_invariants(create_client):
    @seed(1)
    def create_machine():
        return TabStateMachine(create_client)

    run_state_machine_as_test(create_machine, settings=SETTINGS)
