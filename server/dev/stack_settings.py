"""The addresses of one local stack, from the environment or the repository's .env file."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings

from dev.chains.local_chain import LocalChain, build_network_settings
from dev.databases import replace_database_name
from dev.paths import ROOT_DIRECTORY
from dev.settings import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, create_dev_settings
from portolan.core.settings import RateLimitSettings, Settings

DEFAULT_STACK_NAME = "dev"
PORT_FIELDS = ["api_port", "sandbox_port", "smtp_port", "ethereum_port", "base_port"]


class StackSettings(BaseSettings):
    stack_name: str = Field(default=DEFAULT_STACK_NAME, pattern=r"^\w+$")
    """Selects the database, the Redis key prefix and the state directory."""
    is_test_stack: bool = False
    """Lifts the rate limits and adds the harness routes."""
    database_url: str = DEFAULT_DATABASE_URL
    redis_url: str = DEFAULT_REDIS_URL
    dev_host: str = "0.0.0.0"
    api_port: int = 8000
    sandbox_port: int = 8001
    smtp_port: int = 8025
    ethereum_port: int = 8545
    base_port: int = 8546
    preview_port: int = 8081

    @property
    def stack_database_url(self) -> str:
        if self.stack_name == DEFAULT_STACK_NAME:
            return self.database_url
        return replace_database_name(self.database_url, f"portolan_{self.stack_name}")

    @property
    def redis_key_prefix(self) -> str:
        return f"portolan-{self.stack_name}"

    @property
    def state_directory(self) -> Path:
        return ROOT_DIRECTORY / ".dev" / self.stack_name

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"

    @property
    def sandbox_url(self) -> str:
        return f"http://127.0.0.1:{self.sandbox_port}"

    @property
    def preview_url(self) -> str:
        return f"http://localhost:{self.preview_port}"

    def create_chains(self) -> dict[str, LocalChain]:
        return {
            "ethereum": LocalChain("ethereum", self.ethereum_port),
            "base": LocalChain("base", self.base_port),
        }

    def create_server_settings(self) -> Settings:
        test_rate_limits = dict.fromkeys(
            RateLimitSettings.model_fields, "1000000/minute"
        )
        return create_dev_settings(
            rate_limits=test_rate_limits if self.is_test_stack else {},
            sandbox_url=self.sandbox_url,
            smtp_port=self.smtp_port,
            database_url=self.stack_database_url,
            redis_url=self.redis_url,
            redis_key_prefix=self.redis_key_prefix,
            storage_url=str(self.state_directory / "files"),
            networks=build_network_settings(self.create_chains()),
        )

    def build_environment(self) -> dict[str, str]:
        """Return the variables from which a child process finds this stack."""
        return {name.upper(): str(value) for name, value in self} | {
            "API_URL": self.api_url,
            "SANDBOX_URL": self.sandbox_url,
            "APP_URL": self.preview_url,
        }
