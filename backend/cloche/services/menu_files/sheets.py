"""Converts an uploaded file to rows of cells."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO, StringIO
from zipfile import ZipFile

import chardet
from openpyxl import load_workbook
from openpyxl.xml.constants import MAX_ROW

from cloche.errors import ErrorCode, FieldError
from cloche.limits import MAX_EXPANDED_WORKBOOK_BYTES, MAX_SHEET_COLUMN_COUNT, MAX_UPLOAD_BYTES

ZIP_SIGNATURE = b"PK\x03\x04"
CSV_DELIMITERS = ",;\t|"
# What Excel writes in the app's languages. Without this list, small files are misdetected.
CSV_ENCODINGS = [
    "utf-8",
    "utf-8-sig",
    "utf-16",
    "utf-16-le",
    "utf-16-be",
    "cp1252",
    "mac-roman",
    "cp850",
]

Cells = Sequence[object]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    rows: Iterator[Cells]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return a workbook's visible sheets, or a CSV file split at each of CSV_DELIMITERS.

    Only the right delimiter yields a header row, and the caller ignores a sheet without one.
    """
    if content.startswith(ZIP_SIGNATURE):
        _check_expanded_size(content)
        return _read_workbook(content)
    return _read_csv(content)


def _read_csv(content: bytes) -> list[Sheet]:
    result = chardet.detect(content, include_encodings=CSV_ENCODINGS, max_bytes=MAX_UPLOAD_BYTES)
    if result["encoding"] is None:
        raise FieldError("file", "file must be CSV or XLSX", ErrorCode.UNREADABLE_FILE)
    with _reject_malformed_file():
        text = content.decode(result["encoding"])
    readers = [
        csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        for delimiter in CSV_DELIMITERS
    ]
    return [Sheet(None, _read_rows(reader)) for reader in readers]


def _check_expanded_size(content: bytes) -> None:
    # The declared sizes are reliable, because zipfile reads no further than them.
    with _reject_malformed_file(), ZipFile(BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_EXPANDED_WORKBOOK_BYTES:
        message = f"file must expand to at most {MAX_EXPANDED_WORKBOOK_BYTES} B, got {byte_count}"
        raise FieldError("file", message, ErrorCode.FILE_TOO_LARGE)


def _read_workbook(content: bytes) -> list[Sheet]:
    # openpyxl rejects XML entity expansion if defusedxml is installed.
    with _reject_malformed_file():
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(
            worksheet.title if len(worksheets) > 1 else None,
            # Explicit bounds, because some programs declare a sheet's dimensions too small.
            _read_rows(
                worksheet.iter_rows(1, MAX_ROW, 1, MAX_SHEET_COLUMN_COUNT, values_only=True)
            ),
        )
        for worksheet in worksheets
    ]


def _read_rows(rows: Iterable[Cells]) -> Iterator[Cells]:
    with _reject_malformed_file():
        for cells in rows:
            yield cells[:MAX_SHEET_COLUMN_COUNT]


@contextmanager
def _reject_malformed_file() -> Iterator[None]:
    # openpyxl has no error type of its own: it raises KeyError, TypeError, ParseError and others.
    try:
        yield
    except Exception as error:
        message = f"file is not valid CSV or XLSX: {error}"
        raise FieldError("file", message, ErrorCode.UNREADABLE_FILE) from error
