from io import BytesIO

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from cloche.errors import FieldError
from cloche.limits import MAX_UPLOAD_BYTES
from cloche.routes.access import get_current_member, lock_current_manager, require_manager
from cloche.schemas.menu_files import MenuImportQuery, MenuImportRequest, MenuImportResponse
from cloche.services.changes import ChangeSet, commit_and_publish_changes
from cloche.services.menu_files import importer
from cloche.services.menu_files.exporter import export_menu_csv
from cloche.services.menu_files.rows import parse_menu_file

blueprint = APIBlueprint("menu_files", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/menu/imports")
@require_manager
@blueprint.input(MenuImportQuery, location="query", arg_name="query")
@blueprint.input(MenuImportRequest, location="files", arg_name="body")
@blueprint.output(MenuImportResponse)
def import_menu(query: MenuImportQuery, body: MenuImportRequest) -> MenuImportResponse:
    """Add and update items from a CSV or XLSX file. With dryRun, only report what would change."""
    restaurant = get_current_member().restaurant
    # Parsing precedes the lock, so that it delays no round.
    rows = parse_menu_file(body.file.read(), restaurant)
    if query.dry_run:
        return importer.describe_import(importer.plan_import(restaurant.id, rows))

    parsed_currency = restaurant.currency
    lock_current_manager()
    if restaurant.currency != parsed_currency:
        message = f"currency changed from {parsed_currency} to {restaurant.currency} during import"
        raise FieldError("file", message)
    steps = importer.plan_import(restaurant.id, rows)
    if importer.has_changes(steps):
        importer.apply_import(restaurant.id, steps)
        commit_and_publish_changes(ChangeSet(restaurant, is_menu_changed=True))
    return importer.describe_import(steps)


@blueprint.get("/menu/export")
@require_manager
@blueprint.output(FileSchema(), content_type="text/csv")
def export_menu() -> Response:
    """Return the items as a CSV file in the restaurant's language."""
    content = export_menu_csv(get_current_member().restaurant)
    return send_file(BytesIO(content), "text/csv", as_attachment=True, download_name="menu.csv")
