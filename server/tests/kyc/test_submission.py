from datetime import UTC, datetime
from functools import partial

import pytest
from sqlalchemy import select

from portolan.core.database import db
from portolan.kyc.models import KycSubmission
from portolan.users.models import UserType
from tests.support.auth import create_client
from tests.support.concurrency import run_concurrently
from tests.support.credentials import (
    EMAIL,
    create_invitation_code,
    create_password_user,
    create_session_client,
    sign_up,
    verify_device,
)
from tests.support.kyc import KYC_FORM, deliver_decision, submit_kyc


def list_submissions():
    return db.session.scalars(select(KycSubmission)).all()


def test_submission_makes_the_user_pending(client):
    response = submit_kyc(client)

    assert (response.status_code, response.json["kycStatus"]) == (202, "pending")
    assert client.get("/me").json["kycStatus"] == "pending"


def test_business_holds_accounts_in_the_company_name(client):
    submit_kyc(client, companyName="  Keller\u00a0Trading  GmbH ")

    assert client.get("/me").json["holderName"] == "Keller Trading GmbH"


@pytest.mark.parametrize("company_name", [None, "", "Keller Trading GmbH"])
def test_individual_has_no_company_details(company_name):
    client = create_client(create_password_user(UserType.INDIVIDUAL))

    submit_kyc(client, companyName=company_name, registrationNumber=None)

    profile = client.get("/me").json
    assert (profile["holderName"], profile["companyName"]) == ("Maria Keller", None)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("legalName", None, "required"),
        ("legalName", "x" * 71, "too_long"),
        ("country", "ZZ", "country_invalid"),
        ("dateOfBirth", "1899-12-31", "date_invalid"),
        ("dateOfBirth", "9999-01-01", "date_invalid"),
        ("companyName", " ", "required"),
        ("registrationNumber", None, "required"),
    ],
)
def test_invalid_field_stores_nothing(client, field, value, expected_code):
    response = submit_kyc(client, **{field: value})

    assert response.json["details"]["fields"] == {field: expected_code}
    assert list_submissions() == []


def test_photo_is_required(client):
    response = client.post("/kyc", data=KYC_FORM, content_type="multipart/form-data")

    assert response.json["details"]["fields"] == {"photo": "required"}


@pytest.mark.parametrize(
    ("date_of_birth", "expected_status"),
    [("2008-02-28", 202), ("2008-02-29", 422), ("2008-03-01", 422)],
)
def test_minimum_age_is_18(user, time_machine, date_of_birth, expected_status):
    time_machine.move_to(datetime(2026, 2, 28, 12, tzinfo=UTC))

    response = submit_kyc(create_client(user), dateOfBirth=date_of_birth)

    assert response.status_code == expected_status


def test_password_sign_up_cannot_submit_before_confirming_the_email():
    client = create_session_client(sign_up(create_invitation_code()))

    assert submit_kyc(client).json["code"] == "device_not_verified"


def test_password_sign_up_can_submit_after_confirming_the_email():
    client = create_session_client(sign_up(create_invitation_code()))

    verify_device(client)

    assert submit_kyc(client).status_code == 202


def test_concurrent_requests_create_one_submission(client):
    responses = run_concurrently([partial(submit_kyc, client)] * 4)

    assert sorted(response.status_code for response in responses) == [202] + [409] * 3
    assert len(list_submissions()) == 1


def test_verified_user_cannot_replace_their_details(client, sandbox):
    submit_kyc(client)
    deliver_decision(sandbox, EMAIL, "verified")

    response = submit_kyc(client, legalName="Another Person")

    assert response.json["code"] == "kyc_already_submitted"
    assert client.get("/me").json["legalName"] == "Maria Keller"


def test_rejected_user_can_resubmit(client, sandbox):
    submit_kyc(client)
    deliver_decision(sandbox, EMAIL, "rejected", "document_expired")

    assert submit_kyc(client).json == {"kycStatus": "pending", "kycReason": None}
    deliver_decision(sandbox, EMAIL, "verified")
    assert client.get("/me").json["kycStatus"] == "verified"
