"""The rules of the server's structure that import-linter cannot express."""

import re
from pathlib import Path

import goctom

PACKAGE_DIRECTORY = Path(goctom.__file__).parent


def find_modules_matching(pattern):
    return sorted(
        path.relative_to(PACKAGE_DIRECTORY).as_posix()
        for path in PACKAGE_DIRECTORY.rglob("*.py")
        if re.search(pattern, path.read_text(encoding="utf-8"))
    )


def test_only_request_handling_commits_a_session():
    assert find_modules_matching(r"\.commit\b") == [
        "auth/idempotency.py",
        "auth/router.py",
        "core/dependencies.py",
        "facilities/staff_router.py",
    ]


def test_only_one_module_inserts_ledger_events():
    insertion = r"insert\(LedgerEvent|(?<!class )\bLedgerEvent\(|INSERT INTO ledger_event"

    assert find_modules_matching(insertion) == ["ledger/append.py"]
