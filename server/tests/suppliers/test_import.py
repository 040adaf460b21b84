import pytest

from tests.support.batches import (
    SEPA_ROW,
    SWIFT_ROW,
    build_csv,
    get_row_errors,
    import_rows,
    upload_file,
)
from tests.support.factories import create_supplier

OTHER_IBAN = "NL91ABNA0417164300"
WALLET_FIELDS = {
    "name": "Pearl Studio",
    "country": "US",
    "currency": "USDC",
    "network": "base",
}


def import_suppliers(client, *rows):
    return upload_file(client, build_csv(rows), "/suppliers/import").json["items"]


def list_suppliers(client):
    return client.get("/suppliers").json["items"]


def test_import_saves_the_valid_rows(member):
    items = import_suppliers(member.client, SEPA_ROW, SWIFT_ROW | {"swift": "X"})

    assert [item["status"] for item in items] == ["created", "invalid"]
    assert [item["name"] for item in list_suppliers(member.client)] == [
        "Linden Textiles"
    ]


def test_row_with_more_cells_than_columns_is_not_saved(member):
    content = f"iban,country,currency,amount,name\n{OTHER_IBAN},NL,EUR,,Dijk, Zoon BV"

    (item,) = upload_file(member.client, content.encode(), "/suppliers/import").json[
        "items"
    ]

    assert [error["code"] for error in item["errors"]] == ["extra_cells"]


def test_repeated_import_adds_nothing(member, supplier):
    row = SEPA_ROW | {"name": "LINDEN  textiles", "iban": "de89 3704 0044 0532 0130 00"}

    assert import_suppliers(member.client, row)[0]["status"] == "existing"
    assert list_suppliers(member.client) == [supplier]


def test_import_does_not_change_a_saved_account(member, supplier):
    [item] = import_suppliers(member.client, SEPA_ROW | {"iban": OTHER_IBAN})

    assert get_row_errors(item) == {"iban": "differs_from_saved"}
    assert list_suppliers(member.client) == [supplier]


def test_import_refuses_an_address_that_resembles_a_saved_one(member):
    import_suppliers(
        member.client, WALLET_FIELDS | {"address": f"0x1234{'1' * 32}5678"}
    )

    [item] = import_suppliers(
        member.client,
        WALLET_FIELDS | {"name": "Pearl", "address": f"0x1234{'2' * 32}5678"},
    )

    assert get_row_errors(item) == {"address": "similar_address"}


def test_payment_row_with_only_a_name_matches_the_saved_supplier(member, supplier):
    [item] = import_rows(member.client, {"name": "linden textiles", "amount": "5"})[
        "items"
    ]

    assert (item["supplierId"], item["currency"]) == (supplier["id"], "EUR")


@pytest.mark.parametrize(
    ("cells", "expected_field"),
    [({"iban": OTHER_IBAN}, "iban"), ({"iban": "", "currency": "USD"}, "currency")],
)
def test_payment_row_that_contradicts_the_saved_supplier_is_refused(
    member, supplier, cells, expected_field
):
    [item] = import_rows(member.client, SEPA_ROW | cells)["items"]

    assert get_row_errors(item) == {expected_field: "differs_from_saved"}


def test_payment_row_with_a_shared_name_is_refused(member, supplier):
    create_supplier(member.client, iban=OTHER_IBAN)

    [item] = import_rows(member.client, SEPA_ROW | {"iban": ""})["items"]

    assert get_row_errors(item) == {"name": "supplier_ambiguous"}
