"""The sealed fields that the public may read. Whatever is not listed here is private."""

from goctom.ledger.verifier import IntactEvent
from goctom.models.ledger import EventAction, SubjectType
from goctom.records.verification.subject import SNAPSHOT_ACTIONS, Values

PUBLIC_FIELDS: dict[str, tuple[str, ...]] = {
    # No position: a stored one is exact once the row no longer says that it is a farm's.
    SubjectType.FACILITY: ("code", "name", "role", "district"),
    SubjectType.SEED_BATCH: (
        "batchCode",
        "broodstockOrigin",
        "species",
        "quantity",
        "producedOn",
        "testResult",
    ),
    SubjectType.FARM_CYCLE: ("stockedOn", "stockedQty", "pondAreaM2", "mangroveCoverPct"),
    SubjectType.POND_LOG: ("date", "salinityPpt", "waterLevelCm", "mortalityPct"),
    SubjectType.LOT: ("code", "species", "harvestedOn", "weightKg", "sizeCount"),
    SubjectType.TRIP: ("departAt", "arriveAt", "tempC"),
    SubjectType.PRODUCT_LOT: (
        "traceCode",
        "productType",
        "productForm",
        "species",
        "netKg",
        "processedOn",
        "packedOn",
        "expiresOn",
    ),
    SubjectType.HANDOVER: ("sentQty", "receivedQty"),
}

# Events that are verified with the path but neither listed nor counted.
PRIVATE_ACTIONS = frozenset({EventAction.DISPATCH})

_PUBLIC_ACTION_FIELDS: dict[str, tuple[str, ...]] = {
    EventAction.CERTIFY: ("scheme", "number", "issuer", "validFrom", "validUntil"),
    EventAction.RECALL: ("reason",),
}


def get_public_values(event: IntactEvent) -> Values:
    """Return the public, non-null values in the `data` of `event`."""
    if event.stored.action in SNAPSHOT_ACTIONS:
        fields = PUBLIC_FIELDS[event.stored.subject_type]
    else:
        fields = _PUBLIC_ACTION_FIELDS.get(event.stored.action, ())
    return {field: event.data[field] for field in fields if event.data.get(field) is not None}
