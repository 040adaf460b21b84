"""The development entry point of gunicorn, Celery and the flask command."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask_cors import CORS

from dev.stack_settings import StackSettings
from portolan.app import create_app
from portolan.partners.registry import create_partners

stack_settings = StackSettings()
settings = stack_settings.create_server_settings()
app = create_app(settings, create_partners(settings))
celery_app = app.extensions["celery"]

preview_origins = [
    f"http://{host}:{stack_settings.preview_port}"
    for host in ("localhost", "127.0.0.1")
]
CORS(
    app,
    origins=preview_origins,
    expose_headers=["Content-Disposition", "Date"],
    max_age=600,
)
handle_request = app.wsgi_app


def allow_preview_websocket(
    environ: WSGIEnvironment, start_response: StartResponse
) -> Iterable[bytes]:
    """Socket.IO checks the origin itself, and accepts a handshake that has none."""
    is_socket_request = environ["PATH_INFO"].startswith("/socket.io/")
    if is_socket_request and environ.get("HTTP_ORIGIN") in preview_origins:
        del environ["HTTP_ORIGIN"]
    return handle_request(environ, start_response)


app.wsgi_app = allow_preview_websocket  # type: ignore[method-assign]
