import pytest

from tests.device import Device, get_error
from tests.scenario import create_user
from workshops.models import Workshop


@pytest.fixture
def newcomer(db):
    return Device(create_user("newcomer@example.com"))


def join_workshop(client, invite_code):
    return client.post("/workshops/join", {"inviteCode": invite_code})


def get_member_id(client):
    return str(client.user.membership.id)


def get_roles(client):
    members = client.get("/workshop/team").json()["members"]
    return {member["email"]: member["role"] for member in members}


def test_creator_owns_an_empty_workshop(newcomer):
    account = newcomer.post("/workshops", {"name": "Xưởng B", "kerfMm": 10}).json()

    page = newcomer.pull()

    assert account["membership"] == {"workshopId": page["workshop"]["id"], "role": "owner"}
    assert (page["workshop"]["kerfMm"], page["systems"], page["projects"]) == (10, [], [])


def test_user_cannot_create_a_second_workshop(client):
    response = client.post("/workshops", {"name": "Xưởng B", "kerfMm": 5})

    assert (get_error(response), Workshop.objects.count()) == ((409, "already_member"), 1)


def test_user_cannot_join_a_second_workshop(foreign_client, workshop):
    assert get_error(join_workshop(foreign_client, workshop.invite_code)) == (409, "already_member")


def test_invite_code_in_lower_case_with_a_space_joins(newcomer, workshop):
    typed_code = f"{workshop.invite_code[:4]} {workshop.invite_code[4:]}".lower()

    account = join_workshop(newcomer, typed_code).json()

    assert account["membership"] == {"workshopId": str(workshop.id), "role": "member"}


def test_rotated_invite_code_is_refused(client, newcomer, workshop):
    client.post("/workshop/invite-code")

    assert get_error(join_workshop(newcomer, workshop.invite_code)) == (422, "invalid_invite_code")


def test_only_the_owner_sees_the_invite_code(client, member_client, workshop):
    assert client.get("/workshop/team").json()["inviteCode"] == workshop.invite_code
    assert member_client.get("/workshop/team").json()["inviteCode"] is None


def test_removed_member_is_refused_at_once(client, member_client):
    client.delete(f"/workshop/members/{get_member_id(member_client)}")

    assert get_error(member_client.get("/sync")) == (403, "no_workshop")


def test_removed_member_cannot_rejoin_with_the_old_code(client, member_client, workshop):
    client.delete(f"/workshop/members/{get_member_id(member_client)}")

    assert join_workshop(member_client, workshop.invite_code).status_code == 422


def test_member_can_leave(client, member_client):
    member_client.post("/workshop/leave")

    assert get_roles(client) == {"owner@example.com": "owner"}


def test_owner_cannot_leave(client):
    assert get_error(client.post("/workshop/leave")) == (409, "owner_cannot_leave")


def test_owner_cannot_remove_their_own_membership(client):
    response = client.delete(f"/workshop/members/{get_member_id(client)}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_transfer_swaps_the_roles(client, member_client):
    client.post("/workshop/ownership", {"memberId": get_member_id(member_client)})

    assert get_roles(client) == {"owner@example.com": "member", "member@example.com": "owner"}


def test_member_cannot_manage_the_team(client, member_client):
    responses = [
        member_client.post("/workshop/invite-code"),
        member_client.post("/workshop/invitations", {"email": "a@b.vn", "language": "vi"}),
        member_client.post("/workshop/ownership", {"memberId": get_member_id(member_client)}),
        member_client.delete(f"/workshop/members/{get_member_id(client)}"),
    ]

    assert {get_error(response) for response in responses} == {(403, "owner_required")}


@pytest.fixture
def send_invitation(client, mailoutbox, django_capture_on_commit_callbacks):
    def post_invitation():
        with django_capture_on_commit_callbacks(execute=True):
            client.post("/workshop/invitations", {"email": "an@example.com", "language": "en"})
        return mailoutbox[0]

    return post_invitation


def test_invitation_mails_the_invite_code(send_invitation, workshop):
    message = send_invitation()

    assert message.to == ["an@example.com"]
    assert workshop.invite_code in message.body


def test_workshop_name_stays_text_in_the_invitation(send_invitation, client, stored):
    name = "A & B <nhôm>\nBcc: other@example.com"
    client.save("/workshop/settings", {**stored.settings, "name": name})

    message = send_invitation()

    assert name in message.body
    assert "other@example.com" not in str(message.message().items())
