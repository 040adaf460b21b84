"""An Ethereum JSON-RPC client. Amounts are integers in an asset's smallest unit."""

from collections.abc import Iterator, Sequence
from typing import Annotated, Any, Literal, NamedTuple

import httpx
from eth_utils.address import to_checksum_address
from pydantic import AfterValidator, BeforeValidator, Field

from portolan.core.errors import ApiError
from portolan.partners.http import PartnerModel, PartnerUnavailableError

MAX_BATCH_SIZE = 100
BLOCK_BATCH_SIZE = 20
REVERT_ERROR_CODE = 3

BlockId = int | Literal["latest", "finalized"]
RpcRequest = tuple[str, list[Any]]
Quantity = Annotated[int, BeforeValidator(lambda value: int(value, 16))]
ChecksumAddress = Annotated[str, AfterValidator(lambda text: to_checksum_address(text))]


class ChainUnavailableError(PartnerUnavailableError):
    code = "chain_unavailable"


class RpcError(ChainUnavailableError):
    """The node answered with an error object."""


class CallRevertedError(ApiError):
    code = "simulation_failed"


class Call(NamedTuple):
    to: str | None
    value: int = 0
    data: str = "0x"

    def to_params(self) -> dict[str, str | None]:
        return {"to": self.to, "value": hex(self.value), "data": self.data}


class Block(PartnerModel):
    number: Quantity
    timestamp: Quantity
    base_fee_per_gas: Quantity


class ChainTransaction(PartnerModel):
    hash: str
    block_number: Quantity
    transaction_index: Quantity
    sender: ChecksumAddress = Field(validation_alias="from")
    nonce: Quantity
    to: ChecksumAddress | None = None
    value: Quantity
    input: str

    @property
    def call(self) -> Call:
        return Call(self.to, self.value, self.input)


class Receipt(PartnerModel):
    status: Quantity
    gas_used: Quantity
    effective_gas_price: Quantity
    l1_fee: Quantity | None = None

    @property
    def is_successful(self) -> bool:
        return self.status == 1

    @property
    def network_fee(self) -> int:
        return self.gas_used * self.effective_gas_price + (self.l1_fee or 0)


class Log(PartnerModel):
    address: ChecksumAddress
    topics: list[str]
    data: str
    block_number: Quantity
    transaction_index: Quantity
    transaction_hash: str
    log_index: Quantity


def format_block_id(block_id: BlockId) -> str:
    return hex(block_id) if isinstance(block_id, int) else block_id


