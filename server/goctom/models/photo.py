"""Photos attached to records."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base, CreatedAt
from goctom.models.facility import Facility


class Photo(Base):
    __tablename__ = "photo"
    __table_args__ = (UniqueConstraint("subject_id", "facility_id", "sha256"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    facility_id: Mapped[UUID] = mapped_column(ForeignKey(Facility.id))
    # The record's id. No foreign key: a photo may reach the server before its draft.
    subject_id: Mapped[UUID]
    # Of the re-encoded file. It is the file's name and the value that the ledger seals.
    sha256: Mapped[str]
    taken_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class RemovedPhoto(Base):
    """The file of a photo that was removed from a draft, until a job deletes or keeps it."""

    __tablename__ = "removed_photo"

    sha256: Mapped[str] = mapped_column(primary_key=True)
    removed_at: Mapped[datetime]
