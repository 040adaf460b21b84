"""Server settings, read from environment variables. Secrets have no defaults."""

from typing import Literal

from flask import current_app
from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

NetworkId = Literal["ethereum", "base", "arbitrum", "polygon"]

DEFAULT_MAX_LOG_RANGE = 500


class ServiceSettings(BaseModel):
    url: str
    api_key: SecretStr


class PartnerSettings(ServiceSettings):
    webhook_secret: SecretStr


class NetworkSettings(BaseModel):
    rpc_url: SecretStr
    chain_id: int | None = None
    """Set only for a chain other than the network's mainnet."""
    max_log_range: int = Field(default=DEFAULT_MAX_LOG_RANGE, ge=1)
    """The number of blocks that the provider allows in one eth_getLogs call."""


class MailSettings(BaseModel):
    host: str
    port: int = 587
    use_tls: bool = True
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class RateLimitSettings(BaseModel):
    """Limits in Flask-Limiter's notation."""

    member: str = "3000/minute"
    """All requests of one signed-in user. A batch posts one signature per row."""
    address: str = "60/minute;600/hour"
    """All signed-out /auth requests from one IP address."""
    attempts: str = "10/minute;60/hour"
    """Passwords, codes and ID photos, per route and per email or user."""
    codes: str = "5/15 minutes;20/day"
    """Requests for a one-time code, per route and per email or user."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", hide_input_in_errors=True
    )

    database_url: SecretStr
    redis_url: SecretStr
    redis_key_prefix: str = "portolan"
    jwt_secret: SecretStr = Field(min_length=32)
    encryption_key: SecretStr
    """A Fernet key, which protects ID photos and queued mail."""
    storage_url: str
    metrics_token: SecretStr | None = Field(default=None, min_length=16)
    """The bearer token of GET /metrics, which refuses every request without one."""
    trusted_proxy_count: int = Field(default=0, ge=0)
    """The number of reverse proxies that append to X-Forwarded-For."""
    rate_limits: RateLimitSettings = RateLimitSettings()
    mail: MailSettings
    fiat_partner: PartnerSettings
    verification_partner: PartnerSettings
    conversion_partner: PartnerSettings
    price_service: ServiceSettings
    networks: dict[NetworkId, NetworkSettings] = {}


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
