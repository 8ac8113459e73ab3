"""Access and refresh tokens, each bound to a revocable `Session` row."""

from dataclasses import dataclass
from typing import Any, cast

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import Session, User
from core.errors import UnauthorizedError
from sync.notifications import notify_user_sockets

SESSION_CLAIM = "sid"


@dataclass(frozen=True)
class AuthSession:
    token: str
    refresh_token: str
    account: User


def start_session(user: User) -> AuthSession:
    session = Session.objects.create(user=user, expires_at=timezone.now() + RefreshToken.lifetime)
    return AuthSession(
        token=encode_token(AccessToken, session),
        refresh_token=encode_token(RefreshToken, session),
        account=user,
    )


def encode_token(token_class: type[Token], session: Session) -> str:
    token = token_class()
    token[SESSION_CLAIM] = str(session.id)
    return str(token)


def get_session(token_class: type[Token], encoded_token: str) -> Session:
    """Return the token's session with its user and membership, or raise `UnauthorizedError`."""
    try:
        # simplejwt annotates the encoded token as a Token, although it takes a string.
        token = token_class(cast(Any, encoded_token))
        return Session.objects.select_related("user__membership").get(id=token[SESSION_CLAIM])
    except (TokenError, Session.DoesNotExist) as error:
        raise UnauthorizedError("invalid_token", "The token is expired or revoked.") from error


def refresh_access_token(*, refresh_token: str) -> str:
    """The refresh token is not rotated, so a lost reply never signs a phone out."""
    return encode_token(AccessToken, get_session(RefreshToken, refresh_token))


def end_session(*, refresh_token: str) -> None:
    try:
        session = get_session(RefreshToken, refresh_token)
    except UnauthorizedError:
        return
    session.delete()
    notify_user_sockets(session.user_id)


def end_all_sessions(user: User) -> None:
    user.sessions.all().delete()
    notify_user_sockets(user.id)
