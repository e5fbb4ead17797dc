"""Runs a sealing request at most once per user and Idempotency-Key."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from pydantic import BaseModel
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.auth.errors import AuthErrorCode
from goctom.core.errors import ConflictError
from goctom.models.account import IdempotencyKey

# Longer than a token's lifetime, so that a queue paused by an expired token still replays.
KEY_LIFETIME = timedelta(days=90)

# A phone sends one operation at a time, so the keys that it has no reply for are the latest.
RECENT_KEY_COUNT = 20

ReplyT = TypeVar("ReplyT", bound=BaseModel)

_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)
_UPDATE_KEY = update(IdempotencyKey).where(
    IdempotencyKey.user_id == bindparam("caller_id"), IdempotencyKey.key == bindparam("header")
)
_SELECT_RECENT_KEYS = (
    select(IdempotencyKey.key)
    .where(IdempotencyKey.user_id == bindparam("user_id"))
    .order_by(IdempotencyKey.created_at.desc())
    .limit(RECENT_KEY_COUNT)
)


def list_recent_keys(session: Session, user_id: str) -> list[str]:
    """Return the latest keys of `user_id`, newest first.

    A key commits with its operation, so the snapshot of `session` holds both or neither.
    """
    return list(session.connection().scalars(_SELECT_RECENT_KEYS, {"user_id": user_id}))


@dataclass(frozen=True)
class IdempotentRequest:
    session: Session
    user_id: str
    key: str | None
    request_hash: str

    def run_once(self, reply_type: type[ReplyT], operation: Callable[[], ReplyT]) -> ReplyT:
        """Run `operation` and commit, or return the stored reply, parsed as `reply_type`.

        Committing here, in the endpoint's thread, releases the ledger lock without waiting for the
        event loop. If `operation` raises, the key rolls back with it and can be used again.
        """
        if self.key is None:
            reply = operation()
        elif self._insert_key():
            reply = operation()
            self._store_reply(reply)
        else:
            reply = reply_type.model_validate_json(self._load_reply())
        self.session.commit()
        return reply

    def _insert_key(self) -> bool:
        """Return whether the key is new. A concurrent duplicate blocks until the first ends."""
        values = {
            "user_id": self.user_id,
            "key": self.key,
            "request_hash": self.request_hash,
            "reply_json": "",
        }
        return self.session.connection().scalar(_INSERT_KEY, values) is not None

    def _store_reply(self, reply: BaseModel) -> None:
        reply_json = reply.model_dump_json(by_alias=True, exclude_unset=True)
        self.session.connection().execute(
            _UPDATE_KEY,
            {"caller_id": self.user_id, "header": self.key, "reply_json": reply_json},
        )

    def _load_reply(self) -> str:
        stored = self.session.get_one(IdempotencyKey, (self.user_id, self.key))
        if stored.request_hash != self.request_hash:
            raise ConflictError(
                AuthErrorCode.IDEMPOTENCY_KEY_REUSED,
                "This Idempotency-Key was already used with a different request",
            )
        return stored.reply_json
