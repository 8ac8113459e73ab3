import json
from dataclasses import replace
from io import StringIO

import pytest
from django.core.management import call_command

from library.expansion import expand_system
from library.loading import load_library
from library.serializers import SystemFileSerializer

LIBRARY = load_library()


def expand(key, language="vi", **overrides):
    system = replace(LIBRARY.systems[key], **overrides)
    return expand_system(library=LIBRARY, system=system, language=language)


def get_model(expanded, model_key):
    model_id = expanded.model_ids_by_key[model_key]
    return next(model for model in expanded.file["models"] if model["id"] == model_id)


@pytest.mark.parametrize("language", ["vi", "en"])
@pytest.mark.parametrize("key", LIBRARY.systems)
def test_system_passes_the_validation_of_shared_files(key, language):
    assert SystemFileSerializer(data=expand(key, language).file).is_valid()


@pytest.mark.parametrize("key", LIBRARY.systems)
def test_system_holds_no_price(key):
    file = expand(key).file

    prices = {profile["price"] for profile in file["profiles"]}
    prices |= {glass_type["pricePerM2"] for glass_type in file["glassTypes"]}
    prices |= {accessory["unitPrice"] for accessory in file["accessories"]}
    assert prices == {None}


@pytest.mark.parametrize("key", LIBRARY.systems)
def test_every_profile_is_used_by_a_model(key):
    file = expand(key).file

    used_ids = {rule["refId"] for model in file["models"] for rule in model["rules"]}
    assert {profile["id"] for profile in file["profiles"]} <= used_ids


def test_conditions_name_only_known_features():
    variant_features = {"midrail", "transom", "dividedTransom", "aluminum", "upvc"}
    known_features = {*variant_features, *LIBRARY.roles, *(f"panels{n}" for n in range(1, 5))}

    for section in LIBRARY.sections.values():
        for entry in [*section.variables, *section.parts, *section.panes, *section.accessories]:
            assert {*entry.when, *entry.unless} <= known_features


@pytest.mark.parametrize("key", ["other-aluminum", "upvc-swing", "upvc-sliding"])
def test_blank_template_has_no_deduction_code_or_weight(key):
    file = expand(key).file

    assert {constant["value"] for constant in file["system"]["constants"]} == {None}
    assert {(profile["code"], profile["kgPerM"]) for profile in file["profiles"]} == {("", None)}


@pytest.mark.parametrize(
    ("language", "expected_name"),
    [
        ("vi", "Cửa đi 4 cánh, đố ngang, ô fix chia 3"),
        ("en", "Swing door, 4 leaves, mid-rail, divided transom"),
    ],
)
def test_model_is_named_in_the_chosen_language(language, expected_name):
    model = get_model(expand("xingfa-55", language), "swing-door-4-midrail-divided-transom")

    assert model["name"] == expected_name


def test_welded_jamb_takes_the_allowance_of_its_one_mitred_end():
    jamb, head = get_model(expand("upvc-swing"), "swing-door-1")["rules"][:2]

    assert jamb["lengthExpr"] == "frameHeightMm + weldAllowance / 2"
    assert head["lengthExpr"] == "W + weldAllowance"


def test_upvc_without_weights_is_priced_per_bar():
    profiles = expand("sunny-plast-sliding").file["profiles"]

    assert {profile["priceMode"] for profile in profiles} == {"perBar"}
    assert [item["code"] for item in profiles if item["material"] == "steel"] == [
        "AO44X12",
        "AU26X26",
    ]


def test_misspelled_constant_is_refused():
    with pytest.raises(ValueError, match="doorGlasWidthDeduction"):
        expand("pmi-45", constants={"doorGlasWidthDeduction": 150})


def test_missing_required_role_is_refused():
    with pytest.raises(ValueError, match="doorFrame"):
        expand("pmi-45", profiles=LIBRARY.systems["pmi-45"].profiles[1:])


def test_command_prints_every_system_without_a_database():
    output = StringIO()

    call_command("expand_library", stdout=output)

    assert len(json.loads(output.getvalue())) == 12
