"""Results of whole-ledger audits."""

from datetime import datetime
from typing import Any

from sqlalchemy import Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base


class AuditRun(Base):
    __tablename__ = "audit_run"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    started_at: Mapped[datetime] = mapped_column(index=True)
    # An AuditReport.
    report: Mapped[dict[str, Any]] = mapped_column(JSONB)
