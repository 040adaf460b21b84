"""Files under STORAGE_URL, on any file system that fsspec supports."""

from contextlib import AbstractContextManager
from typing import BinaryIO, Literal

import fsspec

from portolan.core.settings import get_settings


def build_file_url(file_ref: str) -> str:
    return f"{get_settings().storage_url.rstrip('/')}/{file_ref}"


def open_file(
    file_ref: str, mode: Literal["rb", "wb"]
) -> AbstractContextManager[BinaryIO]:
    file: AbstractContextManager[BinaryIO] = fsspec.open(build_file_url(file_ref), mode)
    return file


def delete_files(prefix: str) -> None:
    """Delete the file or directory at prefix, if it exists."""
    file_system, path = fsspec.url_to_fs(build_file_url(prefix))
    if file_system.exists(path):
        file_system.rm(path, recursive=True)
