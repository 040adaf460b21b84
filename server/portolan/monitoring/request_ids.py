"""One ID for a request, its log records and the Celery tasks that it starts."""

import re
from typing import Any
from uuid import uuid4

from celery import current_task
from celery.signals import before_task_publish
from flask import g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def assign_request_id() -> None:
    """Keep the reverse proxy's ID, so that its log matches ours."""
    header = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = header if REQUEST_ID_PATTERN.fullmatch(header) else uuid4().hex


def get_request_id() -> str | None:
    """A periodic task has no request, so its task ID takes that role."""
    request_id: str | None = None
    if has_request_context():
        request_id = g.get("request_id")
    elif current_task:
        headers = current_task.request.headers or {}
        request_id = headers.get("request_id") or current_task.request.id
    return request_id


@before_task_publish.connect
def add_request_id_to_task(headers: dict[str, Any], **_: Any) -> None:
    headers["request_id"] = get_request_id()
