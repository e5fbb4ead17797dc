"""Many drafts, committed through a live server."""

from dataclasses import replace

import httpx2

from goctom.audit.service import run_audit
from tests.factories.records import build_pond_log, create_draft


def create_log_drafts(chain, draft_count):
    return [create_draft(chain.farm, build_pond_log(chain.cycle)) for _ in range(draft_count)]


def commit_draft(server, account, draft):
    """Commit as the app's queue does. Return None if the connection fails."""
    try:
        return replace(account, client=server.client).post(
            f"/records/{draft['id']}/commit", json={}, headers={"Idempotency-Key": draft["id"]}
        )
    except httpx2.TransportError:
        return None


def list_sealed_hashes(connection, subject_type):
    rows = connection.execute(
        "SELECT hash FROM ledger_event WHERE subject_type = %s", [subject_type]
    )
    return sorted(event_hash for (event_hash,) in rows)


def list_acknowledged_hashes(responses):
    return sorted(
        response.json()["hash"] for response in responses if response and response.is_success
    )


def list_audit_failures(session_factory):
    """The audit reports gaps and forks as well as altered events and records."""
    with session_factory() as session:
        return run_audit(session).failures
