"""Quotes vault deposits and withdrawals by simulating the calls that the wallet will sign."""

from decimal import ROUND_UP, Decimal
from typing import NamedTuple

from portolan.assets.models import Asset
from portolan.assets.networks import get_asset_network
from portolan.assets.service import validate_amount
from portolan.capabilities.models import ONCHAIN_RAIL
from portolan.core.errors import ApiError, FieldError
from portolan.core.money import ZERO, from_minor_units, round_rate, to_minor_units
from portolan.partners.chain import CallRevertedError
from portolan.partners.contracts import encode_call, read_integer
from portolan.partners.registry import get_chain
from portolan.quotes.builder import QuoteContext
from portolan.quotes.checks import check_funds
from portolan.quotes.errors import (
    AmountTooSmallError,
    AssetDisabledError,
    CapabilityMissingError,
    InsufficientFundsError,
)
from portolan.quotes.models import Quote
from portolan.quotes.schemas import QuoteRequest
from portolan.transactions.models import TransactionKind
from portolan.vaults.models import Vault
from portolan.vaults.positions import find_vault_by_share
from portolan.vaults.service import (
    build_counterparty,
    can_deposit,
    list_acknowledged_vault_ids,
)
from portolan.wallets.calls import build_call
from portolan.wallets.fees import EstimatedCall, apply_network_fee, apply_planned_steps
from portolan.wallets.models import StepAction, Wallet
from portolan.wallets.quoting import INCLUSION_TIME, apply_wallet

GAS_LIMIT_FACTOR = Decimal("1.6")
"""A simulation reports gas after refunds of up to 20%, and a vault's cost varies by block."""


class RiskNotAcknowledgedError(ApiError):
    code = "risk_not_acknowledged"


class DepositRefusedError(ApiError):
    code = "vault_deposit_refused"


class InsufficientLiquidityError(ApiError):
    code = "vault_liquidity"


class VaultCall(NamedTuple):
    action: StepAction
    asset: Asset
    amount: Decimal


def complete_vault_quote(
    context: QuoteContext, quote: Quote, request: QuoteRequest
) -> None:
    is_deposit = quote.kind is TransactionKind.VAULT_DEPOSIT
    vault = get_requested_vault(request)
    wallet = apply_wallet(context, quote)
    quote.vault_id = vault.id
    quote.counterparty = build_counterparty(vault)
    quote.arrival_estimate = quote.created_at + INCLUSION_TIME
    try:
        if is_deposit:
            apply_deposit_permission(context, quote, vault)
            calls = plan_deposit(context, quote, request, vault, wallet)
        else:
            calls = plan_withdrawal(context, quote, request, vault)
        apply_calls(context, quote, vault, wallet, calls)
    except CallRevertedError as error:
        error_type = DepositRefusedError if is_deposit else InsufficientLiquidityError
        raise error_type(
            f"kind={quote.kind} reverts in vault_id={vault.id}: {error}"
        ) from error


def get_requested_vault(request: QuoteRequest) -> Vault:
    asset_id, share_asset_id = request.from_asset, request.to_asset
    if request.kind == "vault_withdraw":
        asset_id, share_asset_id = share_asset_id, asset_id
    vault = find_vault_by_share(share_asset_id)
    if (
        vault is None
        or vault.asset_id != asset_id
        or request.vault_id not in (None, vault.id)
    ):
        raise FieldError(
            "vaultId",
            "invalid",
            f"expected the vault that issues {share_asset_id} for {asset_id}",
        )
    return vault


def apply_deposit_permission(context: QuoteContext, quote: Quote, vault: Vault) -> None:
    """Require ONCHAIN without counting against its limits: the assets stay the user's."""
    user = context.user
    capability = context.find_crypto_capability(ONCHAIN_RAIL, vault.asset)
    if capability is None:
        raise CapabilityMissingError(
            f"no capability sends {vault.asset_id} by rail={ONCHAIN_RAIL}"
        )
    if not can_deposit(user, vault):
        raise AssetDisabledError(
            f"vault_id={vault.id} is disabled for country={user.country}",
            currency=vault.asset_id,
        )
    if vault.id not in list_acknowledged_vault_ids(user.id):
        raise RiskNotAcknowledgedError(
            f"the risks of vault_id={vault.id} are not acknowledged"
        )
    quote.rail, quote.limit_currency = capability.rail_code, capability.currency


