import re
from smtplib import SMTPServerDisconnected
from unittest import mock

import pytest
from django.utils import timezone

from accounts.models import PasswordResetCode
from tests.device import get_error

EMAIL = "owner@example.com"


@pytest.fixture
def request_reset(client, django_capture_on_commit_callbacks):
    def post_request(email=EMAIL, language="en"):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post("/auth/reset", {"email": email, "language": language})

    return post_request


@pytest.fixture
def code(request_reset, mailoutbox):
    request_reset()
    return re.search(r"\d{8}", mailoutbox[0].body).group()


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "newPassword": "new password"}
    return client.post("/auth/reset/confirm", body)


def test_mailed_code_sets_the_password(client, code):
    confirm_reset(client, f"{code[:4]} {code[4:]}")

    response = client.post("/auth/login", {"email": EMAIL, "password": "new password"})

    assert response.status_code == 200


def test_reset_signs_out_existing_sessions(client, code):
    confirm_reset(client, code)

    assert client.get("/account").status_code == 401


def test_code_works_once(client, code):
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == (422, "invalid_reset_code")


def test_expired_code_is_refused(client, code):
    PasswordResetCode.objects.update(expires_at=timezone.now())

    assert get_error(confirm_reset(client, code)) == (422, "invalid_reset_code")


def test_code_of_another_account_is_refused(client, member_client, code):
    response = confirm_reset(client, code, email=member_client.user.email)

    assert get_error(response) == (422, "invalid_reset_code")


def test_right_code_is_refused_after_five_wrong_ones(client, code):
    for _ in range(5):
        confirm_reset(client, "0")

    assert get_error(confirm_reset(client, code)) == (429, "throttled")


def test_unknown_email_gets_the_same_reply_and_no_mail(request_reset, mailoutbox):
    assert (request_reset("unknown@example.com").status_code, mailoutbox) == (204, [])


def test_mail_is_in_the_requested_language(request_reset, mailoutbox):
    request_reset(language="vi")

    assert mailoutbox[0].subject == "Mã đặt lại mật khẩu Cửa Chuẩn"


def test_mail_is_retried_after_an_smtp_failure(request_reset):
    with mock.patch("core.mail.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_reset()

    assert send_mail.call_count == 2
