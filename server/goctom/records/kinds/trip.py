"""Rules of a trip."""

from datetime import date

from goctom.core.calendar import to_vietnam_date
from goctom.core.errors import RuleError
from goctom.models.facility import FacilityRole
from goctom.models.lot import Lot
from goctom.models.trip import Trip
from goctom.records.checks import require_date_between
from goctom.records.draft_schemas import TripDraft
from goctom.records.errors import RecordErrorCode
from goctom.records.kinds.base import KindRules
from goctom.records.status import derive_trip_status
from goctom.records.storage.listings import is_listed
from goctom.records.storage.lot_dates import find_latest_trip_date, load_upstream_dates


class TripRules(KindRules[Trip, Lot, TripDraft]):
    role = FacilityRole.TRANSPORT
    source_field = "lotId"
    model = Trip
    source_model = Lot
    draft_schema = TripDraft

    def check_draft(self) -> None:
        # An earlier holder qualifies too: trips are often logged after the delivery.
        if not is_listed(self.session, self.record.lot_id, self.record.facility_id):
            raise self.build_source_error(self.record.lot_id)

    def check_values(self) -> None:
        trip = self.record
        upstream_dates = load_upstream_dates(self.session, [trip.lot_id])[trip.lot_id]
        latest = find_latest_trip_date(self.session, trip)
        require_date_between(
            "departAt",
            to_vietnam_date(trip.depart_at),
            earliest=upstream_dates.earliest_depart_on,
            latest=latest,
        )
        if trip.arrive_at is None:
            return
        if trip.arrive_at < trip.depart_at:
            raise RuleError(
                RecordErrorCode.ARRIVAL_BEFORE_DEPARTURE,
                f"arriveAt {trip.arrive_at} is before departAt {trip.depart_at}",
                field="arriveAt",
            )
        require_date_between("arriveAt", to_vietnam_date(trip.arrive_at), latest=latest)

    def check_correction(self, corrected: TripDraft) -> None:
        if self.record.arrive_at is not None and corrected.arrive_at is None:
            raise RuleError(
                RecordErrorCode.ARRIVAL_REQUIRED,
                "arriveAt of an arrived trip cannot be null",
                field="arriveAt",
            )

    def prepare_commit(self) -> None:
        self.update_status()

    def update_status(self) -> None:
        self.record.status = derive_trip_status(self.record.arrive_at is not None)

    def get_record_date(self) -> date:
        return to_vietnam_date(self.record.depart_at)

    def list_search_terms(self) -> list[str | None]:
        return [self.record.vehicle_plate, self.sources[0].code]