class ChainClient:
    def __init__(self, network: str, rpc_url: str, http_client: httpx.Client) -> None:
        self.network = network
        self.rpc_url = rpc_url
        self.http_client = http_client

    def get_chain_id(self) -> int:
        return int(self.fetch_result("eth_chainId"), 16)

    def get_priority_fee(self) -> int:
        return int(self.fetch_result("eth_maxPriorityFeePerGas"), 16)

    def has_code(self, address: str) -> bool:
        return bool(self.fetch_result("eth_getCode", address, "latest") != "0x")

    def get_block(self, block_id: BlockId) -> Block:
        return Block.model_validate(
            self.fetch_result("eth_getBlockByNumber", format_block_id(block_id), False)
        )

    def get_balances(
        self, addresses: Sequence[str], block_id: BlockId
    ) -> dict[str, int]:
        return self.fetch_by_address("eth_getBalance", addresses, block_id)

    def get_nonces(self, addresses: Sequence[str], block_id: BlockId) -> dict[str, int]:
        """Return the first unused nonce of each address."""
        return self.fetch_by_address("eth_getTransactionCount", addresses, block_id)

    def get_nonce(self, address: str) -> int:
        return self.get_nonces([address], "latest")[address]

    def get_receipts(self, tx_hashes: Sequence[str]) -> list[Receipt]:
        requests = [("eth_getTransactionReceipt", [tx_hash]) for tx_hash in tx_hashes]
        return [Receipt.model_validate(item) for item in self.fetch_results(requests)]

    def list_transactions(
        self, block_numbers: range, addresses: Sequence[str]
    ) -> list[ChainTransaction]:
        """Return the transactions that one of addresses sent or received."""
        lowercase_addresses = {address.lower() for address in addresses}
        requests = [
            ("eth_getBlockByNumber", [hex(number), True]) for number in block_numbers
        ]
        return [
            ChainTransaction.model_validate(item)
            for block in self.fetch_results(requests, BLOCK_BATCH_SIZE)
            for item in block["transactions"]
            if item["from"].lower() in lowercase_addresses
            or (item.get("to") or "").lower() in lowercase_addresses
        ]

    def list_logs(
        self, block_numbers: range, contracts: Sequence[str], topics: Sequence[object]
    ) -> list[Log]:
        log_filter = {
            "fromBlock": hex(block_numbers[0]),
            "toBlock": hex(block_numbers[-1]),
            "address": contracts,
            "topics": topics,
        }
        try:
            logs = self.fetch_result("eth_getLogs", log_filter)
        except RpcError:
            # Providers also cap the number of results, with no common error code.
            middle = len(block_numbers) // 2
            if middle == 0:
                raise
            return [
                *self.list_logs(block_numbers[:middle], contracts, topics),
                *self.list_logs(block_numbers[middle:], contracts, topics),
            ]
        return [Log.model_validate(log) for log in logs]

    def read_contracts(self, calls: Sequence[Call], block_id: BlockId) -> list[bytes]:
        requests = [
            ("eth_call", [call.to_params(), format_block_id(block_id)])
            for call in calls
        ]
        return [bytes.fromhex(result[2:]) for result in self.fetch_results(requests)]

    def estimate_gas(self, sender: str, call: Call) -> int:
        return int(
            self.fetch_result("eth_estimateGas", {"from": sender, **call.to_params()}),
            16,
        )

    def simulate_calls(self, sender: str, calls: Sequence[Call]) -> list[int]:
        """Run calls in order on the latest state, and return the gas that each used."""
        block = {"calls": [{"from": sender, **call.to_params()} for call in calls]}
        [result] = self.fetch_result(
            "eth_simulateV1", {"blockStateCalls": [block]}, "latest"
        )
        for index, outcome in enumerate(result["calls"]):
            if int(outcome["status"], 16) != 1:
                raise CallRevertedError(f"the simulated call at index={index} reverted")
        return [int(outcome["gasUsed"], 16) for outcome in result["calls"]]

    def send_raw_transactions(
        self, raw_transactions: Sequence[str]
    ) -> list[str | None]:
        """Return the node's error message for each transaction, or None if accepted."""
        requests = [("eth_sendRawTransaction", [item]) for item in raw_transactions]
        return [
            response["error"]["message"] if "error" in response else None
            for response in self.send_requests(requests, MAX_BATCH_SIZE)
        ]

    def fetch_by_address(
        self, method: str, addresses: Sequence[str], block_id: BlockId
    ) -> dict[str, int]:
        requests = [
            (method, [address, format_block_id(block_id)]) for address in addresses
        ]
        values = (int(result, 16) for result in self.fetch_results(requests))
        return dict(zip(addresses, values, strict=True))

    def fetch_result(self, method: str, *params: object) -> Any:
        return next(self.fetch_results([(method, list(params))]))

    def fetch_results(
        self, requests: Sequence[RpcRequest], batch_size: int = MAX_BATCH_SIZE
    ) -> Iterator[Any]:
        responses = self.send_requests(requests, batch_size)
        for (method, _), response in zip(requests, responses, strict=True):
            if error := response.get("error"):
                message = f"{method} on network={self.network}: {error['message']}"
                if error["code"] == REVERT_ERROR_CODE or "revert" in error["message"]:
                    raise CallRevertedError(message)
                raise RpcError(message, network=self.network)
            # Behind a load balancer, a node can lack a block that another has finalized.
            if response["result"] is None:
                raise self.create_unavailable_error(f"{method} returned null")
            yield response["result"]

    def send_requests(
        self, requests: Sequence[RpcRequest], batch_size: int
    ) -> Iterator[dict[str, Any]]:
        for start in range(0, len(requests), batch_size):
            yield from self.send_batch(requests[start : start + batch_size])

    def send_batch(self, requests: Sequence[RpcRequest]) -> list[dict[str, Any]]:
        body = [
            {"jsonrpc": "2.0", "id": index, "method": method, "params": params}
            for index, (method, params) in enumerate(requests)
        ]
        # No message includes rpc_url, which usually contains an API key.
        try:
            response = self.http_client.post(self.rpc_url, json=body)
        except httpx.TransportError as error:
            raise self.create_unavailable_error(type(error).__name__) from error
        if not response.is_success:
            raise self.create_unavailable_error(f"status={response.status_code}")
        try:
            responses = response.json()
        except ValueError as error:
            raise self.create_unavailable_error("the body is not JSON") from error
        if not isinstance(responses, list) or len(responses) != len(requests):
            raise self.create_unavailable_error(
                f"batch_size={len(requests)} was refused"
            )
        return sorted(responses, key=lambda item: item["id"])

    def create_unavailable_error(self, cause: str) -> ChainUnavailableError:
        return ChainUnavailableError(
            f"JSON-RPC on network={self.network} failed: {cause}", network=self.network
        )
