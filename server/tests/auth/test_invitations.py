from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from portolan.auth.invitations import create_invitation
from portolan.auth.models import Invitation
from portolan.core.clock import get_now
from portolan.core.database import db
from tests.support.credentials import create_invitation_code, post_anonymously, sign_up
from tests.support.ops import invoke_ops, run_ops


def redeem_invitation(code):
    return post_anonymously("/auth/redeem", {"code": code})


@pytest.mark.parametrize(
    "typed_code",
    [
        "10AB-CDEF-GHJK-MNPQ",
        "10abcdefghjkmnpq",
        " 10AB CDEF\u00a0GHJK\u2013MNPQ\n",
        "lOAB-CDEF-GHJK-MNPQ",
    ],
)
def test_redeem_accepts_a_code_as_typed(typed_code):
    create_invitation("10AB-CDEF-GHJK-MNPQ")
    db.session.commit()

    assert redeem_invitation(typed_code).status_code == 200


@pytest.mark.parametrize("code", ["", "AAAA-AAAA-AAAA-AAAA", "深圳\x00"])
def test_redeem_returns_404_for_an_unknown_code(code):
    response = redeem_invitation(code)

    assert (response.status_code, response.json["code"]) == (404, "invitation_invalid")


def test_redeem_does_not_consume_the_invitation():
    code = create_invitation_code()
    redeem_invitation(code)

    assert sign_up(code).status_code == 201


def test_redeem_returns_404_for_a_used_code():
    code = create_invitation_code()
    sign_up(code)

    assert redeem_invitation(code).status_code == 404


def test_redeem_returns_404_for_an_expired_code():
    code = run_ops("invitation create --valid-days 2")["code"]

    with time_machine.travel(get_now() + timedelta(days=2)):
        assert redeem_invitation(code).status_code == 404


@pytest.mark.parametrize("option", ["id", "code"])
def test_redeem_returns_404_for_a_revoked_code(option):
    invitation = run_ops("invitation create")

    run_ops(f"invitation revoke --{option} {invitation[option]}")

    assert redeem_invitation(invitation["code"]).status_code == 404


def test_created_code_signs_up():
    assert sign_up(run_ops("invitation create")["code"]).status_code == 201


def test_code_is_not_stored():
    code = run_ops("invitation create")["code"]

    stored_row = str(db.session.execute(select(Invitation.__table__)).one())
    assert code.replace("-", "") not in stored_row.replace("-", "")


def test_used_invitation_cannot_be_revoked():
    invitation = run_ops("invitation create")
    sign_up(invitation["code"])

    result = invoke_ops(f"invitation revoke --id {invitation['id']}")

    assert result.exit_code == 1
    assert "already used" in result.output


def test_list_filters_by_status():
    sign_up(run_ops("invitation create --note first")["code"])
    run_ops("invitation create --note second")

    invitations = run_ops("invitation list --status open")

    assert [invitation["note"] for invitation in invitations] == ["second"]
