from itertools import accumulate
from typing import Any

from rest_framework import serializers

from config import limits
from core.fields import CountField, TextField

DEPTH_CHANGES = {"(": 1, ")": -1}


class FormulaField(TextField):
    """Checks a formula's size only. It keeps its spaces, because doors store a digest of it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            allow_blank=True, trim_whitespace=False, max_length=limits.MAX_FORMULA_LENGTH, **kwargs
        )

    def to_internal_value(self, data: Any) -> str:
        formula = super().to_internal_value(data)
        if len(formula) > limits.MAX_FORMULA_LENGTH:
            message = f"The formula exceeds {limits.MAX_FORMULA_LENGTH} characters."
            raise serializers.ValidationError(message, code="formula_too_long")
        depths = accumulate(DEPTH_CHANGES.get(character, 0) for character in formula)
        if max(depths, default=0) > limits.MAX_FORMULA_DEPTH:
            message = f"The formula exceeds {limits.MAX_FORMULA_DEPTH} nesting levels."
            raise serializers.ValidationError(message, code="formula_too_deep")
        return formula


class FormulaNameField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[A-Za-z_][A-Za-z0-9_]*$", max_length=limits.MAX_NAME_LENGTH, **kwargs)


class DoorSizeField(CountField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            min_value=limits.MIN_DOOR_SIZE_MM, max_value=limits.MAX_DOOR_SIZE_MM, **kwargs
        )


class OpeningField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            choices=["swing", "casement", "awning", "sliding", "fixed"],
            help_text="`swing` is a door without a sill; `casement` is a side-hung window.",
            **kwargs,
        )
