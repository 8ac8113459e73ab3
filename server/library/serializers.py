from collections.abc import Iterator
from typing import Any
from uuid import UUID

from rest_framework import serializers

from catalog.models import ProfileSystem
from catalog.serializers import (
    AccessoryInputSerializer,
    AccessorySetInputSerializer,
    DoorModelInputSerializer,
    GlassTypeInputSerializer,
    ProfileInputSerializer,
    ProfileSystemInputSerializer,
)
from core.fields import CountField, LanguageField
from core.serializers import ApiSerializer, check_unique, to_camel_case
from library.expansion import FILE_FORMAT, FILE_VERSION
from library.records import Record
from sync.record_serializers import RevisionSerializer

LIST_NAMES = ["profiles", "glass_types", "accessories", "accessory_sets", "models"]
LIST_NAME_BY_RULE_KIND = {"profile": "profiles", "glass": "glass_types", "accessory": "accessories"}


def list_references(file: Record) -> Iterator[tuple[str, str, UUID]]:
    """Yield each reference in `file`: its field path, the list that must hold it, and its id."""
    for name in ("profiles", "models"):
        for index, record in enumerate(file[name]):
            yield f"{name}.{index}.systemId", "system", record["system_id"]
    for index, accessory_set in enumerate(file["accessory_sets"]):
        for item_index, item in enumerate(accessory_set["items"]):
            path = f"accessorySets.{index}.items.{item_index}.accessoryId"
            yield path, "accessories", UUID(item["accessoryId"])
    for index, model in enumerate(file["models"]):
        if set_id := model["default_accessory_set_id"]:
            yield f"models.{index}.defaultAccessorySetId", "accessory_sets", set_id
        for rule_index, rule in enumerate(model["rules"]):
            if rule["refId"]:
                path = f"models.{index}.rules.{rule_index}.refId"
                yield path, LIST_NAME_BY_RULE_KIND[rule["kind"]], UUID(rule["refId"])


class SystemFileSerializer(ApiSerializer):
    """One system with everything that its models need. Its ids have meaning only in the file."""

    format = serializers.ChoiceField([FILE_FORMAT])
    version = serializers.ChoiceField([FILE_VERSION])
    system = ProfileSystemInputSerializer()
    profiles = ProfileInputSerializer(many=True)
    glass_types = GlassTypeInputSerializer(many=True)
    accessories = AccessoryInputSerializer(many=True)
    accessory_sets = AccessorySetInputSerializer(many=True)
    models = DoorModelInputSerializer(many=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        ids_by_name = {"system": {attrs["system"]["id"]}}
        for name in LIST_NAMES:
            ids = [record["id"] for record in attrs[name]]
            earlier_ids = set().union(*ids_by_name.values())
            check_unique([*earlier_ids, *ids], field=to_camel_case(name))
            ids_by_name[name] = set(ids)
        for path, name, record_id in list_references(attrs):
            if record_id not in ids_by_name[name]:
                message = f"{record_id} is not among the file's {name}."
                raise serializers.ValidationError({path: message}, code="unknown_reference")
        return attrs


class LanguageQuerySerializer(ApiSerializer):
    language = LanguageField(default="vi")


class LibrarySystemSummarySerializer(ApiSerializer):
    key = serializers.CharField()
    name = serializers.CharField()
    material = serializers.ChoiceField(ProfileSystem.Material.values)
    is_template = serializers.BooleanField(help_text="No model is complete without calibration.")
    model_count = CountField()
    ready_model_count = CountField(help_text="Models whose constants all have a value.")
    sample_models = DoorModelInputSerializer(
        many=True, help_text="A few models to draw, without their rules."
    )


class LibrarySystemListSerializer(ApiSerializer):
    systems = LibrarySystemSummarySerializer(many=True)


class ImportPreviewSerializer(ApiSerializer):
    file = SystemFileSerializer()
    priced_ids = serializers.ListField(
        child=serializers.UUIDField(),
        help_text="The file's glass types and accessories that the workshop has, with a price.",
    )


class LibrarySystemSerializer(ImportPreviewSerializer):
    model_ids_by_key = serializers.DictField(child=serializers.UUIDField())


class SystemImportSerializer(ApiSerializer):
    system_id = serializers.UUIDField(
        help_text="The id of the new system. If the workshop has it already, nothing changes."
    )
    file = SystemFileSerializer()


class SystemImportReplySerializer(RevisionSerializer):
    system_id = serializers.UUIDField()
    record_ids = serializers.DictField(
        child=serializers.UUIDField(), help_text="The workshop's id for each id in the file."
    )
