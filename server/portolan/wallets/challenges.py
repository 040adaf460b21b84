"""Proves that a device holds the key of an address, by EIP-4361."""

import secrets
from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from eth_account import Account
from eth_account.messages import encode_defunct
from eth_keys.exceptions import BadSignature
from eth_utils.exceptions import ValidationError
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from portolan.assets.networks import get_enabled_networks
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.quotes.errors import CapabilityMissingError
from portolan.wallets.errors import InvalidProofError
from portolan.wallets.models import WalletChallenge
from portolan.wallets.schemas import WalletChallengeResponse

CHALLENGE_LIFETIME = timedelta(minutes=10)
STATEMENT = "Connect this wallet to my Portolan account."
SIGNATURE_LENGTH = len("0x") + 2 * 65
# The format of JavaScript's toISOString, which the signer uses.
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S.000Z"


def create_challenge(
    device_id: UUID, address: str, uri: str
) -> WalletChallengeResponse:
    """Replace the device's challenge with a new one for address."""
    networks = list(get_enabled_networks().values())
    if not networks:
        raise CapabilityMissingError("no network is enabled")
    issued_at = get_now().replace(microsecond=0)
    challenge = WalletChallengeResponse(
        domain=urlsplit(uri).netloc,
        uri=uri,
        chain_id=networks[0].chain_id,
        nonce=secrets.token_hex(16),
        issued_at=issued_at,
        expires_at=issued_at + CHALLENGE_LIFETIME,
    )
    values = {
        "message": format_message(challenge, address),
        "expires_at": challenge.expires_at,
    }
    db.session.execute(
        insert(WalletChallenge)
        .values(device_id=device_id, **values)
        .on_conflict_do_update(index_elements=["device_id"], set_=values)
    )
    return challenge


def format_message(challenge: WalletChallengeResponse, address: str) -> str:
    return (
        f"{challenge.domain} wants you to sign in with your Ethereum account:\n"
        f"{address}\n\n"
        f"{STATEMENT}\n\n"
        f"URI: {challenge.uri}\n"
        "Version: 1\n"
        f"Chain ID: {challenge.chain_id}\n"
        f"Nonce: {challenge.nonce}\n"
        f"Issued At: {challenge.issued_at:{TIME_FORMAT}}\n"
        f"Expiration Time: {challenge.expires_at:{TIME_FORMAT}}"
    )


def consume_challenge(device_id: UUID, address: str, signature: str) -> None:
    """Raise InvalidProofError unless address signed the device's current challenge."""
    message = db.session.scalar(
        delete(WalletChallenge)
        .where(
            WalletChallenge.device_id == device_id,
            WalletChallenge.expires_at > get_now(),
        )
        .returning(WalletChallenge.message)
    )
    if message is None or address not in message:
        raise InvalidProofError(
            f"device_id={device_id} has no challenge for address={address}"
        )
    if recover_signer(message, signature) != address:
        raise InvalidProofError(f"the signature is not from address={address}")


def recover_signer(message: str, signature: str) -> str | None:
    if len(signature) != SIGNATURE_LENGTH:
        return None
    try:
        return str(
            Account.recover_message(encode_defunct(text=message), signature=signature)
        )
    except (BadSignature, ValidationError, ValueError):
        return None
