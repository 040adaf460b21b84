"""The SQLAlchemy base class, the session and after-commit callbacks."""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask import has_request_context, request
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Numeric,
    Text,
    event,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from portolan.core.clock import get_now

logger = logging.getLogger(__name__)

READ_ONLY_BIND_KEY = "read_only"

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserKey = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            # NUMERIC without a scale keeps the fraction digits of each stored value.
            Decimal: Numeric,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            dict[str, Any]: JSONB,
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=list_enum_values,
            ),
        },
    )


class RoutingSession(Session):
    """Sends the queries of GET routes to the read-only engine."""

    def get_bind(self, *_args: Any, **_kwargs: Any) -> Engine:
        # A Socket.IO handler also runs in a GET request, which has no endpoint.
        is_get_route = (
            has_request_context() and request.method == "GET" and request.endpoint
        )
        return db.engines[READ_ONLY_BIND_KEY if is_get_route else None]


db: SQLAlchemy = SQLAlchemy(
    model_class=Base,
    session_options={"class_": RoutingSession, "expire_on_commit": False},
)


def call_after_commit(callback: Callable[[], object]) -> None:
    """Run callback once the current database transaction commits, at most once."""
    db.session.info.setdefault("callbacks", []).append(callback)


@event.listens_for(db.session, "after_commit")
def run_callbacks(session: Session) -> None:
    # The change is durable, so a failed callback must not fail the request. Every
    # callback publishes to Redis, so the rest would only repeat the same timeout.
    try:
        for callback in session.info.pop("callbacks", []):
            callback()
    except Exception:
        logger.exception("after-commit callback failed")


@event.listens_for(db.session, "after_soft_rollback")
def discard_callbacks(session: Session, _previous_transaction: object) -> None:
    session.info.pop("callbacks", None)
