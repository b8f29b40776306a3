import re
from decimal import Decimal

from babel import Locale
from babel.numbers import NumberFormatError, get_group_symbol, list_currencies, parse_decimal

from cloche.limits import MAX_PRICE_CENTS
from cloche.models import Language
from cloche.schemas.menu_files import RowProblemCode
from cloche.services.menu_files.cells import RowError, parse_text

# One locale for each notation: 1,250.50 and 1.250,50 and 1 250,50 and 1'250.50.
NUMBER_LOCALES = [Locale("en"), Locale("pt"), Locale("fr"), Locale("de", "CH")]
CURRENCY_SIGNS = list_currencies() | {
    symbol.upper() for language in Language for symbol in Locale(language).currency_symbols.values()
}
PRICE_PATTERN = re.compile(r"(?P<prefix>[^\d.,]*)(?P<number>[\d.,' \u2019]{0,20}\d)(?P<suffix>\D*)")


def parse_price_cents(cell: object, currency_decimals: int) -> int:
    text = parse_text(cell)
    if not text:
        raise RowError(RowProblemCode.MISSING_PRICE)
    if isinstance(cell, float):
        # 12 significant digits drop the rounding error of a formula, as in 3.3000000000000003.
        amount = Decimal(f"{cell:.12g}")
    else:
        amount = _parse_amount(text, currency_decimals)

    cents = amount.scaleb(currency_decimals)
    if cents < 0:
        raise RowError(RowProblemCode.NEGATIVE_PRICE, text)
    if cents > MAX_PRICE_CENTS:
        raise RowError(RowProblemCode.PRICE_TOO_HIGH, text)
    if cents != int(cents):
        raise RowError(RowProblemCode.TOO_MANY_DECIMALS, text)
    return int(cents)


def _parse_amount(text: str, currency_decimals: int) -> Decimal:
    number = _remove_currency_sign(text)
    amounts = {
        amount for locale in NUMBER_LOCALES if (amount := _parse_number(number, locale)) is not None
    }
    if not amounts:
        raise RowError(RowProblemCode.INVALID_PRICE, text)
    if len(amounts) == 1:
        return amounts.pop()
    # "1.250" is 1250 or 1.25. Only a currency with no decimals or with three settles which.
    if currency_decimals == 0:
        return max(amounts)
    if currency_decimals == 3:
        return min(amounts)
    raise RowError(RowProblemCode.AMBIGUOUS_PRICE, text)


def _remove_currency_sign(text: str) -> str:
    match = PRICE_PATTERN.fullmatch(text)
    if match is None:
        raise RowError(RowProblemCode.INVALID_PRICE, text)
    affixes = [match["prefix"].strip("- "), match["suffix"].strip()]
    if any(affix and affix.upper() not in CURRENCY_SIGNS for affix in affixes):
        raise RowError(RowProblemCode.INVALID_PRICE, text)
    return f"-{match['number']}" if "-" in match["prefix"] else match["number"]


def _parse_number(number: str, locale: Locale) -> Decimal | None:
    """Return None if `number` is not in the notation of `locale`."""
    # A space or an apostrophe can only be a group separator.
    grouped_number = re.sub(r"[' \u2019]", get_group_symbol(locale), number)
    try:
        return parse_decimal(grouped_number, locale, strict=True)
    except NumberFormatError:
        return None
