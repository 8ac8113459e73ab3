from typing import cast

from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from accounts.sessions import get_session


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, None] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        return get_session(AccessToken, token).user, None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def get_user(request: Request) -> User:
    """Return the caller of a view that requires authentication."""
    return cast(User, request.user)
