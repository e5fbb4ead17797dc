"""Verification finds events by subject id, so no client may reuse the id of another subject."""

from tests.factories.handovers import post_handover, send_handover
from tests.factories.records import build_seed_batch, put_draft


def test_record_cannot_take_the_id_of_a_facility(chain):
    response = put_draft(chain.hatchery, build_seed_batch(), chain.farm.facility_id)

    assert response.status_code == 409


def test_record_cannot_take_the_id_of_a_handover(chain):
    handover = send_handover(chain.hatchery, chain.farm, chain.seed_batch)

    assert put_draft(chain.hatchery, build_seed_batch(), handover["id"]).status_code == 409


def test_handover_cannot_take_the_id_of_a_record(chain):
    response = post_handover(
        chain.hatchery, chain.farm, chain.seed_batch, id=chain.seed_batch["id"]
    )

    assert response.status_code == 409


def test_handover_cannot_take_the_id_of_a_facility(chain):
    response = post_handover(
        chain.hatchery, chain.farm, chain.seed_batch, id=chain.farm.facility_id
    )

    assert response.status_code == 409
