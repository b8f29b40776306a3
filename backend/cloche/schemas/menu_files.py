from enum import StrEnum, auto

from apiflask.fields import UploadFile

from cloche.schemas.base import ApiModel


class ImportAction(StrEnum):
    ADD = auto()
    UPDATE = auto()
    KEEP = auto()
    SKIP = auto()


class RowProblemCode(StrEnum):
    """Why a row is skipped. The app maps each code to a translated sentence."""

    AMBIGUOUS_COLUMNS = auto()
    AMBIGUOUS_PRICE = auto()
    DUPLICATE_ITEM = auto()
    EXTRA_CELL = auto()
    INVALID_FLAG = auto()
    INVALID_PRICE = auto()
    MISSING_CATEGORY = auto()
    MISSING_NAME = auto()
    MISSING_PRICE = auto()
    NAME_TOO_LONG = auto()
    NEGATIVE_PRICE = auto()
    PRICE_TOO_HIGH = auto()
    TOO_MANY_DECIMALS = auto()


class MenuImportQuery(ApiModel):
    dry_run: bool = False


class MenuImportRequest(ApiModel):
    file: UploadFile


class RowProblem(ApiModel):
    code: RowProblemCode
    # The rejected text, or the number of the earlier row for DUPLICATE_ITEM.
    value: str


class ImportedValues(ApiModel):
    price_cents: int
    active: bool
    print_to_kitchen: bool


class ImportRowResponse(ApiModel):
    # Null unless the file is a workbook with several sheets.
    sheet_name: str | None
    row_number: int
    category_name: str
    name: str
    action: ImportAction
    # The item after the import. Null for SKIP.
    values: ImportedValues | None
    # The item before the import. Null for ADD and SKIP.
    previous_values: ImportedValues | None
    problem: RowProblem | None


class MenuImportResponse(ApiModel):
    rows: list[ImportRowResponse]
