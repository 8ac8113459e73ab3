from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, services, sessions
from accounts.authentication import get_user
from accounts.password_reset import confirm_password_reset
from accounts.tasks import send_reset_code
from core.mail import queue_mail
from core.rate_limits import RateLimit, get_client_address
from core.views import PublicView

# Mobile carriers put many phones behind one address, so the limits by address are wider.
SIGN_UPS_BY_ADDRESS = RateLimit("sign-up", 20, timedelta(hours=1))
SIGN_INS_BY_ADDRESS = RateLimit("sign-in", 100, timedelta(hours=1))
RESETS_BY_ADDRESS = RateLimit("reset", 40, timedelta(hours=1))
RESET_MAILS_BY_EMAIL = RateLimit("reset-mail", 5, timedelta(hours=1))


class SignUpView(PublicView):
    @extend_schema(
        request=serializers.SignUpSerializer, responses={201: serializers.AuthSessionSerializer}
    )
    def post(self, request: Request) -> Response:
        values = serializers.SignUpSerializer.parse(request.data)
        SIGN_UPS_BY_ADDRESS.count_request(get_client_address(request))
        session = services.sign_up(**values)
        return Response(serializers.AuthSessionSerializer.dump(session), status.HTTP_201_CREATED)


class SignInView(PublicView):
    @extend_schema(
        request=serializers.SignInSerializer, responses=serializers.AuthSessionSerializer
    )
    def post(self, request: Request) -> Response:
        values = serializers.SignInSerializer.parse(request.data)
        SIGN_INS_BY_ADDRESS.count_request(get_client_address(request))
        return Response(serializers.AuthSessionSerializer.dump(services.sign_in(**values)))


class RefreshView(PublicView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.AccessTokenSerializer
    )
    def post(self, request: Request) -> Response:
        values = serializers.RefreshTokenSerializer.parse(request.data)
        return Response({"token": sessions.refresh_access_token(**values)})


class SignOutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(**serializers.RefreshTokenSerializer.parse(request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetRequestView(PublicView):
    @extend_schema(request=serializers.MailRecipientSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a reset code. The reply is the same for an email without an account."""
        values = serializers.MailRecipientSerializer.parse(request.data)
        RESETS_BY_ADDRESS.count_request(get_client_address(request))
        RESET_MAILS_BY_EMAIL.count_request(values["email"])
        queue_mail(send_reset_code, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmView(PublicView):
    @extend_schema(
        request=serializers.PasswordResetSerializer, responses=serializers.AuthSessionSerializer
    )
    def post(self, request: Request) -> Response:
        values = serializers.PasswordResetSerializer.parse(request.data)
        RESETS_BY_ADDRESS.count_request(get_client_address(request))
        return Response(serializers.AuthSessionSerializer.dump(confirm_password_reset(**values)))


class PasswordChangeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        request=serializers.PasswordChangeSerializer, responses=serializers.AuthSessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Revokes every earlier session, the caller's included."""
        values = serializers.PasswordChangeSerializer.parse(request.data)
        session = services.change_password(user=get_user(request), **values)
        return Response(serializers.AuthSessionSerializer.dump(session))


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.AccountSerializer.dump(request.user))

    @extend_schema(request=serializers.AccountDeletionSerializer, responses={204: None})
    def delete(self, request: Request) -> Response:
        values = serializers.AccountDeletionSerializer.parse(request.data)
        services.delete_account(user=get_user(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeletionSummaryView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=serializers.DeletionSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = services.summarize_account_deletion(get_user(request))
        return Response(serializers.DeletionSummarySerializer.dump(summary))
