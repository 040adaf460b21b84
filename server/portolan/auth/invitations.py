import secrets
import textwrap
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from portolan.auth.hashing import hash_random_secret
from portolan.auth.models import Invitation, InvitationStatus
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError

# Crockford's Base32 has 5 bits per character, so a code has 80 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 16
HOMOGLYPHS = str.maketrans("OIL", "011")
DEFAULT_LIFETIME = timedelta(days=30)


class InvalidInvitationError(ApiError):
    status_code = 404
    code = "invitation_invalid"


def generate_invitation_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return "-".join(textwrap.wrap(characters, 4))


def hash_invitation_code(code: str) -> str:
    characters = "".join(filter(str.isalnum, code))
    return hash_random_secret(characters.upper().translate(HOMOGLYPHS))


def create_invitation(
    code: str, lifetime: timedelta = DEFAULT_LIFETIME, note: str | None = None
) -> Invitation:
    invitation = Invitation(
        code_hash=hash_invitation_code(code), expires_at=get_now() + lifetime, note=note
    )
    db.session.add(invitation)
    db.session.flush()
    return invitation


def get_open_invitation(code: str, *, for_update: bool = False) -> Invitation:
    query = select(Invitation).where(
        Invitation.code_hash == hash_invitation_code(code),
        Invitation.status == InvitationStatus.OPEN,
        Invitation.expires_at > get_now(),
    )
    invitation = db.session.scalar(query.with_for_update() if for_update else query)
    if invitation is None:
        raise InvalidInvitationError("code is unknown, used, revoked or expired")
    return invitation


def list_invitations(status: InvitationStatus | None) -> Sequence[Invitation]:
    query = select(Invitation).order_by(Invitation.created_at)
    if status:
        query = query.where(Invitation.status == status)
    return db.session.scalars(query).all()


def revoke_invitation(invitation_id: UUID) -> Invitation:
    invitation = db.session.get(
        Invitation, invitation_id, with_for_update=True, populate_existing=True
    )
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    if invitation.status is InvitationStatus.USED:
        raise InvalidInvitationError(f"invitation_id={invitation_id} is already used")
    invitation.status = InvitationStatus.REVOKED
    return invitation
