from uuid import UUID

from apiflask import APIBlueprint
from flask_jwt_extended import get_jwt

from portolan.auth import credentials, rate_limits, service, sessions
from portolan.auth.access import get_principal, require_verified_device
from portolan.auth.invitations import get_open_invitation
from portolan.auth.otp import OTP_LIFETIME, issue_otp
from portolan.auth.schemas import (
    OtpRequest,
    OtpResponse,
    OtpSignInRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    RedeemRequest,
    RedeemResponse,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
)
from portolan.auth.tokens import InvalidTokenError
from portolan.core.database import db
from portolan.core.public_routes import allow_anonymous

blueprint = APIBlueprint("auth", __name__, tag="Auth", url_prefix="/auth")


@blueprint.post("/redeem")
@blueprint.input(RedeemRequest, arg_name="body")
@blueprint.output(RedeemResponse)
@rate_limits.limit_by_address
@allow_anonymous
def redeem_invitation(body: RedeemRequest) -> RedeemResponse:
    """Check an invitation code without consuming it."""
    return RedeemResponse.model_validate(get_open_invitation(body.code))


@blueprint.post("/signup")
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(TokenResponse, status_code=201)
@rate_limits.limit_by_address
@rate_limits.limit_attempts_by_email
@allow_anonymous
def sign_up(body: SignUpRequest) -> TokenResponse:
    """Consume an invitation and create a user, with a password or a one-time code."""
    tokens = service.sign_up(body)
    db.session.commit()
    return TokenResponse.model_validate(tokens)


@blueprint.post("/signin")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(TokenResponse)
@rate_limits.limit_by_address
@rate_limits.limit_attempts_by_email
@allow_anonymous
def sign_in(body: SignInRequest) -> TokenResponse:
    """Sign in with a password. A new device stays unverified."""
    tokens = service.sign_in_with_password(body)
    db.session.commit()
    return TokenResponse.model_validate(tokens)


@blueprint.post("/otp/request")
@blueprint.input(OtpRequest, arg_name="body")
@blueprint.output(OtpResponse)
@rate_limits.limit_by_address
@rate_limits.limit_codes_by_email
@allow_anonymous
def request_otp(body: OtpRequest) -> OtpResponse:
    """Mail a one-time code. The response is the same for an unknown email."""
    issue_otp(body.email, body.invitation_code)
    db.session.commit()
    return OtpResponse(expires_in_seconds=OTP_LIFETIME.seconds)


@blueprint.post("/otp/verify")
@blueprint.input(OtpSignInRequest, arg_name="body")
@blueprint.output(TokenResponse)
@rate_limits.limit_by_address
@rate_limits.limit_attempts_by_email
@allow_anonymous
def verify_otp(body: OtpSignInRequest) -> TokenResponse:
    """Sign in with a one-time code, which also verifies the device."""
    tokens = service.sign_in_with_otp(body)
    db.session.commit()
    return TokenResponse.model_validate(tokens)


@blueprint.post("/password/reset")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(TokenResponse)
@rate_limits.limit_by_address
@rate_limits.limit_attempts_by_email
@allow_anonymous
def reset_password(body: PasswordResetRequest) -> TokenResponse:
    """Set a password with a one-time code, sign in, and sign out the other devices."""
    tokens = credentials.reset_password(body)
    db.session.commit()
    return TokenResponse.model_validate(tokens)


@blueprint.post("/password/change")
@require_verified_device
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(tags=["Devices", "Profile"])
@rate_limits.limit_attempts_by_user
def change_password(body: PasswordChangeRequest) -> str:
    """Change the password and sign out the other devices."""
    credentials.change_password(get_principal(), body)
    db.session.commit()
    return ""


@blueprint.post("/refresh")
@blueprint.output(TokenResponse)
def refresh_session() -> TokenResponse:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    principal = get_principal()
    tokens = sessions.rotate_tokens(
        principal.user_id, principal.session_id, UUID(get_jwt()["jti"])
    )
    # A reused token ends its session, so a refusal is committed too.
    db.session.commit()
    if tokens is None:
        raise InvalidTokenError("the refresh token was already used")
    return TokenResponse.model_validate(tokens)


@blueprint.post("/signout")
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """End the current session. The device stays verified."""
    sessions.end_session(get_principal().session_id)
    db.session.commit()
    return ""
