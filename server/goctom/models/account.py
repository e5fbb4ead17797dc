"""Users, and the short-lived rows behind sign-in, rate limits and idempotency."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from goctom.models.base import Base, CreatedAt


class Locale(StrEnum):
    VI = auto()
    EN = auto()


class User(Base):
    """An account. Deleting it clears `email` and `display_name`; the ledger keeps only `id`."""

    __tablename__ = "user_account"

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    locale: Mapped[Locale] = mapped_column(default=Locale.VI)
    created_at: Mapped[CreatedAt]


class UserSession(Base):
    """One issued token. Deleting the row revokes it."""

    __tablename__ = "user_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an email address."""

    __tablename__ = "sign_in_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    locale: Mapped[Locale]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class IdempotencyKey(Base):
    __tablename__ = "idempotency_key"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    # No foreign key: its check would lock the user's row on every commit.
    user_id: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    reply_json: Mapped[str]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
