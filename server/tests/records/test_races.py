"""Conflicting requests on separate connections.

`run_race` keeps the first request's transaction open until every later request waits for a lock,
so a missing row lock fails these tests on every run.
"""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import psycopg
import pytest

from tests.factories.handovers import (
    post_acceptance,
    post_cancellation,
    post_handover,
    send_handover,
    transfer_record,
)
from tests.factories.records import (
    build_buyer_lot,
    build_farm_cycle,
    build_harvest_lot,
    build_input,
    build_pond_log,
    build_product_lot,
    create_draft,
    get_record,
    list_event_actions,
    post_action,
    post_correction,
    post_dispatch,
    post_recall,
    seal_record,
)
from tests.factories.responses import get_body
from tests.support.server import wait_until

COUNT_BLOCKED_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def run_race(database, owner_connection):
    def has_blocked_connections(expected_count):
        return owner_connection.execute(COUNT_BLOCKED_CONNECTIONS).fetchone()[0] == expected_count

    def send_in_order(*requests):
        futures = []
        with ThreadPoolExecutor() as executor, psycopg.connect(database.owner_url) as connection:
            connection.execute("SELECT * FROM lock_ledger_head()")
            for request in requests:
                futures.append(executor.submit(request))
                wait_until(partial(has_blocked_connections, len(futures)))
        return [future.result() for future in futures]

    return send_in_order


def prepare_commit(account, body):
    return partial(post_action, account, create_draft(account, body), "commit")


def list_outcomes(responses):
    return ["ok" if response.is_success else response.json()["code"] for response in responses]


def test_two_commits_of_one_draft_seal_one_event(chain, run_race):
    commit = prepare_commit(chain.farm, build_pond_log(chain.cycle))

    first_reply, second_reply = map(get_body, run_race(commit, commit))

    assert second_reply == first_reply
    assert list_event_actions(chain.farm, first_reply) == ["commit"]


def test_two_staff_cannot_overdraw_the_seed_balance(chain, accounts, run_race):
    body = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=60_000)
    colleague = accounts.create_staff(chain.farm)

    responses = run_race(prepare_commit(chain.farm, body), prepare_commit(colleague, body))

    assert list_outcomes(responses) == ["ok", "exceeds_available"]


def test_two_products_cannot_overdraw_one_lot(chain, run_race):
    body = build_product_lot(inputs=[build_input(chain.delivered_lot, 400)])

    responses = run_race(prepare_commit(chain.plant, body), prepare_commit(chain.plant, body))

    assert list_outcomes(responses) == ["ok", "exceeds_available"]


def test_two_handovers_cannot_overdraw_a_seed_batch(chain, run_race):
    send = partial(post_handover, chain.hatchery, chain.farm, chain.seed_batch, 600_000)

    assert list_outcomes(run_race(send, send)) == ["ok", "exceeds_available"]


def test_two_dispatches_cannot_overdraw_a_product_lot(chain, run_race):
    dispatch = partial(post_dispatch, chain.plant, chain.released_product_lot, weightKg=300)

    assert list_outcomes(run_race(dispatch, dispatch)) == ["ok", "exceeds_available"]


def test_lot_cannot_be_both_sent_and_merged(chain, run_race):
    responses = run_race(
        partial(post_handover, chain.collector, chain.plant, chain.collected_lot),
        prepare_commit(chain.collector, build_buyer_lot(chain.collected_lot)),
    )

    assert list_outcomes(responses) == ["ok", "lot_in_handover"]


def test_first_decision_on_a_handover_wins(chain, run_race):
    handover = send_handover(chain.farm, chain.plant, chain.harvest_lot)

    responses = run_race(
        partial(post_cancellation, chain.farm, handover),
        partial(post_acceptance, chain.plant, handover),
    )

    assert list_outcomes(responses) == ["ok", "handover_decided"]


def test_concurrent_acceptances_of_all_harvests_hand_the_cycle_over(chain, run_race):
    lots = [seal_record(chain.farm, build_harvest_lot(chain.cycle)) for _ in range(2)]
    handovers = [send_handover(chain.farm, chain.plant, lot) for lot in lots]

    run_race(*(partial(post_acceptance, chain.plant, handover) for handover in handovers))

    assert get_record(chain.farm, chain.cycle)["status"] == "handed_over"


def test_packing_sees_a_concurrent_correction_of_an_indirect_harvest(chain, run_race):
    transfer_record(chain.collector, chain.plant, chain.buyer_lot)

    responses = run_race(
        partial(post_correction, chain.farm, chain.harvest_lot, harvestedOn="2025-12-09"),
        prepare_commit(chain.plant, build_product_lot(chain.buyer_lot, packedOn="2025-12-08")),
    )

    assert list_outcomes(responses) == ["ok", "date_too_early"]


def test_commit_that_follows_a_concurrent_recall_is_refused(chain, run_race):
    responses = run_race(
        partial(post_recall, chain.inspector, chain.seed_batch),
        prepare_commit(chain.plant, build_product_lot(chain.delivered_lot)),
    )

    assert list_outcomes(responses) == ["ok", "record_recalled"]


def test_recall_reaches_a_product_that_was_committed_concurrently(chain, run_race):
    commit_response, _ = run_race(
        prepare_commit(chain.plant, build_product_lot(chain.delivered_lot)),
        partial(post_recall, chain.inspector, chain.seed_batch),
    )

    assert get_record(chain.plant, get_body(commit_response))["isRecalled"] is True
