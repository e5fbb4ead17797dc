"""scripts/verify-ledger.mjs, run on what GET /ledger/export returns."""

import subprocess
from pathlib import Path

import pytest

from tests.factories import records
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked, rehash_events

SCRIPT_PATH = Path(__file__).parents[3] / "scripts" / "verify-ledger.mjs"
ALTER_PAYLOAD = "UPDATE ledger_event SET payload = replace(payload, 'pass', 'fail') WHERE seq = 3"


@pytest.fixture(autouse=True)
def checkpoint(chain, monkeypatch):
    """The head, as SEQ:HASH, of a ledger of two approvals and three seed batches."""
    monkeypatch.setattr("goctom.ledger.queries.EVENT_BATCH_SIZE", 2)
    inspector = chain.inspector
    for origin in ("Rạch Gốc", 'Đầm "Dơi" \\ 🦐', "Năm\u2028Căn"):
        records.seal_record(chain.hatchery, records.build_seed_batch(broodstockOrigin=origin))
    return "{seq}:{hash}".format(**get_body(inspector.get("/ledger/head")))


@pytest.fixture
def download_export(chain, tmp_path):
    def write_export():
        export_path = tmp_path / "ledger.jsonl"
        export_path.write_bytes(chain.inspector.get("/ledger/export").content)
        return export_path

    return write_export


def run_script(*arguments):
    """Return the exit status and the first line of output."""
    result = subprocess.run(["node", SCRIPT_PATH, *arguments], capture_output=True, text=True)
    return result.returncode, (result.stdout + result.stderr).splitlines()[0]


def test_unaltered_export_is_verified(download_export, checkpoint):
    assert run_script(download_export(), checkpoint) == (0, f"Verified up to {checkpoint}")


@pytest.mark.parametrize(
    ("statement", "expected_line"),
    [
        ("DELETE FROM ledger_event WHERE seq = 3", "seq 4: expected seq 3"),
        (ALTER_PAYLOAD, "seq 3: payloadHash does not recompute"),
        ("UPDATE ledger_event SET actor_user_id = ''", "seq 1: hash does not recompute"),
        ("UPDATE ledger_event SET type = 'accept'", "seq 1: type differs from the payload"),
        (
            "UPDATE ledger_event SET prev_hash = '' WHERE seq = 3",
            "seq 3: prevHash differs from the previous hash",
        ),
    ],
)
def test_tampered_event_fails(download_export, owner_connection, statement, expected_line):
    execute_unchecked(owner_connection, statement)

    assert run_script(download_export()) == (1, expected_line)


def test_removed_tail_fails_only_against_a_checkpoint(
    download_export, checkpoint, owner_connection
):
    execute_unchecked(owner_connection, "DELETE FROM ledger_event WHERE seq > 3")
    export_path = download_export()

    assert run_script(export_path)[0] == 0
    assert run_script(export_path, checkpoint) == (
        1,
        "the ledger ends at seq 3, before checkpoint seq 5",
    )


def test_rehashed_suffix_fails_against_a_checkpoint(download_export, checkpoint, owner_connection):
    execute_unchecked(owner_connection, ALTER_PAYLOAD)
    rehash_events(owner_connection, 3)

    assert run_script(download_export(), checkpoint) == (
        1,
        "seq 5: hash differs from the checkpoint",
    )


def test_interrupted_download_fails(download_export):
    export_path = download_export()
    export_path.write_bytes(export_path.read_bytes()[:-40])

    exit_status, line = run_script(export_path)

    assert exit_status == 1
    assert line.startswith("after seq 4: invalid event")


def test_malformed_checkpoint_is_a_usage_error(download_export):
    assert run_script(download_export(), "5") == (2, 'Invalid checkpoint "5".')
