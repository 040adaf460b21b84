"""Compiles the Solidity sources of dev/chain/, once per version of those sources."""

import hashlib
import json
import os
import subprocess
from functools import cache
from tempfile import TemporaryFile
from typing import Any

from dev.paths import NODE_BIN_DIRECTORY, ROOT_DIRECTORY

SOURCE_DIRECTORY = ROOT_DIRECTORY / "dev" / "chain"
CACHE_DIRECTORY = ROOT_DIRECTORY / "node_modules" / ".cache" / "portolan-contracts"
OUTPUT_FIELDS = ["abi", "evm.bytecode.object", "evm.deployedBytecode.object"]


@cache
def load_contracts() -> dict[str, Any]:
    """Return solc's output by contract name."""
    paths = sorted(SOURCE_DIRECTORY.glob("*.sol"))
    solc_input = json.dumps(
        {
            "language": "Solidity",
            "sources": {path.name: {"content": path.read_text()} for path in paths},
            "settings": {
                "outputSelection": {path.name: {"*": OUTPUT_FIELDS} for path in paths}
            },
        }
    )
    cache_path = CACHE_DIRECTORY / hashlib.sha256(solc_input.encode()).hexdigest()
    if not cache_path.exists():
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        # Parallel test processes must never read a partly written file.
        temporary_path = cache_path.with_suffix(f".{os.getpid()}")
        temporary_path.write_text(json.dumps(compile_contracts(solc_input)))
        temporary_path.replace(cache_path)
    contracts: dict[str, Any] = json.loads(cache_path.read_text())
    return contracts


def compile_contracts(solc_input: str) -> dict[str, Any]:
    arguments = [
        "--standard-json",
        "--base-path",
        ".",
        "--include-path",
        "node_modules",
    ]
    # solcjs exits without flushing a pipe, so its output goes to a file.
    with TemporaryFile("w+") as output_file:
        subprocess.run(
            [NODE_BIN_DIRECTORY / "solcjs", *arguments],
            cwd=ROOT_DIRECTORY,
            input=solc_input.encode(),
            stdout=output_file,
            check=True,
        )
        output_file.seek(0)
        # A notice about SMT solvers precedes the JSON line.
        output = json.loads(output_file.readlines()[-1])
    errors = [item for item in output.get("errors", []) if item["severity"] == "error"]
    if errors:
        raise RuntimeError("\n".join(error["formattedMessage"] for error in errors))
    return {
        name: contract
        for file_contracts in output["contracts"].values()
        for name, contract in file_contracts.items()
    }
