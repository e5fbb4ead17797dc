"""Recalls and the records that they block."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base


class Recall(Base):
    __tablename__ = "recall"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(ForeignKey("record.id"), index=True)
    # The agency or plant that issued the recall.
    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facility.id"))
    reason: Mapped[str]
    recalled_at: Mapped[datetime]
    lifted_at: Mapped[datetime | None]
    lift_reason: Mapped[str | None]


class RecallScope(Base):
    """The recalled record or one of its descendants.

    An active recall prevents new descendants, so its scope never has to grow.
    """

    __tablename__ = "recall_scope"

    record_id: Mapped[UUID] = mapped_column(ForeignKey("record.id"), primary_key=True)
    recall_id: Mapped[UUID] = mapped_column(ForeignKey("recall.id"), primary_key=True, index=True)
