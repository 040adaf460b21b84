"""The SQLAlchemy base class, the session and after-commit callbacks."""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text, event
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry

from portolan.core.clock import get_now

logger = logging.getLogger(__name__)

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


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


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
