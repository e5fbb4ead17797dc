"""Compares the ledger with a `(seq, hash)` checkpoint that was kept outside the server."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.audit.schemas import Checkpoint, CheckpointCheck, CheckpointStatus
from goctom.ledger.hashing import GENESIS_HASH
from goctom.models.ledger import LedgerEvent


def get_head(session: Session) -> Checkpoint:
    statement = select(LedgerEvent.seq, LedgerEvent.hash).order_by(LedgerEvent.seq.desc()).limit(1)
    seq, event_hash = session.execute(statement).first() or (0, GENESIS_HASH)
    return Checkpoint(seq=seq, hash=event_hash)


def check_checkpoint(session: Session, checkpoint: Checkpoint) -> CheckpointCheck:
    stored_hash = session.scalar(select(LedgerEvent.hash).where(LedgerEvent.seq == checkpoint.seq))
    if stored_hash is None:
        status = CheckpointStatus.MISSING
    elif stored_hash == checkpoint.hash.lower():
        status = CheckpointStatus.MATCHES
    else:
        status = CheckpointStatus.DIFFERS
    return CheckpointCheck(status=status, head=get_head(session))
