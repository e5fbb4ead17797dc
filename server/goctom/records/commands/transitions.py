"""Closes seed batches and releases product lots. Repeating either adds no event."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.core.errors import RuleError
from goctom.core.notifications import Topic, notify_facilities
from goctom.models.handover import Handover, HandoverStatus
from goctom.models.ledger import EventAction
from goctom.models.product_lot import ProductLot
from goctom.models.record import RecordStatus
from goctom.models.seed_batch import SeedBatch
from goctom.records.commands.locking import lock_sealed_record
from goctom.records.errors import RecordErrorCode
from goctom.records.replies import load_record_reply
from goctom.records.schemas import RecordReply
from goctom.records.seals import append_record_event
from goctom.records.storage.balances import SEED_BATCH_UNSENT_QTY, get_balance
from goctom.records.storage.recall_guard import require_not_recalled
from goctom.records.verification.service import list_path_seqs


def close_seed_batch(session: Session, member: Member, record_id: UUID) -> RecordReply:
    """Write off the post-larvae that were not handed over."""
    batch = lock_sealed_record(session, member, record_id, SeedBatch)
    if batch.status is RecordStatus.CLOSED:
        return load_record_reply(session, batch)
    _require_no_open_handover(session, batch)

    data = {"writtenOffQty": int(get_balance(session, batch, SEED_BATCH_UNSENT_QTY))}
    batch.status = RecordStatus.CLOSED
    reply = load_record_reply(session, batch)
    notify_facilities(session, [member.facility_id], Topic.RECORDS)
    append_record_event(session, member, batch, EventAction.CLOSE, data)
    return reply


def release_product_lot(session: Session, member: Member, record_id: UUID) -> RecordReply:
    """Make the product lot public, sealing the `seq` of every event on its path."""
    product = lock_sealed_record(session, member, record_id, ProductLot)
    if product.status is RecordStatus.RELEASED:
        return load_record_reply(session, product)
    require_not_recalled(session, [product.id])

    data = {"pathSeqs": list_path_seqs(session, product.id)}
    product.status = RecordStatus.RELEASED
    reply = load_record_reply(session, product)
    notify_facilities(session, [member.facility_id], Topic.RECORDS)
    append_record_event(session, member, product, EventAction.RELEASE, data)
    return reply


def _require_no_open_handover(session: Session, batch: SeedBatch) -> None:
    # A rejection after the close would return post-larvae that no event writes off.
    is_open = exists().where(
        Handover.subject_id == batch.id, Handover.status == HandoverStatus.SENT
    )
    if session.scalar(select(is_open)):
        raise RuleError(
            RecordErrorCode.BATCH_IN_HANDOVER,
            f"Seed batch {batch.batch_code} has an open handover",
        )
