"""A signed-in member who calls the API. Needs an application context on the API's database."""

from functools import cached_property
from typing import Any
from uuid import uuid4

import httpx

from dev.api_examples.operations import ExampleRequest, check_response
from dev.sandbox.service import Sandbox
from dev.seed.members import DEPOSIT_AMOUNT, enable_all_rails, get_fiat_account
from dev.seed.sample_data import IDENTITIES, LOGISTICS
from dev.seed.tasks import process_pending_work
from portolan.auth import devices
from portolan.auth.schemas import DeviceFields
from portolan.auth.sessions import start_session
from portolan.auth.tokens import TokenPair
from portolan.core.database import db
from portolan.suppliers.models import Supplier
from portolan.suppliers.service import select_suppliers
from portolan.users.models import KycStatus, User, UserType

DEVICE_SECRET = "example-device-secret"
IDENTITY = IDENTITIES[UserType.BUSINESS]
SUPPLIER_BODY = LOGISTICS.model_dump(mode="json", by_alias=True, exclude_none=True)


def generate_email() -> str:
    return f"{uuid4().hex}@example.com"


def create_user(**columns: Any) -> User:
    """Create a user directly, which skips the slow password hash and photo of a sign-up."""
    defaults = {
        "email": generate_email(),
        "type": UserType.BUSINESS,
        "time_zone": "Europe/Berlin",
    }
    user = User(**defaults | columns)
    db.session.add(user)
    db.session.commit()
    return user


def create_verified_user(**columns: Any) -> User:
    """Create a business with every rail and empty accounts."""
    identity = IDENTITY.model_dump(exclude={"date_of_birth", "registration_number"})
    user = create_user(kyc_status=KycStatus.VERIFIED, **identity, **columns)
    enable_all_rails(user)
    return user


def sign_in_user(user: User) -> TokenPair:
    """Start a session on the user's verified sign-up device."""
    device = devices.find_device(user.id, DEVICE_SECRET) or devices.create_device(
        user, DeviceFields(device_secret=DEVICE_SECRET), is_sign_up_device=True
    )
    devices.mark_device_verified(user, device)
    tokens = start_session(device)
    db.session.commit()
    return tokens


class ApiMember:
    def __init__(self, client: httpx.Client, sandbox: Sandbox, user: User) -> None:
        self.client = client
        self.sandbox = sandbox
        self.user = user
        self.token = sign_in_user(user).access_token
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def build_request(self, **fields: Any) -> ExampleRequest:
        return ExampleRequest(self.token, **fields)

    def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        return check_response(
            self.client.request(method, path, headers=self.headers, **options)
        )

    def post_json(self, path: str, body: dict[str, Any]) -> Any:
        return self.send_request("POST", path, json=body).json()

    @cached_property
    def eur_account_id(self) -> str:
        return str(get_fiat_account(self.user, "EUR").id)

    @cached_property
    def supplier_id(self) -> str:
        """The oldest EUR supplier, which is created if the member has none."""
        query = select_suppliers(self.user.id).filter_by(currency="EUR")
        supplier = db.session.scalar(query.order_by(Supplier.created_at).limit(1))
        return str(supplier.id) if supplier else self.create_supplier()

    def create_supplier(self) -> str:
        return str(self.post_json("/suppliers", SUPPLIER_BODY)["id"])

    def create_deposit(self, amount: str) -> None:
        """Credit the EUR account at the partner, which queues a webhook."""
        account = get_fiat_account(self.user, "EUR")
        self.sandbox.create_deposit(str(account.iban), amount, "Marketplace Payouts")


def create_funded_member(client: httpx.Client, sandbox: Sandbox) -> ApiMember:
    member = ApiMember(client, sandbox, create_verified_user())
    member.create_deposit(DEPOSIT_AMOUNT)
    process_pending_work(sandbox)
    return member
