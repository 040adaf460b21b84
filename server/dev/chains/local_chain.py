"""Controls one running Anvil node. Amounts are in whole units, such as "12.5" USDC."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from threading import Lock
from typing import Any, NamedTuple

from hexbytes import HexBytes
from web3 import HTTPProvider, Web3
from web3.contract import Contract
from web3.types import RPCEndpoint

from dev.chains.contracts import load_contracts
from dev.chains.networks import (
    CHAIN_IDS,
    GAS_PRICE_ORACLE_ADDRESS,
    TOKEN_ADDRESSES,
    VAULTS,
)
from portolan.core.money import from_minor_units, to_minor_units

GAS_SYMBOL = "ETH"
SLOTS_PER_EPOCH = 2
FINALITY_BLOCK_COUNT = 2 * SLOTS_PER_EPOCH

# Anvil derives these two accounts from ACCOUNT_SEED, funds them and signs for them.
ACCOUNT_SEED = 4626
FAUCET_ADDRESS = "0x0A4A27e7d85d0aE5176dD3bCb1542344aea53278"
PARTNER_ADDRESS = "0x8Aa23CD8F018C52c893B9725d3b3f3E6C1EBb1eE"


class IncomingTransfer(NamedTuple):
    amount: Decimal
    timestamp: int


def get_decimals(symbol: str) -> int:
    return 18 if symbol == GAS_SYMBOL else 6


class LocalChain:
    def __init__(self, network: str, port: int) -> None:
        self.network = network
        self.port = port
        self.chain_id = CHAIN_IDS[network]
        self.rpc_url = f"http://127.0.0.1:{port}"
        self.token_addresses = TOKEN_ADDRESSES[network]
        self.vaults = {
            vault.asset_symbol: vault for vault in VAULTS if vault.network == network
        }
        self.asset_ids = [
            f"{symbol}:{network}" for symbol in [GAS_SYMBOL, *self.token_addresses]
        ]
        self.web3 = Web3(HTTPProvider(self.rpc_url, exception_retry_configuration=None))
        # Anvil can assign one nonce to two concurrent eth_sendTransaction calls.
        self.nonce_lock = Lock()

    def call_rpc(self, method: str, *params: object) -> Any:
        return self.web3.manager.request_blocking(RPCEndpoint(method), list(params))

    def get_contract(self, name: str, address: str) -> Contract:
        abi = load_contracts()[name]["abi"]
        return self.web3.eth.contract(Web3.to_checksum_address(address), abi=abi)

    def get_token(self, symbol: str) -> Contract:
        return self.get_contract(symbol, self.token_addresses[symbol])

    def get_vault(self, asset_symbol: str) -> Contract:
        return self.get_contract("YieldVault", self.vaults[asset_symbol].address)

    def send_transaction(self, sender: str = FAUCET_ADDRESS, **fields: Any) -> str:
        transaction: Any = {"from": sender, **fields}
        with self.nonce_lock:
            return self.web3.eth.send_transaction(transaction).to_0x_hex()

    def send_call(
        self, contract: Contract, function_name: str, *arguments: object
    ) -> str:
        data = contract.encode_abi(function_name, arguments)
        return self.send_transaction(to=contract.address, data=data)

    def send_asset(
        self,
        address: str,
        symbol: str,
        amount: Decimal | str,
        sender: str = FAUCET_ADDRESS,
    ) -> str:
        """Transfer ETH or a token to address, and return the hash."""
        value = to_minor_units(Decimal(amount), get_decimals(symbol))
        if symbol == GAS_SYMBOL:
            return self.send_transaction(sender, to=address, value=value)
        token = self.get_token(symbol)
        data = token.encode_abi("transfer", [address, value])
        return self.send_transaction(sender, to=token.address, data=data)

    def get_balance(self, address: str, symbol: str) -> Decimal:
        value: int
        if symbol == GAS_SYMBOL:
            value = self.web3.eth.get_balance(Web3.to_checksum_address(address))
        else:
            value = self.get_token(symbol).functions.balanceOf(address).call()
        return from_minor_units(value, get_decimals(symbol))

    def list_incoming_transfers(
        self, address: str, symbol: str, block_numbers: range
    ) -> list[IncomingTransfer]:
        """List the transfers to an address that has never sent any, oldest first."""
        if not block_numbers or not self.get_balance(address, symbol):
            return []
        if symbol == GAS_SYMBOL:
            blocks: Any = (
                self.web3.eth.get_block(number, True) for number in block_numbers
            )
            transfers = [
                (transaction["value"], block["number"])
                for block in blocks
                for transaction in block["transactions"]
                if transaction["to"] == address
            ]
        else:
            logs = self.get_token(symbol).events.Transfer.get_logs(
                {"to": address}, from_block=block_numbers[0], to_block=block_numbers[-1]
            )
            transfers = [(log["args"]["value"], log["blockNumber"]) for log in logs]
        return [
            IncomingTransfer(
                from_minor_units(value, get_decimals(symbol)),
                self.web3.eth.get_block(block_number)["timestamp"],
            )
            for value, block_number in transfers
        ]

    def deploy_contract(self, name: str, *arguments: object) -> Contract:
        output = load_contracts()[name]
        factory = self.web3.eth.contract(
            abi=output["abi"], bytecode=output["evm"]["bytecode"]["object"]
        )
        tx_hash = self.send_transaction(
            data=factory.constructor(*arguments).data_in_transaction
        )
        receipt = self.web3.eth.wait_for_transaction_receipt(
            HexBytes(tx_hash), poll_latency=0.01
        )
        return self.get_contract(name, str(receipt["contractAddress"]))

    def mine_blocks(self, block_count: int = 1) -> None:
        self.call_rpc("anvil_mine", block_count)

    def finalize_blocks(self) -> None:
        """Mine the pending transactions, and enough blocks to make them final."""
        self.mine_blocks(FINALITY_BLOCK_COUNT + 1)

    def set_automine(self, is_enabled: bool) -> None:
        self.call_rpc("evm_setAutomine", is_enabled)

    def set_time(self, timestamp: datetime) -> None:
        """Continue the chain's clock from timestamp."""
        self.call_rpc("evm_setTime", int(timestamp.timestamp()))

    def reorganize_blocks(self, depth: int) -> None:
        """Replace the last depth blocks with empty ones."""
        self.call_rpc("anvil_reorg", depth, [])

    def drop_transaction(self, tx_hash: str) -> None:
        self.call_rpc("anvil_dropTransaction", tx_hash)

    def set_vault_liquidity(self, asset_symbol: str, amount: Decimal | str) -> None:
        value = to_minor_units(Decimal(amount), get_decimals(asset_symbol))
        self.send_call(self.get_vault(asset_symbol), "setLiquidity", value)

    def take_vault_loss(self, asset_symbol: str, basis_points: int) -> None:
        self.send_call(self.get_vault(asset_symbol), "takeLoss", basis_points)

    def set_l1_fee(self, amount: Decimal | str) -> None:
        """Set the estimate of Base's GasPriceOracle. Anvil does not charge it."""
        oracle = self.get_contract("GasPriceOracle", GAS_PRICE_ORACLE_ADDRESS)
        value = to_minor_units(Decimal(amount), get_decimals(GAS_SYMBOL))
        self.send_call(oracle, "setL1Fee", value)


def build_network_settings(
    chains: Mapping[str, LocalChain],
) -> dict[str, dict[str, object]]:
    return {
        network: {"rpc_url": chain.rpc_url, "chain_id": chain.chain_id}
        for network, chain in chains.items()
    }
