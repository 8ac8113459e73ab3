from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from library import serializers
from library.matching import find_priced_ids
from library.selectors import get_library_system, list_library_systems
from library.services import import_system
from sync.writes import begin_write
from workshops.permissions import get_workshop_id


class LibrarySystemListView(APIView):
    @extend_schema(
        operation_id="library_systems_list",
        parameters=[serializers.LanguageQuerySerializer],
        responses=serializers.LibrarySystemListSerializer,
    )
    def get(self, request: Request) -> Response:
        language = serializers.LanguageQuerySerializer.parse(request.query_params)["language"]
        reply = {"systems": list_library_systems(language)}
        return Response(serializers.LibrarySystemListSerializer.dump(reply))


class LibrarySystemView(APIView):
    @extend_schema(
        parameters=[serializers.LanguageQuerySerializer],
        responses=serializers.LibrarySystemSerializer,
    )
    def get(self, request: Request, key: str) -> Response:
        """Expands a library system into a file without prices."""
        language = serializers.LanguageQuerySerializer.parse(request.query_params)["language"]
        system = get_library_system(key, language)
        priced_ids = find_priced_ids(get_workshop_id(request), system["file"])
        reply = system | {"priced_ids": priced_ids}
        return Response(serializers.LibrarySystemSerializer.dump(reply))


class ImportPreviewView(APIView):
    @extend_schema(
        request=serializers.SystemFileSerializer, responses=serializers.ImportPreviewSerializer
    )
    def post(self, request: Request) -> Response:
        """Validates a shared file, and stores nothing."""
        file = serializers.SystemFileSerializer.parse(request.data)
        reply = {"file": file, "priced_ids": find_priced_ids(get_workshop_id(request), file)}
        return Response(serializers.ImportPreviewSerializer.dump(reply))


class SystemImportView(APIView):
    @extend_schema(
        request=serializers.SystemImportSerializer,
        responses=serializers.SystemImportReplySerializer,
    )
    def post(self, request: Request) -> Response:
        """Copies a library system or a shared file into the workshop, in one transaction."""
        values = serializers.SystemImportSerializer.parse(request.data)
        with begin_write(get_workshop_id(request)) as write:
            record_ids = import_system(write, **values)
        reply = values | {"revision": write.revision, "record_ids": record_ids}
        return Response(serializers.SystemImportReplySerializer.dump(reply))
