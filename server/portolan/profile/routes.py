from apiflask import APIBlueprint

from portolan.auth.access import (
    get_current_user,
    get_current_user_id,
    get_principal,
    require_verified_device,
)
from portolan.core.database import db
from portolan.profile import deletion, service
from portolan.profile.features import get_features
from portolan.profile.schemas import ProfileResponse, ProfileUpdateRequest, UserSummary
from portolan.users.models import User
from portolan.users.service import lock_user

blueprint = APIBlueprint("profile", __name__, tag="Profile", url_prefix="/me")


def build_profile(user: User) -> ProfileResponse:
    return ProfileResponse(
        **dict(UserSummary.model_validate(user)),
        is_device_verified=get_principal().is_device_verified,
        features=get_features(user),
    )


@blueprint.get("")
@blueprint.output(ProfileResponse)
def get_profile() -> ProfileResponse:
    return build_profile(get_current_user())


@blueprint.patch("")
@blueprint.input(ProfileUpdateRequest, arg_name="body")
@blueprint.output(ProfileResponse)
def update_profile(body: ProfileUpdateRequest) -> ProfileResponse:
    user = get_current_user()
    service.update_profile(user, body)
    db.session.commit()
    return build_profile(user)


@blueprint.post("/deletion-request")
@require_verified_device
@blueprint.output(ProfileResponse, status_code=202)
def request_deletion() -> ProfileResponse:
    """Ask operations to delete the user's data."""
    user = lock_user(get_current_user_id())
    deletion.request_deletion(user)
    db.session.commit()
    return build_profile(user)


@blueprint.delete("/deletion-request")
@require_verified_device
@blueprint.output(ProfileResponse)
def cancel_deletion_request() -> ProfileResponse:
    user = lock_user(get_current_user_id())
    deletion.cancel_deletion_request(user)
    db.session.commit()
    return build_profile(user)
