"""Starts the Anvil nodes, for pytest, the test stack and development alike."""

import subprocess
import sys
from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager
from datetime import timedelta
from decimal import Decimal
from pathlib import Path

from dev.chains.contracts import load_contracts
from dev.chains.local_chain import (
    ACCOUNT_SEED,
    FAUCET_ADDRESS,
    PARTNER_ADDRESS,
    SLOTS_PER_EPOCH,
    LocalChain,
)
from dev.chains.networks import GAS_PRICE_ORACLE_ADDRESS
from dev.paths import NODE_BIN_DIRECTORY
from dev.polling import wait_until
from portolan.core.clock import get_now

GENESIS_AGE = timedelta(days=200)
SECONDS_PER_YEAR = 365 * 24 * 60 * 60
RAY = 10**27
TOKEN_SUPPLY_MINOR_UNITS = 10**18
RETAINED_STATE_COUNT = 1024
# A node also saves on exit. Each save rewrites every block, so it must stay infrequent.
STATE_INTERVAL_SECONDS = 30


@contextmanager
def run_nodes(
    chains: Iterable[LocalChain], state_directory: Path | None = None
) -> Iterator[None]:
    """Run a node for each chain, which mines every transaction at once.

    A new chain's clock starts GENESIS_AGE in the past, so that seed data can have a
    history. With state_directory, a node saves its state there and resumes from it.
    """
    with ExitStack() as exit_stack:
        for chain in chains:
            exit_stack.enter_context(run_node(chain, state_directory))
            if not chain.web3.eth.get_code(chain.get_token("USDC").address):
                install_contracts(chain)
        yield


@contextmanager
def run_node(chain: LocalChain, state_directory: Path | None) -> Iterator[None]:
    options = {
        "host": "127.0.0.1",
        "port": chain.port,
        "chain-id": chain.chain_id,
        "accounts": 2,
        "balance": 10**9,
        "mnemonic-seed-unsafe": ACCOUNT_SEED,
        "slots-in-an-epoch": SLOTS_PER_EPOCH,
        "prune-history": RETAINED_STATE_COUNT,
        "timestamp": int((get_now() - GENESIS_AGE).timestamp()),
    }
    if state_directory:
        options["state"] = state_directory / f"{chain.network}.json"
        options["state-interval"] = STATE_INTERVAL_SECONDS
    arguments = [f"--{name}={value}" for name, value in options.items()]
    process = subprocess.Popen(
        [NODE_BIN_DIRECTORY / "anvil", "--quiet", *arguments],
        stdin=subprocess.DEVNULL,
        stdout=subprocess.PIPE,
        # Ctrl-C must not stop a stack's node before the server that reads it.
        process_group=0 if state_directory else None,
    )
    try:
        wait_until(
            lambda: process.poll() is not None or chain.web3.is_connected(),
            f"starting Anvil on port={chain.port}",
        )
        if process.returncode is not None:
            sys.exit(f"The {chain.network} node did not start. Run: npm run dev:reset")
        yield
    finally:
        process.terminate()
        # The npm launcher exits first. The pipe closes when Anvil has saved its state.
        process.communicate()


def install_contracts(chain: LocalChain) -> None:
    addresses = dict(chain.token_addresses)
    if chain.network == "base":
        addresses["GasPriceOracle"] = GAS_PRICE_ORACLE_ADDRESS
    for name, address in addresses.items():
        code = load_contracts()[name]["evm"]["deployedBytecode"]["object"]
        chain.call_rpc("anvil_setCode", address, f"0x{code}")
    # The faucet's first nonces determine the addresses in networks.VAULTS.
    for symbol, vault in chain.vaults.items():
        growth_per_second = int(
            (1 + vault.apy) ** (Decimal(1) / SECONDS_PER_YEAR) * RAY
        )
        chain.deploy_contract(
            "YieldVault",
            addresses[symbol],
            vault.name,
            vault.share_symbol,
            growth_per_second,
        )
    for symbol in chain.token_addresses:
        for holder in (FAUCET_ADDRESS, PARTNER_ADDRESS):
            chain.send_call(
                chain.get_token(symbol), "mint", holder, TOKEN_SUPPLY_MINOR_UNITS
            )
    chain.finalize_blocks()
