import pytest

from tests.factories.responses import get_body, get_refusal
from tests.factories.tampering import execute_unchecked, rehash_events


@pytest.fixture
def checkpoint(accounts, chain):
    """The head of a ledger of three approvals."""
    inspector = chain.inspector
    accounts.create_member("farm")
    accounts.create_member("plant")
    return get_body(inspector.get("/ledger/head"))


def get_status(chain, checkpoint):
    return get_body(chain.inspector.get("/ledger/checkpoint", params=checkpoint))["status"]


def test_checkpoint_matches_after_the_ledger_grows(chain, checkpoint):
    new_hash = chain.seed_batch["hash"]

    check = get_body(chain.inspector.get("/ledger/checkpoint", params=checkpoint))

    assert check == {"status": "matches", "head": {"seq": 5, "hash": new_hash}}


def test_checkpoint_is_missing_after_the_tail_is_removed(chain, checkpoint, owner_connection):
    execute_unchecked(owner_connection, "DELETE FROM ledger_event WHERE seq = 3")

    assert get_status(chain, checkpoint) == "missing"


def test_checkpoint_differs_after_an_earlier_event_is_rewritten(
    chain, checkpoint, owner_connection
):
    execute_unchecked(owner_connection, "UPDATE ledger_event SET payload = '{}' WHERE seq = 2")
    rehash_events(owner_connection, 2)

    assert get_status(chain, checkpoint) == "differs"


def test_malformed_hash_is_refused(chain):
    response = chain.inspector.get("/ledger/checkpoint", params={"seq": 1, "hash": "abc"})

    assert get_refusal(response) == (422, "invalid", "hash")


@pytest.mark.parametrize(
    "path", ["/audit/latest", "/ledger/head", "/ledger/checkpoint", "/ledger/export"]
)
def test_audit_endpoints_require_an_inspector(chain, path):
    assert get_refusal(chain.plant.get(path)) == (403, "inspector_required", None)
