"""The merge rule. contract/merge-cases.json keeps it equal to the app's `mergeRecord`."""

from typing import Any

# A record or tombstone in its JSON form.
Document = dict[str, Any]


def is_tombstone(document: Document) -> bool:
    return "deletedAt" in document


def get_version_time(version: str) -> int:
    return int(version.partition("-")[0])


def merge_record(local: Document, remote: Document) -> Document:
    """Keep, per field, the value with the greater version. A tombstone beats every version.

    The merge is commutative, associative and idempotent, so retries and reordering are harmless.
    """
    tombstones = [document for document in (local, remote) if is_tombstone(document)]
    if tombstones:
        return max(tombstones, key=lambda entry: (entry["deletedAt"], entry["deletedBy"]))

    merged = dict(local)
    versions = dict(local["fieldVersions"])
    for field, remote_version in remote["fieldVersions"].items():
        if remote_version > versions[field]:
            merged[field] = remote[field]
            versions[field] = remote_version
    merged["fieldVersions"] = versions
    merged["createdAt"] = min(local["createdAt"], remote["createdAt"])
    merged["updatedAt"] = get_version_time(max(versions.values()))
    return merged
