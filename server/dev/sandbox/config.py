"""The switches of PATCH /control/config. A restart resets them."""

import random
from typing import Annotated

from pydantic import ConfigDict, Field

from portolan.core.schemas import StrictAmount
from portolan.partners.http import PartnerModel

Probability = bool | Annotated[float, Field(ge=0, le=1)]


class SandboxConfig(PartnerModel):
    model_config = ConfigDict(frozen=False, extra="forbid")

    auto_advance: bool = False
    duplicate_webhooks: Probability = False
    reorder_webhooks: Probability = False
    drop_webhooks: Probability = False
    timeout_after_accept: Probability = False
    error_rate: Probability = 0.0
    spread: StrictAmount | None = None
    """Like fixed_fee and fee_rate, replaces the standard term in every new price."""
    fixed_fee: StrictAmount | None = None
    fee_rate: StrictAmount | None = None
    usd_prices: dict[str, StrictAmount | None] = Field(default_factory=dict)
    """Replaces market prices by symbol. None removes the price."""

    def apply_changes(self, changes: "SandboxConfig") -> None:
        for field in changes.model_fields_set:
            setattr(self, field, getattr(changes, field))


def should_inject_fault(probability: float) -> bool:
    return random.random() < probability
