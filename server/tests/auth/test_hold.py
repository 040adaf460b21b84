from datetime import UTC, datetime, timedelta

import pytest

from tests.support.auth import create_client
from tests.support.credentials import (
    EMAIL,
    OTHER_DEVICE,
    SIGN_UP_DEVICE,
    create_invitation_code,
    create_session_client,
    request_otp,
    reset_password,
    sign_in,
    sign_in_with_otp,
    sign_up,
    sign_up_with_otp,
    verify_device,
)
from tests.support.ops import run_ops

START = datetime(2027, 3, 1, 9, tzinfo=UTC)
END = START + timedelta(hours=24)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(START, tick=False)


def get_hold_period(user):
    return user.hold_started_at, user.hold_ends_at


def test_otp_sign_up_starts_no_hold():
    client = create_session_client(sign_up_with_otp())

    assert client.get("/me").json["holdEndsAt"] is None


def test_verifying_the_sign_up_device_starts_no_hold():
    client = create_session_client(sign_up(create_invitation_code()))

    verify_device(client)

    assert client.get("/me").json["holdEndsAt"] is None


def test_otp_sign_in_on_a_verified_device_starts_no_hold(user):
    sign_in_with_otp(request_otp(), **SIGN_UP_DEVICE)

    assert get_hold_period(user) == (None, None)


def test_otp_sign_in_on_a_new_device_starts_a_hold(user):
    sign_in_with_otp(request_otp(), **OTHER_DEVICE)

    assert get_hold_period(user) == (START, END)


def test_hold_counts_from_the_verification_of_a_device(user, time_machine):
    time_machine.move_to(START - timedelta(days=2))
    sign_in(**OTHER_DEVICE)
    time_machine.move_to(START)

    verify_device(create_session_client(sign_in(**OTHER_DEVICE)))

    assert get_hold_period(user) == (START, END)


def test_password_reset_starts_a_hold_on_the_sign_up_device(user):
    reset_password(request_otp(), **SIGN_UP_DEVICE)

    assert get_hold_period(user) == (START, END)


def test_second_device_extends_an_active_hold(user, time_machine):
    sign_in_with_otp(request_otp())
    time_machine.shift(timedelta(hours=1))

    sign_in_with_otp(request_otp())

    assert get_hold_period(user) == (START, END + timedelta(hours=1))


def test_device_after_an_expired_hold_starts_a_new_hold(user, time_machine):
    sign_in_with_otp(request_otp())
    time_machine.move_to(END)

    sign_in_with_otp(request_otp())

    assert get_hold_period(user) == (END, END + timedelta(hours=24))


@pytest.mark.parametrize(
    ("now", "expected"), [(START, "2027-03-02T09:00:00Z"), (END, None)]
)
def test_profile_shows_only_an_active_hold(user, time_machine, now, expected):
    sign_in_with_otp(request_otp())
    time_machine.move_to(now)

    assert create_client(user).get("/me").json["holdEndsAt"] == expected


def test_operations_lift_the_hold(user):
    sign_in_with_otp(request_otp())

    run_ops(f"user lift-hold --email {EMAIL}")

    assert get_hold_period(user) == (None, None)
