import pytest
from hypothesis import HealthCheck, settings
from rest_framework.test import APIClient

from tests.scenario import StoredRecords, create_member_device, create_owner_device

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=25,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture
def client(db):
    """The owner's phone."""
    return create_owner_device("owner@example.com")


@pytest.fixture
def workshop(client):
    return client.user.membership.workshop


@pytest.fixture
def member_client(workshop):
    """A colleague's phone in the same workshop."""
    return create_member_device("member@example.com", workshop)


@pytest.fixture
def foreign_client(db):
    """The phone of another workshop's owner."""
    return create_owner_device("foreign@example.com")


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def stored(client):
    return StoredRecords(client)


@pytest.fixture
def foreign(foreign_client):
    return StoredRecords(foreign_client)


@pytest.fixture(autouse=True)
def reset_file_storage(settings):
    """Assigning the setting makes Django create a new, empty in-memory storage."""
    settings.STORAGES = {**settings.STORAGES}
