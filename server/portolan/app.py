"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_migrate import Migrate
from sqlalchemy import make_url

from portolan.auth.access import configure_authentication
from portolan.auth.rate_limits import configure_rate_limits
from portolan.core.database import READ_ONLY_BIND_KEY, db
from portolan.core.error_handlers import register_error_handlers
from portolan.core.events import socketio
from portolan.core.openapi import configure_openapi
from portolan.core.settings import MailSettings, Settings
from portolan.mail.service import mail
from portolan.monitoring.access_log import configure_access_log
from portolan.ops.cli import ops_group
from portolan.partners.registry import Partners
from portolan.routes import BLUEPRINTS
from portolan.worker import create_celery_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024
# JIT compilation takes longer than any of our queries.
CONNECTION_OPTIONS = "-c jit=off -c timezone=UTC"


def create_app(settings: Settings, partners: Partners) -> APIFlask:
    app = APIFlask(
        "portolan",
        title="Portolan API",
        version="1",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None.
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions["settings"] = settings
    app.extensions["partners"] = partners
    app.extensions["celery"] = create_celery_app(app, settings)

    configure_access_log(app)
    configure_database(app, settings)
    configure_mail(app, settings.mail)
    configure_authentication(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(disable_caching)
    socketio.init_app(
        app,
        async_mode="gevent",
        message_queue=settings.redis_url.get_secret_value(),
        channel=f"{settings.redis_key_prefix}:socketio",
    )
    configure_rate_limits(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(ops_group)
    return app


def disable_caching(response: Response) -> Response:
    """The HTTP caches of iOS and Android would keep responses on disk after sign-out."""
    response.headers["Cache-Control"] = "no-store"
    return response


def configure_database(app: APIFlask, settings: Settings) -> None:
    database_url = make_url(settings.database_url.get_secret_value())
    engine_options = {
        "url": database_url.set(drivername="postgresql+psycopg"),
        # Keeps account numbers out of logged exceptions.
        "hide_parameters": True,
        "pool_size": 10,
        "max_overflow": 0,
        "connect_args": {"options": CONNECTION_OPTIONS},
    }
    # READ COMMITTED takes a snapshot per statement, so a read needs no transaction. That
    # saves BEGIN and the final ROLLBACK, on which psycopg drops its prepared statements.
    read_only_options = {
        "isolation_level": "AUTOCOMMIT",
        "skip_autocommit_rollback": True,
        "connect_args": {
            "options": f"{CONNECTION_OPTIONS} -c default_transaction_read_only=on"
        },
    }
    app.config["SQLALCHEMY_BINDS"] = {
        None: engine_options,
        READ_ONLY_BIND_KEY: engine_options | read_only_options,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def configure_mail(app: APIFlask, settings: MailSettings) -> None:
    app.config.update(
        MAIL_SERVER=settings.host,
        MAIL_PORT=settings.port,
        MAIL_USE_TLS=settings.use_tls,
        MAIL_USERNAME=settings.username,
        MAIL_PASSWORD=settings.password and settings.password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.sender,
    )
    mail.init_app(app)
