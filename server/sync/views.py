from io import BytesIO

import orjson
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from projects.models import Project
from sync.export import encode_export
from sync.pull import pull_changes
from sync.serializers import PullQuerySerializer, SyncPageSerializer, WorkshopExportSerializer
from workshops.permissions import get_workshop_id


class PullView(APIView):
    @extend_schema(parameters=[PullQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Returns the records and tombstones that changed after `sinceRevision`."""
        query = PullQuerySerializer.parse(request.query_params)
        workshop_id = get_workshop_id(request)
        if "project_id" in query:
            get_object_or_404(Project, workshop_id=workshop_id, id=query["project_id"])
        page = SyncPageSerializer.dump(pull_changes(workshop_id=workshop_id, **query))
        # DRF's Response would hold the page in a reference cycle until a full garbage collection.
        return HttpResponse(orjson.dumps(page), content_type="application/json")


class ExportView(APIView):
    @extend_schema(responses=WorkshopExportSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Returns every record, member and image of the workshop as one file."""
        # One growing buffer takes half the memory of joining a list of chunks.
        content = BytesIO()
        content.writelines(encode_export(get_workshop_id(request)))
        return HttpResponse(
            content.getvalue(),
            content_type="application/json",
            headers={"Content-Disposition": 'attachment; filename="cuachuan-workshop.json"'},
        )
