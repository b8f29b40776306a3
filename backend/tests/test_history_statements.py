import pytest
from sqlalchemy import event

from tests import factories
from tests.api import cancel_line, close_tab, send_line


def count_statements(app, client, path):
    engine = app.extensions["cloche"].engine
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    client.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", ["/history/tabs", "/history/summary"])
def test_statement_count_does_not_depend_on_the_tab_count(
    app, manager_client, restaurant, table, menu_item, path
):
    expected_count = count_statements(app, manager_client, path)

    for _ in range(3):
        tab = factories.create_tab(table, factories.create_member(restaurant))
        cancel_line(manager_client, send_line(manager_client, tab, menu_item))
        close_tab(manager_client, tab)

    assert count_statements(app, manager_client, path) == expected_count
