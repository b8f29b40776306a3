"""Conversions between one cell and its value."""

import re
import unicodedata

from cloche.limits import MAX_MENU_NAME_LENGTH
from cloche.schemas.menu_files import RowProblem, RowProblemCode

TRUE_WORDS = {
    "yes",
    "y",
    "true",
    "1",
    "x",
    "si",
    "s",
    "verdadero",
    "oui",
    "o",
    "vrai",
    "sim",
    "verdadeiro",
}
FALSE_WORDS = {"no", "n", "false", "0", "falso", "non", "faux", "nao"}

# A spreadsheet that expects another delimiter also starts a cell after a comma or a semicolon.
CELL_START = r"(?:^|(?<=[,;]))"
BEFORE_FORMULA = r"""(?=['"\s]*[=+\-@\uff1d\uff0b\uff0d\uff20])"""


class RowError(Exception):
    def __init__(self, code: RowProblemCode, value: str = "") -> None:
        super().__init__(f"{code}: {value!r}")
        self.problem = RowProblem(code=code, value=truncate_text(value))


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_MENU_NAME_LENGTH else f"{text[:MAX_MENU_NAME_LENGTH]}…"


def escape_formula(text: str) -> str:
    """Insert an apostrophe wherever a spreadsheet could start a formula. parse_text removes it."""
    return re.sub(CELL_START + BEFORE_FORMULA, "'", text)


def parse_text(cell: object) -> str:
    if cell is None:
        return ""
    return normalize_text(re.sub(f"{CELL_START}'{BEFORE_FORMULA}", "", str(cell)))


def normalize_text(text: str) -> str:
    """Return one trimmed line in NFC, without control characters or repeated spaces."""
    return re.sub(r"[\s\x00-\x1f\x7f]+", " ", unicodedata.normalize("NFC", text)).strip()


def normalize_keyword(text: str) -> str:
    """Remove case, accents and punctuation: "Nom de l'Entrée" becomes "nomdelentree"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def parse_flag(cell: object) -> bool | None:
    """Return None for an empty cell."""
    text = parse_text(cell)
    if not text:
        return None
    keyword = normalize_keyword(text)
    if keyword not in TRUE_WORDS and keyword not in FALSE_WORDS:
        raise RowError(RowProblemCode.INVALID_FLAG, text)
    return keyword in TRUE_WORDS
