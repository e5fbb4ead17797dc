import pytest

from goctom.jobs import delete_expired_rows, run_job, start_scheduler


@pytest.fixture
def expiring_rows(accounts):
    """One row in each table that the expiry job cleans."""
    farm = accounts.create_member()
    farm.post("/auth/request", json={"email": farm.email})
    farm.post("/invites")
    farm.patch(f"/facilities/{farm.facility_id}", json={}, headers={"Idempotency-Key": "1"})


@pytest.mark.parametrize(
    ("table", "column", "retained_age", "further_age"),
    [
        ("sign_in_code", "expires_at", "60 minutes", "10 minutes"),
        ("rate_limit_counter", "expires_at", "50 minutes", "10 minutes"),
        ("user_session", "expires_at", "29 days", "25 hours"),
        ("invite", "expires_at", "36 days", "25 hours"),
        ("idempotency_key", "created_at", "89 days", "25 hours"),
    ],
)
def test_rows_are_deleted_only_after_retention(
    expiring_rows, session_factory, owner_connection, table, column, retained_age, further_age
):
    def has_rows_after(age):
        owner_connection.execute(f"UPDATE {table} SET {column} = {column} - %s::interval", [age])
        run_job(session_factory, delete_expired_rows)
        return owner_connection.execute(f"SELECT 1 FROM {table}").rowcount > 0

    assert [has_rows_after(retained_age), has_rows_after(further_age)] == [True, False]


def test_job_is_skipped_while_another_connection_runs_it(session_factory):
    sessions = []

    def start_second_run(session):
        sessions.append(session)
        run_job(session_factory, start_second_run)

    run_job(session_factory, start_second_run)

    assert len(sessions) == 1


def test_scheduler_runs_expiry_and_the_daily_jobs(session_factory):
    scheduler = start_scheduler(session_factory)
    schedule = {job.args[1].__name__: str(job.trigger) for job in scheduler.get_jobs()}
    scheduler.shutdown()

    assert schedule == {
        "delete_expired_rows": "cron[minute='*/10']",
        "run_scheduled_audit": "cron[hour='13']",
        "delete_removed_files": "cron[hour='14']",
    }
