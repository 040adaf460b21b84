from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, StringConstraints

from portolan.accounts.schemas import AccountBalance
from portolan.assets.addresses import Address
from portolan.core.schemas import Amount, RequestModel, ResponseModel
from portolan.wallets.models import StepAction, StepStatus

MAX_PLAN_TRANSACTION_COUNT = 1000

HexData = Annotated[
    str, StringConstraints(pattern=r"^0x([0-9a-fA-F]{2}){1,1024}$", to_lower=True)
]
IntegerString = Annotated[int, PlainSerializer(str, return_type=str, when_used="json")]


class WalletSummary(ResponseModel):
    id: UUID
    address: str
    as_of: datetime | None
    """When the balances were last read from the chains."""
    assets: list[AccountBalance]


class WalletDetails(WalletSummary):
    networks: list[str]
    connected_at: datetime
    is_watch_only: bool
    """No device has proven the address."""
    is_proven_on_device: bool
    total_value: Amount | None
    """Null if a held asset has no price."""
    currency: str
    """The display currency of every value."""


class WalletResponse(ResponseModel):
    wallet: WalletDetails | None


class WalletAddressRequest(RequestModel):
    address: Address


class WalletProofRequest(WalletAddressRequest):
    signature: HexData


class WalletChallengeResponse(ResponseModel):
    """The fields from which the signer builds an EIP-4361 message."""

    domain: str
    uri: str
    chain_id: int
    nonce: str
    issued_at: datetime
    expires_at: datetime


class SigningPlanRequest(RequestModel):
    transaction_ids: list[UUID] = Field(
        min_length=1, max_length=MAX_PLAN_TRANSACTION_COUNT
    )


class SigningStep(ResponseModel):
    transaction_id: UUID
    step_number: int
    step_count: int
    action: StepAction
    network: str
    chain_id: int
    asset: str
    token: str | None
    """The contract of asset, or null for the gas asset."""
    decimals: int
    recipient: str
    """The payee of a transfer, otherwise the vault."""
    amount: Amount
    nonce: int
    gas_limit: IntegerString
    max_fee_per_gas: IntegerString
    max_priority_fee_per_gas: IntegerString
    max_network_fee: Amount
    network_fee_currency: str


class SigningPlan(ResponseModel):
    address: str
    steps: list[SigningStep]
    """In the order in which their signatures must be submitted."""


class SignedTransactionRequest(RequestModel):
    tx_hash: HexData
    raw_transaction: HexData


class StepProgress(ResponseModel):
    step_number: int
    action: StepAction
    status: StepStatus
    tx_hash: str | None


class StepList(ResponseModel):
    items: list[StepProgress]
    can_replace: bool
    """A signed step has waited unusually long for a block."""
