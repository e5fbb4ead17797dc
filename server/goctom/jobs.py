"""Scheduled jobs. Every worker schedules them, and an advisory lock lets only one run each."""

from collections.abc import Callable
from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, sessionmaker

from goctom.audit.service import run_scheduled_audit
from goctom.auth.idempotency import KEY_LIFETIME
from goctom.core.calendar import VIETNAM_TIME_ZONE, get_current_time
from goctom.models.account import IdempotencyKey, RateLimitCounter, SignInCode, UserSession
from goctom.models.facility import Invite
from goctom.photos.cleanup import delete_removed_files

# Until its row is deleted, an expired code is reported as expired and not as unknown.
EXPIRED_CODE_RETENTION = timedelta(hours=1)
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def start_scheduler(session_factory: sessionmaker[Session]) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=VIETNAM_TIME_ZONE, job_defaults={"misfire_grace_time": None}
    )
    scheduler.add_job(run_job, "cron", args=(session_factory, delete_expired_rows), minute="*/10")
    # In the early afternoon, because farms harvest at night.
    scheduler.add_job(run_job, "cron", args=(session_factory, run_scheduled_audit), hour=13)
    scheduler.add_job(run_job, "cron", args=(session_factory, delete_removed_files), hour=14)
    scheduler.start()
    return scheduler


def run_job(session_factory: sessionmaker[Session], job: Callable[[Session], object]) -> None:
    """Run `job` in a transaction, unless another worker is running it."""
    lock_key = func.hashtext(f"goctom_job:{job.__name__}")
    with session_factory.begin() as session:
        if session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            job(session)


def delete_expired_rows(session: Session) -> None:
    """Reclaim space. Codes, tokens, limits and invites are also checked for expiry on use."""
    now = get_current_time()
    for statement in (
        delete(SignInCode).where(SignInCode.expires_at < now - EXPIRED_CODE_RETENTION),
        delete(Invite).where(Invite.expires_at < now - EXPIRED_INVITE_RETENTION),
        delete(UserSession).where(UserSession.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(IdempotencyKey).where(IdempotencyKey.created_at < now - KEY_LIFETIME),
    ):
        session.execute(statement)
