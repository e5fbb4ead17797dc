"""A hatchery's batch of post-larvae."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from goctom.models.record import (
    Record,
    RecordKind,
    RecordStatus,
    Species,
    map_author_column,
    map_id_column,
    map_kind,
    map_status_column,
)

BATCH_CODE_INDEX = "ix_seed_batch_facility_id_batch_code"


class SeedTestResult(StrEnum):
    PASS = "pass"
    FAIL = "fail"
    PENDING = "pending"


class SeedBatch(Record):
    __tablename__ = "seed_batch"
    __table_args__ = (
        Index(
            BATCH_CODE_INDEX,
            "facility_id",
            "batch_code",
            unique=True,
            postgresql_where=text("status <> 'archived'"),
        ),
        Index("ix_seed_batch_facility_id_status", "facility_id", "status"),
    )
    __mapper_args__ = map_kind(RecordKind.SEED_BATCH)

    id: Mapped[UUID] = map_id_column()
    facility_id: Mapped[UUID] = map_author_column()
    status: Mapped[RecordStatus] = map_status_column()
    batch_code: Mapped[str]
    broodstock_origin: Mapped[str]
    species: Mapped[Species]
    quantity: Mapped[int]
    produced_on: Mapped[date]
    test_result: Mapped[SeedTestResult]
