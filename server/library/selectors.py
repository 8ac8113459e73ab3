"""The library as the API serves it. The data is fixed per release, so results are cached."""

from functools import cache

from rest_framework.exceptions import NotFound

from catalog.serializers import DoorModelInputSerializer
from library.definitions import Language
from library.expansion import expand_system, find_used_constant_names
from library.loading import load_library
from library.records import Record
from library.serializers import SystemFileSerializer

SAMPLE_MODEL_COUNT = 5


@cache
def get_library_system(key: str, language: Language) -> Record:
    """Return the system's file, validated like a shared one. Callers must not modify it."""
    library = load_library()
    if key not in library.systems:
        raise NotFound(f"The library has no system {key!r}.")
    expanded = expand_system(library=library, system=library.systems[key], language=language)
    return {
        "file": SystemFileSerializer.parse(expanded.file),
        "model_ids_by_key": expanded.model_ids_by_key,
    }


@cache
def list_library_systems(language: Language) -> list[Record]:
    return [summarize_system(key, language) for key in load_library().systems]


def summarize_system(key: str, language: Language) -> Record:
    library = load_library()
    system = library.systems[key]
    models = expand_system(library=library, system=system, language=language).file["models"]
    ready_models = [
        model
        for model in models
        if find_used_constant_names(library, [model]) <= system.constants.keys()
    ]
    return {
        "key": key,
        "name": system.name[language],
        "material": system.material,
        "is_template": system.is_template,
        "model_count": len(models),
        "ready_model_count": len(ready_models),
        "sample_models": [
            DoorModelInputSerializer.parse(model | {"rules": []}) for model in pick_samples(models)
        ],
    }


def pick_samples(models: list[Record]) -> list[Record]:
    """Return models at even intervals, which shows the range of a system's families."""
    sample_count = min(SAMPLE_MODEL_COUNT, len(models))
    return [models[index * len(models) // sample_count] for index in range(sample_count)]
