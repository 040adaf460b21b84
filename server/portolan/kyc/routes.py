from apiflask import APIBlueprint
from flask import request

from portolan.auth.access import get_current_user, require_verified_device
from portolan.auth.rate_limits import limit_attempts_by_user
from portolan.core.database import db
from portolan.kyc.schemas import KycRequest, KycResponse
from portolan.kyc.service import submit_verification

MAX_UPLOAD_BYTES = 10 * 1024 * 1024

blueprint = APIBlueprint("kyc", __name__, tag="Verification")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/kyc")
@require_verified_device
@blueprint.input(KycRequest, location="form_and_files", arg_name="body")
@blueprint.output(KycResponse, status_code=202)
@blueprint.doc(tags=["Verification", "Profile"])
@limit_attempts_by_user
def submit_kyc(body: KycRequest) -> KycResponse:
    """Submit identity details and an ID photo to the verification partner."""
    user = get_current_user()
    submit_verification(user, body, body.photo.read())
    db.session.commit()
    return KycResponse.model_validate(user)
