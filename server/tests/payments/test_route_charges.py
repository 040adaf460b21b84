import pytest

from tests.support.factories import SWIFT_SUPPLIER, create_supplier


@pytest.mark.parametrize("charges", ["SHA", "OUR"])
def test_routes_are_priced_with_the_requested_charges(member, charges):
    supplier = create_supplier(member.client, SWIFT_SUPPLIER)
    query = {"supplierId": supplier["id"], "amount": "100.00", "charges": charges}

    routes = member.client.get("/payment-routes", query_string=query).json["items"]

    assert {route["terms"]["charges"] for route in routes} == {charges}
