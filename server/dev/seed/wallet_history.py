"""The sample business's wallet: purchases, supplier payments and a vault position."""

from typing import Any

from dev.seed import sample_data as data
from dev.seed.activity import SampleMember
from dev.seed.tasks import index_chains
from dev.seed.wallets import derive_seeded_key, prove_wallet, sign_transaction
from portolan.transactions.models import Channel, TransactionStatus
from portolan.transactions.service import get_transaction
from portolan.vaults.sampling import sample_vault
from portolan.vaults.service import acknowledge_risks, list_enabled_vaults

USDC = "USDC:base"
FIRST_VAULT_DEPOSIT_DAYS_AGO = 63


class WalletHistory:
    def __init__(self, member: SampleMember) -> None:
        self.member = member
        self.sandbox = member.sandbox
        self.key = derive_seeded_key()
        [self.vault] = [item for item in list_enabled_vaults() if item.asset_id == USDC]

    def add_day(self, days_ago: int) -> None:
        if days_ago <= FIRST_VAULT_DEPOSIT_DAYS_AGO:
            sample_vault(self.vault.id)
        if days_ago == FIRST_VAULT_DEPOSIT_DAYS_AGO:
            self.deposit_into_vault("4000")
        match days_ago:
            case 70:
                prove_wallet(self.member.user, self.key)
                index_chains(self.sandbox)
                self.receive_transfer("0.05", "ETH:base")
                self.receive_transfer("0.25", "ETH:ethereum")
            case 66:
                self.convert_asset("9000.00", "EUR", USDC)
            case 44:
                self.pay_photographer("750", "Catalogue photos")
            case 31:
                self.receive_transfer("1250", "USDT:ethereum")
            case 24:
                self.convert_asset("1500.00", "EUR", "EURC:base")
            case 20:
                self.deposit_into_vault("1000")
            case 13:
                self.convert_asset("600", USDC, "EUR")
            case 2:
                self.pay_photographer("420", "Lamp series photos")

    def receive_transfer(self, amount: str, asset_id: str) -> None:
        self.sandbox.send_from_faucet(self.key.address, asset_id, amount)
        index_chains(self.sandbox)

    def convert_asset(self, amount: str, source: str, target: str) -> None:
        self.complete_transaction("conversion", amount, source, target)

    def pay_photographer(self, amount: str, reference: str) -> None:
        supplier_id = self.member.supplier_ids[data.PHOTOGRAPHY.name]
        self.complete_transaction(
            "payment", amount, USDC, USDC, supplier_id=supplier_id, reference=reference
        )

    def deposit_into_vault(self, amount: str) -> None:
        acknowledge_risks(self.member.user.id, self.vault)
        self.complete_transaction(
            "vault_deposit", amount, USDC, self.vault.share_asset_id
        )

    def complete_transaction(
        self, kind: str, amount: str, source: str, target: str, **quote_fields: Any
    ) -> None:
        transaction_id = self.member.confirm_quote(
            kind=kind,
            amount_in=amount,
            from_asset=source,
            to_asset=target,
            **quote_fields,
        )
        transaction = get_transaction(self.member.user.id, transaction_id)
        if transaction.status is TransactionStatus.AWAITING_SIGNATURE:
            sign_transaction(transaction, self.key)
            index_chains(self.sandbox)
        if transaction.channel is Channel.CONVERSION:
            self.member.set_outcome(transaction_id, "completed")
            index_chains(self.sandbox)
        if transaction.status is not TransactionStatus.COMPLETED:
            raise RuntimeError(f"the seeded {kind} has status={transaction.status}")
