from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import PasswordResetCode, Session, User
from accounts.password_reset import CODE_LIFETIME, issue_reset_code
from core.mail import mail_task, send_template_mail


@mail_task
def send_reset_code(*, email: str, language: str) -> None:
    """Look the user up here, so that the request takes the same time for an unknown email."""
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    send_template_mail(
        template_name=f"accounts/reset_code.{language}.txt",
        recipient=email,
        context={"code": issue_reset_code(user), "minutes": CODE_LIFETIME // timedelta(minutes=1)},
    )


@shared_task
def purge_expired_credentials() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()
    PasswordResetCode.objects.filter(expires_at__lte=timezone.now()).delete()
