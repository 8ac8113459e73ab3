from catalog import collections
from sync.collection_views import build_collection_urls

urlpatterns = [
    *build_collection_urls("catalog/systems", collections.SYSTEMS),
    *build_collection_urls("catalog/profiles", collections.PROFILES),
    *build_collection_urls("catalog/glass-types", collections.GLASS_TYPES),
    *build_collection_urls("catalog/accessories", collections.ACCESSORIES),
    *build_collection_urls("catalog/accessory-sets", collections.ACCESSORY_SETS),
    *build_collection_urls("models", collections.MODELS),
]
