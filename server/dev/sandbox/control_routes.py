"""The control API, and an HTML page that calls it."""

from typing import Annotated, Any
from uuid import UUID

from flask import Blueprint, render_template, request
from pydantic import AfterValidator
from web3 import Web3

from dev.sandbox.config import SandboxConfig
from dev.sandbox.context import get_sandbox, parse_body
from dev.sandbox.inbox import MailRecord
from portolan.core.schemas import StrictAmount
from portolan.partners.fiat import TransferStatus
from portolan.partners.http import PartnerModel
from portolan.partners.verification import VerificationStatus

PAGE_ROW_COUNT = 30

blueprint = Blueprint("control", __name__)


class VerificationControl(PartnerModel):
    email: str
    status: VerificationStatus
    reason: str | None = None


class DepositControl(PartnerModel):
    account: str
    amount: StrictAmount
    sender_name: str
    reference: str = ""
    rail: str | None = None


class TransferControl(PartnerModel):
    transaction_id: UUID
    status: TransferStatus
    amount: StrictAmount | None = None
    reason: str | None = None


class FaucetControl(PartnerModel):
    address: Annotated[str, AfterValidator(Web3.to_checksum_address)]
    asset: str
    amount: StrictAmount


@blueprint.get("/")
def render_control_page() -> str:
    sandbox = get_sandbox()
    return render_template(
        "index.html",
        switches=sandbox.config.model_dump(mode="json"),
        asset_ids=[
            asset_id
            for chain in sandbox.chains.values()
            for asset_id in chain.asset_ids
        ],
        transfers=list_transfers()[:PAGE_ROW_COUNT],
    )


@blueprint.get("/control/mail")
def list_mail() -> list[dict[str, str]]:
    store = get_sandbox().store
    with store.begin_transaction():
        messages = store.list_records(MailRecord, "email", request.args["to"].lower())
    return [
        {"subject": message.subject, "text": message.text}
        for message in reversed(messages)
    ]


@blueprint.post("/control/verifications")
def set_verification_status() -> dict[str, Any]:
    body = parse_body(VerificationControl)
    return get_sandbox().set_verification_status(**dict(body)).model_dump(mode="json")


@blueprint.post("/control/deposits")
def create_deposit() -> dict[str, Any]:
    return (
        get_sandbox()
        .create_deposit(**dict(parse_body(DepositControl)))
        .model_dump(mode="json")
    )


@blueprint.get("/control/transfers")
def list_transfers() -> list[dict[str, Any]]:
    """List the bank transfers and conversion orders, newest first."""
    records = [*get_sandbox().list_transfers(), *get_sandbox().list_orders()]
    records.sort(key=lambda record: record.created_at, reverse=True)
    return [record.model_dump(mode="json") for record in records]


@blueprint.post("/control/transfers")
def set_transfer_status() -> dict[str, Any]:
    body = parse_body(TransferControl)
    return get_sandbox().set_transfer_status(**dict(body)).model_dump(mode="json")


@blueprint.post("/control/faucet")
def send_from_faucet() -> dict[str, str]:
    return {"txHash": get_sandbox().send_from_faucet(**dict(parse_body(FaucetControl)))}


@blueprint.get("/control/config")
def get_config() -> dict[str, Any]:
    return get_sandbox().config.model_dump(mode="json")


@blueprint.patch("/control/config")
def update_config() -> dict[str, Any]:
    get_sandbox().config.apply_changes(parse_body(SandboxConfig))
    return get_config()
