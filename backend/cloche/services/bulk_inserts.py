"""Inserts records of several models with one statement.

A flush sends one statement for each model and binds each value separately, which takes several
times as long.
"""

from functools import cache

from pydantic_core import to_json
from sqlalchemy import Select, bindparam, func, insert, literal_column, select

from cloche.database import db_session
from cloche.models import Base


def insert_records(*records: Base) -> None:
    """Insert `records` without adding them to the session. Column defaults do not apply."""
    rows_by_table_name: dict[str, list[dict[str, object]]] = {}
    for record in records:
        rows_by_table_name.setdefault(record.__tablename__, []).append(record.get_column_values())
    parameters = {name: to_json(rows).decode() for name, rows in rows_by_table_name.items()}
    db_session.execute(_build_statement(*parameters), parameters)


@cache
def _build_statement(*table_names: str) -> Select[()]:
    """Each table's rows are a JSON array in the parameter that has the table's name."""
    statement = select()
    for name in table_names:
        table = Base.metadata.tables[name]
        column_names = table.columns.keys()
        rows = func.json_populate_recordset(literal_column(f"NULL::{name}"), bindparam(name))
        insertion = insert(table).from_select(column_names, rows.table_valued(*column_names))
        statement = statement.add_cte(insertion.cte())
    return statement
