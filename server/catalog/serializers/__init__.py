from catalog.serializers.door_models import DoorModelInputSerializer, DoorModelSerializer
from catalog.serializers.supplies import (
    AccessoryInputSerializer,
    AccessorySerializer,
    AccessorySetInputSerializer,
    AccessorySetSerializer,
    GlassTypeInputSerializer,
    GlassTypeSerializer,
)
from catalog.serializers.systems import (
    ProfileInputSerializer,
    ProfileSerializer,
    ProfileSystemInputSerializer,
    ProfileSystemSerializer,
)

__all__ = [
    "AccessoryInputSerializer",
    "AccessorySerializer",
    "AccessorySetInputSerializer",
    "AccessorySetSerializer",
    "DoorModelInputSerializer",
    "DoorModelSerializer",
    "GlassTypeInputSerializer",
    "GlassTypeSerializer",
    "ProfileInputSerializer",
    "ProfileSerializer",
    "ProfileSystemInputSerializer",
    "ProfileSystemSerializer",
]
