from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from portolan.auth.access import (
    get_current_device_id,
    get_current_user,
    get_current_user_id,
    require_verified_device,
)
from portolan.core.database import db
from portolan.transactions.schemas import TransactionResponse
from portolan.transactions.service import get_transaction
from portolan.wallets import balances, challenges, plans, service, signatures
from portolan.wallets.schemas import (
    SignedTransactionRequest,
    SigningPlan,
    SigningPlanRequest,
    StepList,
    WalletAddressRequest,
    WalletChallengeResponse,
    WalletProofRequest,
    WalletResponse,
)

blueprint = APIBlueprint("wallets", __name__, tag="Wallet")


@blueprint.get("/wallet")
@blueprint.output(WalletResponse)
def get_wallet() -> WalletResponse:
    return balances.describe_wallet(get_current_user(), get_current_device_id())


@blueprint.post("/wallet/challenge")
@require_verified_device
@blueprint.input(WalletAddressRequest, arg_name="body")
@blueprint.output(WalletChallengeResponse, status_code=201)
@blueprint.doc(tags=["Signing"])
def create_wallet_challenge(body: WalletAddressRequest) -> WalletChallengeResponse:
    challenge = challenges.create_challenge(
        get_current_device_id(), body.address, request.host_url
    )
    db.session.commit()
    return challenge


@blueprint.post("/wallet")
@require_verified_device
@blueprint.input(WalletProofRequest, arg_name="body")
@blueprint.output(WalletResponse, status_code=201)
def connect_wallet(body: WalletProofRequest) -> WalletResponse:
    service.connect_wallet(
        get_current_user_id(), get_current_device_id(), body.address, body.signature
    )
    db.session.commit()
    return balances.describe_wallet(get_current_user(), get_current_device_id())


@blueprint.post("/wallet/watch-only")
@require_verified_device
@blueprint.input(WalletAddressRequest, arg_name="body")
@blueprint.output(WalletResponse, status_code=201)
def watch_wallet(body: WalletAddressRequest) -> WalletResponse:
    service.add_wallet(get_current_user_id(), body.address)
    db.session.commit()
    return balances.describe_wallet(get_current_user(), get_current_device_id())


@blueprint.delete("/wallet")
@require_verified_device
@blueprint.output({}, status_code=204)
def remove_wallet() -> str:
    service.remove_wallet(get_current_user_id())
    db.session.commit()
    return ""


@blueprint.post("/signing-plans")
@require_verified_device
@blueprint.input(SigningPlanRequest, arg_name="body")
@blueprint.output(SigningPlan)
@blueprint.doc(tags=["Signing"])
def create_signing_plan(body: SigningPlanRequest) -> SigningPlan:
    return plans.build_signing_plan(get_current_user_id(), body.transaction_ids)


@blueprint.post("/transactions/<uuid:transaction_id>/replacement")
@require_verified_device
@blueprint.output(SigningPlan)
@blueprint.doc(tags=["Signing"])
def create_replacement_plan(transaction_id: UUID) -> SigningPlan:
    transaction = get_transaction(get_current_user_id(), transaction_id)
    return plans.build_replacement_plan(transaction)


@blueprint.post("/transactions/<uuid:transaction_id>/signed")
@require_verified_device
@blueprint.input(SignedTransactionRequest, arg_name="body")
@blueprint.output(TransactionResponse)
@blueprint.doc(tags=["Signing"])
def submit_signed_transaction(
    transaction_id: UUID, body: SignedTransactionRequest
) -> TransactionResponse:
    transaction = get_transaction(get_current_user_id(), transaction_id)
    signatures.accept_signature(transaction, body.tx_hash, body.raw_transaction)
    db.session.commit()
    return TransactionResponse.model_validate(transaction)


@blueprint.get("/transactions/<uuid:transaction_id>/steps")
@blueprint.output(StepList)
@blueprint.doc(tags=["Transactions"])
def list_transaction_steps(transaction_id: UUID) -> StepList:
    return plans.describe_steps(get_transaction(get_current_user_id(), transaction_id))
