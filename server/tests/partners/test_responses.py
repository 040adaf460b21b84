from uuid import uuid4

import httpx
import pytest

from portolan.partners.conversion import ConversionClient
from portolan.partners.http import PartnerRejectedError, PartnerUnavailableError

KEY = uuid4()


def fetch_order(response):
    transport = httpx.MockTransport(lambda request: response)
    http_client = httpx.Client(base_url="http://partner.test", transport=transport)
    return ConversionClient(http_client).get_order(KEY)


@pytest.mark.parametrize("status_code", [200, 422])
@pytest.mark.parametrize("body", ["<h1>Maintenance</h1>", '{"message": "Bad gateway"}'])
def test_response_outside_the_contract_leaves_the_outcome_unknown(status_code, body):
    with pytest.raises(PartnerUnavailableError):
        fetch_order(httpx.Response(status_code, text=body))


def test_422_with_a_code_is_a_rejection():
    with pytest.raises(PartnerRejectedError, match="price_expired"):
        fetch_order(httpx.Response(422, json={"code": "price_expired"}))


def test_hashes_are_converted_to_the_lower_case_that_nodes_use():
    body = {"key": str(KEY), "status": "completed", "payoutTxHash": "0xAB12"}

    assert fetch_order(httpx.Response(200, json=body)).payout_tx_hash == "0xab12"
