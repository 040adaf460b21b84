import pytest
from sqlalchemy import delete
from sqlalchemy.exc import InternalError

from portolan.core.database import db
from portolan.outbox.models import OutboxMessage


def test_get_route_cannot_write(app):
    with (
        app.test_request_context("/me"),
        pytest.raises(InternalError, match="read-only"),
    ):
        db.session.execute(delete(OutboxMessage))
