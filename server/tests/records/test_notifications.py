from functools import partial

from tests.factories.handovers import (
    post_handover,
)
from tests.factories.records import (
    build_seed_batch,
    create_draft,
    post_action,
    post_correction,
    post_recall,
)


def test_commit_notifies_the_author(chain, collect_notifications):
    draft = create_draft(chain.hatchery, build_seed_batch())

    payloads = collect_notifications(partial(post_action, chain.hatchery, draft, "commit"))

    assert payloads == {f"records:{chain.hatchery.facility_id}"}


def test_handover_notifies_both_parties(chain, collect_notifications):
    payloads = collect_notifications(
        partial(post_handover, chain.hatchery, chain.farm, chain.seed_batch)
    )

    assert payloads == {f"handovers:{party.facility_id}" for party in (chain.hatchery, chain.farm)}


def test_correction_notifies_the_receiver(chain, collect_notifications):
    payloads = collect_notifications(
        partial(post_correction, chain.hatchery, chain.received_seed_batch, testResult="fail")
    )

    assert f"records:{chain.farm.facility_id}" in payloads


def test_recall_notifies_every_holder_and_the_agency(packed_chain, collect_notifications):
    chain = packed_chain

    payloads = collect_notifications(partial(post_recall, chain.inspector, chain.buyer_lot))

    expected_members = (chain.collector, chain.plant, chain.inspector)
    assert payloads == {f"recalls:{member.facility_id}" for member in expected_members}
