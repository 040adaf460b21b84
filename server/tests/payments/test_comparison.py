from decimal import Decimal

import pytest

from tests.support.factories import SWIFT_SUPPLIER, create_supplier
from tests.support.wallets import RECIPIENT


@pytest.fixture
def list_routes(owner):
    """Lists the routes to a supplier with both bank details and a wallet address."""
    supplier = create_supplier(
        owner.client, SWIFT_SUPPLIER, address=RECIPIENT, network="base"
    )

    def fetch_routes(amount):
        query = {"supplierId": supplier["id"], "amount": amount}
        items = owner.client.get("/payment-routes", query_string=query).json["items"]
        return {
            (item["option"]["rail"], item["option"]["fromAsset"]): item
            for item in items
        }

    return fetch_routes


def test_every_permitted_route_and_source_is_listed(list_routes):
    assert list_routes("500").keys() == {
        ("SWIFT", "USD"),
        ("SWIFT", "EUR"),
        ("RAMP", "USD"),
        ("RAMP", "EUR"),
        ("ONCHAIN", "USDC:base"),
    }


def test_usable_routes_are_ordered_by_total_cost(list_routes):
    costs = [
        Decimal(route["totalCost"])
        for route in list_routes("500").values()
        if not route["error"]
    ]

    assert len(costs) == 3
    assert costs == sorted(costs)


@pytest.mark.parametrize("flag", ["isCheapest", "isFastest"])
def test_wallet_route_on_base_is_marked(list_routes, flag):
    routes = list_routes("500")

    assert [key for key, route in routes.items() if route[flag]] == [
        ("ONCHAIN", "USDC:base")
    ]


def test_route_without_funds_shows_its_cost_and_the_reason(list_routes):
    route = list_routes("500")["SWIFT", "USD"]

    assert route["error"]["code"] == "insufficient_funds"
    assert Decimal(route["totalCost"]) > 0


def test_unusable_routes_are_never_marked(list_routes):
    routes = list_routes("9000").values()

    assert not any(route["isCheapest"] or route["isFastest"] for route in routes)
