import csv
import io

from portolan.csv_import.template import COLUMNS

SEPA_ROW = {
    "name": "Linden Textiles",
    "country": "DE",
    "currency": "EUR",
    "amount": "100.00",
    "reference": "INV-1",
    "iban": "DE89370400440532013000",
}
SWIFT_ROW = {
    "name": "Harbor Packaging",
    "country": "US",
    "city": "Newark",
    "currency": "USD",
    "amount": "200.00",
    "reference": "PO-2",
    "account_number": "483920174410",
    "swift": "CHASUS33",
}


def build_csv(rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def upload_file(client, content, path="/batches/preview"):
    return client.post(path, data={"file": (io.BytesIO(content), "invoices.csv")})


def import_rows(client, *rows):
    response = upload_file(client, build_csv(rows))
    assert response.status_code == 200, response.json
    return response.json


def fetch_preview(client, batch, **query):
    return client.get(f"/batches/{batch['id']}/preview", query_string=query).json


def confirm_batch(client, preview, hash_name="accountReviewHash", **fields):
    body = {
        "reviewHash": preview[hash_name],
        "maxDebits": [
            {"asset": source["asset"], "amount": source["maxDebit"]}
            for source in preview["fundingSources"]
        ],
    }
    return client.post(f"/batches/{preview['id']}/confirmations", json=body | fields)


def list_batch_transactions(client, batch):
    return [
        item["transaction"]
        for item in client.get(f"/batches/{batch['id']}").json["items"]
    ]


def list_batch_statuses(client, batch):
    return [item and item["status"] for item in list_batch_transactions(client, batch)]


def get_row_errors(item):
    return {error["field"]: error["code"] for error in item["errors"]}
