import pytest

from portolan.users.models import UserType
from tests.support.auth import create_client
from tests.support.factories import (
    SEPA_SUPPLIER,
    SWIFT_SUPPLIER,
    UserFactory,
    create_member,
    create_supplier,
    fetch_transaction,
    grant_capability,
    submit_payment,
)
from tests.support.outbox import process_outbox

ADDRESS = "0x1234000000000000000000000000000000005678"
CRYPTO_SUPPLIER = {
    "name": "Delta Parts",
    "country": "CN",
    "method": "crypto",
    "currency": "USDC",
    "address": ADDRESS,
    "network": "base",
}


def list_names(client, **query):
    return [
        item["name"]
        for item in client.get("/suppliers", query_string=query).json["items"]
    ]


def list_rails(supplier):
    return {option["rail"] for option in supplier["paymentOptions"]}


@pytest.mark.parametrize(
    "iban",
    [
        "de89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000",
        "IBAN: DE89-3704-0044-0532-0130-00",
        "\u200bDE89370400440532013000\n",
    ],
)
def test_pasted_iban_is_normalized(member, iban):
    assert create_supplier(member.client, iban=iban)["iban"] == "DE89370400440532013000"


@pytest.mark.parametrize(
    ("details", "expected_fields"),
    [
        (SEPA_SUPPLIER | {"iban": "DE88370400440532013000"}, {"iban": "iban_invalid"}),
        (SEPA_SUPPLIER | {"iban": "DE89#370400440532013000"}, {"iban": "iban_invalid"}),
        (SEPA_SUPPLIER | {"iban": " "}, {"iban": "required"}),
        (SEPA_SUPPLIER | {"name": "x" * 71}, {"name": "too_long"}),
        (SEPA_SUPPLIER | {"name": "ß" * 36}, {"name": "too_long"}),
        (SEPA_SUPPLIER | {"country": "ZZ"}, {"country": "country_invalid"}),
        (SEPA_SUPPLIER | {"currency": "ETH"}, {"currency": "currency_unsupported"}),
        (
            SEPA_SUPPLIER | {"currency": "USD"},
            {"swift": "required", "city": "required"},
        ),
        (SWIFT_SUPPLIER | {"swift": "CHASUS331"}, {"swift": "bic_invalid"}),
        (
            CRYPTO_SUPPLIER | {"address": "T" + "a" * 33},
            {"address": "network_unsupported"},
        ),
        (
            CRYPTO_SUPPLIER | {"address": "0x" + "aB" * 20},
            {"address": "address_checksum"},
        ),
        (
            CRYPTO_SUPPLIER | {"address": "0x833589fcd6edb6e08f4c7c32d4f71b54bda02913"},
            {"address": "address_is_contract"},
        ),
        (CRYPTO_SUPPLIER | {"network": "tron"}, {"network": "network_unsupported"}),
        (
            CRYPTO_SUPPLIER | {"currency": "USDT"},
            {"network": "stablecoin_not_on_network"},
        ),
        (
            CRYPTO_SUPPLIER | {"stablecoin": "EURC"},
            {"stablecoin": "stablecoin_mismatch"},
        ),
    ],
)
def test_invalid_supplier_gets_field_errors_and_is_not_saved(details, expected_fields):
    client = create_client(UserFactory())

    response = client.post("/suppliers", json=details)

    assert response.json["details"]["fields"] == expected_fields
    assert list_names(client) == []


def test_search_ignores_case_and_accents(member, supplier):
    create_supplier(member.client, name="Größe GmbH")

    assert list_names(member.client, search="GROSSE") == ["Größe GmbH"]


def test_search_treats_wildcards_as_text(member, supplier):
    assert list_names(member.client, search="%") == []


def test_iban_filter_returns_only_that_account(member, supplier):
    create_supplier(member.client, CRYPTO_SUPPLIER)

    assert list_names(member.client, iban=supplier["iban"].lower()) == [
        supplier["name"]
    ]


def test_cursor_continues_in_name_order(member):
    for name in ("Cedar", "alder", "Birch"):
        create_supplier(member.client, name=name)
    cursor = member.client.get("/suppliers?limit=1").json["nextCursor"]

    assert list_names(member.client, cursor=cursor) == ["Birch", "Cedar"]


def test_deleted_supplier_keeps_its_name_in_past_payments(member, supplier):
    payment = submit_payment(member.client, supplier)

    member.client.delete(f"/suppliers/{supplier['id']}")

    assert list_names(member.client) == []
    assert (
        fetch_transaction(member.client, payment)["counterpartyName"]
        == "Linden Textiles"
    )


def test_edit_sends_mail(member, supplier, sent_mail):
    member.client.put(
        f"/suppliers/{supplier['id']}", json=SEPA_SUPPLIER | {"city": "Bonn"}
    )
    process_outbox()

    assert [message.subject for message in sent_mail] == [
        "The details of Linden Textiles were changed"
    ]


def test_saving_unchanged_details_is_not_an_edit(member, supplier):
    response = member.client.put(f"/suppliers/{supplier['id']}", json=SEPA_SUPPLIER)

    assert response.json["updatedAt"] == supplier["updatedAt"]


@pytest.mark.parametrize(
    ("allow_similar_address", "expected_status"), [(False, 409), (True, 201)]
)
def test_address_with_the_ends_of_a_saved_address_needs_confirmation(
    member, allow_similar_address, expected_status
):
    create_supplier(member.client, CRYPTO_SUPPLIER)
    fields = {
        "address": ADDRESS.replace("0000", "9999"),
        "allowSimilarAddress": allow_similar_address,
    }

    assert (
        member.client.post("/suppliers", json=CRYPTO_SUPPLIER | fields).status_code
        == expected_status
    )


def test_default_option_needs_no_conversion(member):
    option = create_supplier(member.client, SWIFT_SUPPLIER)["paymentOptions"][0]

    assert (option["rail"], option["fromAsset"], option["toAsset"]) == (
        "SWIFT",
        "USD",
        "USD",
    )


def test_swift_is_not_offered_outside_the_corridors(member):
    assert (
        list_rails(create_supplier(member.client, SWIFT_SUPPLIER, country="CN"))
        == set()
    )


def test_swift_is_not_offered_to_individuals():
    member = create_member(type=UserType.INDIVIDUAL)

    assert list_rails(create_supplier(member.client, SWIFT_SUPPLIER)) == set()


def test_supplier_with_bank_details_and_an_address_has_both_methods(member):
    grant_capability(member.user, "RAMP", "EUR")

    supplier = create_supplier(
        member.client, SWIFT_SUPPLIER, address=ADDRESS, network="Base"
    )

    assert list_rails(supplier) == {"SWIFT", "RAMP"}