def plan_deposit(
    context: QuoteContext,
    quote: Quote,
    request: QuoteRequest,
    vault: Vault,
    wallet: Wallet,
) -> list[VaultCall]:
    if request.amount_out is not None:
        raise FieldError(
            "amountOut", "invalid", "expected amountIn or isMax for kind=vault_deposit"
        )
    amount = get_amount_in(context, request, vault.asset)
    shares = fetch_preview(
        vault, "previewDeposit", amount, vault.asset, vault.share_asset
    )
    apply_amounts(context, quote, amount, shares)
    approval = VaultCall(StepAction.APPROVE, vault.asset, amount)
    calls = [approval, VaultCall(StepAction.DEPOSIT, vault.asset, amount)]
    try:
        simulate_calls(vault, wallet, [approval])
    except CallRevertedError:
        # Ethereum's USDT refuses to change an allowance that is not zero.
        return [VaultCall(StepAction.RESET_APPROVAL, vault.asset, ZERO), *calls]
    return calls


def plan_withdrawal(
    context: QuoteContext, quote: Quote, request: QuoteRequest, vault: Vault
) -> list[VaultCall]:
    if request.amount_out is None:
        # Fixing the shares leaves none behind, whatever they earn until the call is mined.
        shares = get_amount_in(context, request, vault.share_asset)
        amount = fetch_preview(
            vault, "previewRedeem", shares, vault.share_asset, vault.asset
        )
        call = VaultCall(StepAction.REDEEM, vault.share_asset, shares)
    else:
        amount = validate_amount(request.amount_out, vault.asset, "amountOut")
        shares = fetch_preview(
            vault, "previewWithdraw", amount, vault.asset, vault.share_asset
        )
        call = VaultCall(StepAction.WITHDRAW, vault.asset, amount)
    check_shares(context, vault, shares, amount)
    apply_amounts(context, quote, shares, amount)
    return [call]


def check_shares(
    context: QuoteContext, vault: Vault, shares: Decimal, amount: Decimal
) -> None:
    """Report missing shares in the vault's asset, which is the unit that the user entered."""
    balance = max(context.get_spendable_balance(vault.share_asset_id), ZERO)
    if shares > balance:
        raise InsufficientFundsError(
            f"shares={shares:f} exceeds balance={balance:f} {vault.share_asset_id}",
            currency=vault.asset_id,
            missing_amount=vault.asset.round_amount(
                amount * (shares - balance) / shares, ROUND_UP
            ),
        )


def get_amount_in(
    context: QuoteContext, request: QuoteRequest, asset: Asset
) -> Decimal:
    if request.amount_in is None:
        return asset.round_amount(max(context.get_spendable_balance(asset.id), ZERO))
    return validate_amount(request.amount_in, asset, "amountIn")


def fetch_preview(
    vault: Vault, function_name: str, amount: Decimal, source: Asset, target: Asset
) -> Decimal:
    call = encode_call(
        vault.contract,
        f"{function_name}(uint256)",
        to_minor_units(amount, source.decimals),
    )
    return from_minor_units(
        read_integer(get_chain(vault.network), call), target.decimals
    )


def apply_amounts(
    context: QuoteContext, quote: Quote, amount_in: Decimal, amount_out: Decimal
) -> None:
    if not amount_in or not amount_out:
        raise AmountTooSmallError(
            f"amount_in={amount_in:f} {quote.from_asset} buys no {quote.to_asset}"
        )
    quote.amount_in, quote.amount_out = amount_in, amount_out
    quote.rate = quote.mid_rate = round_rate(amount_out / amount_in)
    quote.fee = quote.conversion_cost = context.assets[quote.from_asset].round_amount(
        ZERO
    )
    # Missing funds would also make the simulation revert, with a less useful error.
    check_funds(context, [quote])


def simulate_calls(vault: Vault, wallet: Wallet, calls: list[VaultCall]) -> list[int]:
    return get_chain(vault.network).simulate_calls(
        wallet.address,
        [build_call(*call, wallet.address, vault.contract) for call in calls],
    )


def apply_calls(
    context: QuoteContext,
    quote: Quote,
    vault: Vault,
    wallet: Wallet,
    calls: list[VaultCall],
) -> None:
    network = get_asset_network(vault.asset)
    estimates = [
        EstimatedCall(
            action=call.action,
            asset_id=call.asset.id,
            amount=call.amount,
            recipient=vault.contract,
            gas_limit=int(gas_used * GAS_LIMIT_FACTOR),
        )
        for call, gas_used in zip(
            calls, simulate_calls(vault, wallet, calls), strict=True
        )
    ]
    apply_network_fee(context, quote, network, [item.gas_limit for item in estimates])
    apply_planned_steps(context, quote, network, estimates)
