import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from library.definitions import (
    Accessory,
    AccessorySet,
    AccessoryUse,
    Constant,
    Family,
    FamilyOptions,
    GlassType,
    Library,
    Pane,
    PanelOption,
    Part,
    Role,
    Section,
    System,
    SystemProfile,
    Variable,
)

DATA_DIRECTORY = Path(__file__).parent / "data"

Table = dict[str, Any]


@cache
def load_library() -> Library:
    supplies = read_table(DATA_DIRECTORY / "supplies.toml")
    systems = [parse_system(key, table) for key, table in read_directory("systems").items()]
    return Library(
        roles={
            key: Role(**table) for key, table in read_table(DATA_DIRECTORY / "roles.toml").items()
        },
        constants={
            name: Constant(**table)
            for group in read_directory("constants").values()
            for name, table in group.items()
        },
        sections={key: parse_section(**table) for key, table in read_directory("sections").items()},
        families={
            key: parse_family(table)
            for key, table in read_table(DATA_DIRECTORY / "families.toml").items()
        },
        systems={
            system.key: system for system in sorted(systems, key=lambda system: system.sort_index)
        },
        colors=supplies["colors"],
        glass_types={key: GlassType(**table) for key, table in supplies["glass_types"].items()},
        accessories={key: Accessory(**table) for key, table in supplies["accessories"].items()},
        accessory_sets={
            key: AccessorySet(**table) for key, table in supplies["accessory_sets"].items()
        },
    )


def read_table(path: Path) -> Table:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def read_directory(name: str) -> dict[str, Table]:
    return {path.stem: read_table(path) for path in sorted((DATA_DIRECTORY / name).glob("*.toml"))}


def parse_section(
    *,
    variables: tuple[Table, ...] = (),
    parts: tuple[Table, ...] = (),
    panes: tuple[Table, ...] = (),
    accessories: tuple[Table, ...] = (),
) -> Section:
    return Section(
        variables=[Variable(**table) for table in variables],
        parts=[Part(**table) for table in parts],
        panes=[Pane(**table) for table in panes],
        accessories=[AccessoryUse(**table) for table in accessories],
    )


def parse_family(table: Table) -> Family:
    panels = [PanelOption(**option) for option in table.pop("panels")]
    return Family(panels=panels, **table)


def parse_system(key: str, table: Table) -> System:
    families = {name: FamilyOptions(**options) for name, options in table.pop("families").items()}
    profiles = [
        SystemProfile(role=role, **values) for role, values in table.pop("profiles").items()
    ]
    return System(key=key, families=families, profiles=profiles, **table)
