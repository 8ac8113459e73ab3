"""Helpers for catalog records in their JSON form."""

from typing import Any
from uuid import UUID, uuid5

Record = dict[str, Any]

ID_NAMESPACE = UUID("6f1d0c52-6a0b-4f5e-9d57-3c1b8e7a2f40")


def derive_id(*keys: str) -> str:
    """Return the same id for the same `keys` in every release and language."""
    return str(uuid5(ID_NAMESPACE, "/".join(keys)))
