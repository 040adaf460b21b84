"""The set of partners that the application is created with."""

from dataclasses import dataclass

import httpx
from flask import current_app

from portolan.core.settings import ServiceSettings, Settings
from portolan.partners.chain import ChainClient, ChainUnavailableError
from portolan.partners.conversion import ConversionClient, ConversionPartner
from portolan.partners.fiat import FiatClient, FiatPartner
from portolan.partners.http import TIMEOUT_SECONDS
from portolan.partners.prices import PriceClient, PriceService
from portolan.partners.verification import VerificationClient, VerificationPartner


@dataclass(frozen=True)
class Partners:
    fiat: FiatPartner
    verification: VerificationPartner
    conversion: ConversionPartner
    prices: PriceService
    chains: dict[str, ChainClient]


def create_partners(
    settings: Settings, transport: httpx.BaseTransport | None = None
) -> Partners:
    def create_http_client(
        service: ServiceSettings, api_key_header: str = "X-Api-Key"
    ) -> httpx.Client:
        return httpx.Client(
            base_url=service.url,
            headers={api_key_header: service.api_key.get_secret_value()},
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    return Partners(
        fiat=FiatClient(create_http_client(settings.fiat_partner)),
        verification=VerificationClient(
            create_http_client(settings.verification_partner)
        ),
        conversion=ConversionClient(create_http_client(settings.conversion_partner)),
        prices=PriceClient(
            create_http_client(settings.price_service, "X-Cg-Pro-Api-Key")
        ),
        chains={
            network_id: ChainClient(
                network_id,
                network.rpc_url.get_secret_value(),
                httpx.Client(timeout=TIMEOUT_SECONDS),
            )
            for network_id, network in settings.networks.items()
        },
    )


def get_partners() -> Partners:
    partners: Partners = current_app.extensions["partners"]
    return partners


def get_chain(network_id: str) -> ChainClient:
    chain = get_partners().chains.get(network_id)
    if chain is None:
        raise ChainUnavailableError(
            f"network={network_id} has no RPC URL", network=network_id
        )
    return chain
