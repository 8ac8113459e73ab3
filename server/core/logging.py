"""Logs that hold no tokens and no client data."""

import logging
import time
import traceback
from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponse

logger = logging.getLogger("requests")


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which PostgreSQL quotes rows and SMTP servers addresses."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error_type, _, trace = exc_info
        return "".join(traceback.format_tb(trace)) + str(error_type.__qualname__)


class RequestLogMiddleware:
    """Logs the route pattern of each request, never its query, headers or body."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        response = self.get_response(request)
        duration_ms = (time.perf_counter() - start_time) * 1000
        route = f"/{request.resolver_match.route}" if request.resolver_match else "-"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
        return response
