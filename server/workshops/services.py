import secrets
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError, ForbiddenError, InvalidInputError
from sync.notifications import notify_user_sockets, notify_workshop_sockets
from workshops.models import Member, Workshop
from workshops.tasks import purge_orphaned_uploads

# Without 0, O, 1, I and L, which are misread when the code is copied by eye.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(invite_code: str) -> str:
    return "".join(character for character in invite_code.upper() if character.isalnum())


def add_member(*, workshop: Workshop, user: User, role: Member.Role) -> Member:
    try:
        return Member.objects.create(workshop=workshop, user=user, role=role)
    except IntegrityError as error:
        raise ConflictError("already_member", "The user already has a workshop.") from error


@transaction.atomic
def create_workshop(*, user: User, name: str, kerf_mm: int) -> Workshop:
    workshop = Workshop.objects.create(
        id=uuid4(),
        name=name,
        kerf_mm=kerf_mm,
        invite_code=generate_invite_code(),
        revision=1,
        edit_revision=1,
        latest_revision=1,
        updated_at=timezone.now(),
    )
    add_member(workshop=workshop, user=user, role=Member.Role.OWNER)
    return workshop


@transaction.atomic
def join_workshop(*, user: User, invite_code: str) -> None:
    workshops = Workshop.objects.select_for_update(no_key=True)
    workshop = workshops.filter(invite_code=normalize_invite_code(invite_code)).first()
    if workshop is None:
        message = "No workshop has this invite code."
        raise InvalidInputError("invalid_invite_code", message, field="inviteCode")
    add_member(workshop=workshop, user=user, role=Member.Role.MEMBER)


def lock_member(user: User) -> Member | None:
    """Lock the user's workshop, then read the membership, which cannot change under that lock."""
    workshops = Workshop.objects.select_for_update(no_key=True, of=["self"])
    workshop = workshops.filter(members__user=user).first()
    return workshop.members.filter(user=user).first() if workshop else None


def lock_owner(user: User) -> Member:
    member = lock_member(user)
    if member is None or member.role != Member.Role.OWNER:
        raise ForbiddenError("owner_required", "Only the workshop's owner may do this.")
    return member


@transaction.atomic
def rotate_invite_code(*, user: User) -> None:
    workshop = lock_owner(user).workshop
    workshop.invite_code = generate_invite_code()
    workshop.save(update_fields=["invite_code"])


def delete_membership(member: Member) -> None:
    if member.role == Member.Role.OWNER:
        raise ConflictError("owner_cannot_leave", "The owner must transfer ownership first.")
    member.delete()
    notify_user_sockets(member.user_id)


@transaction.atomic
def remove_member(*, user: User, member_id: UUID) -> None:
    delete_membership(get_object_or_404(lock_owner(user).workshop.members, id=member_id))
    rotate_invite_code(user=user)


@transaction.atomic
def leave_workshop(*, user: User) -> None:
    if member := lock_member(user):
        delete_membership(member)


@transaction.atomic
def transfer_ownership(*, user: User, member_id: UUID) -> None:
    owner = lock_owner(user)
    successor = get_object_or_404(owner.workshop.members, id=member_id)
    Member.objects.filter(id=owner.id).update(role=Member.Role.MEMBER)
    Member.objects.filter(id=successor.id).update(role=Member.Role.OWNER)


def delete_workshop(workshop: Workshop) -> None:
    """Delete every row and file of a locked workshop. Its members keep their accounts."""
    notify_workshop_sockets(workshop.id)
    workshop.delete()
    # If the storage fails now, the scheduled run of the same task deletes the files.
    transaction.on_commit(purge_orphaned_uploads.run, robust=True)
