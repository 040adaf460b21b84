from apiflask import APIBlueprint

from portolan.accounts.balances import list_balances
from portolan.accounts.schemas import FiatAccountList
from portolan.accounts.service import describe_fiat_accounts
from portolan.auth.access import get_current_user
from portolan.rates.service import load_price_table

blueprint = APIBlueprint("accounts", __name__, tag="Accounts")


@blueprint.get("/accounts")
@blueprint.output(FiatAccountList)
def list_accounts() -> FiatAccountList:
    user = get_current_user()
    return FiatAccountList(
        items=describe_fiat_accounts(user, list_balances(user, load_price_table()))
    )
