from uuid import UUID

from sqlalchemy import Select, select, tuple_

from portolan.capabilities.context import MemberContext
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError
from portolan.core.events import publish_change
from portolan.core.text import fold_text
from portolan.mail.service import enqueue_mail
from portolan.suppliers.models import Supplier
from portolan.suppliers.options import describe_supplier
from portolan.suppliers.schemas import SupplierPage, SupplierQuery, SupplierRequest
from portolan.suppliers.validation import SupplierValidator
from portolan.users.models import User
from portolan.users.service import lock_user


class SimilarAddressError(ApiError):
    """Address poisoning relies on people comparing only the two ends of an address."""

    status_code = 409
    code = "similar_address"


def select_suppliers(user_id: UUID) -> Select[Supplier]:
    return select(Supplier).where(
        Supplier.user_id == user_id, Supplier.deleted_at.is_(None)
    )


def get_supplier(user_id: UUID, supplier_id: UUID) -> Supplier:
    supplier = db.session.get(Supplier, supplier_id)
    if supplier is None or supplier.user_id != user_id or supplier.deleted_at:
        raise NotFoundError("supplier", supplier_id)
    return supplier


def list_suppliers(user: User, query: SupplierQuery) -> SupplierPage:
    statement = (
        select_suppliers(user.id)
        .where(Supplier.search_text.contains(fold_text(query.search), autoescape=True))
        .order_by(Supplier.search_text, Supplier.id)
        .limit(query.limit + 1)
    )
    if query.iban:
        statement = statement.where(Supplier.iban == query.iban)
    if query.cursor:
        last_supplier = db.session.get(Supplier, query.cursor)
        if last_supplier is None or last_supplier.user_id != user.id:
            raise NotFoundError("supplier", query.cursor)
        statement = statement.where(
            tuple_(Supplier.search_text, Supplier.id)
            > (last_supplier.search_text, last_supplier.id)
        )
    suppliers = db.session.scalars(statement).all()
    context = MemberContext(user)
    return SupplierPage(
        items=[
            describe_supplier(context, supplier)
            for supplier in suppliers[: query.limit]
        ],
        next_cursor=suppliers[query.limit - 1].id
        if len(suppliers) > query.limit
        else None,
    )


def create_supplier(user_id: UUID, request: SupplierRequest) -> Supplier:
    supplier = Supplier(user_id=user_id, **SupplierValidator().build_columns(request))
    if request.address and not request.allow_similar_address:
        check_no_similar_address(user_id, request.address)
    db.session.add(supplier)
    db.session.flush()
    publish_change(user_id, "Suppliers")
    return supplier


def update_supplier(
    user_id: UUID, supplier_id: UUID, request: SupplierRequest
) -> Supplier:
    user = lock_user(user_id)
    supplier = get_supplier(user_id, supplier_id)
    columns = SupplierValidator().build_columns(request)
    if all(getattr(supplier, name) == value for name, value in columns.items()):
        return supplier
    if (
        request.address
        and request.address != supplier.address
        and not request.allow_similar_address
    ):
        check_no_similar_address(user_id, request.address)
    enqueue_mail(
        user.email,
        f"The details of {supplier.name} were changed",
        f"The details of your supplier {supplier.name} were changed in Portolan.\n\n"
        "If this was not you, change your password and check the supplier before you pay.",
    )
    for name, value in columns.items():
        setattr(supplier, name, value)
    record_change(supplier)
    return supplier


def delete_supplier(user_id: UUID, supplier_id: UUID) -> None:
    lock_user(user_id)
    supplier = get_supplier(user_id, supplier_id)
    supplier.deleted_at = get_now()
    record_change(supplier)


def record_change(supplier: Supplier) -> None:
    supplier.version += 1
    supplier.updated_at = get_now()
    publish_change(supplier.user_id, "Suppliers")


def get_address_ends(address: str) -> str:
    """Return the first and last four digits, which are all that people usually compare."""
    return f"{address[2:6]}{address[-4:]}".lower()


def check_no_similar_address(user_id: UUID, address: str) -> None:
    for supplier in db.session.scalars(
        select_suppliers(user_id).where(Supplier.address != address)
    ):
        if supplier.address and get_address_ends(supplier.address) == get_address_ends(
            address
        ):
            raise SimilarAddressError(
                f"address={address} resembles {supplier.address} of supplier_id={supplier.id}",
                supplier_name=supplier.name,
                saved_address=supplier.address,
            )
