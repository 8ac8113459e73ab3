"""The routes that every collection has."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.http import HttpResponseBase
from django.urls import URLPattern, path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sync.collections import Collection, DeletableCollection
from sync.mutations import MUTATION_PARAMETERS, run_mutation
from sync.record_serializers import (
    RevisionSerializer,
    build_batch_serializer,
    build_edit_reply_serializer,
    build_edit_serializer,
    build_list_serializer,
)
from sync.writes import WorkshopWrite, get_latest_revision
from workshops.permissions import get_workshop_id

ViewFunction = Callable[..., HttpResponseBase]


def build_collection_view(collection: Collection[Any]) -> ViewFunction:
    record, record_input = collection.record_serializer, collection.input_serializer
    list_serializer = build_list_serializer(record)
    batch_serializer = build_batch_serializer(build_edit_serializer(record, record_input))
    reply_serializer = build_edit_reply_serializer(record, record_input)

    class CollectionView(APIView):
        @extend_schema(responses=list_serializer)
        def get(self, request: Request, **scope: UUID) -> Response:
            workshop_id = get_workshop_id(request)
            revision = get_latest_revision(workshop_id)
            records = collection.select_records(workshop_id, scope)
            return Response(list_serializer.dump({"revision": revision, "records": records}))

        @extend_schema(
            request=batch_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
        )
        def put(self, request: Request, **scope: UUID) -> Response:
            """Writes the listed records, all or none, and leaves the others alone."""
            edits = batch_serializer.parse(request.data)["records"]

            def save_edits(write: WorkshopWrite) -> dict[str, Any]:
                result = collection.save_edits(write, edits, scope)
                return reply_serializer.dump({**vars(result), "revision": write.revision})

            return run_mutation(request, save_edits)

    return CollectionView.as_view()


def build_collection_urls(route: str, collection: DeletableCollection[Any]) -> list[URLPattern]:
    class DeleteView(APIView):
        @extend_schema(
            request=None, responses={200: RevisionSerializer}, parameters=MUTATION_PARAMETERS
        )
        def delete(self, request: Request, id: UUID, **scope: UUID) -> Response:
            """Deletes the record, which can be restored for 30 days."""

            def delete_record(write: WorkshopWrite) -> dict[str, Any]:
                collection.delete_record(write, id, scope)
                return {"revision": write.revision}

            return run_mutation(request, delete_record)

    class RestoreView(APIView):
        @extend_schema(request=None, responses=RevisionSerializer, parameters=MUTATION_PARAMETERS)
        def post(self, request: Request, id: UUID, **scope: UUID) -> Response:
            def restore_record(write: WorkshopWrite) -> dict[str, Any]:
                collection.restore_record(write, id, scope)
                return {"revision": write.revision}

            return run_mutation(request, restore_record)

    return [
        path(route, build_collection_view(collection)),
        path(f"{route}/<uuid:id>", DeleteView.as_view()),
        path(f"{route}/<uuid:id>/restore", RestoreView.as_view()),
    ]
