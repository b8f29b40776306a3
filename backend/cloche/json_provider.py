from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Faster than the json module, and rejects deep nesting instead of raising RecursionError."""

    def dumps(self, obj: object, **_options: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_options: object) -> object:
        return from_json(s, allow_inf_nan=False)
