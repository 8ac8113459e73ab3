from projects.serializers.cutting import (
    CutMarkInputSerializer,
    CutMarkSerializer,
    CutPlanInputSerializer,
    CutPlanSerializer,
)
from projects.serializers.doors import DoorInputSerializer, DoorPriceSerializer, DoorSerializer
from projects.serializers.projects import ProjectInputSerializer, ProjectSerializer
from projects.serializers.quotes import QuoteRevisionInputSerializer, QuoteRevisionSerializer

__all__ = [
    "CutMarkInputSerializer",
    "CutMarkSerializer",
    "CutPlanInputSerializer",
    "CutPlanSerializer",
    "DoorInputSerializer",
    "DoorPriceSerializer",
    "DoorSerializer",
    "ProjectInputSerializer",
    "ProjectSerializer",
    "QuoteRevisionInputSerializer",
    "QuoteRevisionSerializer",
]
