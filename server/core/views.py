from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import UnavailableError, build_error_body
from core.serializers import ApiSerializer


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(ApiSerializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 while PostgreSQL does. Reads and writes do not need Redis."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise UnavailableError("server_error", "PostgreSQL is unreachable.") from error
        return Response({"status": "ok"})


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("parse_error", "The request is malformed."), status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route has this path."), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "The server failed."), status=500)
