"""Turns the entries of a model's sections into its part rules."""

from collections import defaultdict

from library.definitions import AccessoryUse, Language, Library, Pane, Part, Section, System
from library.records import Record, derive_id

EMPTY_RULE: Record = {
    "refId": None,
    "lengthExpr": "",
    "widthExpr": "",
    "heightExpr": "",
    "startAngle": 90,
    "endAngle": 90,
}
WELD_SUFFIX_BY_MITRE_COUNT = {0: "", 1: " + weldAllowance / 2", 2: " + weldAllowance"}


def build_rules(
    *, library: Library, system: System, section: Section, language: Language
) -> list[Record]:
    profile_rules = [
        rule
        for part in section.parts
        for rule in build_profile_rules(library, system, part, language)
    ]
    glass_rules = [build_glass_rule(pane, language) for pane in section.panes]
    accessory_rules = build_accessory_rules(library, section.accessories, language)
    return [EMPTY_RULE | rule for rule in profile_rules + glass_rules + accessory_rules]


def build_profile_rules(
    library: Library, system: System, part: Part, language: Language
) -> list[Record]:
    profiles = system.get_profiles_by_role()
    role = library.roles[part.role]
    if part.role not in profiles:
        if role.is_optional:
            return []
        raise ValueError(f"System {system.key!r} maps no profile to the role {part.role!r}.")

    counts_by_role = {part.role: part.count}
    if part.inward_role is not None and part.inward_role in profiles:
        counts_by_role = {
            part.role: f"if(opensInward; 0; {part.count})",
            part.inward_role: f"if(opensInward; {part.count}; 0)",
        }

    angles = profiles[part.role].angles or part.angles
    is_welded = system.material == "upvc" and role.is_welded
    weld_suffix = WELD_SUFFIX_BY_MITRE_COUNT[angles.count(45)] if is_welded else ""
    return [
        {
            "kind": "profile",
            "refId": derive_id(system.key, "profile", profiles[role_key].role),
            "partName": part.name[language],
            "lengthExpr": part.length + weld_suffix,
            "countExpr": count,
            "startAngle": angles[0],
            "endAngle": angles[1],
        }
        for role_key, count in counts_by_role.items()
    ]


def build_glass_rule(pane: Pane, language: Language) -> Record:
    return {
        "kind": "glass",
        "partName": pane.name[language],
        "widthExpr": pane.width,
        "heightExpr": pane.height,
        "countExpr": pane.count,
    }


def build_accessory_rules(
    library: Library, uses: list[AccessoryUse], language: Language
) -> list[Record]:
    """Return one rule per accessory, with the sum of its counts."""
    counts_by_accessory = defaultdict(list)
    for use in uses:
        counts_by_accessory[use.accessory].append(use.count)
    return [
        {
            "kind": "accessory",
            "refId": derive_id("accessory", key),
            "partName": library.accessories[key].name[language],
            "countExpr": " + ".join(counts),
        }
        for key, counts in counts_by_accessory.items()
    ]
