"""Loads and verifies the chain of a product lot for an export."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.models.product_lot import ProductLot
from goctom.records.access import get_readable_record, require_model, require_sealed
from goctom.records.verification.path import load_product_path
from goctom.records.verification.schemas import VerificationFailure
from goctom.records.verification.service import verify_path
from goctom.trace.path_index import PathIndex


@dataclass(frozen=True)
class ProductChain:
    trace_code: str
    index: PathIndex
    failures: list[VerificationFailure]


def load_product_chain(session: Session, member: Member, record_id: UUID) -> ProductChain:
    """A product lot is never handed over, so only its plant and inspectors can read it."""
    record = require_model(get_readable_record(session, member, record_id), ProductLot)
    require_sealed(record)
    path = load_product_path(session, str(record_id))
    return ProductChain(record.trace_code, PathIndex(path), verify_path(path))
