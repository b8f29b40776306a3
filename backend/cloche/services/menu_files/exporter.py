import csv
from dataclasses import dataclass
from decimal import Decimal
from io import StringIO

from cloche.models import Language, Restaurant
from cloche.services.menu_files.cells import escape_formula
from cloche.services.menu_reader import list_items_in_menu_order


@dataclass(frozen=True)
class CsvFormat:
    headings: list[str]
    words_by_flag: dict[bool, str]
    # Excel expects semicolons wherever the decimal separator is a comma.
    delimiter: str = ";"
    decimal_separator: str = ","


FORMATS_BY_LANGUAGE = {
    Language.ENGLISH: CsvFormat(
        ["Category", "Name", "Price", "Kitchen", "Active"],
        {True: "yes", False: "no"},
        delimiter=",",
        decimal_separator=".",
    ),
    Language.SPANISH: CsvFormat(
        ["Categoría", "Nombre", "Precio", "Cocina", "Activo"], {True: "sí", False: "no"}
    ),
    Language.FRENCH: CsvFormat(
        ["Catégorie", "Nom", "Prix", "Cuisine", "Actif"], {True: "oui", False: "non"}
    ),
    Language.PORTUGUESE: CsvFormat(
        ["Categoria", "Nome", "Preço", "Cozinha", "Ativo"], {True: "sim", False: "não"}
    ),
}


def export_menu_csv(restaurant: Restaurant) -> bytes:
    csv_format = FORMATS_BY_LANGUAGE[restaurant.language]
    output = StringIO()
    writer = csv.writer(output, delimiter=csv_format.delimiter)
    writer.writerow(csv_format.headings)
    for item in list_items_in_menu_order(restaurant.id):
        price = Decimal(item.price_cents).scaleb(-restaurant.currency_decimals)
        writer.writerow(
            [
                escape_formula(item.category.name),
                escape_formula(item.name),
                str(price).replace(".", csv_format.decimal_separator),
                csv_format.words_by_flag[item.print_to_kitchen],
                csv_format.words_by_flag[item.active],
            ]
        )
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")
