import pytest

from tests.factories.chain import Chain
from tests.factories.handovers import send_handover, transfer_record
from tests.factories.records import (
    build_buyer_lot,
    build_farm_cycle,
    build_harvest_lot,
    build_pond_log,
    build_seed_batch,
    create_draft,
    create_pond,
    get_record,
    list_records,
    put_draft,
    seal_record,
)
from tests.factories.responses import get_refusal


def test_acceptance_5_stocking_above_the_seed_balance_saves_nothing(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=120_000)

    response = put_draft(chain.farm, body)

    assert get_refusal(response) == (422, "exceeds_available", "stockedQty")
    assert list_records(chain.farm, kind="farm_cycle") == []


def test_refusal_reports_the_balance_after_earlier_stockings(chain):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=60_000)
    seal_record(chain.farm, body)

    assert put_draft(chain.farm, body).json()["params"] == {"available": 40_000}


def test_whole_seed_balance_can_be_stocked(chain):
    batch = chain.received_seed_batch

    seal_record(chain.farm, build_farm_cycle(chain.pond, batch, stockedQty=100_000))

    assert get_record(chain.farm, batch)["availableQty"] == 0


def test_seed_balance_adds_the_received_quantities(chain):
    transfer_record(chain.hatchery, chain.farm, chain.seed_batch, 100_000, receivedQty=98_000)
    transfer_record(chain.hatchery, chain.farm, chain.seed_batch, 50_000)

    assert get_record(chain.farm, chain.seed_batch)["availableQty"] == 148_000


def test_seed_in_an_open_handover_cannot_be_stocked(chain):
    send_handover(chain.hatchery, chain.farm, chain.seed_batch)

    response = put_draft(chain.farm, build_farm_cycle(chain.pond, chain.seed_batch))

    assert get_refusal(response) == (422, "source_not_found", "seedBatchId")


def test_pond_of_another_farm_cannot_be_stocked(chain, accounts):
    pond = create_pond(accounts.create_member("farm"))

    response = put_draft(chain.farm, build_farm_cycle(pond, chain.received_seed_batch))

    assert get_refusal(response) == (422, "source_not_found", "pondId")


@pytest.mark.parametrize(
    ("build_body", "field"), [(build_pond_log, "cycleId"), (build_harvest_lot, "sourceCycleIds")]
)
def test_cycle_of_another_farm_cannot_be_a_source(chain, accounts, build_body, field):
    response = put_draft(accounts.create_member("farm"), build_body(chain.cycle))

    assert get_refusal(response) == (422, "source_not_found", field)


def test_record_of_another_kind_cannot_be_the_cycle(chain):
    response = put_draft(chain.farm, build_pond_log(chain.harvest_lot))

    assert get_refusal(response) == (422, "source_not_found", "cycleId")


def test_draft_cycle_takes_no_pond_log(chain):
    draft = create_draft(chain.farm, build_farm_cycle(chain.pond, chain.received_seed_batch))

    response = put_draft(chain.farm, build_pond_log(draft))

    assert get_refusal(response) == (422, "source_not_sealed", "cycleId")


def test_harvest_cycles_must_be_distinct(chain):
    response = put_draft(chain.farm, build_harvest_lot(chain.cycle, chain.cycle))

    assert get_refusal(response) == (422, "duplicate_source", "sourceCycleIds")


def test_harvest_cycles_must_share_one_pond(chain, accounts):
    other_cycle = Chain(accounts, farm=chain.farm).cycle

    response = put_draft(chain.farm, build_harvest_lot(chain.cycle, other_cycle))

    assert get_refusal(response) == (422, "mixed_ponds", "sourceCycleIds")


def test_harvest_cycles_must_share_one_species(chain, accounts):
    batch = seal_record(chain.hatchery, build_seed_batch(species="whiteleg"))
    whiteleg = Chain(
        accounts, hatchery=chain.hatchery, seed_batch=batch, farm=chain.farm, pond=chain.pond
    )

    response = put_draft(chain.farm, build_harvest_lot(chain.cycle, whiteleg.cycle))

    assert get_refusal(response) == (422, "mixed_species", "sourceCycleIds")


def test_cycle_is_growing_after_its_first_pond_log(chain):
    seal_record(chain.farm, build_pond_log(chain.cycle))

    assert get_record(chain.farm, chain.cycle)["status"] == "growing"


def test_cycle_is_harvested_until_its_lot_is_accepted(chain):
    send_handover(chain.farm, chain.collector, chain.harvest_lot)

    assert get_record(chain.farm, chain.cycle)["status"] == "harvested"


def test_cycle_is_handed_over_when_all_its_lots_have_left(chain):
    transfer_record(chain.farm, chain.collector, chain.harvest_lot)

    assert get_record(chain.farm, chain.cycle)["status"] == "handed_over"


def test_handed_over_cycle_takes_another_harvest(chain):
    transfer_record(chain.farm, chain.collector, chain.harvest_lot)

    seal_record(chain.farm, build_harvest_lot(chain.cycle))

    assert get_record(chain.farm, chain.cycle)["status"] == "harvested"


def test_cycle_totals_count_only_sealed_harvest_lots(chain):
    seal_record(chain.collector, build_buyer_lot(chain.collected_lot))
    seal_record(chain.farm, build_harvest_lot(chain.cycle, weightKg=18.5, harvestedOn="2025-12-20"))
    create_draft(chain.farm, build_harvest_lot(chain.cycle, harvestedOn="2025-12-31"))

    cycle = get_record(chain.farm, chain.cycle)

    assert (cycle["harvestKg"], cycle["harvestedOn"]) == (518.5, "2025-12-20")
