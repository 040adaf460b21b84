import pytest

from tests.support.auth import create_client
from tests.support.factories import UserFactory
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox


@pytest.fixture
def client():
    return create_client(UserFactory())


def test_request_reaches_operations(client):
    profile = client.post("/me/deletion-request").json

    assert run_ops("deletion list") == [
        {
            "userId": profile["id"],
            "email": profile["email"],
            "requestedAt": profile["deletionRequestedAt"],
            "blockers": [],
        }
    ]


def test_repeated_request_sends_one_mail(client, sent_mail):
    client.post("/me/deletion-request")
    client.post("/me/deletion-request")
    process_outbox()

    assert [message.subject for message in sent_mail] == [
        "We received your request to delete your data"
    ]


def test_request_can_be_withdrawn(client):
    client.post("/me/deletion-request")

    response = client.delete("/me/deletion-request")

    assert response.json["deletionRequestedAt"] is None
    assert run_ops("deletion list") == []
