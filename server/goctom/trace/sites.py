"""The sites and legs of a trace's map."""

from collections.abc import Sequence

from goctom.models.handover import HandoverStatus
from goctom.models.ledger import SubjectType
from goctom.records.verification.schemas import get_badge
from goctom.trace.path_index import PathIndex
from goctom.trace.schemas import Stage, TraceFailure, TraceLeg, TraceSite

_STAGE_ORDER = list(Stage)


def list_sites(index: PathIndex, failures: Sequence[TraceFailure]) -> list[TraceSite]:
    """Return the sealed public profile of each facility, in chain order."""
    failing_ids = {str(failure.facility_id) for failure in failures}
    sites = [
        TraceSite(**facility.sealed, id=facility.id, badge=get_badge(facility.id in failing_ids))
        for facility in index.list_sealed(SubjectType.FACILITY)
        if index.get_stage(facility.id)
    ]
    return sorted(sites, key=lambda site: (_STAGE_ORDER.index(site.role), site.name, site.code))


def list_legs(index: PathIndex, sites: Sequence[TraceSite]) -> list[TraceLeg]:
    """Return each pair of sites that an accepted handover connects."""
    site_ids = {str(site.id) for site in sites}
    pairs = {
        (handover.sealed["fromFacilityId"], handover.sealed["toFacilityId"])
        for handover in index.list_sealed(SubjectType.HANDOVER)
        if handover.sealed["status"] == HandoverStatus.ACCEPTED
    }
    return [
        TraceLeg(from_site_id=from_id, to_site_id=to_id)
        for from_id, to_id in sorted(pairs)
        if from_id in site_ids and to_id in site_ids
    ]
