import pytest

from goctom.audit.service import run_audit, run_scheduled_audit
from goctom.jobs import run_job
from goctom.photos.storage import get_photo_path
from tests.factories import records
from tests.factories.handovers import send_handover
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked, get_event
from tests.factories.traces import release_product_with_photo
from tests.support.photos import build_image
from tests.support.server import run_command


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr("goctom.ledger.queries.EVENT_BATCH_SIZE", 4)
    monkeypatch.setattr("goctom.audit.records.SUBJECT_BATCH_SIZE", 2)


@pytest.fixture
def product(chain):
    return release_product_with_photo(chain)


@pytest.fixture
def photo_path(settings, product):
    return get_photo_path(settings.photo_directory, product["photos"][0]["sha256"])


def get_report(session_factory, **options):
    with session_factory.begin() as session:
        return run_audit(session, **options)


def list_failures(session_factory):
    return [(failure.reason, failure.event_seq) for failure in get_report(session_factory).failures]


def test_unaltered_ledger_passes(session_factory, product):
    report = get_report(session_factory)

    assert (report.head.seq, report.failures) == (19, [])


def test_drafts_are_not_counted(session_factory, chain, product):
    records.create_draft(chain.hatchery, records.build_seed_batch())

    report = get_report(session_factory)

    assert (report.event_count, report.record_count, report.photo_count) == (19, 14, 1)


def test_deleted_event_leaves_a_gap_and_an_unsealed_row(
    session_factory, chain, product, owner_connection
):
    event = get_event(owner_connection, chain.pond_log["id"])

    execute_unchecked(owner_connection, "DELETE FROM ledger_event WHERE id = %s", event["id"])

    assert list_failures(session_factory) == [
        ("event_missing", event["seq"]),
        ("record_unsealed", None),
    ]


def test_altered_hash_fails_its_event_and_the_next_link(session_factory, product, owner_connection):
    execute_unchecked(owner_connection, "UPDATE ledger_event SET hash = 'forged' WHERE seq = 8")

    assert list_failures(session_factory) == [("event_altered", 8), ("link_broken", 9)]


@pytest.mark.parametrize(
    ("statement", "reason"),
    [
        ("UPDATE seed_batch SET test_result = 'fail'", "record_altered"),
        ("UPDATE seed_batch SET status = 'closed'", "state_altered"),
        ("DELETE FROM seed_batch", "record_missing"),
    ],
)
def test_record_outside_any_trace_is_verified(
    session_factory, chain, owner_connection, statement, reason
):
    event = get_event(owner_connection, chain.seed_batch["id"])

    execute_unchecked(owner_connection, statement)

    assert list_failures(session_factory) == [(reason, event["seq"])]


def test_forged_acceptance_is_found(session_factory, chain, owner_connection):
    handover = send_handover(chain.hatchery, chain.farm, chain.seed_batch, 1000)

    execute_unchecked(owner_connection, "UPDATE handover SET status = 'accepted', received_qty = 1")

    event = get_event(owner_connection, handover["id"], "send")
    assert list_failures(session_factory) == [("record_altered", event["seq"])]


def test_forged_agency_approval_is_found(session_factory, accounts, owner_connection):
    accounts.create_member("agency", "pending")

    execute_unchecked(owner_connection, "UPDATE facility SET status = 'approved'")

    assert list_failures(session_factory) == [("record_unsealed", None)]


def test_altered_dispatch_is_found(session_factory, chain, product, owner_connection):
    get_body(records.post_dispatch(chain.plant, product))

    execute_unchecked(owner_connection, "UPDATE dispatch SET weight_kg = 1")

    assert list_failures(session_factory) == [("record_altered", 20)]


def test_swapped_photo_file_is_found(session_factory, photo_path):
    photo_path.write_bytes(build_image("red"))

    assert list_failures(session_factory) == [("photo_altered", 18)]


def test_deleted_photo_file_is_found(session_factory, photo_path):
    photo_path.unlink()

    assert list_failures(session_factory) == [("photo_missing", 18)]


def test_report_counts_more_failures_than_it_lists(
    session_factory, product, owner_connection, monkeypatch
):
    monkeypatch.setattr("goctom.audit.findings.MAX_LISTED_FAILURES", 5)
    execute_unchecked(owner_connection, "UPDATE ledger_event SET subject_type = 'boat'")

    report = get_report(session_factory)

    assert (report.failure_count, len(report.failures)) == (19, 5)


def test_records_sealed_during_an_audit_are_outside_its_snapshot(session_factory, chain, product):
    def seal_batch(event_count):
        records.seal_record(chain.hatchery, records.build_seed_batch())

    report = get_report(session_factory, report_progress=seal_batch)

    assert (report.event_count, report.record_count, report.failures) == (19, 14, [])


def test_inspector_sees_no_result_before_the_first_audit(chain):
    assert get_body(chain.inspector.get("/audit/latest")) == {"run": None}


def test_inspector_sees_the_latest_scheduled_audit(session_factory, chain, product, photo_path):
    run_job(session_factory, run_scheduled_audit)
    photo_path.unlink()
    run_job(session_factory, run_scheduled_audit)

    [failure] = get_body(chain.inspector.get("/audit/latest"))["run"]["failures"]

    assert (failure["reason"], failure["subjectId"]) == ("photo_missing", product["id"])


def test_command_exits_with_0_for_an_unaltered_ledger(product, environment):
    result = run_command(environment, "audit")

    assert result.exit_code == 0
    assert "Events: 19, records: 14, photos: 1, failures: 0" in result.stdout


def test_command_exits_with_1_and_prints_the_failure(photo_path, environment):
    photo_path.unlink()

    result = run_command(environment, "audit")

    assert result.exit_code == 1
    assert result.stdout.startswith("photo_missing event_seq=18 ")
