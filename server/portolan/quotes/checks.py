"""The rules for outgoing money. They run when quoting, and again under the user's lock."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from portolan.assets.models import AssetKind
from portolan.capabilities.context import MemberContext
from portolan.capabilities.limits import check_payment_limits
from portolan.capabilities.models import Capability
from portolan.capabilities.service import can_send_to_country
from portolan.core.clock import get_now
from portolan.ledger.models import AccountStatus
from portolan.quotes import errors
from portolan.quotes.models import Quote
from portolan.transactions.models import TransactionKind
from portolan.users.models import KycStatus, User


def check_quotes(context: MemberContext, quotes: Sequence[Quote]) -> None:
    """Raise an ApiError unless the user may execute all of quotes together."""
    check_permissions(context, quotes)
    check_funds(context, quotes)


def check_permissions(context: MemberContext, quotes: Sequence[Quote]) -> None:
    check_verification(context.user)
    for quote in quotes:
        check_capability(context, quote)
        check_accounts(context, quote)
        check_security_hold(context, quote)
    for capability, amounts in group_limit_amounts(context, quotes).items():
        check_payment_limits(capability, amounts, context.daily_usage)


def check_verification(user: User) -> None:
    if user.kyc_status is not KycStatus.VERIFIED:
        raise errors.VerificationRequiredError(
            f"kyc_status={user.kyc_status} is not verified"
        )


def check_capability(context: MemberContext, quote: Quote) -> None:
    if quote.rail:
        capability = context.find_capability(quote.rail, quote.limit_currency)
        country = quote.counterparty.get("country")
        if capability is None or not can_send_to_country(
            context.user, capability, country
        ):
            raise errors.CapabilityMissingError(
                f"no capability sends {quote.limit_currency} "
                f"by rail={quote.rail} to country={country}"
            )
    # A withdrawal returns the user's own assets, whatever was disabled since the deposit.
    if (
        quote.kind is not TransactionKind.VAULT_WITHDRAW
        and not context.is_asset_available(quote.to_asset)
    ):
        raise errors.AssetDisabledError(
            f"{quote.to_asset} is disabled for country={context.user.country}",
            currency=quote.to_asset,
        )


def check_accounts(context: MemberContext, quote: Quote) -> None:
    for asset_id, account_id in (
        (quote.from_asset, quote.account_id),
        (quote.to_asset, quote.destination_account_id),
    ):
        account = context.accounts.get(asset_id)
        if account_id and (account is None or account.id != account_id):
            raise errors.AccountMissingError(
                f"account_id={account_id} is closed", currency=asset_id
            )
    if context.accounts[quote.from_asset].status is AccountStatus.FROZEN:
        raise errors.AccountFrozenError(
            f"account_id={quote.account_id} is frozen", currency=quote.from_asset
        )


def check_security_hold(context: MemberContext, quote: Quote) -> None:
    started_at, ends_at = context.user.hold_started_at, context.user.hold_ends_at
    if started_at is None or ends_at is None or ends_at <= get_now():
        return
    is_fiat = context.accounts[quote.from_asset].asset.kind is AssetKind.FIAT
    if (
        is_fiat
        and quote.recipient_changed_at
        and quote.recipient_changed_at >= started_at
    ):
        raise errors.SecurityHoldError(
            f"the recipient changed during a hold with ends_at={ends_at.isoformat()}",
            ends_at=ends_at,
        )


def check_funds(context: MemberContext, quotes: Sequence[Quote]) -> None:
    source_asset_ids = {quote.from_asset for quote in quotes}
    for asset_id, total in sum_debits(quotes).items():
        balance = context.get_spendable_balance(asset_id)
        if total > balance:
            error_type = (
                errors.InsufficientFundsError
                if asset_id in source_asset_ids
                else errors.InsufficientGasError
            )
            raise error_type(
                f"total={total:f} exceeds balance={balance:f} {asset_id}",
                currency=asset_id,
                missing_amount=total - balance,
            )


def sum_debits(quotes: Sequence[Quote]) -> dict[str, Decimal]:
    """Return the most that quotes debit, by asset ID, gas included."""
    debits: defaultdict[str, Decimal] = defaultdict(Decimal)
    for quote in quotes:
        debits[quote.from_asset] += quote.total
        if quote.network_fee and quote.network_fee_currency:
            debits[quote.network_fee_currency] += quote.network_fee
    return debits


def group_limit_amounts(
    context: MemberContext, quotes: Sequence[Quote]
) -> dict[Capability, list[Decimal]]:
    amounts: defaultdict[Capability, list[Decimal]] = defaultdict(list)
    for quote in quotes:
        capability = context.find_capability(quote.rail, quote.limit_currency)
        if capability and quote.limit_amount is not None:
            amounts[capability].append(quote.limit_amount)
    return amounts
