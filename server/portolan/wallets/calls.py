"""The calldata of each step. The app's signer encodes the same calls on its own."""

from decimal import Decimal

from portolan.assets.models import Asset
from portolan.core.money import to_minor_units
from portolan.partners.chain import Call
from portolan.partners.contracts import encode_call
from portolan.wallets.models import Step, StepAction


def build_call(
    action: StepAction, asset: Asset, amount: Decimal, sender: str, recipient: str
) -> Call:
    value = to_minor_units(amount, asset.decimals)
    match action:
        case StepAction.TRANSFER:
            if asset.contract is None:
                return Call(recipient, value)
            return encode_call(
                asset.contract, "transfer(address,uint256)", recipient, value
            )
        case StepAction.APPROVE | StepAction.RESET_APPROVAL:
            return encode_call(
                asset.contract, "approve(address,uint256)", recipient, value
            )
        case StepAction.DEPOSIT:
            return encode_call(recipient, "deposit(uint256,address)", value, sender)
        case StepAction.WITHDRAW:
            return encode_call(
                recipient, "withdraw(uint256,address,address)", value, sender, sender
            )
        case StepAction.REDEEM:
            return encode_call(
                recipient, "redeem(uint256,address,address)", value, sender, sender
            )


def build_step_call(step: Step) -> Call:
    return build_call(step.action, step.asset, step.amount, step.sender, step.recipient)
