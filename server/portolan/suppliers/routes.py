from uuid import UUID

from apiflask import APIBlueprint

from portolan.auth.access import (
    get_current_user,
    get_current_user_id,
    require_verified_device,
)
from portolan.capabilities.context import MemberContext
from portolan.core.database import db
from portolan.csv_import.upload import CsvUpload, raise_body_limit
from portolan.suppliers import importing, service
from portolan.suppliers.options import describe_supplier
from portolan.suppliers.schemas import (
    SupplierImportResult,
    SupplierPage,
    SupplierQuery,
    SupplierRequest,
    SupplierResponse,
)

blueprint = APIBlueprint("suppliers", __name__, tag="Suppliers")
import_blueprint = APIBlueprint("supplier_import", __name__, tag="Suppliers")
import_blueprint.before_request(raise_body_limit)


@blueprint.get("/suppliers")
@blueprint.input(SupplierQuery, location="query", arg_name="query")
@blueprint.output(SupplierPage)
def list_suppliers(query: SupplierQuery) -> SupplierPage:
    return service.list_suppliers(get_current_user(), query)


@blueprint.post("/suppliers")
@require_verified_device
@blueprint.input(SupplierRequest, arg_name="body")
@blueprint.output(SupplierResponse, status_code=201)
def create_supplier(body: SupplierRequest) -> SupplierResponse:
    supplier = service.create_supplier(get_current_user_id(), body)
    db.session.commit()
    return describe_supplier(MemberContext(get_current_user()), supplier)


@import_blueprint.post("/suppliers/import")
@require_verified_device
@import_blueprint.input(CsvUpload, location="form_and_files", arg_name="body")
@import_blueprint.output(SupplierImportResult)
def import_suppliers(body: CsvUpload) -> SupplierImportResult:
    result = importing.import_suppliers(get_current_user_id(), body.file.read())
    db.session.commit()
    return result


@blueprint.get("/suppliers/<uuid:supplier_id>")
@blueprint.output(SupplierResponse)
def get_supplier(supplier_id: UUID) -> SupplierResponse:
    supplier = service.get_supplier(get_current_user_id(), supplier_id)
    return describe_supplier(MemberContext(get_current_user()), supplier)


@blueprint.put("/suppliers/<uuid:supplier_id>")
@require_verified_device
@blueprint.input(SupplierRequest, arg_name="body")
@blueprint.output(SupplierResponse)
def update_supplier(supplier_id: UUID, body: SupplierRequest) -> SupplierResponse:
    supplier = service.update_supplier(get_current_user_id(), supplier_id, body)
    db.session.commit()
    return describe_supplier(MemberContext(get_current_user()), supplier)


@blueprint.delete("/suppliers/<uuid:supplier_id>")
@require_verified_device
@blueprint.output({}, status_code=204)
def delete_supplier(supplier_id: UUID) -> str:
    service.delete_supplier(get_current_user_id(), supplier_id)
    db.session.commit()
    return ""
