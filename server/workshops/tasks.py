from celery import shared_task

from core.mail import mail_task, send_template_mail
from workshops.models import Member, Upload


@mail_task
def send_invitation(*, owner_id: str, email: str, language: str) -> None:
    owner = Member.objects.filter(id=owner_id, role=Member.Role.OWNER).first()
    if owner is None:
        return
    send_template_mail(
        template_name=f"workshops/invitation.{language}.txt",
        recipient=email,
        context={
            "sender_email": owner.user.email,
            "workshop_name": owner.workshop.name,
            "invite_code": owner.workshop.invite_code,
        },
    )


@shared_task
def purge_orphaned_uploads() -> None:
    for upload in Upload.objects.filter(workshop=None):
        upload.file.delete(save=False)
        upload.delete()
