def test_export_holds_the_same_records_as_a_full_pull(client, stored, foreign):
    stored.create_all()
    foreign.create_all()
    page = client.pull()

    export = client.get("/workshop/export").json()

    kinds = page.keys() - {"revision", "nextCursor", "tombstones"}
    assert {kind: export[kind] for kind in kinds} == {kind: page[kind] for kind in kinds}


def test_export_names_its_format_and_version(client):
    export = client.get("/workshop/export").json()

    assert (export["format"], export["formatVersion"]) == ("cuachuan-workshop", 1)


def test_export_holds_the_members_and_images(client, member_client, stored, foreign):
    foreign.create_all()
    image = client.get(stored.upload_uri).json()

    export = client.get("/workshop/export").json()

    emails = {member["email"] for member in export["members"]}
    assert (emails, export["uploads"]) == ({"owner@example.com", "member@example.com"}, [image])


def test_members_export_does_not_hold_the_invite_code(member_client, workshop):
    assert workshop.invite_code not in member_client.get("/workshop/export").text
