"""The short form in which other replies name a facility."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.core.sql import fetch_dicts, match_any
from goctom.facilities.schemas import FacilitySummary
from goctom.models.facility import Facility

_SELECT_SUMMARIES = select(*Facility.__table__.c[*FacilitySummary.model_fields]).where(
    match_any(Facility.id)
)


def load_facility_summaries(
    session: Session, facility_ids: Iterable[UUID]
) -> dict[UUID, FacilitySummary]:
    rows = fetch_dicts(session, _SELECT_SUMMARIES, {"ids": set(facility_ids)})
    return {row["id"]: FacilitySummary.model_validate(row) for row in rows}
