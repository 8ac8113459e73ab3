"""The models of a family: their keys, names, size ranges, parameters and layouts."""

from dataclasses import dataclass
from itertools import product
from typing import Literal

from library.definitions import Family, FamilyOptions, Language, PanelOption, Text
from library.records import Record

Transom = Literal["transom", "divided-transom"]

# The app's own starting values, which a workshop can edit.
DEFAULT_TRANSOM_HEIGHT_MM = 400
MIN_TRANSOM_HEIGHT_MM = 150
MAX_TRANSOM_HEIGHT_MM = 1000
MIN_MULLION_OFFSET_MM = 150

MIDRAIL_NAME: Text = {"vi": "đố ngang", "en": "mid-rail"}
TRANSOM_NAMES: dict[Transom, Text] = {
    "transom": {"vi": "ô fix", "en": "transom"},
    "divided-transom": {"vi": "ô fix chia 3", "en": "divided transom"},
}
TRANSOM_SPLIT_LABEL: Text = {"vi": "Cao cửa", "en": "Door height"}
MULLION_OFFSET_LABEL: Text = {"vi": "Tim đố fix", "en": "Mullion centre"}


@dataclass(frozen=True, kw_only=True)
class Variant:
    family: Family
    panels: PanelOption
    has_midrail: bool
    transom: Transom | None

    @property
    def key(self) -> str:
        midrail = "midrail" if self.has_midrail else None
        words = [self.family.model_key, str(self.panels.count), midrail, self.transom]
        return "-".join(filter(None, words))

    @property
    def is_divided(self) -> bool:
        return self.transom == "divided-transom"

    @property
    def features(self) -> frozenset[str]:
        flags = {
            f"panels{self.panels.count}": True,
            "midrail": self.has_midrail,
            "transom": self.transom is not None,
            "dividedTransom": self.is_divided,
        }
        return frozenset(feature for feature, is_set in flags.items() if is_set)

    @property
    def section_keys(self) -> list[str]:
        transom_sections = ["fixed-frame", "transom"] if self.transom else []
        return [*self.family.sections, *transom_sections, "consumables"]


def list_variants(family: Family, options: FamilyOptions) -> list[Variant]:
    midrail_choices = [False, True] if options.has_midrail else [False]
    transom_choices: list[Transom | None] = (
        [None, *TRANSOM_NAMES] if options.has_transom else [None]
    )
    return [
        Variant(family=family, panels=panels, has_midrail=has_midrail, transom=transom)
        for has_midrail, transom, panels in product(midrail_choices, transom_choices, family.panels)
    ]


def format_model_name(variant: Variant, language: Language) -> str:
    count = variant.panels.count
    is_fixed = variant.family.opening == "fixed"
    if language == "vi":
        title = f"{variant.family.name['vi']} {count} {'ô' if is_fixed else 'cánh'}"
    else:
        singular, plural = ("pane", "panes") if is_fixed else ("leaf", "leaves")
        title = f"{variant.family.name['en']}, {count} {singular if count == 1 else plural}"
    phrases = [title]
    if variant.has_midrail:
        phrases.append(MIDRAIL_NAME[language])
    if variant.transom:
        phrases.append(TRANSOM_NAMES[variant.transom][language])
    return ", ".join(phrases)


def build_size_range(variant: Variant) -> dict[str, int]:
    min_width_mm, max_width_mm = variant.panels.width_range_mm
    min_height_mm, max_height_mm = variant.family.height_range_mm
    if variant.transom:
        min_height_mm += DEFAULT_TRANSOM_HEIGHT_MM
        max_height_mm += MAX_TRANSOM_HEIGHT_MM
    if variant.is_divided:
        # B1 defaults to W / 4, which must reach B1's minimum.
        min_width_mm = max(min_width_mm, 4 * MIN_MULLION_OFFSET_MM)
    return {
        "minW": min_width_mm,
        "maxW": max_width_mm,
        "minH": min_height_mm,
        "maxH": max_height_mm,
    }


def build_parameters(variant: Variant, language: Language) -> list[Record]:
    size_range = build_size_range(variant)
    parameters: list[Record] = []
    if variant.transom:
        parameters.append(
            {
                "name": "H1",
                "label": TRANSOM_SPLIT_LABEL[language],
                "defaultExpr": f"H - {DEFAULT_TRANSOM_HEIGHT_MM}",
                "minMm": variant.family.height_range_mm[0],
                "maxMm": size_range["maxH"] - MIN_TRANSOM_HEIGHT_MM,
            }
        )
    if variant.is_divided:
        parameters.append(
            {
                "name": "B1",
                "label": MULLION_OFFSET_LABEL[language],
                "defaultExpr": "W / 4",
                "minMm": MIN_MULLION_OFFSET_MM,
                "maxMm": size_range["maxW"] // 2,
            }
        )
    return parameters


def build_layout(variant: Variant) -> Record:
    return {
        "opening": variant.family.opening,
        "hasMidrail": variant.has_midrail,
        "transomSplitExpr": "H1" if variant.transom else None,
        "transomMullionExprs": ["B1", "W - B1"] if variant.is_divided else [],
    }
