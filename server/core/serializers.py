from collections.abc import Hashable, Iterable
from functools import cache, cached_property
from typing import Any

from rest_framework import serializers
from rest_framework.fields import SkipField, empty


@cache
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer[Any]):
    # Fields are declared and validated in snake_case, and appear in JSON in camelCase.
    # This is a comment because subclasses would inherit a docstring as their OpenAPI description.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if field.source is None and json_name != name:
                field.source = name
            fields[json_name] = field
        return fields

    @cached_property
    def output_fields(self) -> list[tuple[str, serializers.Field[Any, Any, Any, Any]]]:
        return [(name, field) for name, field in self.fields.items() if not field.write_only]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Read plain values directly, because `Field.get_attribute` dominates a large reply."""
        values = instance if isinstance(instance, dict) else getattr(instance, "__dict__", {})
        representation = {}
        for name, field in self.output_fields:
            value = values.get(field.source, empty)
            if value is empty:
                try:
                    value = field.get_attribute(instance)
                except SkipField:
                    continue
            representation[name] = None if value is None else field.to_representation(value)
        return representation

    def run_validators(self, value: Any) -> None:
        """Skip DRF's walk over the fields, which only prepares the input of validators."""
        if self.validators:
            super().run_validators(value)

    @classmethod
    def parse(cls, data: Any) -> dict[str, Any]:
        """Return the validated values of `data`, or raise `ValidationError`."""
        return dict(get_shared_instance(cls).run_validation(data))

    @classmethod
    def dump(cls, instance: Any) -> dict[str, Any]:
        """Return the JSON value of an object or a dict."""
        return get_shared_instance(cls).to_representation(instance)


@cache
def get_shared_instance(serializer_class: type[ApiSerializer]) -> ApiSerializer:
    """Building the fields costs more than using them, and an instance without data has no state."""
    return serializer_class()


def check_unique(values: Iterable[Hashable], *, field: str) -> None:
    seen_values = set()
    for value in values:
        if value in seen_values:
            raise serializers.ValidationError({field: f"{value} appears twice."}, code="duplicate")
        seen_values.add(value)


def check_ordered(minimum: int, maximum: int, *, field: str) -> None:
    if minimum > maximum:
        message = f"The maximum {maximum} is below the minimum {minimum}."
        raise serializers.ValidationError({field: message}, code="min_value")
