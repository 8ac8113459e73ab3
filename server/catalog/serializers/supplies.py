from rest_framework import serializers

from core.fields import AmountField, EmbeddedField, MeasureField, NameField
from core.serializers import ApiSerializer
from sync.record_serializers import SyncFieldsSerializer


class GlassTypeSnapshotSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = NameField()
    thickness_mm = MeasureField(allow_null=True)
    price_per_m2 = AmountField(allow_null=True)


class GlassTypeInputSerializer(GlassTypeSnapshotSerializer):
    active = serializers.BooleanField()


class GlassTypeSerializer(GlassTypeInputSerializer, SyncFieldsSerializer):
    pass


class AccessoryInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = NameField()
    unit = NameField(allow_blank=True)
    unit_price = AmountField(allow_null=True)
    active = serializers.BooleanField()


class AccessorySerializer(AccessoryInputSerializer, SyncFieldsSerializer):
    pass


class AccessorySetItemSerializer(ApiSerializer):
    accessory_id = serializers.UUIDField()
    quantity = MeasureField()


class AccessorySetInputSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = NameField()
    items = EmbeddedField(AccessorySetItemSerializer(many=True))
    active = serializers.BooleanField()


class AccessorySetSerializer(AccessorySetInputSerializer, SyncFieldsSerializer):
    pass
