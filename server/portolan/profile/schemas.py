from datetime import datetime
from uuid import UUID

from pydantic import Field

from portolan.core.schemas import AssetId, RequestModel, ResponseModel
from portolan.profile.features import Features
from portolan.users.models import KycStatus, UserType


class ProfileUpdateRequest(RequestModel):
    """An omitted field keeps its value."""

    display_currency: AssetId | None = None
    biometrics_enabled: bool | None = None


class UserSummary(ResponseModel):
    id: UUID
    email: str
    type: UserType
    time_zone: str
    invitation_id: UUID | None
    display_currency: str
    biometrics_enabled: bool
    created_at: datetime
    has_password: bool
    is_email_verified: bool
    kyc_status: KycStatus
    kyc_reason: str | None
    holder_name: str | None
    legal_name: str | None
    company_name: str | None
    country: str | None
    city: str | None
    address_line: str | None
    active_hold_ends_at: datetime | None = Field(serialization_alias="holdEndsAt")
    """Until then, fiat cannot go to a new or edited recipient. Null without a hold."""
    deletion_requested_at: datetime | None


class ProfileResponse(UserSummary):
    is_device_verified: bool
    features: Features
