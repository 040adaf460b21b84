"""The partner that verifies identities."""

from datetime import date
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from portolan.partners.http import PartnerClient, PartnerModel


class VerificationRequest(PartnerModel):
    email: str
    legal_name: str
    date_of_birth: date
    country: str
    city: str
    address_line: str
    company_name: str | None
    registration_number: str | None
    photo_base64: str
    """A JPEG image of the identity document."""


class VerificationStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class Verification(PartnerModel):
    key: UUID
    status: VerificationStatus
    reason: str | None = None


class VerificationPartner(Protocol):
    def create_verification(
        self, key: UUID, request: VerificationRequest
    ) -> Verification:
        """Start a verification, once per key."""

    def get_verification(self, key: UUID) -> Verification: ...


class VerificationClient(PartnerClient):
    def create_verification(
        self, key: UUID, request: VerificationRequest
    ) -> Verification:
        return self.send_request("PUT", f"/verifications/{key}", Verification, request)

    def get_verification(self, key: UUID) -> Verification:
        return self.send_request("GET", f"/verifications/{key}", Verification)
