"""Adds and removes a user's wallet and its ledger accounts."""

from uuid import UUID

from sqlalchemy import exists, select

from portolan.assets.models import AssetKind
from portolan.assets.service import (
    check_not_token_contract,
    get_asset,
    get_enabled_assets,
)
from portolan.capabilities.models import ONCHAIN_RAIL
from portolan.capabilities.service import list_capabilities
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.events import publish_change
from portolan.ledger.models import AccountKind, AccountStatus, EntryType, LedgerAccount
from portolan.ledger.service import (
    get_open_accounts,
    open_ledger_account,
    post_ledger_entries,
)
from portolan.mail.service import enqueue_mail
from portolan.quotes.errors import AccountFrozenError, CapabilityMissingError
from portolan.transactions.models import Transaction
from portolan.users.service import get_user, lock_user
from portolan.wallets.challenges import consume_challenge
from portolan.wallets.errors import (
    WalletBusyError,
    WalletExistsError,
    WalletMissingError,
    WalletWatchOnlyError,
)
from portolan.wallets.models import Step, StepStatus, Wallet, WalletProof

WALLET_ASSET_KINDS = (AssetKind.GAS, AssetKind.TOKEN)


def find_wallet(user_id: UUID) -> Wallet | None:
    return db.session.scalar(
        select(Wallet).where(Wallet.user_id == user_id, Wallet.removed_at.is_(None))
    )


def is_proven_on_device(wallet: Wallet, device_id: UUID) -> bool:
    return db.session.get(WalletProof, (wallet.id, device_id)) is not None


def get_proven_wallet(user_id: UUID, device_id: UUID) -> Wallet:
    wallet = find_wallet(user_id)
    if wallet is None:
        raise WalletMissingError(f"user_id={user_id} has no wallet")
    if not is_proven_on_device(wallet, device_id):
        raise WalletWatchOnlyError(
            f"device_id={device_id} has not proven address={wallet.address}"
        )
    return wallet


def add_wallet(user_id: UUID, address: str) -> Wallet:
    """Track address, or return the user's wallet if it already has that address."""
    lock_user(user_id)
    if wallet := find_wallet(user_id):
        if wallet.address != address:
            raise WalletExistsError(
                f"the user's wallet has address={wallet.address}",
                address=wallet.address,
            )
        return wallet
    if all(item.rail_code != ONCHAIN_RAIL for item in list_capabilities(user_id)):
        raise CapabilityMissingError(
            f"a wallet needs a capability with rail={ONCHAIN_RAIL}"
        )
    check_not_token_contract(address, "address")

    wallet = Wallet(user_id=user_id, address=address)
    db.session.add(wallet)
    for asset in get_enabled_assets().values():
        if asset.kind in WALLET_ASSET_KINDS:
            open_ledger_account(user_id, AccountKind.WALLET, asset)
    publish_wallet_change(user_id)
    return wallet


def connect_wallet(
    user_id: UUID, device_id: UUID, address: str, signature: str
) -> Wallet:
    """Add or restore the wallet whose key signed the device's challenge."""
    wallet = add_wallet(user_id, address)
    consume_challenge(device_id, address, signature)
    db.session.merge(WalletProof(wallet_id=wallet.id, device_id=device_id))
    if wallet.proven_at is None:
        wallet.proven_at = get_now()
        enqueue_mail(
            get_user(user_id).email,
            "A wallet was connected to your account",
            f"The wallet {address} is now connected to your Portolan account.\n\n"
            "If this wasn't you, change your password and remove the device in Settings.",
        )
    publish_wallet_change(user_id)
    return wallet


def remove_wallet(user_id: UUID) -> None:
    """Stop tracking the wallet, and close its accounts with a balance of zero."""
    user = lock_user(user_id)
    wallet = find_wallet(user_id)
    if wallet is None:
        return
    if has_pending_activity(wallet):
        raise WalletBusyError(f"wallet_id={wallet.id} has pending transactions")
    for account in get_open_accounts(user_id).values():
        if account.kind is AccountKind.FIAT:
            continue
        # Connecting the wallet again would otherwise lift the freeze.
        check_not_frozen(account)
        if account.balance:
            post_ledger_entries(
                user, account.id, EntryType.WALLET_REMOVAL, -account.balance
            )
        account.status = AccountStatus.CLOSED
    wallet.removed_at = get_now()
    publish_wallet_change(user_id)


def check_not_frozen(account: LedgerAccount) -> None:
    if account.status is AccountStatus.FROZEN:
        raise AccountFrozenError(
            f"account_id={account.id} is frozen", currency=account.asset_id
        )


def has_pending_activity(wallet: Wallet) -> bool:
    has_transaction = exists().where(
        Transaction.user_id == wallet.user_id,
        Transaction.is_pending,
        Transaction.wallet_id == wallet.id,
    )
    has_step = exists().where(
        Step.wallet_id == wallet.id, Step.status == StepStatus.PENDING
    )
    return bool(db.session.scalar(select(has_transaction | has_step)))


def get_or_open_account(user_id: UUID, asset_id: str) -> LedgerAccount:
    """Return the user's account in an on-chain asset. The caller holds the user's lock."""
    account = db.session.scalar(
        select(LedgerAccount).where(
            LedgerAccount.user_id == user_id,
            LedgerAccount.asset_id == asset_id,
            LedgerAccount.status != AccountStatus.CLOSED,
        )
    )
    if account:
        return account
    asset = get_asset(asset_id)
    kind = (
        AccountKind.VAULT if asset.kind is AssetKind.VAULT_SHARE else AccountKind.WALLET
    )
    return open_ledger_account(user_id, kind, asset)


def publish_wallet_change(user_id: UUID) -> None:
    publish_change(user_id, "Accounts", "Overview", "Suppliers", "Vaults", "Wallet")
