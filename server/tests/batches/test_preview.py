import io

import pytest

from tests.support.batches import (
    SEPA_ROW,
    SWIFT_ROW,
    build_csv,
    fetch_preview,
    get_row_errors,
    import_rows,
    upload_file,
)
from tests.support.factories import grant_capability, receive_deposit, submit_payment


def get_row_path(preview, index=0):
    return f"/batches/{preview['id']}/rows/{preview['items'][index]['id']}"


def list_source_assets(preview):
    return [item["terms"]["from"] for item in preview["items"]]


def test_preview_totals_each_funding_source(member):
    preview = import_rows(member.client, SEPA_ROW, SEPA_ROW | {"amount": "50"})

    assert preview["fundingSources"] == [
        {
            "asset": "EUR",
            "paymentCount": 2,
            "total": "150.70",
            "maxDebit": "150.70",
            "balance": "1000.00",
        }
    ]
    assert preview["totalCost"] == "0.70"


def test_preview_shows_the_effect_on_limits(member):
    [limit] = import_rows(member.client, SEPA_ROW, SEPA_ROW)["limits"]

    assert (limit["amount"], limit["remainingDailyLimit"]) == ("200.00", "49800.00")


def test_preview_saves_no_supplier(member):
    [item] = import_rows(member.client, SEPA_ROW)["items"]

    assert item["isNewSupplier"] is True
    assert member.client.get("/suppliers").json["items"] == []


@pytest.mark.parametrize(
    ("cells", "expected_errors"),
    [
        ({"iban": "DE00370400440532013000"}, {"iban": "iban_invalid"}),
        ({"amount": ""}, {"amount": "required"}),
        ({"amount": "0"}, {"amount": "too_small"}),
        ({"amount": "1,234"}, {"amount": "amount_ambiguous"}),
        ({"amount": "10.0051"}, {"amount": "too_many_decimals"}),
        ({"amount": "12000"}, {None: "limit_exceeded"}),
        ({"reference": "x" * 141}, {"reference": "too_long"}),
        ({"currency": "XXX"}, {"currency": "currency_unsupported"}),
        ({"name": "", "country": ""}, {"name": "required", "country": "required"}),
        ({"iban": ""}, {"name": "supplier_unknown"}),
        (
            {"iban": "", "account_number": "1.23E+11"},
            {"accountNumber": "scientific_notation"},
        ),
        (SWIFT_ROW | {"iban": "", "country": "CN"}, {None: "capability_missing"}),
    ],
)
def test_invalid_row_names_the_cause_and_blocks_confirmation(
    member, cells, expected_errors
):
    preview = import_rows(member.client, SEPA_ROW | cells)

    assert get_row_errors(preview["items"][0]) == expected_errors
    assert preview["accountReviewHash"] is None


def test_funds_are_checked_for_the_whole_batch(member):
    preview = import_rows(member.client, *[SEPA_ROW | {"amount": "600"}] * 2)

    assert preview["error"]["details"] == {"currency": "EUR", "missingAmount": "200.70"}
    assert preview["accountReviewHash"] is None


def test_daily_limit_is_checked_for_the_whole_batch(member):
    grant_capability(member.user, "SEPA", "EUR", daily_limit="150")

    assert (
        import_rows(member.client, SEPA_ROW, SEPA_ROW)["error"]["code"]
        == "limit_exceeded"
    )


def test_rows_use_the_cheapest_source_until_it_is_exhausted(member):
    receive_deposit(member.user, "300.00", "USD")

    assert list_source_assets(import_rows(member.client, SWIFT_ROW, SWIFT_ROW)) == [
        "USD",
        "EUR",
    ]


def test_user_can_select_another_source(member):
    receive_deposit(member.user, "300.00", "USD")
    preview = import_rows(member.client, SWIFT_ROW)

    member.client.put(get_row_path(preview), json={"amount": "200", "fromAsset": "EUR"})

    assert list_source_assets(fetch_preview(member.client, preview)) == ["EUR"]


def test_corrected_row_becomes_valid(member):
    preview = import_rows(member.client, SEPA_ROW | {"iban": "DE00", "amount": "1,234"})
    recipient = preview["items"][0]["recipient"] | {"iban": SEPA_ROW["iban"]}

    member.client.put(
        get_row_path(preview), json={"amount": "12.34", "recipient": recipient}
    )

    [item] = fetch_preview(member.client, preview)["items"]
    assert (item["amount"], item["errors"]) == ("12.34", [])


def test_removing_the_invalid_row_allows_confirmation(member):
    preview = import_rows(member.client, SEPA_ROW | {"amount": "x"}, SEPA_ROW)

    member.client.delete(get_row_path(preview))

    assert fetch_preview(member.client, preview)["accountReviewHash"] is not None


def test_preview_includes_the_payee_name_check(member):
    [item] = import_rows(member.client, SEPA_ROW | {"name": "Linden Typo"})["items"]

    assert item["payeeCheck"]["result"] == "close_match"


def test_repeated_row_gets_a_warning(member):
    items = import_rows(member.client, SEPA_ROW, SEPA_ROW)["items"]

    assert [item["duplicateRowNumber"] for item in items] == [None, 2]


def test_row_that_repeats_a_recent_payment_gets_a_warning(member, supplier):
    payment = submit_payment(member.client, supplier, "100.00", "INV-1")

    [item] = import_rows(member.client, SEPA_ROW)["items"]

    assert item["duplicatePayment"]["id"] == payment["id"]


def test_batch_can_be_built_from_saved_suppliers(member, supplier):
    rows = [{"supplierId": supplier["id"], "amount": "25"}]

    [item] = member.client.post("/batches", json={"rows": rows}).json["items"]

    assert (item["name"], item["amount"], item["errors"]) == (
        "Linden Textiles",
        "25.00",
        [],
    )


def test_filled_template_is_accepted(member):
    template = member.client.get("/batches/template").data

    response = upload_file(
        member.client, template + build_csv([SEPA_ROW]).splitlines()[1]
    )

    assert response.json["items"][0]["errors"] == []


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (build_csv([SEPA_ROW] * 1001), "csv_too_many_rows"),
        (b"x" * 3_000_000, "csv_too_large"),
        ("name,amount\nGröße,1".encode("cp1252"), "csv_not_utf8"),
    ],
    ids=["row_count", "size", "encoding"],
)
def test_unreadable_file_stores_no_batch(member, content, expected_code):
    assert upload_file(member.client, content).json["code"] == expected_code
    assert member.client.get("/batches").json["items"] == []


def test_percent_encoded_file_name_is_listed_decoded(member):
    upload = (io.BytesIO(build_csv([SEPA_ROW])), "Zahlungen%20M%C3%A4rz.csv")

    member.client.post("/batches/preview", data={"file": upload})

    [batch] = member.client.get("/batches").json["items"]
    assert batch["fileName"] == "Zahlungen März.csv"
