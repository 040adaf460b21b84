"""The columns of an import file, and the empty file that users fill in."""

COLUMNS = (
    "name",
    "country",
    "city",
    "currency",
    "amount",
    "reference",
    "iban",
    "account_number",
    "swift",
    "address",
    "network",
)

# The byte order mark makes Excel open and save the file as UTF-8. There is no sample row,
# because a forgotten one would be paid.
TEMPLATE_TEXT = f"\ufeff{','.join(COLUMNS)}\r\n"
