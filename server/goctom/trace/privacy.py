"""The sealed fields that the public may read. Whatever is not listed here is private."""

from goctom.models.ledger import EventAction, SubjectType
from goctom.records.verification.subject import SNAPSHOT_ACTIONS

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


def list_public_fields(subject_type: str, action: str) -> tuple[str, ...]:
    if action in SNAPSHOT_ACTIONS:
        return PUBLIC_FIELDS[subject_type]
    return _PUBLIC_ACTION_FIELDS.get(action, ())
