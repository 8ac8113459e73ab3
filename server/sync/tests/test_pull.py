from hypothesis import given
from hypothesis import strategies as st

from tests.device import get_error
from tests.factories import build_door, build_id, build_project
from tests.scenario import create_owner_device


def test_pull_returns_each_record_as_its_write_did(client, stored):
    stored.create_all()

    page = client.pull()

    assert page["workshop"] == stored.settings
    assert page["systems"] == [stored.system]
    assert page["profiles"] == [stored.profile]
    assert page["glassTypes"] == [stored.glass_type]
    assert page["accessories"] == [stored.accessory]
    assert page["accessorySets"] == [stored.accessory_set]
    assert page["models"] == [stored.model]
    assert page["doors"] == [stored.door]
    assert page["cutPlans"] == [stored.cut_plan]
    assert page["cutMarks"] == [stored.cut_mark]
    assert page["quoteRevisions"] == [stored.quote_revision]


def test_pull_returns_the_parameters_and_price_override_of_a_door(client, stored):
    price_override = {"mode": "perM2", "amount": 2_600_000, "minAreaM2": 3.6}
    door = stored.build_door(parameters={"H1": 2470}, priceOverride=price_override)
    client.save(stored.doors_path, door)

    [pulled_door] = client.pull()["doors"]

    assert pulled_door["parameters"] == {"H1": 2470}
    assert pulled_door["priceOverride"] == price_override


def test_pull_returns_only_changes_after_the_revision(client, stored):
    revision = stored.system["revision"]
    project = stored.project

    page = client.pull(sinceRevision=revision)

    assert (page["workshop"], page["systems"], page["projects"]) == (None, [], [project])
    assert page["revision"] == revision + 1


def test_revision_larger_than_a_page_delivers_every_row_once(client, stored, settings):
    settings.SYNC_PAGE_SIZE = 3
    doors = [stored.build_door() for _ in range(10)]
    client.edit(stored.doors_path, *doors)

    pulled_ids = [door["id"] for page in client.pull_pages() for door in page["doors"]]

    assert pulled_ids == sorted(door["id"] for door in doors)


def test_index_scope_leaves_out_project_contents(client, stored):
    stored.create_all()

    page = client.pull(scope="index")

    assert len(page["projects"]) == 1
    assert page["doors"] + page["cutPlans"] + page["cutMarks"] + page["quoteRevisions"] == []


def test_project_scope_returns_only_that_projects_contents(client, stored):
    door = stored.door
    other_project = client.save("/projects", build_project())
    client.save(f"/projects/{other_project['id']}/doors", build_door(other_project, stored.model))

    page = client.pull(projectId=stored.project["id"])

    assert (page["doors"], page["projects"], page["models"]) == ([door], [], [])


def test_malformed_cursor_is_refused(client):
    assert get_error(client.get("/sync", {"cursor": "x"})) == (422, "validation_error")


STEPS = st.tuples(st.sampled_from(["edit", "delete", "restore", "pull"]), st.integers(0, 3))


class Replica:
    """The projects of a device that pulls one page at a time."""

    def __init__(self, device):
        self.device = device
        self.projects = {}
        self.query = {"sinceRevision": 0}

    def pull_page(self):
        page = self.device.pull(**self.query)
        self.projects |= {project["id"]: project for project in page["projects"]}
        for tombstone in page["tombstones"]:
            self.projects.pop(tombstone["id"], None)
        if page["nextCursor"]:
            self.query["cursor"] = page["nextCursor"]
        else:
            self.query = {"sinceRevision": page["revision"]}
        return page["nextCursor"] is not None


@given(steps=st.lists(STEPS, max_size=12))
def test_replica_converges_when_writes_fall_between_its_pages(db, settings, steps):
    settings.SYNC_PAGE_SIZE = 2
    device = create_owner_device(f"{build_id()}@example.com")
    projects = [build_project() for _ in range(4)]
    device.edit("/projects", *projects)
    replica = Replica(device)

    for step_index, (action, project_index) in enumerate(steps):
        project = projects[project_index]
        if action == "edit":
            device.edit("/projects", {**project, "marginPct": step_index})
        elif action == "delete":
            device.send("delete", f"/projects/{project['id']}")
        elif action == "restore":
            device.send("post", f"/projects/{project['id']}/restore")
        else:
            replica.pull_page()
    while replica.pull_page():
        pass

    expected_projects = {project["id"]: project for project in device.list_records("/projects")}
    assert replica.projects == expected_projects
