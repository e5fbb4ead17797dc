from collections import Counter
from functools import partial

from tests.factories.records import build_farm_cycle, create_draft
from tests.factories.responses import send_concurrently
from tests.faults.commit_load import commit_draft, create_log_drafts, list_audit_failures
from tests.support.server import run_live_server


def test_200_clients_on_two_workers_keep_ledger_and_balance_intact(
    chain, environment, tmp_path, session_factory
):
    # 40,000 post-larvae remain after the chain's own stocking: enough for 40 of 100 stockings.
    stocking = build_farm_cycle(chain.pond, chain.received_seed_batch, stockedQty=1000)
    drafts = create_log_drafts(chain, 100) + [
        create_draft(chain.farm, stocking) for _ in range(100)
    ]

    with run_live_server(environment, tmp_path / "server.log", worker_count=2) as server:
        responses = send_concurrently(
            *(partial(commit_draft, server, chain.farm, draft) for draft in drafts)
        )

    assert Counter(response.status_code for response in responses) == {200: 140, 422: 60}
    assert list_audit_failures(session_factory) == []
