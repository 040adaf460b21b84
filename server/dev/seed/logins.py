"""The test logins, which the app's dev entry reads too."""

from dev.paths import ROOT_DIRECTORY
from portolan.core.schemas import RequestModel


class Login(RequestModel):
    email: str


class Logins(RequestModel):
    device_id: str
    password: str
    business: Login
    individual: Login
    pending: Login
    wallet_phrase: str
    wallet_address: str
    revoked_invitation_code: str


LOGINS = Logins.model_validate_json(
    (ROOT_DIRECTORY / "dev" / "logins.json").read_text()
)
