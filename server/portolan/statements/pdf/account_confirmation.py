"""The letter with which a marketplace verifies a payout account. It shows no balance."""

from uuid import UUID

from portolan.capabilities.models import RailType
from portolan.capabilities.service import list_capabilities
from portolan.core.errors import ApiError
from portolan.ledger.models import AccountKind, AccountStatus, LedgerAccount
from portolan.ledger.service import get_ledger_account
from portolan.statements.pdf import styles
from portolan.statements.pdf.document import PdfDocument
from portolan.statements.pdf.fields import build_account_fields, format_date
from portolan.users.models import User


class ConfirmationUnavailableError(ApiError):
    status_code = 409
    code = "confirmation_unavailable"


def render_account_confirmation(user: User, account_id: UUID) -> bytes:
    account = get_ledger_account(user.id, account_id)
    if (
        account.kind is not AccountKind.FIAT
        or account.status is not AccountStatus.ACTIVE
    ):
        raise ConfirmationUnavailableError(
            f"account_id={account_id} has kind={account.kind} and status={account.status}"
        )
    issue_date = format_date(user.get_current_date())

    document = PdfDocument("Account confirmation", f"Issued {issue_date}")
    document.add_paragraph("To whom it may concern", styles.HEADING)
    document.add_paragraph(
        f"We confirm that the {account.asset_id} account below is active "
        "and is held in the name of the account holder shown."
    )
    document.add_section(
        "Account details",
        {
            **build_account_fields(user, account),
            "Receives by": ", ".join(list_incoming_rails(account)),
            "Opened": format_date(user.get_booking_date(account.created_at)),
        },
    )
    document.add_paragraph(
        "This letter was issued at the account holder's request. "
        "It was generated electronically and carries no signature."
    )
    return document.render_pdf()


def list_incoming_rails(account: LedgerAccount) -> list[str]:
    return [
        capability.rail_code
        for capability in list_capabilities(account.user_id)
        if capability.currency == account.asset_id
        and capability.is_incoming
        and capability.rail.type is not RailType.CRYPTO
    ]
