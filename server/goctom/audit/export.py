"""The ledger as JSON Lines, for verifiers that do not trust this server."""

from collections.abc import Iterator

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session, sessionmaker

from goctom.ledger.queries import list_event_batch
from goctom.ledger.verifier import StoredEvent

_KEYS = [to_camel(name) for name in StoredEvent._fields]


def stream_ledger_lines(session_factory: sessionmaker[Session]) -> Iterator[bytes]:
    """Yield batches of lines. No connection is held while a slow client reads one."""
    after_seq = None
    while True:
        with session_factory() as session:
            events = list_event_batch(session, after_seq)
        if not events:
            return
        yield b"".join(map(_encode_line, events))
        after_seq = events[-1].seq


def _encode_line(event: StoredEvent) -> bytes:
    return orjson.dumps(dict(zip(_KEYS, event, strict=True)), option=orjson.OPT_APPEND_NEWLINE)
