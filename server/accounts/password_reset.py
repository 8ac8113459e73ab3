import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import PasswordResetCode, User
from accounts.services import replace_password
from accounts.sessions import AuthSession
from core.errors import InvalidInputError
from core.rate_limits import RateLimit, delete_counters

CODE_DIGIT_COUNT = 8
CODE_LIFETIME = timedelta(minutes=15)
CODE_ATTEMPTS = RateLimit("reset-code", 5, CODE_LIFETIME)


def hash_code(code: str) -> str:
    return salted_hmac("password-reset", "".join(code.split()), algorithm="sha256").hexdigest()


def issue_reset_code(user: User) -> str:
    """Return a new code, which replaces the user's previous one."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={"code_hash": hash_code(code), "expires_at": timezone.now() + CODE_LIFETIME},
    )
    return code


def confirm_password_reset(*, email: str, code: str, new_password: str) -> AuthSession:
    CODE_ATTEMPTS.count_request(email)
    with transaction.atomic():
        reset_code = (
            PasswordResetCode.objects.select_for_update(of=["self"])
            .filter(user__email=email, code_hash=hash_code(code), expires_at__gt=timezone.now())
            .first()
        )
        if reset_code is None:
            message = "The code is wrong, used or expired."
            raise InvalidInputError("invalid_reset_code", message, field="code")
        # A user who reached the sign-in limit by guessing can use the new password at once.
        delete_counters(email)
        return replace_password(reset_code.user, new_password)
