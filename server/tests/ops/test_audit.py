import getpass

from tests.support.ops import run_ops


def test_audit_log_lists_the_newest_command_first():
    run_ops("invitation list")
    run_ops("reconcile")

    records = run_ops("audit list")

    assert [record["command"] for record in records] == ["reconcile", "invitation list"]
    assert records[0]["operator"] == getpass.getuser()


def test_audit_log_filters_by_member(member):
    email = member.user.email
    run_ops("invitation list")
    run_ops(f"account freeze --email {email} --currency EUR")

    [record] = run_ops(f"audit list --email {email}")

    assert record["arguments"] == {"email": email, "currency": "EUR"}
