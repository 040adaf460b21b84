"""Each test process gets its own migrated database and Redis key prefix. Tests really commit."""

import os

import flask_migrate
import pytest
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings
from redis import Redis
from sqlalchemy import text

from dev.databases import create_database, drop_database, replace_database_name
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from portolan.app import create_app
from portolan.core.database import db
from portolan.core.events import socketio
from portolan.mail.service import mail
from portolan.partners.registry import create_partners

pytest_plugins = ["tests.support.members", "tests.support.sandbox"]

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None
)
hypothesis_settings.load_profile("seeded")

REFERENCE_TABLE_NAMES = ["assets", "rails"]


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def settings(tmp_path_factory, network_settings):
    name = f"portolan_test_{os.getpid()}"
    database_url = replace_database_name(
        os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL), name
    )
    settings = create_dev_settings(
        database_url=database_url,
        redis_key_prefix=name,
        storage_url=str(tmp_path_factory.mktemp("storage")),
        networks=network_settings,
    )
    drop_database(database_url)
    create_database(database_url)
    yield settings
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings, partner_transport):
    app = create_app(settings, create_partners(settings, partner_transport))
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.extensions["mail"].suppress = True
    app.test_client_class = IsolatedClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(scope="session")
def reference_rows(app):
    """The rows that the migrations insert."""
    tables = [db.metadata.tables[name] for name in REFERENCE_TABLE_NAMES]
    with app.app_context():
        return {
            table: db.session.execute(table.select()).mappings().all()
            for table in tables
        }


@pytest.fixture(autouse=True)
def app_context(app, settings, reference_rows):
    with app.app_context():
        yield
        db.session.rollback()
        reset_database(reference_rows)
    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        for key in redis.keys(f"*{settings.redis_key_prefix}*"):
            redis.delete(key)


def reset_database(reference_rows):
    # One statement, so that foreign keys are checked only after every table is empty.
    deletions = ", ".join(
        f"deleted_{name} AS (DELETE FROM {name})" for name in db.metadata.tables
    )
    db.session.execute(text("ALTER TABLE ledger_entries DISABLE TRIGGER USER"))
    db.session.execute(text(f"WITH {deletions} SELECT"))
    db.session.execute(text("ALTER TABLE ledger_entries ENABLE TRIGGER USER"))
    for table, rows in reference_rows.items():
        db.session.execute(table.insert().values([dict(row) for row in rows]))
    db.session.commit()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def sent_mail(app_context):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def published_events(monkeypatch):
    """The Socket.IO events emitted so far, as (room, event_name, data)."""
    events = []
    monkeypatch.setattr(
        socketio,
        "emit",
        lambda event_name, data, to: events.append((to, event_name, data)),
    )
    return events
