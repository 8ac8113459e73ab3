"""Teaches drf-spectacular the project's fields, authentication and error body."""

from typing import Any

from drf_spectacular.extensions import (
    OpenApiAuthenticationExtension,
    OpenApiSerializerFieldExtension,
)
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers


class ErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        help_text="Error codes by dotted field path, such as `records.0.widthMm`.",
    )


class EmbeddedFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = "core.fields.EmbeddedField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        schema = self.target.schema
        if child := getattr(schema, "child", None):
            component = auto_schema.resolve_serializer(child, direction)
            return {"type": "array", "items": component.ref}
        return dict(auto_schema.resolve_serializer(schema, direction).ref)


class BearerScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.BearerAuthentication"
    name = "bearer"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error_body = self.resolve_serializer(ErrorBodySerializer(), "response")
        operation["responses"]["default"] = {
            "description": "An error.",
            "content": {"application/json": {"schema": error_body.ref}},
        }
        return operation

    def _get_request_body(self, direction: Direction = "request") -> Any:
        """Also describe the body of a DELETE, which `DELETE /account` uses for the password."""
        method = self.method
        if method == "DELETE":
            self.method = "POST"
        try:
            return super()._get_request_body(direction)  # type: ignore[no-untyped-call]
        finally:
            self.method = method
