from typing import Any

from celery import Task, shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from kombu.exceptions import OperationalError

from core.errors import UnavailableError


class MailDeliveryError(Exception):
    """Stands in for an SMTP error, whose text Celery would log with the recipient's address."""


mail_task = shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=6)


def queue_mail(task: "Task[..., None]", **arguments: Any) -> None:
    """Queue `task` on commit. A broker failure becomes a 503, so the user knows to try again."""

    def publish_task() -> None:
        try:
            task.apply_async(kwargs=arguments, kwargsrepr="(redacted)")  # type: ignore[call-arg]
        except OperationalError as error:
            raise UnavailableError("mail_unavailable", "The mail queue is unreachable.") from error

    transaction.on_commit(publish_task)


def send_template_mail(*, template_name: str, recipient: str, context: dict[str, Any]) -> None:
    """Send a plain-text template whose first line, which holds no user text, is the subject."""
    subject, _, body = render_to_string(template_name, context).strip().partition("\n")
    try:
        send_mail(subject, body.strip(), from_email=None, recipient_list=[recipient])
    except OSError as error:
        raise MailDeliveryError(type(error).__name__) from None
