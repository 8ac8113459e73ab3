import logging
import sys
from unittest import mock

from django.conf import settings
from django.db import OperationalError

from config import celery_app
from core.logging import RedactingFormatter
from tests.device import get_error


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_the_database(anonymous_client):
    with mock.patch("core.views.connection.cursor", side_effect=OperationalError):
        assert get_error(anonymous_client.get("/health")) == (503, "server_error")


def test_replies_forbid_caching(client):
    assert "no-store" in client.get("/sync").headers["Cache-Control"]


def test_request_log_holds_only_the_route_pattern(client, stored, caplog):
    path = stored.doors_path
    caplog.clear()

    client.get(path, {"name": "Đức"})

    [message] = caplog.messages
    assert message.startswith("GET /projects/<uuid:project_id>/doors 200 ")


def test_logged_exception_omits_its_message():
    client_name = "Anh Đức"
    try:
        raise ValueError(client_name)
    except ValueError:
        record = logging.makeLogRecord({"msg": "Failed", "exc_info": sys.exc_info()})

    text = RedactingFormatter().format(record)

    assert "ValueError" in text
    assert client_name not in text


def test_every_scheduled_task_exists():
    celery_app.autodiscover_tasks(force=True)

    assert settings.CELERY_BEAT_SCHEDULE.keys() <= celery_app.tasks.keys()
