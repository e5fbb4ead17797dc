"""Maps each record of a verified path to GS1 EPCIS 2.0 events, with its latest sealed values."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from goctom.ledger.verifier import IntactEvent
from goctom.models.handover import HandoverStatus, HandoverSubjectType
from goctom.models.ledger import SubjectType
from goctom.records.verification.subject import Subject

VIETNAM_OFFSET = "+07:00"

Json = dict[str, Any]


@dataclass(frozen=True)
class EventMapper:
    """Facilities have no GS1 company prefix, so identifiers are URLs under `public_url`."""

    public_url: str

    def build_class_uri(self, record_id: str) -> str:
        return f"{self.public_url}/class/{record_id}"

    def build_location_uri(self, facility_id: str) -> str:
        return f"{self.public_url}/loc/{facility_id}"

    def map_subject(self, subject: Subject) -> Iterator[Json]:
        """Pond logs, facilities and handovers that were not accepted map to no event."""
        first, latest = subject.events[0], subject.latest_snapshot or subject.events[0]
        match subject.type:
            case SubjectType.SEED_BATCH:
                yield self._map_seed_batch(latest)
            case SubjectType.FARM_CYCLE:
                yield self._map_stocking(latest, first.stored.created_at)
            case SubjectType.LOT if latest.data["harvestedOn"]:
                yield self._map_harvest(latest)
            case SubjectType.LOT:
                yield self._map_inputs(latest, first.stored.created_at, latest.data["weightKg"])
            case SubjectType.TRIP:
                yield self._map_trip(latest)
            case SubjectType.PRODUCT_LOT:
                yield self._map_product_lot(latest, first.stored.created_at)
            case SubjectType.HANDOVER if latest.data["status"] == HandoverStatus.ACCEPTED:
                yield self._map_shipping(first)
                yield self._map_receiving(latest)

    def _build_count(self, record_id: str, count: int | str) -> Json:
        return {"epcClass": self.build_class_uri(record_id), "quantity": round(float(count))}

    def _build_weight(self, record_id: str, weight_kg: str) -> Json:
        epc_class = self.build_class_uri(record_id)
        return {"epcClass": epc_class, "quantity": float(weight_kg), "uom": "KGM"}

    def _build_header(self, event: IntactEvent, event_time: str) -> Json:
        return {
            "eventID": f"urn:uuid:{event.stored.id}",
            "eventTime": event_time,
            "eventTimeZoneOffset": VIETNAM_OFFSET,
            "readPoint": {"id": self.build_location_uri(event.stored.facility_id)},
            "goctom:seq": event.stored.seq,
            "goctom:hash": event.stored.hash,
        }

    def _build_commissioning(self, event: IntactEvent, event_time: str) -> Json:
        return self._build_header(event, event_time) | {
            "bizStep": "commissioning",
            "disposition": "active",
            "bizLocation": {"id": self.build_location_uri(event.stored.facility_id)},
        }

    def _map_seed_batch(self, event: IntactEvent) -> Json:
        return self._build_commissioning(event, _format_day(event.data["producedOn"])) | {
            "type": "ObjectEvent",
            "action": "ADD",
            "quantityList": [self._build_count(event.stored.subject_id, event.data["quantity"])],
        }

    def _map_stocking(self, event: IntactEvent, committed_at: str) -> Json:
        event_time = _format_latest_time(event.data["stockedOn"], committed_at)
        count = event.data["stockedQty"]
        return self._build_commissioning(event, event_time) | {
            "type": "TransformationEvent",
            "inputQuantityList": [self._build_count(event.data["seedBatchId"], count)],
            "outputQuantityList": [self._build_count(event.stored.subject_id, count)],
        }

    def _map_harvest(self, event: IntactEvent) -> Json:
        data, day = event.data, event.data["harvestedOn"]
        return self._build_commissioning(event, _format_day(day)) | {
            "type": "TransformationEvent",
            # Nobody counts the shrimp that a harvest takes from each stocking.
            "inputQuantityList": [
                {"epcClass": self.build_class_uri(cycle_id)} for cycle_id in data["sourceCycleIds"]
            ],
            "outputQuantityList": [self._build_weight(event.stored.subject_id, data["weightKg"])],
            "ilmd": {"cbvmda:harvestStartDate": day, "cbvmda:harvestEndDate": day},
        }

    def _map_inputs(self, event: IntactEvent, event_time: str, output_kg: str) -> Json:
        return self._build_commissioning(event, event_time) | {
            "type": "TransformationEvent",
            "inputQuantityList": [
                self._build_weight(lot_input["lotId"], lot_input["weightKg"])
                for lot_input in event.data["inputs"]
            ],
            "outputQuantityList": [self._build_weight(event.stored.subject_id, output_kg)],
        }

    def _map_product_lot(self, event: IntactEvent, committed_at: str) -> Json:
        data = event.data
        event_time = _format_latest_time(data["packedOn"], committed_at)
        return self._map_inputs(event, event_time, data["netKg"]) | {
            "ilmd": {
                "cbvmda:lotNumber": data["traceCode"],
                "cbvmda:itemExpirationDate": data["expiresOn"],
            }
        }

    def _map_trip(self, event: IntactEvent) -> Json:
        data = event.data
        trip = self._build_header(event, data["departAt"]) | {
            "type": "ObjectEvent",
            "action": "OBSERVE",
            "bizStep": "transporting",
            "disposition": "in_transit",
            "quantityList": [{"epcClass": self.build_class_uri(data["lotId"])}],
        }
        if data["tempC"] is not None:
            report = {"type": "Temperature", "value": float(data["tempC"]), "uom": "CEL"}
            trip["sensorElementList"] = [{"sensorReport": [report]}]
        return trip

    def _build_transfer(self, event: IntactEvent, event_time: str, quantity: str) -> Json:
        data = event.data
        is_seed = data["subjectType"] == HandoverSubjectType.SEED
        build_quantity = self._build_count if is_seed else self._build_weight
        source = self.build_location_uri(data["fromFacilityId"])
        destination = self.build_location_uri(data["toFacilityId"])
        return self._build_header(event, event_time) | {
            "type": "ObjectEvent",
            "action": "OBSERVE",
            "quantityList": [build_quantity(data["subjectId"], quantity)],
            "sourceList": [{"type": "location", "source": source}],
            "destinationList": [{"type": "location", "destination": destination}],
        }

    def _map_shipping(self, event: IntactEvent) -> Json:
        return self._build_transfer(event, event.data["sentAt"], event.data["sentQty"]) | {
            "bizStep": "shipping",
            "disposition": "in_transit",
        }

    def _map_receiving(self, event: IntactEvent) -> Json:
        return self._build_transfer(event, event.data["decidedAt"], event.data["receivedQty"]) | {
            "bizStep": "receiving",
            "disposition": "in_progress",
            "bizLocation": {"id": self.build_location_uri(event.stored.facility_id)},
        }


def _format_day(day: str) -> str:
    """EPCIS needs an instant, so a calendar date stands for its midnight in Vietnam."""
    return f"{day}T00:00:00.000{VIETNAM_OFFSET}"


def _format_latest_time(day: str, committed_at: str) -> str:
    """Return the last possible instant of a use on `day`, which follows its receipts."""
    return min(f"{day}T23:59:59.999{VIETNAM_OFFSET}", committed_at, key=datetime.fromisoformat)
