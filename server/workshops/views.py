from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.serializers import AccountSerializer, MailRecipientSerializer
from core.mail import queue_mail
from core.parsers import UploadParser
from core.rate_limits import RateLimit, get_client_address
from workshops import serializers, services
from workshops.models import Member, Upload, Workshop
from workshops.permissions import get_workshop_id
from workshops.tasks import send_invitation
from workshops.uploads import create_upload

JOINS_BY_USER = RateLimit("join", 10, timedelta(hours=1))
JOINS_BY_ADDRESS = RateLimit("join", 50, timedelta(hours=1))
INVITATIONS_BY_USER = RateLimit("invitation", 20, timedelta(days=1))
UPLOADS_BY_USER = RateLimit("upload", 100, timedelta(hours=1))


def render_team(request: Request) -> Response:
    workshop = Workshop.objects.get(id=get_workshop_id(request))
    members = workshop.members.select_related("user").order_by("joined_at")
    is_owner = members.filter(user=get_user(request), role=Member.Role.OWNER).exists()
    team = {"members": members, "invite_code": workshop.invite_code if is_owner else None}
    return Response(serializers.TeamSerializer.dump(team))


class WorkshopCreationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        request=serializers.WorkshopCreationSerializer, responses={201: AccountSerializer}
    )
    def post(self, request: Request) -> Response:
        values = serializers.WorkshopCreationSerializer.parse(request.data)
        services.create_workshop(user=get_user(request), **values)
        return Response(AccountSerializer.dump(request.user), status.HTTP_201_CREATED)


class JoinView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=serializers.InviteCodeSerializer, responses=AccountSerializer)
    def post(self, request: Request) -> Response:
        values = serializers.InviteCodeSerializer.parse(request.data)
        user = get_user(request)
        JOINS_BY_USER.count_request(user.email)
        JOINS_BY_ADDRESS.count_request(get_client_address(request))
        services.join_workshop(user=user, **values)
        return Response(AccountSerializer.dump(user))


class TeamView(APIView):
    @extend_schema(responses=serializers.TeamSerializer)
    def get(self, request: Request) -> Response:
        return render_team(request)


class InviteCodeView(APIView):
    @extend_schema(request=None, responses=serializers.TeamSerializer)
    def post(self, request: Request) -> Response:
        """Replaces the invite code. Owner only."""
        services.rotate_invite_code(user=get_user(request))
        return render_team(request)


class InvitationView(APIView):
    @extend_schema(request=MailRecipientSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails the invite code. Owner only."""
        values = MailRecipientSerializer.parse(request.data)
        user = get_user(request)
        INVITATIONS_BY_USER.count_request(user.email)
        with transaction.atomic():
            queue_mail(send_invitation, owner_id=str(services.lock_owner(user).id), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberView(APIView):
    @extend_schema(request=None, responses={200: serializers.TeamSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        """Removes a member and replaces the invite code. Owner only."""
        services.remove_member(user=get_user(request), member_id=id)
        return render_team(request)


class LeaveView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.leave_workshop(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class OwnershipView(APIView):
    @extend_schema(
        request=serializers.OwnershipTransferSerializer, responses=serializers.TeamSerializer
    )
    def post(self, request: Request) -> Response:
        """Makes a member the owner, and the caller a member. Owner only."""
        values = serializers.OwnershipTransferSerializer.parse(request.data)
        services.transfer_ownership(user=get_user(request), **values)
        return render_team(request)


class UploadCreationView(APIView):
    parser_classes = [UploadParser]

    @extend_schema(
        request=serializers.UploadInputSerializer, responses={201: serializers.UploadSerializer}
    )
    def post(self, request: Request) -> Response:
        """Stores a downscaled copy of an image."""
        base64_text = serializers.UploadInputSerializer.parse(request.data)["base64"]
        UPLOADS_BY_USER.count_request(get_user(request).email)
        upload = create_upload(workshop_id=get_workshop_id(request), base64_text=base64_text)
        return Response(serializers.UploadSerializer.dump(upload), status.HTTP_201_CREATED)


class UploadView(APIView):
    @extend_schema(responses=serializers.UploadContentSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        upload = get_object_or_404(Upload, workshop_id=get_workshop_id(request), id=id)
        return Response(serializers.UploadContentSerializer.dump(upload))
