"""The blueprints of the HTTP API."""

from apiflask import APIBlueprint

import portolan.capabilities.models, portolan.ledger.models, portolan.transactions.models, portolan.users.models

BLUEPRINTS: list[APIBlueprint] = []
