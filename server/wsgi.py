"""The production entry point of gunicorn, Celery and the flask command."""

from portolan.app import create_app
from portolan.core.settings import Settings
from portolan.monitoring.logs import configure_logging
from portolan.partners.registry import create_partners

configure_logging()
settings = Settings()
app = create_app(settings, create_partners(settings))
celery_app = app.extensions["celery"]
