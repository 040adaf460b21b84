"""One log record per request. It holds the route, never the query, headers or body."""

import logging
import time

from flask import Flask, Response, g, request

from portolan.monitoring.request_ids import REQUEST_ID_HEADER, assign_request_id

logger = logging.getLogger(__name__)


def configure_access_log(app: Flask) -> None:
    """Call this before any other before_request function, which may end the request."""
    app.before_request(start_request)
    app.after_request(log_response)


def start_request() -> None:
    assign_request_id()
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    principal = g.get("principal")
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "user_id": principal.user_id if principal else None,
    }
    logger.info("request", extra=fields)
    return response
