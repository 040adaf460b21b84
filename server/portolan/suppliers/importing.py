from uuid import UUID

from portolan.core.errors import ValidationFailedError
from portolan.csv_import.reader import CsvRow, read_csv_rows
from portolan.suppliers.matching import SupplierMatcher
from portolan.suppliers.schemas import (
    ImportedSupplier,
    RecipientFields,
    RowError,
    SupplierImportResult,
)
from portolan.users.service import lock_user

REQUIRED_COLUMNS = ("name", "currency")


def import_suppliers(user_id: UUID, content: bytes) -> SupplierImportResult:
    """Save the valid new suppliers of a CSV file. Importing it again adds nothing."""
    rows = read_csv_rows(content, REQUIRED_COLUMNS)
    lock_user(user_id)
    matcher = SupplierMatcher(user_id)
    items = [match_row(matcher, row) for row in rows]
    matcher.save_new_suppliers()
    return SupplierImportResult(items=items, created_count=len(matcher.new_suppliers))


def match_row(matcher: SupplierMatcher, row: CsvRow) -> ImportedSupplier:
    recipient = {field: row.values[field] for field in RecipientFields.model_fields}
    import_errors = {
        field: code
        for field, code in row.errors.items()
        if field in recipient or code == "extra_cells"
    }
    item = ImportedSupplier(
        row_number=row.row_number,
        name=recipient["name"],
        status="invalid",
        errors=RowError.from_fields(import_errors),
    )
    if not item.errors:
        try:
            supplier = matcher.resolve_supplier(recipient)
            item.status = "created" if matcher.is_new(supplier) else "existing"
        except ValidationFailedError as error:
            item.errors = RowError.from_error(error)
    return item
