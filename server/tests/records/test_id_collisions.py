import pytest

from tests.factories.records import *


@pytest.fixture
def handover(chain):
    return send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1)


@pytest.mark.parametrize("id_field", ["toFacilityId", "id"])
def test_record_cannot_take_the_id_of_a_facility_or_handover(chain, handover, id_field):
    response = put_draft(chain.hatchery, build_seed_batch(), handover[id_field])

    assert get_refusal(response) == (409, "conflict", "id")


@pytest.mark.parametrize("id_field", ["toFacilityId", "subjectId"])
def test_handover_cannot_take_the_id_of_a_facility_or_record(chain, handover, id_field):
    response = post_handover(chain.hatchery, chain.farm, chain.seed_batch, 1, id=handover[id_field])

    assert get_refusal(response) == (409, "conflict", "id")
