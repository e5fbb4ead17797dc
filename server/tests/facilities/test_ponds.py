import pytest

from tests.factories.records import build_pond, put_pond
from tests.factories.responses import get_item_values, get_refusal

POND_ID = "6f1c2a4e-8b1d-4c55-9a57-0d2f6f1c2a4e"


def test_saved_pond_is_listed(accounts):
    farm = accounts.create_member("farm")

    put_pond(farm, POND_ID, areaM2=52000.5)

    expected = build_pond(areaM2=52000.5) | {"id": POND_ID, "facilityId": farm.facility_id}
    assert farm.get("/ponds").json() == {"items": [expected], "nextCursor": None}


def test_saving_again_replaces_the_pond(accounts):
    farm = accounts.create_member("farm")
    put_pond(farm, POND_ID)

    put_pond(farm, POND_ID, name="Vuông sau nhà")

    assert get_item_values(farm.get("/ponds"), "name") == ["Vuông sau nhà"]


def test_another_farm_cannot_replace_the_pond(chain, accounts):
    response = put_pond(accounts.create_member("farm"), chain.pond["id"])

    assert get_refusal(response) == (404, "pond_not_found", None)


def test_another_farm_does_not_list_the_pond(accounts):
    put_pond(accounts.create_member("farm"), POND_ID)

    assert get_item_values(accounts.create_member("farm").get("/ponds"), "name") == []


def test_only_farms_have_ponds(accounts):
    assert get_refusal(put_pond(accounts.create_member("plant"), POND_ID)) == (
        403,
        "wrong_role",
        None,
    )


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("areaM2", 0, "not_above_minimum"),
        ("areaM2", 1.234, "too_many_decimals"),
        ("mangroveCoverPct", 100.5, "above_maximum"),
    ],
)
def test_invalid_value_is_named(accounts, field, value, expected_code):
    response = put_pond(accounts.create_member("farm"), POND_ID, **{field: value})

    assert get_refusal(response) == (422, expected_code, field)
