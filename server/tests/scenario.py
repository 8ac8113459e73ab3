"""Stored data for tests to start from."""

from functools import cached_property

from django.apps import apps

from accounts.models import User
from tests import factories
from tests.device import Device
from workshops.services import create_workshop, join_workshop

PASSWORD = "mật khẩu dài"


def create_user(email):
    user = User(email=email)
    user.set_password(PASSWORD)
    user.save()
    return user


def create_owner_device(email):
    user = create_user(email)
    create_workshop(user=user, name="Xưởng A", kerf_mm=5)
    return Device(user)


def create_member_device(email, workshop):
    user = create_user(email)
    join_workshop(user=user, invite_code=workshop.invite_code)
    return Device(user)


def read_all_rows():
    """Return the contents of every table of the project, to show what a request changed."""
    return {
        model.__name__: list(model._default_manager.order_by("pk").values())
        for model in apps.get_models()
        if not model.__module__.startswith("django.")
    }


class StoredRecords:
    """One record of each kind, saved through the API when it is first read."""

    def __init__(self, device):
        self.device = device

    def create_all(self):
        for name, value in vars(StoredRecords).items():
            if isinstance(value, cached_property):
                getattr(self, name)
        return self

    def add_content(self, method, route, record):
        response = self.device.send(method, f"{self.project_path}/{route}", [record])
        assert response.status_code == 200, response.json()
        return response.json()["records"][0]

    def build_door(self, **overrides):
        return factories.build_door(self.project, self.model, **overrides)

    @property
    def project_path(self):
        return f"/projects/{self.project['id']}"

    @property
    def doors_path(self):
        return f"{self.project_path}/doors"

    @cached_property
    def settings(self):
        return self.device.list_records("/workshop/settings")[0]

    @cached_property
    def upload_uri(self):
        return self.device.post("/uploads", factories.build_image()).json()["uri"]

    @cached_property
    def system(self):
        return self.device.save("/catalog/systems", factories.build_system())

    @cached_property
    def profile(self):
        return self.device.save("/catalog/profiles", factories.build_profile(self.system))

    @cached_property
    def glass_type(self):
        return self.device.save("/catalog/glass-types", factories.build_glass_type())

    @cached_property
    def accessory(self):
        return self.device.save("/catalog/accessories", factories.build_accessory())

    @cached_property
    def accessory_set(self):
        accessory_set = factories.build_accessory_set(self.accessory)
        return self.device.save("/catalog/accessory-sets", accessory_set)

    @cached_property
    def model(self):
        return self.device.save("/models", factories.build_model(self.profile))

    @cached_property
    def project(self):
        return self.device.save("/projects", factories.build_project())

    @cached_property
    def door(self):
        return self.device.save(self.doors_path, self.build_door())

    @cached_property
    def cut_plan(self):
        return self.add_content("post", "cutplan", factories.build_cut_plan(self.door))

    @cached_property
    def cut_mark(self):
        return self.add_content("put", "cut-marks", factories.build_cut_mark(self.cut_plan))

    @cached_property
    def quote_revision(self):
        quote_revision = factories.build_quote_revision(self.project, logo_uri=self.upload_uri)
        return self.add_content("post", "quote-revisions", quote_revision)
