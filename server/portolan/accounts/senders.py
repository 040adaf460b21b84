"""Who may pay into an account over an international rail."""

import re
from collections.abc import Sequence

from sqlalchemy import select

from portolan.accounts.models import PermittedSender
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.text import fold_text
from portolan.users.models import User


def normalize_name(name: str) -> str:
    """Ignore case, accents, punctuation and word order, which banks all change."""
    return " ".join(sorted(re.findall(r"[a-z0-9]+", fold_text(name).replace(".", ""))))


def is_permitted_sender(user: User, sender_name: str) -> bool:
    normalized_name = normalize_name(sender_name)
    if user.holder_name and normalized_name == normalize_name(user.holder_name):
        return True
    return db.session.get(PermittedSender, (user.id, normalized_name)) is not None


def list_permitted_senders(user: User) -> Sequence[PermittedSender]:
    statement = select(PermittedSender).where(PermittedSender.user_id == user.id)
    return db.session.scalars(statement.order_by(PermittedSender.name)).all()


def permit_sender(user: User, name: str) -> None:
    db.session.merge(
        PermittedSender(
            user_id=user.id, normalized_name=normalize_name(name), name=name
        )
    )


def remove_sender(user: User, name: str) -> None:
    sender = db.session.get(PermittedSender, (user.id, normalize_name(name)))
    if sender is None:
        raise NotFoundError("sender", name)
    db.session.delete(sender)
