import pytest

from portolan.users.models import UserType
from tests.support.auth import create_client
from tests.support.factories import UserFactory, grant_capability


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


def list_enabled_features(client):
    features = client.get("/me").json["features"]
    return {name for name, is_enabled in features.items() if is_enabled}


def test_profile_belongs_to_the_user_of_the_token(user, client):
    UserFactory()

    profile = client.get("/me").json

    assert (profile["id"], profile["email"]) == (str(user.id), user.email)


def test_update_keeps_omitted_fields(client):
    client.patch("/me", json={"displayCurrency": "USD"})
    client.patch("/me", json={"biometricsEnabled": True})

    profile = client.get("/me").json
    assert (profile["displayCurrency"], profile["biometricsEnabled"]) == ("USD", True)


def test_biometrics_can_be_disabled():
    client = create_client(UserFactory(biometrics_enabled=True))

    response = client.patch("/me", json={"biometricsEnabled": False})

    assert response.json["biometricsEnabled"] is False


@pytest.mark.parametrize("currency", ["XXX", "USDC:base"])
def test_display_currency_must_be_a_listed_fiat_currency(client, currency):
    response = client.patch("/me", json={"displayCurrency": currency})

    assert response.json["details"]["fields"] == {"displayCurrency": "currency_invalid"}


@pytest.mark.parametrize("field", ["email", "kycStatus", "type", "timeZone"])
def test_update_refuses_a_read_only_field(client, field):
    response = client.patch("/me", json={field: "verified"})

    assert response.json["details"]["fields"] == {field: "extra_forbidden"}


def test_update_is_published_to_other_devices(user, client, published_events):
    client.patch("/me", json={"displayCurrency": "USD"})

    assert (
        f"user:{user.id}",
        "resource.changed",
        {"tag": "Profile"},
    ) in published_events


@pytest.mark.parametrize(
    ("capabilities", "expected_features"),
    [
        ([], set()),
        ([("SEPA", "EUR", "in")], {"canReceive"}),
        ([("SEPA", "EUR", "both")], {"canReceive", "canPay"}),
        ([("SEPA", "EUR", "in"), ("SWIFT", "USD", "in")], {"canReceive", "canConvert"}),
        ([("ONCHAIN", "USD", "in")], {"canReceive", "canUseWallet"}),
        (
            [("ONCHAIN", "USD", "out")],
            {"canPay", "canUseWallet", "canSendFromWallet", "canUseVaults"},
        ),
    ],
)
def test_features_follow_the_capabilities(
    user, client, capabilities, expected_features
):
    for rail, currency, direction in capabilities:
        grant_capability(user, rail, currency, direction=direction)

    assert list_enabled_features(client) == expected_features


def test_individual_cannot_pay_by_swift():
    user = UserFactory(type=UserType.INDIVIDUAL)
    grant_capability(user, "SWIFT", "USD", corridors=["US"])

    assert list_enabled_features(create_client(user)) == {"canReceive"}
