"""Each id inside a body is replaced in turn by the same id of another workshop."""

import pytest

from tests import factories
from tests.device import get_error
from tests.json_paths import get_at, replace_at
from tests.scenario import read_all_rows

RESULT_REFERENCES = [
    "projectId",
    "parts.0.profileId",
    "panes.0.glassTypeId",
    "accessories.0.accessoryId",
    "snapshot.profiles.0.id",
    "snapshot.glassTypes.0.id",
    "snapshot.accessorySetItems.0.accessoryId",
]
DOOR_REFERENCES = ["modelId", "glassTypeId", "accessorySetId", *RESULT_REFERENCES]
MODEL_REFERENCES = [
    "systemId",
    "imageUri",
    "defaultAccessorySetId",
    *(f"rules.{index}.refId" for index in range(3)),
]
PLAN_REFERENCES = [
    "projectId",
    "profileId",
    "continuesPlanId",
    "bars.0.pieces.0.doorId",
    "oversizePieces.0.doorId",
]
QUOTE_REFERENCES = ["projectId", "content.workshop.logoUri"]


def build_full_record(name, records):
    """Return the record called `name` with every optional reference set."""
    glass_type_id, accessory_id = records.glass_type["id"], records.accessory["id"]
    if name == "settings":
        return {**records.settings, "logoUri": records.upload_uri}
    if name == "model":
        rules = [
            factories.build_rule(getattr(records, record_name), kind=kind, id=kind)
            for kind, record_name in [
                ("profile", "profile"),
                ("glass", "glass_type"),
                ("accessory", "accessory"),
            ]
        ]
        return records.model | {
            "imageUri": records.upload_uri,
            "defaultAccessorySetId": records.accessory_set["id"],
            "rules": rules,
        }
    if name == "door":
        pane = {"partName": "Kính", "widthMm": 900, "heightMm": 900, "count": 1}
        return records.door | {
            "glassTypeId": glass_type_id,
            "accessorySetId": records.accessory_set["id"],
            "panes": [{**pane, "glassTypeId": glass_type_id}],
            "accessories": [{**records.accessory, "accessoryId": accessory_id, "quantity": 1}],
            "snapshot": factories.build_snapshot(
                profiles=[records.profile],
                glassTypes=[records.glass_type],
                accessorySetItems=records.accessory_set["items"],
            ),
        }
    if name == "cut_plan":
        piece = records.cut_plan["bars"][0]["pieces"][0]
        return records.cut_plan | {
            "continuesPlanId": records.cut_plan["id"],
            "oversizePieces": [{**piece, "pieceCount": 1}],
        }
    return getattr(records, name)


@pytest.mark.parametrize(
    ("method", "path", "name", "references"),
    [
        ("put", "/workshop/settings", "settings", ["logoUri"]),
        ("put", "/catalog/profiles", "profile", ["systemId"]),
        ("put", "/catalog/accessory-sets", "accessory_set", ["items.0.accessoryId"]),
        ("put", "/models", "model", MODEL_REFERENCES),
        ("put", "{project}/doors", "door", DOOR_REFERENCES),
        ("put", "{project}/door-results", "door", RESULT_REFERENCES),
        ("post", "{project}/cutplan", "cut_plan", PLAN_REFERENCES),
        ("put", "{project}/cut-marks", "cut_mark", ["planId"]),
        ("post", "{project}/quote-revisions", "quote_revision", QUOTE_REFERENCES),
    ],
)
def test_foreign_reference_returns_404(client, stored, foreign, method, path, name, references):
    url = path.format(project=stored.project_path)
    record = {**build_full_record(name, stored), "baseRevision": None}
    foreign_record = build_full_record(name, foreign)
    if name == "door":
        client.save(stored.doors_path, record)
    assert client.send(method, url, [record]).status_code == 200
    if method == "post":
        record["id"] = factories.build_id()
    rows = read_all_rows()

    for reference in references:
        keys = [int(key) if key.isdigit() else key for key in reference.split(".")]
        response = client.send(
            method, url, [replace_at(record, keys, get_at(foreign_record, keys))]
        )
        assert get_error(response) == (404, "not_found"), reference
    assert read_all_rows() == rows
