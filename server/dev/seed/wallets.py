"""What the app's wallet does, through the server's services."""

from eth_account import Account
from eth_account.messages import encode_defunct
from eth_account.signers.local import LocalAccount

from dev.chains.signer import sign_step
from dev.seed.logins import LOGINS
from portolan.auth.devices import list_devices
from portolan.transactions.models import Transaction
from portolan.users.models import User
from portolan.wallets.challenges import create_challenge, format_message
from portolan.wallets.plans import build_signing_plan
from portolan.wallets.service import connect_wallet
from portolan.wallets.signatures import accept_signature


def derive_seeded_key() -> LocalAccount:
    Account.enable_unaudited_hdwallet_features()
    key: LocalAccount = Account.from_mnemonic(LOGINS.wallet_phrase)
    return key


def prove_wallet(user: User, key: LocalAccount) -> None:
    device_id = list_devices(user.id)[0].id
    challenge = create_challenge(device_id, key.address, "http://localhost/")
    message = encode_defunct(text=format_message(challenge, key.address))
    signature = key.sign_message(message).signature.to_0x_hex()
    connect_wallet(user.id, device_id, key.address, signature)


def sign_transaction(transaction: Transaction, key: LocalAccount) -> None:
    plan = build_signing_plan(transaction.user_id, [transaction.id])
    for step in plan.steps:
        body = sign_step(key, step.model_dump(mode="json"))
        accept_signature(transaction, body["txHash"], body["rawTransaction"])
