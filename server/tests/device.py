"""A phone as the server sees it."""

from datetime import timedelta

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.sessions import start_session
from tests.factories import build_id


class Device(APIClient):
    def __init__(self, user):
        super().__init__()
        self.user = user
        self.device_id = build_id()
        self.clock_offset = timedelta(0)
        self.auth_session = start_session(user)
        self.use_token(self.auth_session.token)

    def use_token(self, token):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def send(self, method, path, records=None, *, mutation_id=None, queued_hours=0):
        """Send a mutation that the user made `queued_hours` ago, and return the response."""
        sent_at = timezone.now() + self.clock_offset
        headers = {
            "X-Mutation-Id": mutation_id or build_id(),
            "X-Device-Id": self.device_id,
            "X-Edited-At": (sent_at - timedelta(hours=queued_hours)).isoformat(),
            "X-Sent-At": sent_at.isoformat(),
        }
        body = None if records is None else {"records": records}
        return getattr(self, method)(path, body, headers=headers)

    def edit(self, path, *records, **options):
        """Send records, each based on its own `revision` if it came from the server."""
        edits = [{**record, "baseRevision": record.get("revision")} for record in records]
        return self.send("put", path, edits, **options)

    def save(self, path, record, **options):
        """Send one record that must be accepted, and return its stored version."""
        response = self.edit(path, record, **options)
        assert response.status_code == 200, response.json()
        return response.json()["records"][0]

    def list_records(self, path):
        return self.get(path).json()["records"]

    def pull(self, **query):
        response = self.get("/sync", query)
        assert response.status_code == 200, response.json()
        return response.json()

    def pull_pages(self, **query):
        pages = [self.pull(**query)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(self.pull(**query, cursor=cursor))
        return pages


def get_error(response):
    return response.status_code, response.json().get("code")
