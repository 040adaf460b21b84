"""Problems that prevent reading a whole file."""

from portolan.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "csv_too_large"


class EncodingError(ApiError):
    code = "csv_not_utf8"


class MalformedFileError(ApiError):
    code = "csv_malformed"


class MissingColumnsError(ApiError):
    code = "csv_columns_missing"


class DuplicateColumnError(ApiError):
    code = "csv_column_duplicate"


class EmptyFileError(ApiError):
    code = "csv_empty"


class TooManyRowsError(ApiError):
    code = "csv_too_many_rows"
