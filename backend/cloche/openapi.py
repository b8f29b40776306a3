"""`python -m cloche.openapi OUTPUT_PATH` writes the OpenAPI file."""

import json
import re
import sys
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from cloche.app import create_api
from cloche.schemas.errors import ErrorResponse
from cloche.schemas.events import SocketEvents

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorResponse"}}},
}


def build_openapi_document() -> dict[str, Any]:
    app = create_api()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    document = _flatten_schema_names(app.spec)
    document["security"] = [{"bearerAuth": []}]

    _, definitions = models_json_schema(
        [(ErrorResponse, "serialization"), (SocketEvents, "serialization")],
        ref_template=SCHEMA_PREFIX + "{model}",
    )
    document["components"]["schemas"].update(definitions["$defs"])
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return document


def _flatten_schema_names(spec: object) -> dict[str, Any]:
    """APIFlask repeats a nested model under each parent, as Parent.Child. Keep one Child."""
    text = re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(spec))
    document: dict[str, Any] = json.loads(text)
    components = document["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    return document


if __name__ == "__main__":
    document_text = json.dumps(build_openapi_document(), indent=2, sort_keys=True)
    Path(sys.argv[1]).write_text(document_text + "\n")
