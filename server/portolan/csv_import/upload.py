from apiflask.fields import UploadFile
from flask import request

from portolan.core.schemas import RequestModel
from portolan.csv_import.reader import MAX_FILE_BYTES


class CsvUpload(RequestModel):
    file: UploadFile


def raise_body_limit() -> None:
    """Admit somewhat oversized files too, so that the reader's error can state the limit."""
    request.max_content_length = 5 * MAX_FILE_BYTES
