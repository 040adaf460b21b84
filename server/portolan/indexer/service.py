"""Advances a network's cursor: reads the chain, then posts, in one database transaction."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from portolan.assets.models import Asset
from portolan.assets.networks import Network, get_enabled_networks
from portolan.conversions.matching import (
    MatchResult,
    OrderMatch,
    list_payout_addresses,
    match_transfers,
)
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.events import publish_change
from portolan.indexer.balances import (
    fetch_wallet_balances,
    get_ledger_balances,
    post_remainders,
)
from portolan.indexer.deferred import deserialize_transfers, serialize_transfers
from portolan.indexer.recording import record_event
from portolan.indexer.scanning import ChainEvent, scan_blocks
from portolan.indexer.steps import fail_step
from portolan.outbox.service import enqueue_message, register_handler
from portolan.partners.registry import get_chain
from portolan.users.service import lock_user
from portolan.wallets.models import NetworkCursor, Step, StepStatus, Wallet
from portolan.wallets.transfers import Transfer
from portolan.wallets.verification import check_chain_id


@dataclass
class UserChanges:
    """What one run posts for one user."""

    events: list[ChainEvent] = field(default_factory=list)
    matches: dict[Transfer, OrderMatch] = field(default_factory=dict)
    chain_balances: dict[str, Decimal] = field(default_factory=dict)
    steps_with_used_nonce: list[Step] = field(default_factory=list)


@register_handler
def index_network(network_id: str) -> None:
    """Index the next range of finalized blocks, unless another worker is doing so."""
    lock_key = func.hashtextextended(f"indexer:{network_id}", 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    finalized_number = get_chain(network_id).get_block("finalized").number
    cursor = db.session.get(NetworkCursor, network_id)
    if cursor is None:
        cursor = NetworkCursor(
            network=network_id, block_number=finalized_number, synced_at=get_now()
        )
        db.session.add(cursor)
    # Behind a load balancer, a node can lag behind the one that answered last.
    if finalized_number < cursor.block_number:
        return

    network = get_enabled_networks()[network_id]
    last_number = min(finalized_number, cursor.block_number + network.max_log_range)
    is_caught_up = last_number == finalized_number
    index_blocks(network, cursor, last_number, is_caught_up)
    cursor.block_number = last_number
    if is_caught_up:
        cursor.synced_at = get_now()
    else:
        enqueue_message(index_network, network_id)


def index_blocks(
    network: Network, cursor: NetworkCursor, last_number: int, is_caught_up: bool
) -> None:
    block_numbers = range(cursor.block_number + 1, last_number + 1)
    assets = db.session.scalars(select(Asset).where(Asset.network == network.id)).all()
    statement = select(Wallet).where(Wallet.removed_at.is_(None))
    if not block_numbers:
        statement = statement.where(
            ~Wallet.opened_asset_ids.contains([asset.id for asset in assets])
        )
    wallets = db.session.scalars(statement).all()
    if not block_numbers and not wallets:
        return
    check_chain_id(network)

    changes: defaultdict[UUID, UserChanges] = defaultdict(UserChanges)
    deferred_transfers = deserialize_transfers(cursor.deferred_transfers)
    if block_numbers:
        addresses = {wallet.address for wallet in wallets}
        addresses |= list_payout_addresses([asset.id for asset in assets])
        events = [ChainEvent(transfers=[item]) for item in deferred_transfers]
        events += scan_blocks(network, block_numbers, assets, list(addresses))
        matches, deferred_transfers = match_events(events, wallets)
        remove_transfers(events, set(deferred_transfers))
        collect_events(changes, events, matches, wallets)
        cursor.deferred_transfers = serialize_transfers(deferred_transfers)
    # Nodes prune old state, so balances and nonces are read only at the finalized block.
    if is_caught_up:
        balances = fetch_wallet_balances(
            wallets, assets, last_number, deferred_transfers
        )
        collect_balances(changes, network, balances)
        collect_used_nonces(changes, network, last_number)

    wallets_by_user = {wallet.user_id: wallet for wallet in wallets}
    for user_id in sorted(changes):
        post_changes(user_id, wallets_by_user.get(user_id), network, changes[user_id])


def match_events(
    events: Sequence[ChainEvent], wallets: Sequence[Wallet]
) -> MatchResult:
    """Skip what a user signed. It is not the partner's, and deferring it would fail its step."""
    proven_addresses = {wallet.address for wallet in wallets if wallet.proven_at}
    other_events = [event for event in events if event.sender not in proven_addresses]
    return match_transfers(
        [item for event in other_events for item in event.transfers],
        recipients={item.recipient for event in events for item in event.transfers},
    )


def remove_transfers(events: Sequence[ChainEvent], transfers: set[Transfer]) -> None:
    for event in events:
        event.transfers = [item for item in event.transfers if item not in transfers]


def collect_events(
    changes: defaultdict[UUID, UserChanges],
    events: Sequence[ChainEvent],
    matches: Mapping[Transfer, OrderMatch],
    wallets: Sequence[Wallet],
) -> None:
    user_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    for wallet in wallets:
        user_ids[wallet.address].add(wallet.user_id)
    for transfer, match in matches.items():
        changes[match.user_id].matches[transfer] = match
        user_ids[transfer.recipient].add(match.user_id)
    for event in events:
        for user_id in {
            user_id for address in event.addresses for user_id in user_ids[address]
        }:
            changes[user_id].events.append(event)


def collect_balances(
    changes: defaultdict[UUID, UserChanges],
    network: Network,
    chain_balances: Mapping[UUID, dict[str, Decimal]],
) -> None:
    """Add chain_balances, except for idle wallets, whose users then need no lock."""
    gas_balances = get_ledger_balances(network.gas_asset_id)
    for user_id, balances in chain_balances.items():
        idle_balances = {network.gas_asset_id: gas_balances.get(user_id)}
        if user_id in changes or balances != idle_balances:
            changes[user_id].chain_balances = balances


def collect_used_nonces(
    changes: defaultdict[UUID, UserChanges], network: Network, block_number: int
) -> None:
    rows = db.session.execute(
        select(Step, Wallet.user_id)
        .join(Wallet)
        .where(Step.network == network.id, Step.status == StepStatus.PENDING)
    ).all()
    senders = list({step.sender for step, _ in rows})
    nonces = get_chain(network.id).get_nonces(senders, block_number)
    for step, user_id in rows:
        if step.is_nonce_used(nonces[step.sender]):
            changes[user_id].steps_with_used_nonce.append(step)


def post_changes(
    user_id: UUID, wallet: Wallet | None, network: Network, changes: UserChanges
) -> None:
    user = lock_user(user_id)
    if wallet and wallet.removed_at:
        wallet = None
    for event in changes.events:
        record_event(user, wallet, network, event, changes.matches)
    # An EIP-7702 authorization uses a nonce without a transaction from the wallet.
    for step in changes.steps_with_used_nonce:
        if step.status is StepStatus.PENDING:
            fail_step(user, step, "replaced")
    if wallet:
        post_remainders(user, wallet, changes.chain_balances)
        publish_change(user_id, "Accounts", "Overview", "Vaults", "Wallet")
