"""Reads and replaces values inside nested JSON, by a sequence of keys and indexes."""


def list_paths(value, path=()):
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield (*path, key)
            yield from list_paths(value[key], (*path, key))


def replace_at(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_at(value[path[0]], path[1:], replacement)
    return copy


def get_at(value, path):
    return get_at(value[path[0]], path[1:]) if path else value
