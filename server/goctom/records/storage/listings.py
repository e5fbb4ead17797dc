"""Maintains which facilities' lists hold a record: its author's and each receiver's."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.core.sql import UuidOperand
from goctom.models.record import Record, RecordListing

_INSERT_LISTING = insert(RecordListing).on_conflict_do_nothing()


def add_listing(session: Session, record: Record, facility_id: UUID) -> None:
    session.connection().execute(
        _INSERT_LISTING,
        {
            "record_id": record.id,
            "facility_id": facility_id,
            "record_date": record.record_date,
            "created_at": record.created_at,
        },
    )


def update_listing_dates(session: Session, record: Record) -> None:
    session.connection().execute(
        update(RecordListing)
        .where(RecordListing.record_id == record.id)
        .values(record_date=record.record_date)
    )


def match_listed(record_id: UuidOperand, facility_id: UuidOperand) -> ColumnElement[bool]:
    return exists().where(
        RecordListing.record_id == record_id, RecordListing.facility_id == facility_id
    )


def is_listed(session: Session, record_id: UUID, facility_id: UUID) -> bool:
    """Return whether `facility_id` authored or has ever accepted the record."""
    return session.execute(select(match_listed(record_id, facility_id))).scalar_one()
