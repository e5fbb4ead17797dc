"""What a trace says about its farms: certificate schemes and mangrove cover."""

from decimal import Decimal

from goctom.facilities.certificates import fold_certificate_text, list_current_certificates
from goctom.models.ledger import EventAction, SubjectType
from goctom.records.verification.subject import Subject
from goctom.trace.path_index import PathIndex
from goctom.trace.schemas import MangroveCover


def list_harvests(index: PathIndex) -> list[Subject]:
    return [lot for lot in index.list_sealed(SubjectType.LOT) if lot.sealed["harvestedOn"]]


def list_certificate_schemes(index: PathIndex) -> list[str]:
    """Return the schemes that every source farm of a verified path held on each harvest date."""
    held_schemes = [_list_held_schemes(index, harvest) for harvest in list_harvests(index)]
    if not held_schemes:
        return []
    common_keys = set(held_schemes[0]).intersection(*held_schemes)
    # Of several spellings, min() always picks the same one, and prefers capitals.
    return sorted(min(schemes[key] for schemes in held_schemes) for key in common_keys)


def compute_mangrove_cover(index: PathIndex) -> MangroveCover | None:
    """Return None unless every source pond declared its cover."""
    cycles = sorted(
        (cycle.sealed for cycle in index.list_sealed(SubjectType.FARM_CYCLE)),
        key=lambda cycle: cycle["stockedOn"],
    )
    # A pond that was stocked several times counts once, with its latest declaration.
    ponds = {cycle["pondId"]: cycle for cycle in cycles}.values()
    if not ponds or any(pond["mangroveCoverPct"] is None for pond in ponds):
        return None
    covers = [Decimal(pond["mangroveCoverPct"]) for pond in ponds]
    areas = [Decimal(pond["pondAreaM2"]) for pond in ponds]
    weighted_total = sum(cover * area for cover, area in zip(covers, areas, strict=True))
    return MangroveCover(
        min_pct=min(covers), max_pct=max(covers), average_pct=round(weighted_total / sum(areas))
    )


def _list_held_schemes(index: PathIndex, harvest: Subject) -> dict[str, str]:
    """Map each scheme that covers `harvest`, folded in case and spacing, to its name."""
    farm = index.subjects[harvest.events[0].stored.facility_id]
    events = list_current_certificates(farm.list_events(EventAction.CERTIFY))
    certificates = [event.data for event in events]
    return {
        fold_certificate_text(certificate["scheme"]): " ".join(certificate["scheme"].split())
        for certificate in certificates
        if certificate["validFrom"] <= harvest.sealed["harvestedOn"] <= certificate["validUntil"]
    }
