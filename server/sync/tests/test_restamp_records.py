from django.core.management import call_command


def test_device_ahead_of_a_restored_database_pulls_every_record(client, stored):
    stored.create_all()

    call_command("restamp_records")

    page = client.pull(sinceRevision=5000)
    assert page["workshop"]["id"] == stored.settings["id"]
    assert [door["id"] for door in page["doors"]] == [stored.door["id"]]
