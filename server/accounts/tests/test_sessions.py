import unicodedata
from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import Session, User
from accounts.tasks import purge_expired_credentials
from tests.device import Device, get_error
from tests.scenario import PASSWORD


def sign_in(client, email="owner@example.com", password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def refresh_token(client):
    return client.post("/auth/refresh", {"refreshToken": client.auth_session.refresh_token})


def change_password(client, current_password):
    body = {"currentPassword": current_password, "newPassword": "new password"}
    return client.post("/auth/password", body)


def test_sign_up_returns_a_session_without_a_workshop(anonymous_client):
    body = {"email": "an@example.com", "password": PASSWORD}
    token = anonymous_client.post("/auth/signup", body).json()["token"]

    account = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["membership"]) == ("an@example.com", None)


def test_sign_up_refuses_a_registered_email_in_another_case(client):
    response = client.post("/auth/signup", {"email": "Owner@Example.com", "password": PASSWORD})

    assert get_error(response) == (409, "email_taken")


def test_sign_up_refuses_a_short_password(anonymous_client):
    response = anonymous_client.post("/auth/signup", {"email": "a@b.vn", "password": "1234567"})

    assert response.json()["fields"] == {"password": ["min_length"]}
    assert not User.objects.exists()


def test_sign_in_ignores_the_case_and_padding_of_the_email(client):
    assert sign_in(client, " Owner@Example.com ").json()["account"]["id"] == str(client.user.id)


def test_sign_in_accepts_the_password_typed_as_nfd(client):
    assert sign_in(client, password=unicodedata.normalize("NFD", PASSWORD)).status_code == 200


def test_sign_in_gives_one_reply_for_a_wrong_password_and_an_unknown_email(client):
    wrong_password_response = sign_in(client, password="wrong")
    unknown_email_response = sign_in(client, email="unknown@example.com")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.content == wrong_password_response.content


def test_expired_access_token_is_refused(client):
    token = AccessToken(client.auth_session.token)
    token.set_exp(lifetime=timedelta(seconds=-1))
    client.use_token(str(token))

    assert get_error(client.get("/account")) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(client):
    client.use_token(client.auth_session.refresh_token)

    assert get_error(client.get("/account")) == (401, "invalid_token")


def test_refresh_token_lasts_90_days(client):
    token = RefreshToken(client.auth_session.refresh_token)

    assert token["exp"] - token["iat"] == 90 * 24 * 3600


def test_refresh_can_be_repeated_after_a_lost_reply(client):
    refresh_token(client)

    client.use_token(refresh_token(client).json()["token"])

    assert client.get("/account").status_code == 200


def test_sign_out_revokes_both_tokens(client):
    client.post("/auth/logout", {"refreshToken": client.auth_session.refresh_token})

    assert (client.get("/account").status_code, refresh_token(client).status_code) == (401, 401)


def test_sign_out_leaves_other_phones_signed_in(client):
    other_phone = Device(client.user)

    client.post("/auth/logout", {"refreshToken": client.auth_session.refresh_token})

    assert other_phone.get("/account").status_code == 200


def test_password_change_replaces_the_password(client):
    change_password(client, PASSWORD)

    assert sign_in(client).status_code == 401
    assert sign_in(client, password="new password").status_code == 200


def test_password_change_signs_out_every_other_phone(client):
    other_phone = Device(client.user)

    client.use_token(change_password(client, PASSWORD).json()["token"])

    assert (client.get("/account").status_code, refresh_token(other_phone).status_code) == (
        200,
        401,
    )


def test_password_change_needs_the_current_password(client):
    assert get_error(change_password(client, "wrong")) == (422, "wrong_password")


def test_purge_removes_only_expired_sessions(client, member_client):
    client.user.sessions.update(expires_at=timezone.now())

    purge_expired_credentials()

    assert Session.objects.get().user == member_client.user
