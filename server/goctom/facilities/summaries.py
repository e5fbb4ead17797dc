"""The short form in which other replies name a facility."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.facilities.schemas import FacilitySummary
from goctom.models.facility import Facility


def load_facility_summaries(
    session: Session, facility_ids: Iterable[UUID]
) -> dict[UUID, FacilitySummary]:
    facilities = session.scalars(select(Facility).where(Facility.id.in_(set(facility_ids))))
    return {facility.id: FacilitySummary.model_validate(facility) for facility in facilities}
