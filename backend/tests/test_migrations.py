from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cloche.models import Base
from tests.factories import open_session


def test_migrations_match_the_models():
    with open_session() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []
