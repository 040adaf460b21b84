"""Fills a new database."""

from datetime import timedelta

import time_machine
from flask import current_app

from dev.chains.networks import VAULTS
from dev.sandbox.service import Sandbox
from dev.seed import members
from dev.seed.history import HISTORY_DAY_COUNT, SampleHistory
from dev.seed.logins import LOGINS
from dev.seed.sample_data import PENDING_IDENTITY, VAULT_RISK_TEXT
from dev.seed.tasks import process_pending_work, refresh_prices, set_chain_clocks
from dev.seed.wallet_history import WalletHistory
from portolan.auth.invitations import create_invitation, revoke_invitation
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.users.models import UserType
from portolan.vaults.listing import add_vault
from portolan.vaults.schemas import VaultRequest


def seed_database(sandbox: Sandbox, *, has_sample_members: bool) -> None:
    current_app.extensions["mail"].suppress = True
    seed_vaults(sandbox)
    if has_sample_members:
        seed_history(sandbox)
        user, _ = members.sign_up_member(LOGINS.pending.email, UserType.BUSINESS)
        sandbox.hold_record(members.submit_identity(user, PENDING_IDENTITY))
        revoke_invitation(create_invitation(LOGINS.revoked_invitation_code).id)
    process_pending_work(sandbox)


def seed_vaults(sandbox: Sandbox) -> None:
    """List the vaults in the past, because an APY needs an earlier share price."""
    with time_machine.travel(get_now() - timedelta(days=HISTORY_DAY_COUNT + 1)):
        set_chain_clocks(sandbox)
        refresh_prices()
        for vault in VAULTS:
            risk_text = VAULT_RISK_TEXT.format(symbol=vault.asset_symbol)
            add_vault(
                VaultRequest(
                    network=vault.network, contract=vault.address, risk_text=risk_text
                )
            )
        db.session.commit()


def seed_history(sandbox: Sandbox) -> None:
    now = get_now()
    with time_machine.travel(now - timedelta(days=HISTORY_DAY_COUNT)) as clock:
        refresh_prices()
        history = SampleHistory(sandbox)
        wallet_history = WalletHistory(history.business)
        for days_ago in reversed(range(HISTORY_DAY_COUNT)):
            minutes_ago = history.random.randrange(5, 180)
            clock.move_to(now - timedelta(days=days_ago, minutes=minutes_ago))
            set_chain_clocks(sandbox)
            refresh_prices()
            history.add_day(days_ago)
            wallet_history.add_day(days_ago)
