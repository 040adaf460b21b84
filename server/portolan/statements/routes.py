from collections.abc import Iterator
from contextlib import AbstractContextManager
from typing import BinaryIO
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from portolan.auth.access import get_current_user, get_current_user_id
from portolan.core.database import db
from portolan.core.openapi import describe_file_response
from portolan.core.pagination import PageQuery
from portolan.core.storage import open_file
from portolan.statements import service
from portolan.statements.file_names import build_file_name
from portolan.statements.models import MIME_TYPES
from portolan.statements.pdf.account_confirmation import render_account_confirmation
from portolan.statements.pdf.payment_proof import render_payment_proof
from portolan.statements.schemas import (
    StatementAccountList,
    StatementPage,
    StatementRequest,
    StatementResponse,
)

CHUNK_BYTES = 64 * 1024

blueprint = APIBlueprint("statements", __name__, tag="Statements")


def build_file_response(
    body: bytes | Iterator[bytes], file_name: str, mime_type: str
) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(body, mimetype=mime_type, headers=headers)


def read_chunks(stored_file: AbstractContextManager[BinaryIO]) -> Iterator[bytes]:
    with stored_file as file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@blueprint.get("/statements/accounts")
@blueprint.output(StatementAccountList)
def list_statement_accounts() -> StatementAccountList:
    return service.list_statement_accounts(get_current_user_id())


@blueprint.post("/statements")
@blueprint.input(StatementRequest, arg_name="body")
@blueprint.output(StatementResponse, status_code=202)
def create_statement(body: StatementRequest) -> StatementResponse:
    statement = service.create_statement(get_current_user_id(), body)
    db.session.commit()
    return StatementResponse.model_validate(statement)


@blueprint.get("/statements")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(StatementPage)
def list_statements(query: PageQuery) -> StatementPage:
    return service.list_statements(get_current_user_id(), query)


@blueprint.get("/statements/<uuid:statement_id>")
@blueprint.output(StatementResponse)
def get_statement(statement_id: UUID) -> StatementResponse:
    statement = service.get_statement(get_current_user_id(), statement_id)
    return StatementResponse.model_validate(statement)


@blueprint.get("/statements/<uuid:statement_id>/file")
@blueprint.doc(responses=describe_file_response(*MIME_TYPES.values()))
def download_statement(statement_id: UUID) -> Response:
    statement = service.get_ready_statement(get_current_user_id(), statement_id)
    chunks = read_chunks(open_file(statement.file_ref, "rb"))
    return build_file_response(chunks, statement.file_name, statement.mime_type)


@blueprint.get("/transactions/<uuid:transaction_id>/proof")
@blueprint.doc(responses=describe_file_response("application/pdf"))
def download_payment_proof(transaction_id: UUID) -> Response:
    pdf_data = render_payment_proof(get_current_user(), transaction_id)
    file_name = build_file_name("proof of payment", ".pdf")
    return build_file_response(pdf_data, file_name, "application/pdf")


@blueprint.get("/accounts/<uuid:account_id>/confirmation")
@blueprint.doc(responses=describe_file_response("application/pdf"))
def download_account_confirmation(account_id: UUID) -> Response:
    pdf_data = render_account_confirmation(get_current_user(), account_id)
    file_name = build_file_name("account confirmation", ".pdf")
    return build_file_response(pdf_data, file_name, "application/pdf")
