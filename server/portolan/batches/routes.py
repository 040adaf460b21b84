from urllib.parse import unquote
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from portolan.auth.access import (
    get_current_device_id,
    get_current_user,
    get_current_user_id,
    require_verified_device,
)
from portolan.batches import confirmation, service
from portolan.batches.models import Batch
from portolan.batches.preview import preview_batch
from portolan.batches.schemas import (
    BatchConfirmation,
    BatchPage,
    BatchPreview,
    BatchProgress,
    BatchRequest,
    BatchRowRequest,
    ReviewScope,
)
from portolan.core.database import db
from portolan.core.openapi import describe_file_response
from portolan.core.pagination import PageQuery
from portolan.csv_import.template import TEMPLATE_TEXT
from portolan.csv_import.upload import CsvUpload, raise_body_limit
from portolan.quotes.builder import QuoteContext

blueprint = APIBlueprint("batches", __name__, tag="Batches")
blueprint.before_request(raise_body_limit)


def build_preview(batch: Batch, row_id: UUID | None = None) -> BatchPreview:
    context = QuoteContext(get_current_user(), get_current_device_id())
    return preview_batch(context, batch, service.list_payable_rows(batch, row_id))


@blueprint.get("/batches")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(BatchPage)
def list_batches(query: PageQuery) -> BatchPage:
    return service.list_batches(get_current_user_id(), query)


@blueprint.post("/batches")
@require_verified_device
@blueprint.input(BatchRequest, arg_name="body")
@blueprint.output(BatchPreview, status_code=201)
def create_batch(body: BatchRequest) -> BatchPreview:
    """Save a draft that pays saved suppliers."""
    batch = service.create_batch(get_current_user_id(), body.rows)
    db.session.commit()
    return build_preview(batch)


@blueprint.post("/batches/preview")
@require_verified_device
@blueprint.input(CsvUpload, location="form_and_files", arg_name="body")
@blueprint.output(BatchPreview)
def import_batch(body: CsvUpload) -> BatchPreview:
    """Save a CSV file as a draft. Nothing is paid, and no supplier is saved or changed."""
    # React Native percent-encodes the name of an uploaded file.
    file_name = unquote(body.file.filename or "")
    batch = service.import_batch(get_current_user_id(), file_name, body.file.read())
    db.session.commit()
    return build_preview(batch)


@blueprint.get("/batches/template")
@blueprint.doc(responses=describe_file_response("text/csv"))
def download_import_template() -> Response:
    return Response(TEMPLATE_TEXT, mimetype="text/csv")


@blueprint.get("/batches/<uuid:batch_id>")
@blueprint.output(BatchProgress)
def get_batch(batch_id: UUID) -> BatchProgress:
    return service.describe_progress(service.get_batch(get_current_user_id(), batch_id))


@blueprint.delete("/batches/<uuid:batch_id>")
@require_verified_device
@blueprint.output({}, status_code=204)
def delete_batch(batch_id: UUID) -> str:
    service.delete_batch(get_current_user_id(), batch_id)
    db.session.commit()
    return ""


@blueprint.get("/batches/<uuid:batch_id>/preview")
@blueprint.input(ReviewScope, location="query", arg_name="query")
@blueprint.output(BatchPreview)
def get_batch_preview(batch_id: UUID, query: ReviewScope) -> BatchPreview:
    """Price the rows of a draft, or the failed and cancelled rows of a confirmed batch."""
    return build_preview(
        service.get_batch(get_current_user_id(), batch_id), query.row_id
    )


@blueprint.put("/batches/<uuid:batch_id>/rows/<uuid:row_id>")
@require_verified_device
@blueprint.input(BatchRowRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_batch_row(batch_id: UUID, row_id: UUID, body: BatchRowRequest) -> str:
    service.update_row(get_current_user_id(), batch_id, row_id, body)
    db.session.commit()
    return ""


@blueprint.delete("/batches/<uuid:batch_id>/rows/<uuid:row_id>")
@require_verified_device
@blueprint.output({}, status_code=204)
def delete_batch_row(batch_id: UUID, row_id: UUID) -> str:
    service.delete_row(get_current_user_id(), batch_id, row_id)
    db.session.commit()
    return ""


@blueprint.post("/batches/<uuid:batch_id>/confirmations")
@require_verified_device
@blueprint.input(BatchConfirmation, arg_name="body")
@blueprint.output(BatchProgress)
def confirm_batch(batch_id: UUID, body: BatchConfirmation) -> BatchProgress:
    context = QuoteContext(get_current_user(), get_current_device_id())
    batch = confirmation.confirm_batch(context, batch_id, body)
    db.session.commit()
    return service.describe_progress(batch)
