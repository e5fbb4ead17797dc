"""Changes to the test database that bypass the server."""


def execute_unchecked(connection, statement, *parameters):
    """Run `statement` as the database owner with foreign keys disabled. It must change a row."""
    with connection.transaction():
        connection.execute("SET LOCAL session_replication_role = replica")
        assert connection.execute(statement, parameters or None).rowcount > 0, statement


def get_event(connection, subject_id, action="commit"):
    """Return the id and seq of the first `action` event on `subject_id`."""
    event_id, seq = connection.execute(
        "SELECT id::text, seq FROM ledger_event WHERE subject_id = %s AND action = %s ORDER BY seq",
        [subject_id, action],
    ).fetchone()
    return {"id": event_id, "seq": seq}


def rehash_events(connection, first_seq):
    """Recompute every hash and link from `first_seq` on, which needs no key."""
    (last_seq,) = connection.execute("SELECT max(seq) FROM ledger_event").fetchone()
    for seq in range(first_seq, last_seq + 1):
        connection.execute(
            """UPDATE ledger_event AS event SET
                payload_hash = encode(sha256(convert_to(payload, 'UTF8')), 'hex'),
                prev_hash = (SELECT hash FROM ledger_event WHERE seq = event.seq - 1)
            WHERE seq = %s""",
            [seq],
        )
        connection.execute(
            """UPDATE ledger_event SET hash = encode(sha256(convert_to(
                prev_hash || payload_hash
                || to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
                || actor_user_id, 'UTF8')), 'hex')
            WHERE seq = %s""",
            [seq],
        )
