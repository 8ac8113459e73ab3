import base64
import math
import re

import pytest
from django.conf import settings

from config import limits
from projects.models import Door
from tests.device import get_error
from tests.factories import (
    build_id,
    build_image,
    build_model,
    build_piece,
    build_profile,
    build_project,
    build_rule,
)

MEGABYTE = 1024 * 1024
ACCEPTED = (200, None)


def test_app_declares_the_same_limits():
    source = (settings.BASE_DIR.parent / "src/services/limits.ts").read_text(encoding="utf-8")
    app_expressions = dict(re.findall(r"export const (\w+) = (.+);", source))
    server_limits = {name: value for name, value in vars(limits).items() if name.isupper()}

    def evaluate_product(expression):
        return math.prod(float(factor) for factor in expression.split("*"))

    assert {
        name: evaluate_product(app_expressions[name]) for name in server_limits
    } == server_limits


@pytest.mark.parametrize(
    ("line_count", "expected"), [(2000, ACCEPTED), (2001, (422, "door_limit"))]
)
def test_door_lines_per_project(client, stored, line_count, expected):
    values = Door.objects.filter(id=stored.door["id"]).values().get()
    Door.objects.bulk_create(Door(**values | {"id": build_id()}) for _ in range(line_count - 2))

    assert get_error(client.edit(stored.doors_path, stored.build_door())) == expected
    assert Door.objects.count() == 2000


@pytest.mark.parametrize(("count", "expected"), [(400, ACCEPTED), (401, (422, "piece_limit"))])
def test_pieces_per_project(client, stored, count, expected):
    parts = [build_piece(profileId=stored.profile["id"], count=count)]
    door = stored.build_door(qty=500, parts=parts)

    assert get_error(client.edit(stored.doors_path, door)) == expected


@pytest.mark.parametrize(("rule_count", "expected"), [(200, ACCEPTED), (201, (422, "rule_limit"))])
def test_rules_per_model(client, stored, rule_count, expected):
    rules = [build_rule(stored.profile) for _ in range(rule_count)]

    assert get_error(client.edit("/models", build_model(stored.profile, rules=rules))) == expected


@pytest.mark.parametrize(
    ("formula", "expected"),
    [
        ("1" * 500, ACCEPTED),
        ("1" * 501, (422, "formula_too_long")),
        ("(" * 32 + "W" + ")" * 32, ACCEPTED),
        ("(" * 33 + "W" + ")" * 33, (422, "formula_too_deep")),
    ],
    ids=["500 characters", "501 characters", "32 levels", "33 levels"],
)
def test_formula_size(client, stored, formula, expected):
    model = build_model(stored.profile, rules=[build_rule(stored.profile, lengthExpr=formula)])

    assert get_error(client.edit("/models", model)) == expected


@pytest.mark.parametrize(
    ("price", "expected"), [(10**15, ACCEPTED), (10**15 + 1, (422, "amount_limit"))]
)
def test_amount(client, stored, price, expected):
    profile = build_profile(stored.system, price=price)

    assert get_error(client.edit("/catalog/profiles", profile)) == expected


def test_subtotal_past_the_amount_limit_is_refused(client, stored):
    doors = [stored.build_door(price=10**15, qty=999) for _ in range(10)]

    assert get_error(client.edit(stored.doors_path, *doors)) == (422, "amount_limit")


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [
        (5 * MEGABYTE, ACCEPTED),
        (5 * MEGABYTE + 1, (413, "request_too_large")),
        (8 * MEGABYTE, (413, "request_too_large")),
    ],
)
def test_request_size(client, byte_count, expected):
    body = '{"records": []}'.ljust(byte_count)

    assert get_error(client.put("/projects", body, content_type="application/json")) == expected


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(5 * MEGABYTE, (201, None)), (5 * MEGABYTE + 1, (413, "image_too_large"))],
)
def test_image_size(client, byte_count, expected):
    content = base64.b64decode(build_image()["base64"]).ljust(byte_count, b"\0")

    response = client.post("/uploads", {"base64": base64.b64encode(content).decode()})

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("field", "value"), [("widthMm", 199), ("heightMm", 6001), ("qty", 0), ("qty", 1000)]
)
def test_door_value_outside_its_range_is_named(client, stored, field, value):
    response = client.edit(stored.doors_path, stored.build_door(**{field: value}))

    assert list(response.json()["fields"]) == [f"records.0.{field}"]


def test_margin_outside_its_range_is_named(client):
    response = client.edit("/projects", build_project(marginPct=1000.01))

    assert response.json()["fields"] == {"records.0.marginPct": ["max_value"]}
