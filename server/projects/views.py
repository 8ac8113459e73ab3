from collections.abc import Callable, Sequence
from typing import Any, ClassVar
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ApiSerializer
from projects import serializers, services
from projects.models import ProjectContent
from sync.mutations import MUTATION_PARAMETERS, run_mutation
from sync.record_serializers import build_batch_serializer, build_list_serializer
from sync.writes import WorkshopWrite

SaveFunction = Callable[[WorkshopWrite, UUID, services.Values], Sequence[ProjectContent]]


class ContentView(APIView):
    # Takes `{records}` and replies `{revision, records}`.
    request_serializer: ClassVar[type[ApiSerializer]]
    reply_serializer: ClassVar[type[ApiSerializer]]

    def save_batch(self, request: Request, project_id: UUID, save: SaveFunction) -> Response:
        values = self.request_serializer.parse(request.data)["records"]

        def save_records(write: WorkshopWrite) -> dict[str, Any]:
            records = save(write, project_id, values)
            return self.reply_serializer.dump({"revision": write.revision, "records": records})

        return run_mutation(request, save_records)


class DoorResultsView(ContentView):
    request_serializer = build_batch_serializer(serializers.DoorInputSerializer)
    reply_serializer = build_list_serializer(serializers.DoorSerializer)

    @extend_schema(
        request=request_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
    )
    def put(self, request: Request, project_id: UUID) -> Response:
        """Stores results alone, for each door whose calculation inputs equal the sent ones."""
        return self.save_batch(request, project_id, services.save_door_results)


class DoorPricesView(ContentView):
    request_serializer = build_batch_serializer(serializers.DoorPriceSerializer)
    reply_serializer = build_list_serializer(serializers.DoorSerializer)

    @extend_schema(
        request=request_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
    )
    def put(self, request: Request, project_id: UUID) -> Response:
        """Stores cost and price alone, for each door whose `computedAt` equals the sent one."""
        return self.save_batch(request, project_id, services.save_door_prices)


class CutPlansView(ContentView):
    request_serializer = build_batch_serializer(serializers.CutPlanInputSerializer)
    reply_serializer = build_list_serializer(serializers.CutPlanSerializer)

    @extend_schema(
        request=request_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
    )
    def post(self, request: Request, project_id: UUID) -> Response:
        """Adds plans. An id that is already stored changes nothing."""
        return self.save_batch(request, project_id, services.save_cut_plans)


class CutMarksView(ContentView):
    request_serializer = build_batch_serializer(serializers.CutMarkInputSerializer)
    reply_serializer = build_list_serializer(serializers.CutMarkSerializer)

    @extend_schema(
        request=request_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
    )
    def put(self, request: Request, project_id: UUID) -> Response:
        """Marks or unmarks bars. For one bar, the later action wins."""
        return self.save_batch(request, project_id, services.save_cut_marks)


class QuoteRevisionsView(ContentView):
    request_serializer = build_batch_serializer(serializers.QuoteRevisionInputSerializer)
    reply_serializer = build_list_serializer(serializers.QuoteRevisionSerializer)

    @extend_schema(
        request=request_serializer, responses=reply_serializer, parameters=MUTATION_PARAMETERS
    )
    def post(self, request: Request, project_id: UUID) -> Response:
        """Adds exported quotes, and moves a draft project to quoted."""
        return self.save_batch(request, project_id, services.save_quote_revisions)
