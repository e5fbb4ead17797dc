from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.commit_load import (
    commit_draft,
    create_log_drafts,
    list_acknowledged_hashes,
    list_audit_failures,
    list_sealed_hashes,
)
from tests.support.server import wait_until

DRAFT_COUNT = 60


@pytest.fixture
def drafts(chain):
    return create_log_drafts(chain, DRAFT_COUNT)


@pytest.fixture
def commit_with_fault(live_server, chain, drafts, owner_connection):
    """Return a function that commits all drafts and calls `inject_fault` halfway."""

    def is_commit_blocked():
        return owner_connection.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        ).rowcount

    def commit_drafts(inject_fault):
        # A row lock on one draft guarantees an open transaction at the moment of the fault.
        with ThreadPoolExecutor(8) as executor, owner_connection.transaction():
            blocked_id = drafts[DRAFT_COUNT // 2]["id"]
            owner_connection.execute("SELECT 1 FROM record WHERE id = %s FOR UPDATE", [blocked_id])
            responses = executor.map(
                lambda draft: commit_draft(live_server, chain.farm, draft), drafts
            )
            wait_until(is_commit_blocked)
            inject_fault()
        return list(responses)

    return commit_drafts


@pytest.fixture
def assert_retries_seal_once(live_server, chain, drafts, owner_connection, session_factory):
    def retry_and_check(first_responses):
        acknowledged_hashes = list_acknowledged_hashes(first_responses)
        assert 0 < len(acknowledged_hashes) < DRAFT_COUNT
        assert set(acknowledged_hashes) <= set(list_sealed_hashes(owner_connection, "pond_log"))

        retries = [commit_draft(live_server, chain.farm, draft) for draft in drafts]

        sealed_hashes = list_sealed_hashes(owner_connection, "pond_log")
        assert len(sealed_hashes) == DRAFT_COUNT
        assert list_acknowledged_hashes(retries) == sealed_hashes
        assert list_audit_failures(session_factory) == []

    return retry_and_check


def test_each_commit_seals_once_after_server_is_killed(
    live_server, commit_with_fault, assert_retries_seal_once
):
    responses = commit_with_fault(live_server.kill)
    live_server.start()

    assert_retries_seal_once(responses)


def test_each_commit_seals_once_after_connections_are_terminated(
    database, commit_with_fault, assert_retries_seal_once
):
    responses = commit_with_fault(database.terminate_application_connections)

    assert {response.status_code for response in responses} == {200, 503}
    assert_retries_seal_once(responses)
