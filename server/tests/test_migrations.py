import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from portolan.core.database import db


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_migrations_downgrade_to_an_empty_database():
    flask_migrate.downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
