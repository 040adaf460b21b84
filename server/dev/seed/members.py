"""Creates and funds members through the server's services. Each function commits."""

from io import BytesIO
from uuid import UUID

import httpx
from PIL import Image
from sqlalchemy import select

from dev.seed.logins import LOGINS
from portolan.accounts.entries import sync_account_entries
from portolan.accounts.models import FiatAccount
from portolan.accounts.opening import open_fiat_account
from portolan.auth.devices import list_devices, mark_device_verified
from portolan.auth.invitations import create_invitation, generate_invitation_code
from portolan.auth.schemas import SignUpRequest
from portolan.auth.service import sign_up
from portolan.auth.tokens import TokenPair
from portolan.capabilities.schemas import CapabilityRequest
from portolan.capabilities.service import set_capability
from portolan.core.database import db
from portolan.kyc.schemas import IdentityDetails
from portolan.kyc.service import review_verification, submit_verification
from portolan.users.models import KycStatus, User, UserType
from portolan.users.service import get_user_by_email
from portolan.wallets.service import find_wallet

BANK_RAILS = {"EUR": "SEPA", "USD": "SWIFT"}
SWIFT_CORRIDORS = ["CN", "GB", "HK", "IN", "TR", "US", "VN"]
DEPOSIT_AMOUNT = "50000.00"
WALLET_AMOUNTS = {
    "ETH:base": "0.05",
    "USDC:base": "5000",
    "EURC:base": "2000",
    "ETH:ethereum": "0.25",
    "USDC:ethereum": "1500",
    "USDT:ethereum": "1000",
}


def create_invitation_code() -> str:
    code = generate_invitation_code()
    create_invitation(code)
    db.session.commit()
    return code


def sign_up_member(
    email: str, user_type: UserType, device_id: str = LOGINS.device_id
) -> tuple[User, TokenPair]:
    """Create a member whose device has passed the emailed code."""
    request = SignUpRequest(
        invitation_code=create_invitation_code(),
        email=email,
        password=LOGINS.password,
        type=user_type,
        time_zone="Europe/Berlin",
        device_secret=device_id,
        device_name="Development device",
    )
    tokens = sign_up(request)
    user = get_user_by_email(email)
    mark_device_verified(user, list_devices(user.id)[0])
    db.session.commit()
    return user, tokens


def submit_identity(user: User, details: IdentityDetails) -> UUID:
    """Return the key of the verification."""
    photo = BytesIO()
    Image.new("RGB", (856, 540), "steelblue").save(photo, "JPEG")
    submission = submit_verification(user, details, photo.getvalue())
    db.session.commit()
    return submission.id


def approve_member(user: User) -> None:
    review_verification(user.id, KycStatus.VERIFIED)
    db.session.commit()


def enable_all_rails(user: User) -> None:
    """Set the capabilities, and open the EUR and USD accounts."""
    for rail, currency in [
        ("SEPA", "EUR"),
        ("SWIFT", "USD"),
        ("ONCHAIN", "USD"),
        ("RAMP", "EUR"),
    ]:
        request = CapabilityRequest(
            rail=rail,
            currency=currency,
            direction="both",
            per_tx_limit="25000.00",
            daily_limit="100000.00",
            corridors=SWIFT_CORRIDORS if rail == "SWIFT" else [],
        )
        set_capability(user, request)
    db.session.commit()
    for currency, rail in BANK_RAILS.items():
        open_fiat_account(user.id, currency, rail)
        db.session.commit()


def get_fiat_account(user: User, currency: str) -> FiatAccount:
    query = select(FiatAccount).filter_by(user_id=user.id, currency=currency)
    return db.session.scalars(query).one()


def fund_member(user: User, sandbox_url: str) -> list[str]:
    """Enable every rail, send money through the control API, and return the amounts."""
    enable_all_rails(user)
    amounts = dict.fromkeys(BANK_RAILS, DEPOSIT_AMOUNT)
    with httpx.Client(base_url=f"{sandbox_url}/control") as client:
        for currency, amount in amounts.items():
            account = get_fiat_account(user, currency)
            deposit = {
                "account": account.iban or account.account_number,
                "amount": amount,
                "senderName": account.holder_name,
                "reference": "Opening deposit",
            }
            client.post("/deposits", json=deposit).raise_for_status()
            sync_account_entries(account.partner_ref)
            db.session.commit()
        if wallet := find_wallet(user.id):
            amounts |= WALLET_AMOUNTS
            for asset_id, amount in WALLET_AMOUNTS.items():
                transfer = {
                    "address": wallet.address,
                    "asset": asset_id,
                    "amount": amount,
                }
                client.post("/faucet", json=transfer).raise_for_status()
    return [f"{amount} {asset_id}" for asset_id, amount in amounts.items()]
