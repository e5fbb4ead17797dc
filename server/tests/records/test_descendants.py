import pytest

from tests.factories.chain import Chain
from tests.factories.records import (
    build_buyer_lot,
    build_input,
    build_product_lot,
    create_draft,
    post_dispatch,
    seal_record,
)
from tests.factories.responses import get_body, get_refusal, list_ids


def trace_forward(account, record, **params):
    return get_body(account.get(f"/records/{record['id']}/descendants", params=params))


@pytest.mark.parametrize(
    ("root", "expected_kinds"),
    [
        ("seed_batch", ["product_lot", "buyer_lot", "harvest_lot", "farm_cycle"]),
        ("cycle", ["product_lot", "buyer_lot", "harvest_lot"]),
        ("harvest_lot", ["product_lot", "buyer_lot"]),
        ("product_lot", []),
    ],
)
def test_forward_trace_lists_everything_made_from_a_record(packed_chain, root, expected_kinds):
    items = trace_forward(packed_chain.inspector, getattr(packed_chain, root))["items"]

    assert [item["kind"] for item in items] == expected_kinds


def test_forward_trace_leaves_out_drafts_and_unrelated_products(chain, accounts):
    unrelated = Chain(accounts, farm=chain.farm, collector=chain.collector, plant=chain.plant)
    seal_record(chain.plant, build_product_lot(unrelated.delivered_lot))
    create_draft(chain.plant, build_product_lot(chain.delivered_lot))

    items = trace_forward(chain.inspector, chain.harvest_lot)["items"]

    assert list_ids(items) == [chain.buyer_lot["id"]]


def test_lot_reached_by_two_links_is_listed_once(chain):
    body = build_buyer_lot(inputs=[build_input(chain.collected_lot, 250)], weightKg=250)
    halves = [seal_record(chain.collector, body) for _ in range(2)]
    seal_record(chain.collector, build_buyer_lot(*halves))

    totals = trace_forward(chain.inspector, chain.harvest_lot)["totals"]

    assert (totals["lotCount"], totals["stockKg"]) == (3, 500)


def test_inspector_sees_holder_balance_and_dispatches(chain):
    dispatch = get_body(post_dispatch(chain.plant, chain.released_product_lot, weightKg=100))

    [product] = trace_forward(chain.inspector, chain.buyer_lot)["items"]

    assert product["holder"]["name"] == "Nhà máy Đất Mũi"
    assert (product["availableQty"], product["dispatches"]) == (300, [dispatch])


def test_business_does_not_see_private_records_of_others(packed_chain):
    assert trace_forward(packed_chain.hatchery, packed_chain.seed_batch)["items"] == []


def test_business_sees_a_released_product_without_its_balance_or_dispatches(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot))

    page = trace_forward(chain.hatchery, chain.seed_batch)

    [product] = page["items"]
    assert (product["availableQty"], product["dispatches"]) == (None, [])
    assert (page["totals"]["stockKg"], page["totals"]["dispatchedKg"]) == (0, 0)


def test_forward_trace_continues_on_the_next_page(packed_chain):
    inspector, batch = packed_chain.inspector, packed_chain.seed_batch
    cursor = trace_forward(inspector, batch, limit=3)["nextCursor"]

    items = trace_forward(inspector, batch, cursor=cursor)["items"]

    assert list_ids(items) == [packed_chain.cycle["id"]]


def test_forward_trace_of_an_unreadable_record_is_not_found(chain):
    response = chain.plant.get(f"/records/{chain.seed_batch['id']}/descendants")

    assert get_refusal(response) == (404, "record_not_found", None)
