from datetime import UTC, datetime, timedelta

import time_machine

from portolan.core.clock import get_now
from tests.support.auth import create_client
from tests.support.factories import (
    UserFactory,
    create_member,
    grant_capability,
    receive_deposit,
    refresh_prices,
    submit_payment,
)


def test_total_is_in_the_display_currency(sandbox):
    sandbox.update_config(usd_prices={"EUR": "1.25"})
    member = create_member("1000.00")
    receive_deposit(member.user, "500.00", "USD")

    assert member.client.get("/overview").json["totalValue"] == "1400.00"


def test_pending_payment_is_listed_outside_the_total(member, supplier):
    submit_payment(member.client, supplier, "100.00")

    overview = member.client.get("/overview").json

    assert overview["pending"] == {"count": 1, "value": "100.00"}
    assert overview["totalValue"] == "899.65"


def test_missing_price_is_flagged_instead_of_valued_at_zero():
    user = UserFactory()
    grant_capability(user, "SWIFT", "USD")
    receive_deposit(user, "500.00", "USD")

    overview = create_client(user).get("/overview").json

    assert overview["hasMissingPrice"] is True
    assert overview["accounts"][0]["value"] is None


def test_outdated_price_is_flagged(member):
    receive_deposit(member.user, "500.00", "USD")

    with time_machine.travel(timedelta(hours=2)):
        overview = create_client(member.user).get("/overview").json

    assert overview["hasStalePrice"] is True


def test_history_values_each_closing_balance_at_its_dates_rate(sandbox):
    sandbox.update_config(usd_prices={"EUR": "2"})
    with time_machine.travel(datetime(2026, 5, 4, 9, tzinfo=UTC)) as clock:
        user = create_member("100.00").user
        clock.shift(timedelta(days=1))
        receive_deposit(user, "100.00", "USD")
        clock.shift(timedelta(days=1))
        sandbox.update_config(usd_prices={"EUR": "1"})
        refresh_prices()
        clock.shift(timedelta(days=1))

        history = create_client(user).get("/overview/history?period=1W").json

    assert {item["date"]: item["value"] for item in history["items"]} == {
        "2026-05-03": "0.00",
        "2026-05-04": "100.00",
        "2026-05-05": "150.00",
        "2026-05-06": "200.00",
        "2026-05-07": "200.00",
    }


def test_long_history_has_a_bounded_point_count():
    user = UserFactory(created_at=get_now() - timedelta(days=3650))

    history = create_client(user).get("/overview/history?period=ALL").json

    assert len(history["items"]) == 54
