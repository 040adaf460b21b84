import pytest

from portolan.core.errors import ApiError
from portolan.csv_import.reader import MAX_FILE_BYTES, MAX_ROW_COUNT, read_csv_rows
from portolan.csv_import.template import COLUMNS, TEMPLATE_TEXT

REQUIRED_COLUMNS = ["name", "amount"]
EXPECTED_VALUES = dict.fromkeys(COLUMNS, "") | {
    "name": "Größe, Maß GmbH",
    "amount": "12.50",
    "reference": "INV-1",
    "swift": "COBADEFF",
}
SAVED_FORMS = {
    "comma": 'name,amount,reference,swift\n"Größe, Maß GmbH",12.50,INV-1,COBADEFF\n',
    "semicolon": "name;amount;reference;swift\r\nGröße, Maß GmbH;12,50;INV-1;COBADEFF",
    "tab": "name\tamount\treference\tswift\rGröße, Maß GmbH\t12.50\tINV-1\tCOBADEFF",
    "bom": "\ufeffname;amount;reference;swift\nGröße, Maß GmbH;12.50;INV-1;COBADEFF",
    "aliases": "BIC;AMOUNT;Payment reference; Name \nCOBADEFF;12.50;INV-1;Größe, Maß GmbH",
    "german": "Empfänger;Betrag;Verwendungszweck;BIC\nGröße, Maß GmbH;12,50;INV-1;COBADEFF",
    "spanish": "Proveedor;Importe;Concepto;BIC\nGröße, Maß GmbH;12,50;INV-1;COBADEFF",
    "title": "May, amount\n\nname;amount;reference;bic\nGröße, Maß GmbH;12.50;INV-1;COBADEFF",
    "empty_rows": "name;amount;reference;bic\n;;;\n\nGröße, Maß GmbH;12.50;INV-1;COBADEFF\n; ;",
    "unknown_column": "id;name;amount;reference;bic\n7;Größe, Maß GmbH;12.50;INV-1;COBADEFF",
    "short_row": "name;amount;reference;bic;iban\nGröße, Maß GmbH;12.50;INV-1;COBADEFF",
    "padding": 'name, amount, reference, bic\n "Größe,\u00a0Maß GmbH", 12.50 , INV-1, COBADEFF,',
}


def read_text(text):
    return read_csv_rows(text.encode(), REQUIRED_COLUMNS)


def read_cell(column, cell):
    (row,) = read_text(f"name;amount;{column}\nAcme;1;{cell}")
    return row


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_forms_give_the_same_row(form):
    (row,) = read_text(SAVED_FORMS[form])

    assert (row.values, row.errors) == (EXPECTED_VALUES, {})


def test_filled_template_is_read():
    (row,) = read_text(TEMPLATE_TEXT + "Acme,US,Austin,USDC,5,A,,,,0xAb,base")

    assert (row.values["name"], row.values["network"]) == ("Acme", "base")


def test_row_numbers_match_a_spreadsheet():
    rows = read_text('sep=;\nMay\nname;amount\n"Two\nlines";1\n\nAcme;2')

    assert [row.row_number for row in rows] == [3, 5]


def test_repeated_header_is_skipped():
    rows = read_text("name,amount\nAcme,1\nname,amount\nNord,2")

    assert [row.values["name"] for row in rows] == ["Acme", "Nord"]


@pytest.mark.parametrize(
    ("last_line", "expected_row_count"),
    [("Total,3.50", 2), ("Sum:,3.5", 2), ("Total,9.00", 3), ("West,3.50", 3)],
)
def test_last_row_is_skipped_only_if_it_is_a_total(last_line, expected_row_count):
    rows = read_text(f"name,amount\nAcme,1\nNord,2.50\n{last_line}")

    assert len(rows) == expected_row_count


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("de", "DE"),
        ("DEU", "DE"),
        ("germany", "DE"),
        ("Österreich", "AT"),
        ("España", "ES"),
        ("U.S.A.", "US"),
        ("UK", "GB"),
        ("South Korea", "KR"),
        ("NA", "NA"),
    ],
)
def test_country_becomes_an_iso_code(cell, expected_code):
    assert read_cell("country", cell).values["country"] == expected_code


@pytest.mark.parametrize("cell", ["Atlantis", "N/A", "#N/A"])
def test_unknown_country_is_an_error(cell):
    assert read_cell("country", cell).errors == {"country": "country_invalid"}


@pytest.mark.parametrize("cell", ["0012345", "'0012345", '="0012345"'])
def test_account_number_keeps_leading_zeros(cell):
    assert read_cell("account_number", cell).values["account_number"] == "0012345"


@pytest.mark.parametrize("cell", ["1.23E+11", "1,23457E+11", "1e+15"])
@pytest.mark.parametrize("column", ["account_number", "reference"])
def test_rounded_identifier_is_an_error(column, cell):
    assert read_cell(column, cell).errors == {column: "scientific_notation"}


@pytest.mark.parametrize(
    "line", ["Acme,1,250.00,INV-1,DE1,X", "Acme,1,250.00,,,", "Acme,12,50"]
)
def test_amount_cut_by_an_unquoted_comma_is_an_error(line):
    (row,) = read_text(f"name,amount,reference,iban,swift\n{line}")

    assert (row.values["amount"], row.errors) == ("", {"amount": "extra_cells"})


def test_maximum_row_count_is_accepted():
    assert len(read_text("name,amount\n" + "A,1\n\n" * MAX_ROW_COUNT)) == MAX_ROW_COUNT


REFUSED_FILES = {
    "no_content": (b"", "csv_empty", {}),
    "header_only": (TEMPLATE_TEXT.encode(), "csv_empty", {}),
    "windows_1252": ("name,amount\nGröße,1".encode("cp1252"), "csv_not_utf8", {}),
    "utf_16": ("name,amount\nAcme,1".encode("utf-16"), "csv_not_utf8", {}),
    "no_header": (b"Acme,1", "csv_columns_missing", {"columns": "name, amount"}),
    "no_amount": (b"name,total\nA,1", "csv_columns_missing", {"columns": "amount"}),
    "duplicate_column": (
        b"name,amount,Amount\nAcme,1,2",
        "csv_column_duplicate",
        {"column": "amount"},
    ),
    "unclosed_quote": (
        b'name,amount\nAcme,1\n"Nord,2\nWest,3',
        "csv_malformed",
        {"row_number": 3},
    ),
    "too_many_rows": (
        b"name,amount\n" + b"Acme,1\n" * (MAX_ROW_COUNT + 1),
        "csv_too_many_rows",
        {"max_row_count": 1000},
    ),
    "too_large": (b"x" * (MAX_FILE_BYTES + 1), "csv_too_large", {"max_megabytes": 2}),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unreadable_file_is_refused_with_its_cause(name):
    content, expected_code, expected_details = REFUSED_FILES[name]

    with pytest.raises(ApiError) as error:
        read_csv_rows(content, REQUIRED_COLUMNS)

    assert (error.value.code, error.value.details) == (expected_code, expected_details)
