import json
import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.device import get_error
from tests.factories import build_project, build_system
from tests.json_paths import list_paths, replace_at

JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text()
    | st.sampled_from(["nan", "1e999", "\0", "\ud800", "0001-01-01T00:00+23:00", 10**400, 2**31]),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)


def send_text(client, method, path, text):
    return client.generic(method, path, text, content_type="application/json")


def test_text_is_stored_as_nfc(client):
    project = build_project(name=unicodedata.normalize("NFD", "Cửa đi anh Đức"))

    assert client.save("/projects", project)["name"] == "C\u1eeda \u0111i anh \u0110\u1ee9c"


def test_embedded_text_is_stored_as_nfc(client):
    color = {"name": "Na\u0302u", "surchargePct": 0, "active": True}

    system = client.save("/catalog/systems", build_system(colors=[color]))

    assert system["colors"][0]["name"] == "N\u00e2u"


@pytest.mark.parametrize(
    "text", ["{", "[" * 100_000, '{"records": NaN}'], ids=lambda text: text[:3]
)
def test_malformed_json_is_refused(client, text):
    assert get_error(send_text(client, "PUT", "/projects", text)) == (400, "parse_error")


@pytest.mark.parametrize("text", ["null", "[]", "1", '{"records": [null]}'])
def test_body_of_another_type_is_refused(client, text):
    assert get_error(send_text(client, "PUT", "/projects", text)) == (422, "validation_error")


def test_unknown_route_gets_the_error_body(client):
    assert client.get("/unknown").json().keys() == {"code", "message", "fields"}


@settings(max_examples=150)
@given(data=st.data())
def test_any_value_in_any_field_is_stored_or_refused_without_a_crash(client, stored, data):
    stored.create_all()
    method, path, record = data.draw(
        st.sampled_from(
            [
                ("PUT", "/workshop/settings", stored.settings),
                ("PUT", "/catalog/profiles", stored.profile),
                ("PUT", "/models", stored.model),
                ("PUT", "/projects", stored.project),
                ("PUT", stored.doors_path, stored.door),
                ("POST", f"{stored.project_path}/cutplan", stored.cut_plan),
                ("POST", f"{stored.project_path}/quote-revisions", stored.quote_revision),
            ]
        )
    )
    body = {"records": [{**record, "baseRevision": None}]}
    field_path = data.draw(st.sampled_from(list(list_paths(body))))
    text = json.dumps(replace_at(body, field_path, data.draw(JSON_VALUES)))

    assert send_text(client, method, path, text).status_code in {200, 404, 422}


@pytest.mark.parametrize("margin_pct", [1e30, 10**400], ids=["float", "integer"])
def test_huge_percentage_is_refused(client, margin_pct):
    response = client.edit("/projects", build_project(marginPct=margin_pct))

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(
    "fields", [{"hingeSide": "\ud800"}, {"parameters": {"\ud800": "x"}}], ids=["value", "key"]
)
def test_error_that_quotes_a_lone_surrogate_is_sent(client, stored, fields):
    text = json.dumps({"records": [stored.build_door(baseRevision=None, **fields)]})

    assert get_error(send_text(client, "PUT", stored.doors_path, text)) == (422, "validation_error")
