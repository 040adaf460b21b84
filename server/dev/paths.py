from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
ROOT_DIRECTORY = SERVER_DIRECTORY.parent
NODE_BIN_DIRECTORY = ROOT_DIRECTORY / "node_modules" / ".bin"
