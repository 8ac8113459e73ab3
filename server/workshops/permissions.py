from typing import TYPE_CHECKING
from uuid import UUID

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from core.errors import ForbiddenError
from workshops.models import Member

if TYPE_CHECKING:
    from rest_framework.views import APIView


def get_member(request: Request) -> Member:
    """Return the caller's membership, which authentication has already loaded."""
    member: Member | None = getattr(request.user, "membership", None)
    if member is None:
        raise ForbiddenError("no_workshop", "The user belongs to no workshop.")
    # A phone may still hold the queue and cache of a workshop that its user has left.
    expected_id = request.headers.get("X-Workshop-Id")
    if expected_id not in (None, str(member.workshop_id)):
        raise ForbiddenError("no_workshop", "X-Workshop-Id is not the user's workshop.")
    return member


def get_workshop_id(request: Request) -> UUID:
    return get_member(request).workshop_id


class IsWorkshopMember(BasePermission):
    """The default of every view."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return request.user.is_authenticated and get_member(request) is not None
