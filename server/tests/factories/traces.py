"""Released products, and a customer's requests for their traces."""

from tests.factories import records
from tests.factories.handovers import transfer_record
from tests.factories.responses import get_body
from tests.support.photos import upload_photo


def release_product(plant, *lots, **overrides):
    product = records.seal_record(plant, records.build_product_lot(*lots, **overrides))
    return get_body(records.post_action(plant, product, "release"))


def release_harvests(plant, *chains):
    """Release a product from the harvest of each of `chains`, delivered straight to `plant`."""
    for chain in chains:
        transfer_record(chain.farm, plant, chain.harvest_lot)
    return release_product(plant, *(chain.harvest_lot for chain in chains))


def release_product_with_photo(chain):
    draft = records.create_draft(chain.plant, records.build_product_lot(chain.delivered_lot))
    get_body(upload_photo(chain.plant, draft["id"]))
    get_body(records.post_action(chain.plant, draft, "commit"))
    return get_body(records.post_action(chain.plant, draft, "release"))


def get_trace(client, product):
    return get_body(client.get(f"/trace/{product['traceCode']}"))


def get_trace_events(client, product, **params):
    return get_body(client.get(f"/trace/{product['traceCode']}/events", params=params))


def get_trace_page(client, product, language="en"):
    return client.get(f"/t/{product['traceCode']}", params={"lang": language})


def get_stage(trace, name):
    return next(stage for stage in trace["stages"] if stage["stage"] == name)
