import pytest

from tests.factories import records
from tests.factories.chain import Chain
from tests.factories.inspections import post_certificate
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked
from tests.factories.traces import get_trace, release_harvests


@pytest.fixture
def other_chain(accounts):
    return Chain(accounts)


@pytest.fixture
def mixed_product(chain, other_chain):
    """Made from two farms' harvests of 2025-12-05. The first farm holds Naturland."""
    get_body(post_certificate(chain.inspector, chain.farm))
    return release_harvests(chain.plant, chain, other_chain)


def test_scheme_is_hidden_when_one_farm_lacks_it(client, mixed_product):
    assert get_trace(client, mixed_product)["certificateSchemes"] == []


@pytest.mark.parametrize(
    ("certificate", "expected_schemes"),
    [
        ({}, ["Naturland"]),
        ({"scheme": " natur  LAND "}, ["Naturland"]),
        ({"validFrom": "2025-12-05", "validUntil": "2025-12-05"}, ["Naturland"]),
        ({"validUntil": "2025-12-04"}, []),
        ({"validFrom": "2025-12-06"}, []),
        ({"scheme": "ASC"}, []),
    ],
)
def test_scheme_is_shown_only_if_every_farm_held_it_on_its_harvest_date(
    client, chain, other_chain, mixed_product, certificate, expected_schemes
):
    get_body(post_certificate(chain.inspector, other_chain.farm, **certificate))

    assert get_trace(client, mixed_product)["certificateSchemes"] == expected_schemes


@pytest.mark.parametrize(("number", "expected_schemes"), [("NL-1", []), ("NL-2", ["Naturland"])])
def test_later_certificate_replaces_the_validity_only_of_its_own_number(
    client, chain, product, number, expected_schemes
):
    get_body(post_certificate(chain.inspector, chain.farm, number="NL-1"))
    get_body(post_certificate(chain.inspector, chain.farm, number=number, validUntil="2025-06-30"))

    assert get_trace(client, product)["certificateSchemes"] == expected_schemes


def test_deleting_the_uncertified_harvest_does_not_reveal_a_scheme(
    client, other_chain, mixed_product, owner_connection
):
    lot_id = other_chain.harvest_lot["id"]

    execute_unchecked(owner_connection, "DELETE FROM ledger_event WHERE subject_id = %s", lot_id)

    assert get_trace(client, mixed_product)["certificateSchemes"] == []


def test_mangrove_cover_is_weighted_by_pond_area(client, chain, other_chain):
    chain.pond = records.create_pond(chain.farm, areaM2=30_000, mangroveCoverPct=60)
    other_chain.pond = records.create_pond(other_chain.farm, areaM2=10_000, mangroveCoverPct=40)

    trace = get_trace(client, release_harvests(chain.plant, chain, other_chain))

    assert trace["mangroveCover"] == {"minPct": 40, "maxPct": 60, "averagePct": 55}


def test_mangrove_cover_is_hidden_when_one_pond_declared_none(client, chain, other_chain):
    other_chain.pond = records.create_pond(other_chain.farm, mangroveCoverPct=None)

    trace = get_trace(client, release_harvests(chain.plant, chain, other_chain))

    assert trace["mangroveCover"] is None


def test_mangrove_cover_ignores_a_later_edit_of_the_pond(client, chain, product):
    get_body(records.put_pond(chain.farm, chain.pond["id"], mangroveCoverPct=90))

    assert get_trace(client, product)["mangroveCover"]["averagePct"] == 55
