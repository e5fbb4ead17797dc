"""A product's chain as a GS1 EPCIS 2.0 JSON-LD document, with only its public values."""

import orjson

from goctom.core.calendar import get_current_time
from goctom.core.errors import ConflictError
from goctom.ledger.canonical import format_timestamp
from goctom.models.ledger import SubjectType
from goctom.models.record import Species
from goctom.records.verification.subject import Subject
from goctom.reports.epcis_events import EventMapper, Json
from goctom.reports.errors import ReportErrorCode
from goctom.reports.product_chain import ProductChain
from goctom.trace.path_index import PathIndex, get_label
from goctom.trace.product import find_recall

EPCIS_CONTEXT = "https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld"
MASTER_DATA_NAMESPACE = "urn:epcglobal:cbv:mda"

_LOT_TYPES = (SubjectType.SEED_BATCH, SubjectType.LOT, SubjectType.PRODUCT_LOT)
# FAO's three-letter code and the scientific name.
_SPECIES_NAMES = {
    Species.BLACK_TIGER: ("GIT", "Penaeus monodon"),
    Species.WHITELEG: ("PNV", "Penaeus vannamei"),
}


def write_epcis_document(chain: ProductChain, public_url: str) -> bytes:
    """Refuse a chain that fails verification, because EPCIS cannot mark an event as altered."""
    if chain.failures:
        raise ConflictError(
            ReportErrorCode.CHAIN_MISMATCH,
            f"Product {chain.trace_code} has {len(chain.failures)} verification failures; "
            "only format=xlsx can show them",
        )
    mapper = EventMapper(public_url)
    events = [
        event for subject in chain.index.subjects.values() for event in mapper.map_subject(subject)
    ]
    document = {
        "@context": [EPCIS_CONTEXT, {"goctom": f"{public_url}/epcis/"}],
        "type": "EPCISDocument",
        "schemaVersion": "2.0",
        "creationDate": format_timestamp(get_current_time()),
        "epcisHeader": {"epcisMasterData": _build_master_data(chain.index, mapper)},
        "epcisBody": {"eventList": sorted(events, key=lambda event: event["goctom:seq"])},
    }
    if recall := find_recall(chain.index):
        document["goctom:recallReason"] = recall.reason
    return orjson.dumps(document, option=orjson.OPT_INDENT_2)


def _build_master_data(index: PathIndex, mapper: EventMapper) -> Json:
    locations = [
        _build_element(mapper.build_location_uri(facility.id), _describe_location(facility))
        for facility in index.list_sealed(SubjectType.FACILITY)
    ]
    classes = [
        _build_element(mapper.build_class_uri(lot.id), _describe_lot(lot))
        for subject_type in _LOT_TYPES
        for lot in index.list_sealed(subject_type)
    ]
    return {
        "vocabularyList": [
            {
                "type": "urn:epcglobal:epcis:vtype:BusinessLocation",
                "vocabularyElementList": locations,
            },
            {"type": "urn:epcglobal:epcis:vtype:EPCClass", "vocabularyElementList": classes},
        ]
    }


def _build_element(uri: str, attributes: Json) -> Json:
    return {
        "id": uri,
        "attributes": [
            {"id": f"{MASTER_DATA_NAMESPACE}#{name}", "attribute": value}
            for name, value in attributes.items()
            if value is not None
        ],
    }


def _describe_location(facility: Subject) -> Json:
    profile = facility.sealed
    return {
        "name": profile["name"],
        "city": profile["district"],
        "countryCode": "VN",
        "geoLocation": f"geo:{float(profile['lat'])},{float(profile['lng'])}",
    }


def _describe_lot(lot: Subject) -> Json:
    species_code, species_name = _SPECIES_NAMES[lot.sealed["species"]]
    return {
        "lotNumber": get_label(lot),
        "descriptionShort": lot.sealed.get("productType"),
        "speciesForFisheryStatisticsPurposesCode": species_code,
        "speciesForFisheryStatisticsPurposesName": species_name,
    }
