import pytest
from django.utils import timezone

from core.models import RateLimitCounter
from core.tasks import purge_rate_limit_counters
from tests.device import get_error
from tests.scenario import PASSWORD

WRONG_CREDENTIALS = {"email": "owner@example.com", "password": "wrong"}


def count_accepted_requests(send_request):
    return next(index for index in range(200) if send_request(index).status_code == 429)


def exhaust_sign_ins(client):
    count_accepted_requests(lambda _: client.post("/auth/login", WRONG_CREDENTIALS))


@pytest.mark.parametrize(
    ("path", "body", "expected_count"),
    [
        ("/auth/login", WRONG_CREDENTIALS, 10),
        ("/auth/login", {"email": "unknown@example.com", "password": "wrong"}, 10),
        ("/auth/password", {"currentPassword": "wrong", "newPassword": PASSWORD}, 10),
        ("/auth/signup", {"email": "owner@example.com", "password": PASSWORD}, 20),
        ("/auth/reset", {"email": "owner@example.com", "language": "vi"}, 5),
        ("/workshop/invitations", {"email": "an@example.com", "language": "vi"}, 20),
        ("/workshops/join", {"inviteCode": "AAAAAAAA"}, 10),
    ],
)
def test_route_is_limited(client, path, body, expected_count):
    assert count_accepted_requests(lambda _: client.post(path, body)) == expected_count


def test_one_address_is_limited_across_emails_and_forwarding_headers(anonymous_client):
    def sign_in(index):
        body = {"email": f"user{index}@example.com", "password": "wrong"}
        return anonymous_client.post("/auth/login", body, headers={"X-Forwarded-For": str(index)})

    assert count_accepted_requests(sign_in) == 100


def test_limited_reply_says_when_to_retry(client):
    exhaust_sign_ins(client)

    response = client.post("/auth/login", WRONG_CREDENTIALS)

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_limit_ends_with_its_window(client):
    exhaust_sign_ins(client)
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert client.post("/auth/login", WRONG_CREDENTIALS).status_code == 401


def test_purge_keeps_a_counter_whose_window_is_open(client):
    exhaust_sign_ins(client)

    purge_rate_limit_counters()

    assert client.post("/auth/login", WRONG_CREDENTIALS).status_code == 429
