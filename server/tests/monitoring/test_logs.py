import json
import logging
import re
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from portolan.core.database import db
from portolan.monitoring.logs import LogFormatter, redact_secrets
from portolan.outbox.tasks import run_handler
from portolan.suppliers.models import Supplier
from tests.support.api_process import run_api_process
from tests.support.factories import (
    SEPA_SUPPLIER,
    create_supplier,
    finish_payment,
    submit_payment,
)
from tests.support.outbox import process_outbox


@pytest.fixture
def json_log(caplog):
    caplog.set_level(logging.INFO, "portolan")
    formatter = caplog.handler.formatter
    caplog.handler.setFormatter(LogFormatter())
    yield caplog
    caplog.handler.setFormatter(formatter)


def parse_last_record(text):
    return json.loads([line for line in text.splitlines() if line.startswith("{")][-1])


def test_access_log_names_the_request_route_and_user(member, json_log):
    response = member.client.get(f"/transactions/{uuid4()}")

    record = parse_last_record(json_log.text)
    assert record["request_id"] == response.headers["X-Request-ID"]
    assert record["route"].startswith("/transactions/<")
    assert record["status"] == 404
    assert record["user_id"] == str(member.user.id)


def test_refused_request_keeps_the_request_id_of_the_proxy(anonymous_client):
    response = anonymous_client.get("/me", headers={"X-Request-ID": "proxy-request-1"})

    assert response.status_code == 401
    assert response.headers["X-Request-ID"] == "proxy-request-1"


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/me", headers={"X-Request-ID": "<script>" * 20})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_task_message_carries_the_request_id(member, supplier, settings):
    member.client.environ_base["HTTP_X_REQUEST_ID"] = "proxy-request-2"

    submit_payment(member.client, supplier)

    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        message = json.loads(redis.lindex(f"{settings.redis_key_prefix}:celery", 0))
    assert message["headers"]["request_id"] == "proxy-request-2"


def test_task_failure_is_logged_with_the_request_id(json_log):
    run_handler.apply(
        ["unknown_handler", ""], headers={"request_id": "proxy-request-3"}
    )

    record = parse_last_record(json_log.text)
    assert record["level"] == "ERROR"
    assert record["request_id"] == "proxy-request-3"


def test_production_entry_point_logs_json(settings, capfd):
    with run_api_process(settings) as client:
        request_id = client.get("/health/live").headers["X-Request-ID"]

    [line] = [
        line for line in capfd.readouterr().err.splitlines() if request_id in line
    ]
    assert json.loads(line)["route"] == "/health/live"


def test_sign_in_and_payment_log_no_secret(
    member, anonymous_client, sent_mail, json_log
):
    email, password, iban = (
        member.user.email,
        "correct horse battery",
        SEPA_SUPPLIER["iban"],
    )
    body = {"email": email, "deviceId": uuid4().hex}
    finish_payment(submit_payment(member.client, create_supplier(member.client)))
    anonymous_client.post("/auth/signin", json=body | {"password": password})
    anonymous_client.post("/auth/otp/request", json={"email": email})
    process_outbox()
    otp = re.search(r"\d{6}", sent_mail[-1].body)[0]
    tokens = anonymous_client.post("/auth/otp/verify", json=body | {"otp": otp}).json
    member.client.get("/suppliers", query_string={"search": iban})

    assert "/payments" in json_log.text
    for secret in (password, otp, iban, tokens["accessToken"], tokens["refreshToken"]):
        assert secret not in json_log.text


def test_database_error_is_logged_without_the_row(supplier, json_log):
    with pytest.raises(IntegrityError, match=supplier["iban"]) as error:
        db.session.execute(update(Supplier).values(name=None))

    logging.getLogger("portolan").error("update failed", exc_info=error.value)

    traceback = parse_last_record(json_log.text)["exc_info"]
    assert "NotNullViolation" in traceback
    assert supplier["iban"] not in traceback


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_", "Bearer [redacted]"),
        ("code 042917.", "code [redacted]."),
        ("iban=GB29NWBK60161331926819", "iban=[redacted]"),
        ("account 483920174410", "account [redacted]"),
        ("input_value='my password', input_type=str]", "input_value=[redacted]"),
        ("for url 'https://rpc.example/v2/api-key'", "for url 'https://[redacted]'"),
        (
            "retries exceeded with url: /v2/api-key",
            "retries exceeded with url: [redacted]",
        ),
    ],
)
def test_redaction_removes_secrets(text, expected):
    assert redact_secrets(text) == expected


def test_redaction_keeps_ids_and_amounts():
    text = (
        "id=12345678-1234-4234-8234-123456789012 tx_hash=0x12345678ab amount=25.123456"
    )

    assert redact_secrets(text) == text
