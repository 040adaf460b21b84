"""The JWTs of a session."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token

from portolan.auth.models import AuthSession
from portolan.core.errors import ApiError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


class InvalidTokenError(ApiError):
    status_code = 401
    code = "token_invalid"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_tokens(user_id: UUID, session: AuthSession) -> TokenPair:
    claims = {"sid": str(session.id)}
    return TokenPair(
        access_token=create_access_token(
            str(user_id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            str(user_id),
            expires_delta=REFRESH_TOKEN_LIFETIME,
            additional_claims=claims | {"jti": str(session.refresh_token_id)},
        ),
    )
