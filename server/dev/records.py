"""Builders of synced records in their JSON form, for tests and benchmarks."""

from app.models.ids import generate_id
from app.services.merge import Document

BASE_TIME = 1_800_000_000_000


def build_version(offset_ms: int) -> str:
    return f"{BASE_TIME + offset_ms}-00000000"


def build_header(list_id: str, **values: object) -> Document:
    return _build_record({"id": list_id}, {"name": "Weekly", "icon": "basket"}) | values


def build_item(list_id: str, **values: object) -> Document:
    editable_values = {
        "name": "Milk",
        "quantity": 1,
        "unit": "pcs",
        "storeId": None,
        "note": None,
        "barcode": None,
        "productId": None,
        "checked": False,
        "checkedAt": None,
        "sortIndex": 1024,
        "modifiedBy": "",
    }
    return _build_record({"id": generate_id(), "listId": list_id}, editable_values) | values


def build_list_store(list_id: str, **values: object) -> Document:
    editable_values = {"name": "Market", "colorIndex": 0, "sortIndex": 1024}
    return _build_record({"id": generate_id(), "listId": list_id}, editable_values) | values


def build_tombstone(record: Document, offset_ms: int = 1) -> Document:
    return {"id": record["id"], "deletedAt": BASE_TIME + offset_ms, "deletedBy": ""}


def build_batch(**entries: object) -> Document:
    return {
        "header": None,
        "items": [],
        "listStores": [],
        "itemTombstones": [],
        "listStoreTombstones": [],
        **entries,
    }


def edit_record(record: Document, offset_ms: int, **values: object) -> Document:
    """Return `record` with `values`, stamped `offset_ms` after BASE_TIME."""
    versions = record["fieldVersions"] | dict.fromkeys(values, build_version(offset_ms))
    return record | values | {"fieldVersions": versions, "updatedAt": BASE_TIME + offset_ms}


def _build_record(ids: Document, editable_values: Document) -> Document:
    return {
        **ids,
        **editable_values,
        "createdAt": BASE_TIME,
        "updatedAt": BASE_TIME,
        "fieldVersions": dict.fromkeys(editable_values, build_version(0)),
    }
