"""Who may pay into an account over an international rail."""

import re
from collections.abc import Sequence

from sqlalchemy import select

from portolan.accounts.models import PermittedSender
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.text import fold_text
from portolan.users.models import User

# The SWIFT character set has no "&" and no umlauts, so banks drop them or spell them out.
AMPERSAND_WORDS = {"and", "und"}
UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def normalize_name(name: str) -> str:
    """Ignore case, accents, punctuation and word order, which banks all change."""
    words = re.findall(r"[a-z0-9]+", fold_text(name).replace(".", ""))
    return " ".join(sorted(word for word in words if word not in AMPERSAND_WORDS))


def is_permitted_sender(user: User, sender_name: str) -> bool:
    permitted_names = [sender.name for sender in list_permitted_senders(user)]
    if user.holder_name:
        permitted_names.append(user.holder_name)
    return normalize_name(sender_name) in {
        normalize_name(spelling)
        for name in permitted_names
        for spelling in (name, name.lower().translate(UMLAUT_DIGRAPHS))
    }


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
