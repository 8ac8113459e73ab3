"""Applies a device's queued write exactly once."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import ApiSerializer
from sync.models import MutationReceipt
from sync.writes import Origin, WorkshopWrite, begin_write
from workshops.permissions import get_workshop_id

MAX_QUEUE_DELAY = timedelta(days=3650)

MUTATION_PARAMETERS = [
    OpenApiParameter(name, str, OpenApiParameter.HEADER, description=description)
    for name, description in {
        "X-Workshop-Id": "The request is refused with 403 if the user is in another workshop.",
        "X-Mutation-Id": "A UUID. A replay changes nothing and gets the first reply.",
        "X-Device-Id": "Edits from one device never conflict with each other.",
        "X-Edited-At": "When the user made the edit, by the device's clock (ISO 8601).",
        "X-Sent-At": "When this attempt was sent, by the same clock (ISO 8601).",
    }.items()
]


class MutationHeadersSerializer(ApiSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {
            "X-Mutation-Id": serializers.UUIDField(source="mutation_id", default=None),
            "X-Device-Id": serializers.CharField(source="device_id", max_length=100, default=""),
            "X-Edited-At": serializers.DateTimeField(source="edited_at", default=None),
            "X-Sent-At": serializers.DateTimeField(source="sent_at", default=None),
        }


def get_origin(headers: dict[str, Any]) -> Origin:
    """Date the edit by its time in the queue, which cancels a wrong device clock."""
    queue_delay = timedelta(0)
    if headers["edited_at"] and headers["sent_at"]:
        queue_delay = max(timedelta(0), headers["sent_at"] - headers["edited_at"])
    return Origin(headers["device_id"], timezone.now() - min(queue_delay, MAX_QUEUE_DELAY))


def run_mutation(request: Request, apply: Callable[[WorkshopWrite], dict[str, Any]]) -> Response:
    """Reply with what `apply` returns, and store that reply in the transaction of the write."""
    headers = MutationHeadersSerializer.parse(request.headers)
    mutation_id = headers["mutation_id"]
    with begin_write(get_workshop_id(request), get_origin(headers)) as write:
        if mutation_id:
            receipts = MutationReceipt.objects.filter(
                workshop_id=write.workshop.id, mutation_id=mutation_id
            )
            if first_replies := receipts.values_list("reply", flat=True):
                return Response(first_replies[0])
        reply = apply(write)
        if mutation_id:
            MutationReceipt.objects.create(
                workshop=write.workshop,
                mutation_id=mutation_id,
                device_id=write.origin.device_id,
                reply=reply,
            )
        return Response(reply)
