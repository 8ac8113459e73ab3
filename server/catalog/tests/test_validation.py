import pytest

from tests.device import get_error
from tests.factories import build_model, build_profile, build_rule, build_system


def build_constant(name, value):
    return {"name": name, "label": "", "value": value, "calibration": None}


def test_weight_keeps_three_decimals(client, stored):
    client.save("/catalog/profiles", build_profile(stored.system, kgPerM=1.257))

    assert client.list_records("/catalog/profiles")[0]["kgPerM"] == 1.257


def test_missing_price_and_weight_stay_null(client, stored):
    client.save("/catalog/profiles", build_profile(stored.system, kgPerM=None, price=None))

    [profile] = client.list_records("/catalog/profiles")
    assert (profile["kgPerM"], profile["price"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("price", -1, "min_value"),
        ("price", 85.5, "invalid"),
        ("kgPerM", 1.2571, "max_decimal_places"),
        ("stockLengthMm", 12_001, "max_value"),
        ("priceMode", "perMetre", "invalid_choice"),
        ("name", "x" * 201, "max_length"),
    ],
)
def test_invalid_profile_value_is_named(client, stored, field, value, code):
    response = client.edit("/catalog/profiles", build_profile(stored.system, **{field: value}))

    assert response.json()["fields"] == {f"records.0.{field}": [code]}


def test_constant_may_be_negative(client):
    system = client.save("/catalog/systems", build_system(constants=[build_constant("gap", -44)]))

    assert system["constants"][0]["value"] == -44


def test_constants_that_differ_only_in_case_are_refused(client):
    system = build_system(constants=[build_constant("gap", 1), build_constant("GAP", 2)])

    response = client.edit("/catalog/systems", system)

    assert response.json()["fields"] == {"records.0.constants": ["duplicate"]}


def test_model_with_an_inverted_range_is_refused(client, stored):
    response = client.edit("/models", build_model(stored.profile, minW=900, maxW=800))

    assert response.json()["fields"] == {"records.0.maxW": ["min_value"]}


def test_profile_rule_without_a_profile_is_refused(client, stored):
    model = build_model(stored.profile, rules=[build_rule(stored.profile, refId=None)])

    response = client.edit("/models", model)

    assert response.json()["fields"] == {"records.0.rules.0.refId": ["required"]}


def test_rule_that_refers_to_a_record_of_another_kind_is_refused(client, stored):
    model = build_model(stored.profile, rules=[build_rule(stored.glass_type)])

    assert get_error(client.edit("/models", model)) == (404, "not_found")


def test_formula_keeps_its_spaces_so_that_doors_keep_their_digest(client, stored):
    model = build_model(stored.profile, rules=[build_rule(stored.profile, lengthExpr="W - 60 ")])

    assert client.save("/models", model)["rules"][0]["lengthExpr"] == "W - 60 "
