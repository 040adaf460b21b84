from dataclasses import dataclass

from eth_account import Account
from eth_account.signers.local import LocalAccount

from dev.seed import members, sample_data
from dev.seed.tasks import index_chains
from dev.seed.wallets import prove_wallet
from portolan.suppliers.service import create_supplier
from portolan.users.models import UserType

SUPPLIERS = {
    "EUR": sample_data.CERAMICS,
    "USD": sample_data.RATTAN,
    "USDC:base": sample_data.PHOTOGRAPHY,
}


@dataclass
class Member:
    email: str
    access_token: str
    wallet_key: LocalAccount
    supplier_ids: dict[str, str]


def create_members(stack, member_count):
    with stack.app.app_context():
        created_members = [
            create_member(f"member{index}@portolan.example", stack.settings.sandbox_url)
            for index in range(member_count)
        ]
        index_chains(stack.sandbox)
    return created_members


def create_member(email, sandbox_url):
    user, tokens = members.sign_up_member(email, UserType.BUSINESS)
    members.submit_identity(user, sample_data.IDENTITIES[UserType.BUSINESS])
    members.approve_member(user)
    members.enable_all_rails(user)
    wallet_key = Account.create()
    prove_wallet(user, wallet_key)
    supplier_ids = {
        asset_id: str(create_supplier(user.id, supplier).id)
        for asset_id, supplier in SUPPLIERS.items()
    }
    members.fund_member(user, sandbox_url)
    return Member(email, tokens.access_token, wallet_key, supplier_ids)
