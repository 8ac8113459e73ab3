from dataclasses import dataclass
from datetime import timedelta

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from accounts.models import PasswordResetCode, User
from accounts.sessions import AuthSession, end_all_sessions, start_session
from core.errors import ConflictError, InvalidInputError, UnauthorizedError
from core.rate_limits import RateLimit, delete_counters
from projects.models import Project
from workshops.models import Member
from workshops.services import delete_workshop, lock_member

# Counts every guess at one account's password, on any route and from any address.
PASSWORD_ATTEMPTS = RateLimit("password", 10, timedelta(minutes=15))


def sign_up(*, email: str, password: str) -> AuthSession:
    password_hash = make_password(password)
    try:
        with transaction.atomic():
            return start_session(User.objects.create(email=email, password=password_hash))
    except IntegrityError as error:
        raise ConflictError("email_taken", "The email has an account.", field="email") from error


def sign_in(*, email: str, password: str) -> AuthSession:
    PASSWORD_ATTEMPTS.count_request(email)
    # `authenticate` hashes the password for an unknown email too, so timing reveals nothing.
    user = authenticate(email=email, password=password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "The email or password is wrong.")
    return start_session(user)


def verify_password(user: User, password: str, *, field: str) -> None:
    PASSWORD_ATTEMPTS.count_request(user.email)
    if not user.check_password(password):
        raise InvalidInputError("wrong_password", "The password is wrong.", field=field)


@transaction.atomic
def replace_password(user: User, new_password: str) -> AuthSession:
    """Set the password, sign out every device and return a new session for the caller."""
    user.set_password(new_password)
    user.save(update_fields=["password"])
    PasswordResetCode.objects.filter(user=user).delete()
    end_all_sessions(user)
    return start_session(user)


def change_password(*, user: User, current_password: str, new_password: str) -> AuthSession:
    verify_password(user, current_password, field="currentPassword")
    return replace_password(user, new_password)


@dataclass(frozen=True)
class DeletionSummary:
    deletes_workshop: bool
    member_count: int
    project_count: int


def summarize_account_deletion(user: User) -> DeletionSummary:
    owner = Member.objects.filter(user=user, role=Member.Role.OWNER).first()
    if owner is None:
        return DeletionSummary(deletes_workshop=False, member_count=0, project_count=0)
    return DeletionSummary(
        deletes_workshop=True,
        member_count=owner.workshop.members.exclude(user=user).count(),
        project_count=Project.select_live(owner.workshop_id).count(),
    )


def delete_account(*, user: User, password: str, confirm_workshop_deletion: bool) -> None:
    verify_password(user, password, field="password")
    with transaction.atomic():
        member = lock_member(user)
        if member and member.role == Member.Role.OWNER:
            if not confirm_workshop_deletion:
                message = "The owner's workshop is deleted too: set confirmWorkshopDeletion."
                raise ConflictError("confirmation_required", message)
            delete_workshop(member.workshop)
        end_all_sessions(user)
        delete_counters(user.email)
        user.delete()
