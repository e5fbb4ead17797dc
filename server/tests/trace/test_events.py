from tests.factories.responses import get_refusal
from tests.factories.tampering import execute_unchecked
from tests.factories.traces import get_trace_events


def list_actions(page):
    return [(event["kind"], event["action"]) for event in page["items"]]


def test_pages_list_every_event_once_in_seq_order(client, product):
    first_page = get_trace_events(client, product, limit=10)
    last_page = get_trace_events(client, product, limit=10, cursor=first_page["nextCursor"])

    assert [event["seq"] for event in first_page["items"] + last_page["items"]] == [*range(1, 20)]
    assert last_page["nextCursor"] is None


def test_events_are_filtered_by_stage(client, product):
    assert list_actions(get_trace_events(client, product, stage="farm")) == [
        ("facility", "approve"),
        ("handover", "accept"),
        ("farm_cycle", "commit"),
        ("pond_log", "commit"),
        ("harvest_lot", "commit"),
        ("handover", "send"),
    ]


def test_events_are_filtered_by_facility(client, chain, product):
    page = get_trace_events(client, product, facilityId=chain.hatchery.facility_id)

    assert list_actions(page) == [
        ("facility", "approve"),
        ("seed_batch", "commit"),
        ("handover", "send"),
    ]


def test_event_has_its_hash_and_public_fields(client, chain, product):
    events = get_trace_events(client, product)["items"]

    [event] = [event for event in events if event["hash"] == chain.pond_log["hash"]]
    assert event["fields"] == [
        {"field": "date", "value": "2025-09-01"},
        {"field": "salinityPpt", "value": "22.0"},
        {"field": "waterLevelCm", "value": "80.0"},
        {"field": "mortalityPct", "value": "1.50"},
    ]


def test_only_the_failing_event_is_a_mismatch(client, product, owner_connection):
    execute_unchecked(owner_connection, "UPDATE trip SET temp_c = 0")

    events = get_trace_events(client, product)["items"]

    assert [event["action"] for event in events if event["badge"] == "mismatch"] == ["arrive"]


def test_invalid_cursor_is_refused(client, product):
    response = client.get(f"/trace/{product['traceCode']}/events", params={"cursor": "next"})

    assert get_refusal(response) == (422, "invalid", "cursor")
