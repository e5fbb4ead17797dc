from uuid import uuid4

from tests.factories.records import get_record, get_stock, post_correction, post_dispatch
from tests.factories.responses import get_body, get_refusal, list_ids


def test_dispatch_reduces_the_balance(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot, weightKg=150.5))

    assert get_stock(chain.plant, chain.product_lot) == ("released", 249.5)


def test_dispatch_is_sealed(chain):
    product = chain.released_product_lot

    dispatch = get_body(post_dispatch(chain.plant, product, documentNumber="PXK-17"))

    assert get_record(chain.plant, product)["events"][-1]["data"] == {
        "dispatchId": dispatch["id"],
        "productLotId": product["id"],
        "buyerName": "Siêu thị Biển Xanh",
        "dispatchedOn": "2025-12-10",
        "weightKg": "100.000",
        "documentNumber": "PXK-17",
    }


def test_dispatches_cannot_exceed_the_net_weight(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot, weightKg=300))

    response = post_dispatch(chain.plant, chain.released_product_lot, weightKg=100.001)

    assert get_refusal(response) == (422, "exceeds_available", "weightKg")


def test_dispatch_cannot_precede_packing(chain):
    response = post_dispatch(chain.plant, chain.released_product_lot, dispatchedOn="2025-12-07")

    assert get_refusal(response) == (422, "date_too_early", "dispatchedOn")


def test_unreleased_product_lot_cannot_be_dispatched(chain):
    response = post_dispatch(chain.plant, chain.product_lot)

    assert get_refusal(response) == (422, "product_not_released", None)


def test_dispatch_repeated_with_the_same_id_is_stored_once(chain):
    product, dispatch_id = chain.released_product_lot, str(uuid4())
    get_body(post_dispatch(chain.plant, product, id=dispatch_id))

    get_body(post_dispatch(chain.plant, product, id=dispatch_id))

    assert list_ids(get_record(chain.plant, product)["dispatches"]) == [dispatch_id]


def test_net_weight_cannot_be_corrected_below_what_was_dispatched(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot, weightKg=300))

    response = post_correction(chain.plant, chain.product_lot, netKg=299)

    assert get_refusal(response) == (422, "below_used", "netKg")


def test_packing_cannot_be_corrected_to_follow_a_dispatch(chain):
    get_body(post_dispatch(chain.plant, chain.released_product_lot, dispatchedOn="2025-12-10"))

    response = post_correction(chain.plant, chain.product_lot, packedOn="2025-12-11")

    assert get_refusal(response) == (422, "date_too_late", "packedOn")
