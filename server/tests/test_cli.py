from unittest.mock import Mock

import pytest

from tests.support.server import run_command


@pytest.fixture(autouse=True)
def disable_uvicorn(monkeypatch):
    """Make `serve` exit with status 0 after its checks."""
    monkeypatch.setattr("uvicorn.run", Mock())
    monkeypatch.setattr("goctom.cli.configure_logging", Mock())


def get_error_message(environment, *arguments):
    result = run_command(environment, *arguments)
    assert result.exit_code == 1
    return result.stderr


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("GOCTOM_JWT_SECRET", None),
        ("GOCTOM_JWT_SECRET", "x" * 31),
        ("GOCTOM_LEDGER_KEY", ""),
        ("GOCTOM_SMTP_HOST", None),
        ("GOCTOM_SMTP_SECURITY", "ssl"),
        ("GOCTOM_PUBLIC_URL", "goctom.example"),
        ("GOCTOM_DATABASE_URL", "sqlite://"),
        ("GOCTOM_PHOTO_DIRECTORY", __file__),
    ],
)
def test_serve_names_invalid_setting(environment, variable, value):
    assert get_error_message(environment | {variable: value}, "serve").startswith(f"{variable}: ")


def test_serve_refuses_role_that_can_alter_ledger(environment, database):
    message = get_error_message(environment | {"GOCTOM_DATABASE_URL": database.owner_url}, "serve")

    assert "can update or delete rows of ledger_event" in message


@pytest.mark.parametrize("arguments", [["serve"], ["audit"], ["approve-agency", "ABCDEF"]])
def test_command_refuses_another_ledger_key(environment, accounts, arguments):
    accounts.create_member()

    message = get_error_message(environment | {"GOCTOM_LEDGER_KEY": "x" * 32}, *arguments)

    assert "GOCTOM_LEDGER_KEY matches neither" in message


def test_serve_starts_only_after_migrate(environment, blank_database):
    environment |= {
        "GOCTOM_DATABASE_URL": blank_database.application_url,
        "GOCTOM_MIGRATION_DATABASE_URL": blank_database.owner_url,
    }
    assert "run `goctom migrate`" in get_error_message(environment, "serve")

    run_command(environment, "migrate")

    assert run_command(environment, "serve").exit_code == 0


def test_migrate_refuses_to_make_application_role_the_owner(environment, database):
    environment["GOCTOM_MIGRATION_DATABASE_URL"] = database.application_url

    assert "must name a role other than" in get_error_message(environment, "migrate")


def test_approve_agency_grants_inspector_powers(environment, accounts):
    agency = accounts.create_member("agency", "pending", name="Chi cục")

    result = run_command(environment, "approve-agency", agency.facility_code.lower())

    assert result.stdout == f"Approved Chi cục ({agency.facility_code}).\n"
    assert agency.get("/ledger/head").status_code == 200


def test_suspend_agency_withdraws_inspector_powers(environment, accounts):
    inspector = accounts.create_inspector()

    run_command(environment, "suspend-agency", inspector.facility_code)

    assert inspector.get("/ledger/head").status_code == 403


def test_approve_agency_refuses_a_business(environment, accounts):
    accounts.create_member("farm", "pending", code="FARM01")

    message = get_error_message(environment, "approve-agency", "FARM01")

    assert message == "No agency has the code FARM01\n"
