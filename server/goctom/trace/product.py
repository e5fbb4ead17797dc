"""What a trace says about the product itself."""

from datetime import date

from goctom.core.calendar import get_vietnam_today
from goctom.core.urls import build_photo_uri
from goctom.models.ledger import EventAction, EventType
from goctom.records.verification.subject import RECALLABLE_TYPES, Subject
from goctom.trace.path_index import PathIndex
from goctom.trace.schemas import TracePhoto, TraceProduct, TraceRecall


def build_product(index: PathIndex, trace_code: str) -> TraceProduct:
    sealed = index.product.sealed
    plant_id = index.get_facility_id(index.product)
    expires_on = date.fromisoformat(sealed["expiresOn"]) if "expiresOn" in sealed else date.max
    return TraceProduct.model_validate(
        {
            **sealed,
            "traceCode": trace_code,
            "isExpired": expires_on < get_vietnam_today(),
            "plantId": plant_id,
            "plantName": index.get_facility_name(plant_id),
            "photos": _list_sealed_photos(index.product),
        }
    )


def find_recall(index: PathIndex) -> TraceRecall | None:
    """Return the latest recall of the product, or of any source, that has not been lifted."""
    active_recalls = {}
    actions = (EventAction.RECALL, EventAction.LIFT_RECALL)
    subjects = [subject for subject in index.subjects.values() if subject.type in RECALLABLE_TYPES]
    for subject in subjects:
        for event in subject.list_events(*actions):
            if event.stored.action == EventAction.RECALL:
                active_recalls[event.data["recallId"]] = event
            else:
                active_recalls.pop(event.data["recallId"], None)
    if not active_recalls:
        return None
    latest = max(active_recalls.values(), key=lambda event: event.stored.seq)
    return TraceRecall(
        reason=latest.data["reason"],
        recalled_at=latest.stored.created_at,
        recalled_by="agency" if latest.stored.type == EventType.INSPECTION else "plant",
    )


def _list_sealed_photos(product: Subject) -> list[TracePhoto]:
    """Return the photos in upload order, without any row whose hash was not sealed."""
    sealed_hashes = product.latest_snapshot.photos if product.latest_snapshot else []
    photos = [row for row in product.attachments.get("photo", ()) if row["sha256"] in sealed_hashes]
    photos.sort(key=lambda photo: (photo["createdAt"] or "", photo["id"]))
    return [TracePhoto(id=photo["id"], uri=build_photo_uri(photo["id"])) for photo in photos]
