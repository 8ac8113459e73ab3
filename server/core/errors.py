"""The API's one error body: `code`, `message` and `fields`. The app translates by `code`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings

from config.limits import MAX_REQUEST_BYTES

# A field error with one of these codes also becomes the code of the whole reply.
LIMIT_CODES = {
    "amount_limit",
    "door_limit",
    "formula_too_deep",
    "formula_too_long",
    "piece_limit",
    "rule_limit",
}


class ApiError(exceptions.APIException):
    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message, code)
        self.field = field


class InvalidInputError(ApiError):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class UnauthorizedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED


class TooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class UnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


def replace_surrogates(text: str) -> str:
    """A path or a message can quote input that holds a lone surrogate, which UTF-8 lacks."""
    return text.encode(errors="replace").decode()


def build_error_body(
    code: str, message: str, fields: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": replace_surrogates(message), "fields": fields or {}}


def flatten_errors(
    detail: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield each error of a nested `ValidationError.detail` with its dotted field path."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_own_error = key == api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_errors(child, path if is_own_error else (*path, str(key)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_own_error = isinstance(child, str)
            yield from flatten_errors(child, path if is_own_error else (*path, str(index)))
    else:
        yield ".".join(path), detail


def describe_validation_error(error: exceptions.ValidationError) -> dict[str, Any]:
    errors = [(replace_surrogates(path), detail) for path, detail in flatten_errors(error.detail)]
    fields: dict[str, list[str]] = {}
    for path, detail in errors:
        fields.setdefault(path, []).append(str(detail.code))
    for path, detail in errors:
        if detail.code in LIMIT_CODES:
            return build_error_body(detail.code, f"{path}: {detail}", fields)
    path, detail = errors[0]
    return build_error_body("validation_error", f"{path or 'body'}: {detail}", fields)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the default permission classes, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(error, RequestDataTooBig):
        error = TooLargeError("request_too_large", f"The body exceeds {MAX_REQUEST_BYTES} bytes.")
    response = exception_handler(error, context)
    if response is None:
        return None
    if isinstance(error, exceptions.ValidationError):
        response.status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
        response.data = describe_validation_error(error)
        return response
    detail = response.data["detail"]
    fields = {error.field: [detail.code]} if isinstance(error, ApiError) and error.field else {}
    response.data = build_error_body(detail.code, str(detail), fields)
    return response
