"""Optional parameters and fields, in the forms in which clients leave them out."""

from tests.factories import records
from tests.factories.handovers import post_handover
from tests.factories.responses import get_body, get_refusal, list_ids


def test_empty_query_parameters_apply_no_filter(chain):
    batch = chain.seed_batch

    reply = get_body(chain.hatchery.get("/records?status=&kind=&cycleId=&cursor=&limit="))

    assert list_ids(reply["items"]) == [batch["id"]]


def test_invalid_value_of_a_repeated_parameter_names_the_parameter(chain):
    response = chain.hatchery.get("/records?status=draft&status=unknown")

    assert get_refusal(response) == (422, "invalid", "status")


def test_null_species_takes_the_default(chain):
    draft = records.create_draft(chain.hatchery, records.build_seed_batch(species=None))

    assert draft["species"] == "black_tiger"


def test_handover_with_a_null_id_is_sent(chain):
    handover = get_body(post_handover(chain.hatchery, chain.farm, chain.seed_batch, id=None))

    assert handover["status"] == "sent"


def test_null_in_a_correction_does_not_restore_a_default(chain):
    batch = records.seal_record(chain.hatchery, records.build_seed_batch(species="whiteleg"))

    response = records.post_correction(chain.hatchery, batch, species=None)

    assert get_refusal(response) == (422, "required", "species")


def test_null_in_a_correction_clears_an_optional_field(chain):
    log = get_body(records.post_correction(chain.farm, chain.pond_log, note=None))

    assert log["note"] is None


def test_blank_document_number_is_null(chain):
    response = records.post_dispatch(chain.plant, chain.released_product_lot, documentNumber=" ")

    assert get_body(response)["documentNumber"] is None
