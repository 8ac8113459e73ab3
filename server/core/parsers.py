from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from config.limits import MAX_REQUEST_BYTES
from core.errors import TooLargeError


class LimitedJSONParser(JSONParser):
    max_bytes = MAX_REQUEST_BYTES
    error_code = "request_too_large"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(self.max_bytes + 1)
        if len(body) > self.max_bytes:
            raise TooLargeError(self.error_code, f"The body exceeds {self.max_bytes} bytes.")
        try:
            return super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
