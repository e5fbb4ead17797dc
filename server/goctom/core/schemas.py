"""Base classes of request and reply models."""

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. Unknown fields are refused, so a misspelt field is never silently lost."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    @model_validator(mode="before")
    @classmethod
    def _omit_nulls(cls, body: object) -> object:
        """Treat null as absent, so that an optional field takes its default."""
        if not isinstance(body, dict):
            return body
        return {field: value for field, value in body.items() if value is not None}
