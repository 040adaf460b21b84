"""Examples for wallets and vaults, which need running chains."""

from eth_account import Account
from eth_account.messages import encode_defunct
from eth_account.signers.local import LocalAccount
from pydantic.alias_generators import to_snake

from dev.api_examples.member import ApiMember, create_verified_user
from dev.api_examples.operations import ExampleRequest
from dev.chains.local_chain import FAUCET_ADDRESS
from dev.chains.networks import VAULTS
from dev.chains.signer import sign_step
from dev.seed.tasks import index_chains
from portolan.core.database import db
from portolan.vaults.listing import add_vault
from portolan.vaults.schemas import VaultRequest
from portolan.vaults.service import list_enabled_vaults
from portolan.wallets.challenges import format_message
from portolan.wallets.schemas import WalletChallengeResponse
from portolan.wallets.service import find_wallet

OPENING_BALANCES = {"ETH:base": "1", "USDC:base": "5000"}


def derive_key(member: ApiMember) -> LocalAccount:
    key: LocalAccount = Account.from_key(member.user.id.bytes * 2)
    return key


def sign_challenge(member: ApiMember) -> dict[str, str]:
    key = derive_key(member)
    fields = member.post_json("/wallet/challenge", {"address": key.address})
    challenge = WalletChallengeResponse(
        **{to_snake(name): value for name, value in fields.items()}
    )
    signed = key.sign_message(
        encode_defunct(text=format_message(challenge, key.address))
    )
    return {"address": key.address, "signature": signed.signature.to_0x_hex()}


def ensure_funded_wallet(member: ApiMember) -> None:
    if find_wallet(member.user.id) is None:
        member.post_json("/wallet", sign_challenge(member))
        for asset_id, amount in OPENING_BALANCES.items():
            member.sandbox.send_from_faucet(
                derive_key(member).address, asset_id, amount
            )
    index_chains(member.sandbox)


def create_member_without_wallet(member: ApiMember) -> ApiMember:
    return ApiMember(member.client, member.sandbox, create_verified_user())


def create_unsigned_send(member: ApiMember) -> str:
    ensure_funded_wallet(member)
    body = {
        "kind": "onchain_send",
        "from": "USDC:base",
        "to": "USDC:base",
        "amountIn": "1",
        "address": FAUCET_ADDRESS,
    }
    quote = member.post_json("/quotes", body)
    return str(member.post_json("/payments", {"quoteId": quote["id"]})["id"])


def prepare_wallet(member: ApiMember) -> ExampleRequest:
    ensure_funded_wallet(member)
    return member.build_request()


def prepare_new_address(member: ApiMember) -> ExampleRequest:
    new_member = create_member_without_wallet(member)
    return new_member.build_request(body={"address": derive_key(new_member).address})


def prepare_wallet_proof(member: ApiMember) -> ExampleRequest:
    new_member = create_member_without_wallet(member)
    return new_member.build_request(body=sign_challenge(new_member))


def prepare_wallet_removal(member: ApiMember) -> ExampleRequest:
    return prepare_wallet(create_member_without_wallet(member))


def prepare_unsigned_send(member: ApiMember) -> ExampleRequest:
    return member.build_request(path={"transaction_id": create_unsigned_send(member)})


def prepare_signing_plan(member: ApiMember) -> ExampleRequest:
    return member.build_request(body={"transactionIds": [create_unsigned_send(member)]})


def prepare_signature(member: ApiMember) -> ExampleRequest:
    transaction_id = create_unsigned_send(member)
    plan = member.post_json("/signing-plans", {"transactionIds": [transaction_id]})
    return member.build_request(
        path={"transaction_id": transaction_id},
        body=sign_step(derive_key(member), plan["steps"][0]),
    )


def prepare_signed_send(member: ApiMember) -> ExampleRequest:
    request = prepare_signature(member)
    member.send_request(
        "POST",
        f"/transactions/{request.path['transaction_id']}/signed",
        json=request.body,
    )
    return member.build_request(path=request.path)


def prepare_vault(member: ApiMember) -> ExampleRequest:
    vaults = list_enabled_vaults() or [
        add_vault(VaultRequest(network=vault.network, contract=vault.address))
        for vault in VAULTS
    ]
    db.session.commit()
    return member.build_request(path={"vault_id": str(vaults[0].id)})
