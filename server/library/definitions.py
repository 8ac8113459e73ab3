"""The shapes of the files in `data/`. An unknown or missing key raises TypeError on load."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

Language = Literal["vi", "en"]
Text = dict[Language, str]


@dataclass(frozen=True, kw_only=True)
class Role:
    name: Text
    is_optional: bool = False
    is_welded: bool = False
    is_steel: bool = False


@dataclass(frozen=True, kw_only=True)
class Constant:
    """`measurement` is a length of the sample door, and `value` is its inverse."""

    name: Text
    measurement: str
    value: str
    label: Text | None = None
    # A measurement that puts the constant outside these bounds is refused as impossible.
    min_value: int = 1
    max_value: int = 500


@dataclass(frozen=True, kw_only=True)
class Conditional:
    """An entry for models that have every feature in `when` and none in `unless`."""

    when: Sequence[str] = ()
    unless: Sequence[str] = ()

    def applies_to(self, features: frozenset[str]) -> bool:
        return features.issuperset(self.when) and features.isdisjoint(self.unless)


@dataclass(frozen=True, kw_only=True)
class Variable(Conditional):
    name: str
    label: Text
    expr: str


@dataclass(frozen=True, kw_only=True)
class Part(Conditional):
    name: Text
    role: str
    length: str
    count: str
    angles: Sequence[int] = (90, 90)
    # Replaces `role` in a door that opens inward, where the system maps it.
    inward_role: str | None = None


@dataclass(frozen=True, kw_only=True)
class Pane(Conditional):
    name: Text
    width: str
    height: str
    count: str


@dataclass(frozen=True, kw_only=True)
class AccessoryUse(Conditional):
    accessory: str
    count: str


@dataclass(frozen=True, kw_only=True)
class Section:
    """A group of formulas that several families share."""

    variables: list[Variable]
    parts: list[Part]
    panes: list[Pane]
    accessories: list[AccessoryUse]


@dataclass(frozen=True, kw_only=True)
class PanelOption:
    count: int
    width_range_mm: Sequence[int]
    accessory_set: str | None = None


@dataclass(frozen=True, kw_only=True)
class Family:
    model_key: str
    name: Text
    type: str
    opening: str
    sections: list[str]
    height_range_mm: Sequence[int]
    panels: list[PanelOption]


@dataclass(frozen=True, kw_only=True)
class FamilyOptions:
    has_midrail: bool = False
    has_transom: bool = False


@dataclass(frozen=True, kw_only=True)
class SystemProfile:
    role: str
    other_roles: Sequence[str] = ()
    code: str = ""
    kg_per_m: float | None = None
    # Replaces the end angles of every part cut from this profile.
    angles: Sequence[int] | None = None


@dataclass(frozen=True, kw_only=True)
class System:
    key: str
    name: Text
    material: str
    is_template: bool
    sort_index: int
    source: Text
    families: dict[str, FamilyOptions]
    profiles: list[SystemProfile]
    constants: dict[str, float] = field(default_factory=dict)

    def get_profiles_by_role(self) -> dict[str, SystemProfile]:
        return {
            role: profile
            for profile in self.profiles
            for role in (profile.role, *profile.other_roles)
        }


@dataclass(frozen=True, kw_only=True)
class GlassType:
    name: Text
    thickness_mm: float


@dataclass(frozen=True, kw_only=True)
class Accessory:
    name: Text
    unit: Text = field(default_factory=lambda: {"vi": "cái", "en": "piece"})


@dataclass(frozen=True, kw_only=True)
class AccessorySet:
    name: Text
    quantities: dict[str, int]


@dataclass(frozen=True, kw_only=True)
class Library:
    roles: dict[str, Role]
    constants: dict[str, Constant]
    sections: dict[str, Section]
    families: dict[str, Family]
    systems: dict[str, System]
    colors: dict[str, list[Text]]
    glass_types: dict[str, GlassType]
    accessories: dict[str, Accessory]
    accessory_sets: dict[str, AccessorySet]
