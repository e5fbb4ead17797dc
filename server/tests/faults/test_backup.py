import shutil
import subprocess

import pytest

from tests.factories.records import build_product_lot, create_draft, post_action
from tests.support.photos import upload_photo
from tests.support.server import run_command


@pytest.fixture
def restored_environment(chain, settings, database, blank_database, environment, tmp_path):
    """The settings of a restored copy of a whole chain with one photo."""
    draft = create_draft(chain.plant, build_product_lot(chain.delivered_lot))
    upload_photo(chain.plant, draft["id"])
    post_action(chain.plant, draft, "commit")

    dump = subprocess.check_output(["pg_dump", "--format=custom", database.owner_url])
    subprocess.run(
        ["pg_restore", "--no-owner", "--no-privileges", "--dbname", blank_database.owner_url],
        input=dump,
        check=True,
    )
    blank_database.migrate()
    shutil.copytree(settings.photo_directory, tmp_path / "photos")
    return environment | {
        "GOCTOM_DATABASE_URL": blank_database.application_url,
        "GOCTOM_PHOTO_DIRECTORY": str(tmp_path / "photos"),
    }


def test_restored_backup_passes_audit_with_same_head(environment, restored_environment):
    result = run_command(restored_environment, "audit")

    assert "photos: 1, failures: 0" in result.stdout
    assert result.stdout == run_command(environment, "audit").stdout
    assert result.exit_code == 0


def test_backup_without_photo_directory_fails_audit(restored_environment):
    shutil.rmtree(restored_environment["GOCTOM_PHOTO_DIRECTORY"])

    result = run_command(restored_environment, "audit")

    assert "photos: 1, failures: 1" in result.stdout
    assert result.exit_code == 1
