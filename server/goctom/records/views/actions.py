"""The actions that Record detail offers. Each service still checks its own rules."""

from goctom.auth.caller import Member
from goctom.models.facility import FacilityRole, FacilityStatus
from goctom.models.record import LOT_KINDS, STOCK_KINDS, RecordKind, RecordStatus
from goctom.models.seed_batch import SeedTestResult
from goctom.records.views.schemas import RecordAction, RecordRow


def list_actions(member: Member, row: RecordRow) -> list[RecordAction]:
    if row.status is RecordStatus.ARCHIVED:
        return []
    if row.status is RecordStatus.DRAFT:
        availability = _get_draft_availability(member)
    else:
        availability = _get_read_availability(member, row)
        if member.status == FacilityStatus.APPROVED:
            availability |= _get_seal_availability(member, row)
    return [action for action in RecordAction if availability.get(action)]


def _get_draft_availability(member: Member) -> dict[RecordAction, bool]:
    is_writable = member.status != FacilityStatus.SUSPENDED
    return {
        RecordAction.EDIT: is_writable,
        RecordAction.ARCHIVE: is_writable,
        RecordAction.COMMIT: member.status == FacilityStatus.APPROVED,
    }


def _get_read_availability(member: Member, row: RecordRow) -> dict[RecordAction, bool]:
    is_product = row.kind is RecordKind.PRODUCT_LOT
    return {
        RecordAction.PRINT_LABELS: is_product and row.facility_id == member.facility_id,
        RecordAction.EXPORT: is_product,
        RecordAction.TRACE_FORWARD: row.kind in STOCK_KINDS and not is_product,
    }


def _get_seal_availability(member: Member, row: RecordRow) -> dict[RecordAction, bool]:
    is_author = row.facility_id == member.facility_id
    authored_kind = row.kind if is_author else None
    is_lot = row.kind in LOT_KINDS
    is_seed = row.kind is RecordKind.SEED_BATCH
    has_sealed_status = row.status is RecordStatus.SEALED
    is_usable = not member.is_inspector and not row.is_recalled and bool(row.available_qty)
    is_transporter = member.role == FacilityRole.TRANSPORT
    is_plant = member.role == FacilityRole.PLANT
    is_own_product = authored_kind is RecordKind.PRODUCT_LOT
    is_sendable_seed = is_seed and is_author and row.test_result is not SeedTestResult.FAIL
    is_recallable = is_own_product or (member.is_inspector and row.kind in STOCK_KINDS)
    return {
        RecordAction.CORRECT: is_author,
        RecordAction.HAND_OVER: is_usable and (is_sendable_seed or (is_lot and not is_plant)),
        RecordAction.CLOSE: authored_kind is RecordKind.SEED_BATCH and has_sealed_status,
        RecordAction.STOCK: is_usable and is_seed and member.role == FacilityRole.FARM,
        RecordAction.ADD_POND_LOG: authored_kind is RecordKind.FARM_CYCLE,
        RecordAction.ADD_HARVEST: authored_kind is RecordKind.FARM_CYCLE and not row.is_recalled,
        RecordAction.ADD_TRIP: is_transporter and row.holder_facility_id == member.facility_id,
        RecordAction.MERGE: is_usable and is_lot and is_transporter,
        RecordAction.PROCESS: is_usable and is_lot and is_plant,
        RecordAction.ARRIVE: authored_kind is RecordKind.TRIP and has_sealed_status,
        RecordAction.RELEASE: is_own_product and has_sealed_status and not row.is_recalled,
        RecordAction.DISPATCH: is_own_product and is_usable and not has_sealed_status,
        RecordAction.RECALL: is_recallable and not row.is_recalled,
        RecordAction.ADD_NOTE: member.is_inspector,
    }
