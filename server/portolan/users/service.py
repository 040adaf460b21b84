from uuid import UUID

from sqlalchemy import bindparam, select

from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.users.models import User

LOCK_USER = (
    select(User).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
)


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email.strip().lower()))


def get_user_by_email(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise NotFoundError("user", email)
    return user


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the commit, and make later reads return current rows.

    Every change to a user's money, suppliers or wallet takes this lock before any other
    row lock. Code that changes several users locks them in ID order. No network call
    happens under this lock.
    """
    db.session.flush()
    db.session.expire_all()
    return db.session.scalars(LOCK_USER, {"user_id": user_id}).one()


def lock_user_by_email(email: str) -> User:
    return lock_user(get_user_by_email(email).id)
