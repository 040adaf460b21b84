"""The blueprints of the HTTP API."""

from apiflask import APIBlueprint

from portolan.accounts import routes as accounts
from portolan.auth import device_routes as devices
from portolan.auth import routes as auth
from portolan.batches import routes as batches
from portolan.capabilities import routes as capabilities
from portolan.conversions import routes as conversions
from portolan.kyc import routes as kyc
from portolan.monitoring import routes as monitoring
from portolan.overview import routes as overview
from portolan.payments import routes as payments
from portolan.profile import routes as profile
from portolan.statements import routes as statements
from portolan.suppliers import routes as suppliers
from portolan.transactions import routes as transactions
from portolan.vaults import routes as vaults
from portolan.wallets import routes as wallets
from portolan.webhooks import routes as webhooks

BLUEPRINTS: list[APIBlueprint] = [
    accounts.blueprint,
    auth.blueprint,
    batches.blueprint,
    capabilities.blueprint,
    conversions.blueprint,
    devices.blueprint,
    kyc.blueprint,
    monitoring.blueprint,
    overview.blueprint,
    payments.blueprint,
    profile.blueprint,
    statements.blueprint,
    suppliers.blueprint,
    suppliers.import_blueprint,
    transactions.blueprint,
    vaults.blueprint,
    wallets.blueprint,
    webhooks.blueprint,
]
