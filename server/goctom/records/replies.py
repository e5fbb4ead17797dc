"""Converts records to their reply model."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import inspect
from sqlalchemy.orm import Session

from goctom.ledger.append import AppendedEvent
from goctom.models.lot import BuyerLot
from goctom.models.product_lot import ProductLot
from goctom.models.record import Record
from goctom.photos.attachments import load_photo_replies
from goctom.photos.schemas import PhotoReply
from goctom.records.schemas import RecordReply
from goctom.records.seals import Seal, load_latest_seals


def build_reply_fields(
    record: Record, photos: Sequence[PhotoReply], seal: Seal | AppendedEvent | None
) -> dict[str, Any]:
    """Return the `RecordReply` fields of `record`: the common ones and its table's columns."""
    mapper = inspect(record).mapper
    fields = {
        column.name: getattr(record, mapper.get_property_by_column(column).key)
        for column in record.__table__.columns
    }
    if isinstance(record, BuyerLot | ProductLot):
        fields.update(inputs=record.inputs, source_lot_ids=record.source_ids)
    return {
        **fields,
        "kind": record.kind,
        "version": record.version,
        "facility_id": record.facility_id,
        "created_at": record.created_at,
        "photos": photos,
        "hash": seal.hash if seal else None,
        "sealed_at": seal.created_at if seal else None,
    }


def list_record_photos(session: Session, record: Record) -> list[PhotoReply]:
    return load_photo_replies(session, [record.id])[record.id]


def load_record_reply(session: Session, record: Record) -> RecordReply:
    seal = load_latest_seals(session, [record.id]).get(record.id) if record.is_sealed else None
    return RecordReply(**build_reply_fields(record, list_record_photos(session, record), seal))
