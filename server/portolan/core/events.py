"""Socket.IO events. They only update the app's cache, so losing one is harmless."""

from uuid import UUID

from flask_socketio import SocketIO

from portolan.core.database import call_after_commit
from portolan.core.schemas import ResponseModel

socketio = SocketIO(transports=["websocket"])  # type: ignore[call-arg]  # Missing in the stubs.


class ResourceChange(ResponseModel):
    tag: str


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event_name: str, payload: ResponseModel) -> None:
    """Send an event to the user's devices after the current database transaction commits."""
    data = payload.model_dump(mode="json")
    call_after_commit(
        lambda: socketio.emit(event_name, data, to=get_user_room(user_id))
    )


def publish_change(user_id: UUID, *tags: str) -> None:
    """Tell the user's devices to refetch the routes with these OpenAPI tags."""
    for tag in tags:
        publish_event(user_id, "resource.changed", ResourceChange(tag=tag))
