from datetime import datetime

import pytest

from goctom.core.calendar import get_vietnam_today
from tests.factories import records
from tests.factories.handovers import post_rejection, send_handover
from tests.factories.reports import request_export
from tests.factories.responses import get_body, get_refusal


@pytest.fixture
def build_quantity(settings):
    return lambda record, **fields: {
        "epcClass": f"{settings.public_url}/class/{record['id']}",
        **fields,
    }


def export_document(chain):
    return get_body(request_export(chain.plant, chain.released_product_lot, "epcis"))


def list_events(chain, business_step):
    events = export_document(chain)["epcisBody"]["eventList"]
    return [event for event in events if event["bizStep"] == business_step]


def get_master_data(document):
    """Return the attributes of each vocabulary element, by element id and attribute name."""
    return {
        element["id"]: {
            attribute["id"].removeprefix("urn:epcglobal:cbv:mda#"): attribute["attribute"]
            for attribute in element["attributes"]
        }
        for vocabulary in document["epcisHeader"]["epcisMasterData"]["vocabularyList"]
        for element in vocabulary["vocabularyElementList"]
    }


def test_reply_is_an_epcis_2_document_in_json_ld(chain):
    response = request_export(chain.plant, chain.product_lot, "epcis")

    document = get_body(response)
    assert response.headers["content-type"] == "application/ld+json"
    assert (document["type"], document["schemaVersion"]) == ("EPCISDocument", "2.0")


def test_events_follow_the_chain(chain):
    events = export_document(chain)["epcisBody"]["eventList"]

    transfer = [("ObjectEvent", "shipping"), ("ObjectEvent", "receiving")]
    transformation = ("TransformationEvent", "commissioning")
    assert [(event["type"], event["bizStep"]) for event in events] == [
        ("ObjectEvent", "commissioning"),
        *transfer,
        transformation,
        transformation,
        *transfer,
        transformation,
        ("ObjectEvent", "transporting"),
        *transfer,
        transformation,
    ]


def test_seed_is_counted_without_a_unit(chain, build_quantity):
    hatching = list_events(chain, "commissioning")[0]

    assert hatching["quantityList"] == [build_quantity(chain.seed_batch, quantity=1_000_000)]


def test_packing_transforms_kilograms(chain, build_quantity):
    packing = list_events(chain, "commissioning")[-1]

    assert (packing["inputQuantityList"], packing["outputQuantityList"]) == (
        [build_quantity(chain.buyer_lot, quantity=500, uom="KGM")],
        [build_quantity(chain.product_lot, quantity=400, uom="KGM")],
    )


def test_production_date_is_midnight_in_vietnam(chain):
    hatching = list_events(chain, "commissioning")[0]

    assert hatching["eventTime"] == "2025-08-02T00:00:00.000+07:00"


def test_packing_sealed_on_a_later_day_is_at_the_end_of_its_date(chain):
    packing = list_events(chain, "commissioning")[-1]

    assert packing["eventTime"] == "2025-12-08T23:59:59.999+07:00"


def test_packing_sealed_on_its_date_is_at_the_time_of_its_commit(chain):
    body = records.build_product_lot(chain.delivered_lot, packedOn=get_vietnam_today().isoformat())
    chain.product_lot = records.seal_record(chain.plant, body)

    packing = list_events(chain, "commissioning")[-1]

    event_time = datetime.fromisoformat(packing["eventTime"])
    assert event_time == datetime.fromisoformat(chain.product_lot["sealedAt"])


def test_correction_replaces_the_values_and_the_hash(chain):
    corrected = get_body(records.post_correction(chain.plant, chain.product_lot, netKg=390.5))

    packing = list_events(chain, "commissioning")[-1]

    assert packing["outputQuantityList"][0]["quantity"] == 390.5
    assert packing["goctom:hash"] == corrected["hash"]


def test_shipping_names_its_source_and_destination(chain):
    master_data = get_master_data(export_document(chain))

    shipping = list_events(chain, "shipping")[-1]

    assert master_data[shipping["sourceList"][0]["source"]]["name"] == "Thu mua Cửa Lớn"
    assert master_data[shipping["destinationList"][0]["destination"]]["name"] == "Nhà máy Đất Mũi"


def test_rejected_handover_is_not_shipped(chain):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)
    get_body(post_rejection(chain.plant, handover))

    assert len(list_events(chain, "shipping")) == 3


def test_trip_reports_its_temperature(chain):
    [trip] = list_events(chain, "transporting")

    assert trip["sensorElementList"] == [
        {"sensorReport": [{"type": "Temperature", "value": 2, "uom": "CEL"}]}
    ]


def test_farm_location_has_only_its_public_profile(accounts, chain, settings):
    chain.farm = accounts.create_member(
        "farm", name="Vuông tôm Tân Ân", district="Ngọc Hiển", lat=8.645219, lng=105.051873
    )

    master_data = get_master_data(export_document(chain))

    assert master_data[f"{settings.public_url}/loc/{chain.farm.facility_id}"] == {
        "name": "Vuông tôm Tân Ân",
        "city": "Ngọc Hiển",
        "countryCode": "VN",
        "geoLocation": "geo:8.65,105.05",
    }


def test_document_names_an_active_recall(chain):
    get_body(records.post_recall(chain.plant, chain.released_product_lot))

    assert export_document(chain)["goctom:recallReason"] == "Dư lượng kháng sinh"


def test_altered_chain_is_not_exported(chain, owner_connection):
    product = chain.released_product_lot
    owner_connection.execute("UPDATE lot SET weight_kg = 600")

    response = request_export(chain.plant, product, "epcis")

    assert get_refusal(response) == (409, "chain_mismatch", None)
