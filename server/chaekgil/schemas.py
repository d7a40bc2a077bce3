"""Building blocks for request and response schemas."""

from typing import Annotated, TypeVar

from pydantic import BaseModel, ConfigDict, Field, GetJsonSchemaHandler
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

T = TypeVar("T")


def convert_to_camel_case(name: str) -> str:
    # pydantic's to_camel also capitalizes after a digit, which would give nameI18N.
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class _NonNullJsonSchema:
    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        variants: list[JsonSchemaValue] = handler(schema)["anyOf"]
        return next(variant for variant in variants if variant != {"type": "null"})


# A field that is None in Python and absent, never null, in JSON: `phone: Omittable[str] = None`.
Omittable = Annotated[T | None, _NonNullJsonSchema(), Field(exclude_if=lambda value: value is None)]
