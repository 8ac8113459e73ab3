"""Expands a library system into a system file: catalog records without prices."""

import re
from dataclasses import dataclass

from library.definitions import Constant, Language, Library, Section, System, SystemProfile, Text
from library.records import Record, derive_id
from library.rules import build_rules
from library.supplies import build_supplies
from library.variants import (
    Variant,
    build_layout,
    build_parameters,
    build_size_range,
    format_model_name,
    list_variants,
)

FILE_FORMAT = "cuachuan-system"
FILE_VERSION = 1
DEFAULT_STOCK_LENGTH_MM = 6000
DEDUCTION_LABEL: Text = {"vi": "Trừ: {name}", "en": "Deduction: {name}"}


@dataclass(frozen=True, kw_only=True)
class ExpandedSystem:
    file: Record
    model_ids_by_key: dict[str, str]


def expand_system(*, library: Library, system: System, language: Language) -> ExpandedSystem:
    variants = [
        variant
        for family_key, options in system.families.items()
        for variant in list_variants(library.families[family_key], options)
    ]
    models_by_key: dict[str, Record] = {
        variant.key: build_model(library, system, variant, language) | {"sortIndex": index}
        for index, variant in enumerate(variants)
    }
    models = list(models_by_key.values())
    return ExpandedSystem(
        file={
            "format": FILE_FORMAT,
            "version": FILE_VERSION,
            "system": build_system(library, system, models, language),
            "profiles": [
                build_profile(library, system, profile, language) for profile in system.profiles
            ],
            **build_supplies(library=library, models=models, language=language),
            "models": models,
        },
        model_ids_by_key={key: model["id"] for key, model in models_by_key.items()},
    )


def build_system(
    library: Library, system: System, models: list[Record], language: Language
) -> Record:
    used_names = find_used_constant_names(library, models)
    if unused_names := system.constants.keys() - used_names:
        raise ValueError(f"System {system.key!r} sets unused constants: {sorted(unused_names)}.")
    return {
        "id": derive_id(system.key),
        "name": system.name[language],
        "material": system.material,
        "active": True,
        "constants": [
            build_constant(name, constant, system.constants.get(name), language)
            for name, constant in library.constants.items()
            if name in used_names
        ],
        "colors": [
            {"name": name[language], "surchargePct": 0, "active": True}
            for name in library.colors[system.material]
        ],
        "source": system.source[language],
    }


def find_used_constant_names(library: Library, models: list[Record]) -> set[str]:
    expressions = [variable["expr"] for model in models for variable in model["variables"]] + [
        rule[field]
        for model in models
        for rule in model["rules"]
        for field in ("lengthExpr", "widthExpr", "heightExpr", "countExpr")
    ]
    return library.constants.keys() & re.findall(r"\w+", " ".join(expressions))


def build_constant(
    name: str, constant: Constant, value: float | None, language: Language
) -> Record:
    label = (constant.label or DEDUCTION_LABEL)[language]
    return {
        "name": name,
        "label": label.format(name=constant.name[language]),
        "value": value,
        "calibration": {
            "measurementLabel": constant.name[language],
            "measurementExpr": constant.measurement,
            "valueExpr": constant.value,
            "minValue": constant.min_value,
            "maxValue": constant.max_value,
        },
    }


def build_profile(
    library: Library, system: System, profile: SystemProfile, language: Language
) -> Record:
    role = library.roles[profile.role]
    is_sold_by_weight = system.material == "aluminum" or profile.kg_per_m is not None
    return {
        "id": derive_id(system.key, "profile", profile.role),
        "systemId": derive_id(system.key),
        "code": profile.code,
        "name": role.name[language],
        "material": "steel" if role.is_steel else system.material,
        "stockLengthMm": DEFAULT_STOCK_LENGTH_MM,
        "kgPerM": profile.kg_per_m,
        "priceMode": "perKg" if is_sold_by_weight else "perBar",
        "price": None,
        "active": True,
    }


def build_model(library: Library, system: System, variant: Variant, language: Language) -> Record:
    section = select_entries(library, system, variant)
    rules = build_rules(library=library, system=system, section=section, language=language)
    set_key = variant.panels.accessory_set
    return {
        "id": derive_id(system.key, "model", variant.key),
        "systemId": derive_id(system.key),
        "name": format_model_name(variant, language),
        "type": variant.family.type,
        "panels": variant.panels.count,
        **build_size_range(variant),
        "imageUri": None,
        "active": True,
        "parameters": build_parameters(variant, language),
        "variables": [
            {"name": variable.name, "label": variable.label[language], "expr": variable.expr}
            for variable in section.variables
        ],
        "layout": build_layout(variant),
        "defaultAccessorySetId": derive_id("accessorySet", set_key) if set_key else None,
        "rules": [
            {"id": derive_id(system.key, "rule", variant.key, str(index))} | rule
            for index, rule in enumerate(rules)
        ],
    }


def select_entries(library: Library, system: System, variant: Variant) -> Section:
    """Merge the variant's sections, keeping the entries whose conditions hold."""
    features = variant.features | {system.material, *system.get_profiles_by_role()}
    sections = [library.sections[key] for key in variant.section_keys]
    return Section(
        variables=[v for section in sections for v in section.variables if v.applies_to(features)],
        parts=[p for section in sections for p in section.parts if p.applies_to(features)],
        panes=[p for section in sections for p in section.panes if p.applies_to(features)],
        accessories=[
            use for section in sections for use in section.accessories if use.applies_to(features)
        ],
    )
