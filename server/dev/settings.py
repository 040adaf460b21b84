"""Settings for development and tests. None of these secrets protects anything."""

import os
from typing import Any

from dotenv import load_dotenv

from dev.paths import ROOT_DIRECTORY
from portolan.core.settings import Settings

load_dotenv(ROOT_DIRECTORY / ".env")

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/portolan_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
METRICS_TOKEN = "development-only-metrics-token"
SANDBOX_API_KEY = "sandbox-api-key"
WEBHOOK_SECRET = "whsec_cG9ydG9sYW4tc2FuZGJveC13ZWJob29rcw=="


def create_dev_settings(
    sandbox_url: str = "http://127.0.0.1:8001", smtp_port: int = 8025, **overrides: Any
) -> Settings:
    credentials = {"api_key": SANDBOX_API_KEY, "webhook_secret": WEBHOOK_SECRET}
    values: dict[str, Any] = {
        "database_url": os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        "redis_url": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "redis_key_prefix": "portolan-dev",
        "jwt_secret": "development-only-jwt-secret-0123456789",
        "encryption_key": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAxMjM=",
        "metrics_token": METRICS_TOKEN,
        "storage_url": "../.dev/files",
        "mail": {
            "host": "127.0.0.1",
            "port": smtp_port,
            "use_tls": False,
            "sender": "hello@portolan.example",
        },
        "fiat_partner": {"url": f"{sandbox_url}/fiat", **credentials},
        "verification_partner": {"url": f"{sandbox_url}/verification", **credentials},
        "conversion_partner": {"url": f"{sandbox_url}/conversion", **credentials},
        "price_service": {"url": f"{sandbox_url}/prices", "api_key": SANDBOX_API_KEY},
    }
    return Settings(**values | overrides)
