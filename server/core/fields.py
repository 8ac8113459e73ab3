"""Serializer fields for the kinds of value that records share."""

import math
import unicodedata
from datetime import UTC, datetime
from decimal import Decimal, InvalidOperation
from typing import Any

from rest_framework import serializers

from config import limits

MAX_INTEGER = 2**31 - 1
UPLOAD_URI_PREFIX = "/uploads/"


class TextField(serializers.CharField):
    """Text, stored as NFC."""

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data))


class NameField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.MAX_NAME_LENGTH, **kwargs)


class NoteField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.MAX_NOTE_LENGTH, allow_blank=True, **kwargs)


class EmailField(serializers.EmailField):
    """An email address in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CountField(serializers.IntegerField):
    """A count, an index or a length in millimetres that fits a 32-bit column."""

    def __init__(self, *, min_value: int = 0, max_value: int = MAX_INTEGER, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=max_value, **kwargs)


class SortIndexField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_INTEGER, max_value=MAX_INTEGER, **kwargs)


class RevisionField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=2**53 - 1, **kwargs)


class AmountField(serializers.IntegerField):
    """Integer VND."""

    def __init__(self, *, min_value: int = 0, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=limits.MAX_AMOUNT_VND, **kwargs)

    def to_internal_value(self, data: Any) -> int:
        amount = super().to_internal_value(data)
        check_amount_limit(amount)
        return amount


def check_amount_limit(amount: float) -> None:
    if abs(amount) > limits.MAX_AMOUNT_VND:
        message = f"The amount exceeds {limits.MAX_AMOUNT_VND} VND."
        raise serializers.ValidationError(message, code="amount_limit")


class DecimalField(serializers.DecimalField):
    """A number that the user typed: exact in the database, and a number in JSON."""

    def to_internal_value(self, data: Any) -> Decimal:
        try:
            return super().to_internal_value(data)
        except InvalidOperation:
            # Without `max_digits`, DRF rounds a value that exceeds the decimal context's precision.
            self.fail("invalid")

    def to_representation(self, value: Any) -> Any:
        return float(value)


class PercentField(DecimalField):
    def __init__(self, *, max_value: int = limits.MAX_MARKUP_PCT, **kwargs: Any) -> None:
        super().__init__(
            max_digits=None,
            decimal_places=limits.MAX_PERCENT_DECIMALS,
            min_value=Decimal(0),
            max_value=Decimal(max_value),
            **kwargs,
        )


class MeasureField(DecimalField):
    """A weight, thickness, deduction or accessory quantity."""

    def __init__(self, *, min_value: int | None = 0, **kwargs: Any) -> None:
        super().__init__(
            max_digits=12,
            decimal_places=limits.MAX_MEASURE_DECIMALS,
            min_value=None if min_value is None else Decimal(min_value),
            **kwargs,
        )


class NumberField(serializers.FloatField):
    """A finite number that the app calculated, stored as sent."""

    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


class TimestampField(serializers.DateTimeField):
    """Written as JavaScript's `toISOString` writes it, so that devices can compare the text."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class AngleField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=[45, 90], **kwargs)


class LanguageField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=["vi", "en"], **kwargs)


class UploadUriField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            rf"^{UPLOAD_URI_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$",
            help_text="The API path of an immutable upload, such as `/uploads/<id>`.",
            **kwargs,
        )


class EmbeddedField(serializers.Field[Any, Any, Any, Any]):
    """A value that `schema` validates and a JSON column stores exactly as the API returns it.

    Reading it back needs no serializer, which keeps a pull of thousands of doors fast.
    """

    def __init__(self, schema: serializers.BaseSerializer[Any], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.schema = schema

    def to_internal_value(self, data: Any) -> Any:
        return self.schema.to_representation(self.schema.run_validation(data))

    def to_representation(self, value: Any) -> Any:
        return value
