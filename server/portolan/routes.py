"""The blueprints of the HTTP API."""

from apiflask import APIBlueprint

from portolan.accounts import routes as accounts
from portolan.auth import device_routes as devices
from portolan.auth import routes as auth
from portolan.capabilities import routes as capabilities
from portolan.kyc import routes as kyc
from portolan.overview import routes as overview
from portolan.payments import routes as payments
from portolan.profile import routes as profile
from portolan.suppliers import routes as suppliers
from portolan.transactions import routes as transactions
from portolan.webhooks import routes as webhooks

BLUEPRINTS: list[APIBlueprint] = [
    accounts.blueprint,
    auth.blueprint,
    capabilities.blueprint,
    devices.blueprint,
    kyc.blueprint,
    overview.blueprint,
    payments.blueprint,
    profile.blueprint,
    suppliers.blueprint,
    transactions.blueprint,
    webhooks.blueprint,
]
