"""Provider behaviour that Anvil does not have."""

import json

import httpx
import pytest

from portolan.partners.chain import ChainClient, ChainUnavailableError, Receipt

RPC_URL = "https://rpc.example/secret-key"


def create_chain_client(handle_batch):
    transport = httpx.MockTransport(
        lambda request: handle_batch(json.loads(request.content))
    )
    return ChainClient("base", RPC_URL, httpx.Client(transport=transport))


def test_network_fee_includes_the_l1_fee():
    receipt = Receipt.model_validate(
        {
            "status": "0x1",
            "gasUsed": hex(21000),
            "effectiveGasPrice": hex(10),
            "l1Fee": hex(7),
        }
    )

    assert receipt.network_fee == 210007


def test_batch_responses_are_matched_by_id():
    def reverse_responses(batch):
        return httpx.Response(
            200,
            json=[
                {"id": item["id"], "result": item["params"][0]}
                for item in reversed(batch)
            ],
        )

    balances = create_chain_client(reverse_responses).get_balances(
        ["0x1", "0x2"], "latest"
    )

    assert balances == {"0x1": 1, "0x2": 2}


def test_refused_log_range_is_split():
    served_blocks = []

    def serve_two_blocks(batch):
        log_filter = batch[0]["params"][0]
        blocks = range(
            int(log_filter["fromBlock"], 16), int(log_filter["toBlock"], 16) + 1
        )
        if len(blocks) > 2:
            return httpx.Response(
                200,
                json=[
                    {"id": 0, "error": {"code": -32005, "message": "too many results"}}
                ],
            )
        served_blocks.extend(blocks)
        return httpx.Response(200, json=[{"id": 0, "result": []}])

    create_chain_client(serve_two_blocks).list_logs(range(10, 17), [], [])

    assert served_blocks == list(range(10, 17))


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(429),
        httpx.Response(200, text="<html>Maintenance</html>"),
        httpx.Response(200, json={"error": {"code": -32600, "message": "no batches"}}),
        httpx.Response(200, json=[{"id": 0, "result": None}]),
    ],
)
def test_unusable_response_is_an_outage_that_hides_the_url(response):
    with pytest.raises(ChainUnavailableError) as error:
        create_chain_client(lambda batch: response).get_block("finalized")

    assert "secret-key" not in str(error.value)
