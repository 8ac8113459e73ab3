import json
from argparse import ArgumentParser
from typing import Any, get_args

from django.core.management.base import BaseCommand

from library.definitions import Language
from library.expansion import expand_system
from library.loading import load_library


class Command(BaseCommand):
    help = "Prints every library system as JSON, by key. It uses no database."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--language", choices=get_args(Language), default="vi")

    def handle(self, *args: Any, **options: Any) -> None:
        library = load_library()
        output = {}
        for key, system in library.systems.items():
            expanded = expand_system(library=library, system=system, language=options["language"])
            output[key] = {
                "isTemplate": system.is_template,
                "modelIdsByKey": expanded.model_ids_by_key,
                "file": expanded.file,
            }
        self.stdout.write(json.dumps(output))
