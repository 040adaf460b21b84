"""JSON logs on standard error.

Our own messages name only IDs. The exceptions of libraries also quote their input, so
every message and traceback is redacted.
"""

import logging
import logging.config
import re
from typing import Any

from celery.signals import setup_logging
from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

from portolan.monitoring.request_ids import get_request_id

SECRET_PATTERN = re.compile(
    r"""
    eyJ[\w-]+\.[\w-]+\.[\w-]*                           # a JSON Web Token
    | (?<![\w.-]) (?=[A-Z0-9]*\d{6}) [A-Z0-9]+ (?![\w-]) # a code, account number or IBAN
    | (?<=input_value=) .*                              # the input that pydantic rejected
    | (?<=DETAIL:\ \ ) .*                               # the row that PostgreSQL rejected
    | (?<=://) [^\s'"]+ | (?<=with\ url:\ ) \S+         # a URL, which can hold an API key
    """,
    re.VERBOSE,
)


def redact_secrets(text: str) -> str:
    return SECRET_PATTERN.sub("[redacted]", text)


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            # Celery attaches a task's arguments to its records as "data".
            reserved_attrs=[*RESERVED_ATTRS, "data"],
            timestamp=True,
        )

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        for field in log_data.keys() & {"message", "exc_info"}:
            log_data[field] = redact_secrets(log_data[field])
        return log_data | {"request_id": get_request_id()}


def configure_logging() -> None:
    logging.captureWarnings(True)
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": LogFormatter}},
            "handlers": {
                "stderr": {
                    "class": "logging.StreamHandler",
                    "formatter": "json",
                }
            },
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "portolan": {"level": "INFO"},
                "gunicorn.error": {"propagate": True},
            },
        }
    )
    setup_logging.connect(skip_celery_logging_setup)


def skip_celery_logging_setup(**_: Any) -> None:
    """Celery replaces the handlers unless its setup_logging signal has a receiver."""
