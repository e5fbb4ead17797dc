import pytest

from tests.factories.responses import get_refusal
from tests.support.pages import get_item_values

POND_ID = "6f1c2a4e-8b1d-4c55-9a57-0d2f6f1c2a4e"
POND = {"name": "Vuông 1", "areaM2": 52000.5, "lat": 8.65, "lng": 104.98, "mangroveCoverPct": 60}


def save_pond(member, **fields):
    return member.put(f"/ponds/{POND_ID}", json=POND | fields)


def test_saved_pond_is_listed(accounts):
    farm = accounts.create_member("farm")

    save_pond(farm)

    expected = POND | {"id": POND_ID, "facilityId": farm.facility_id}
    assert farm.get("/ponds").json() == {"items": [expected], "nextCursor": None}


def test_saving_again_replaces_the_pond(accounts):
    farm = accounts.create_member("farm")
    save_pond(farm)

    save_pond(farm, name="Vuông sau nhà")

    assert get_item_values(farm.get("/ponds"), "name") == ["Vuông sau nhà"]


def test_another_farm_can_neither_replace_nor_list_the_pond(accounts):
    farm, other_farm = accounts.create_member("farm"), accounts.create_member("farm")
    save_pond(farm)

    assert get_refusal(save_pond(other_farm, name="Khác")) == (404, "pond_not_found", None)
    assert get_item_values(other_farm.get("/ponds"), "name") == []


def test_only_farms_have_ponds(accounts):
    assert get_refusal(save_pond(accounts.create_member("plant"))) == (403, "wrong_role", None)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("areaM2", 0, "not_above_minimum"),
        ("areaM2", 1.234, "too_many_decimals"),
        ("mangroveCoverPct", 100.5, "above_maximum"),
    ],
)
def test_invalid_value_is_named(accounts, field, value, expected_code):
    response = save_pond(accounts.create_member("farm"), **{field: value})

    assert get_refusal(response) == (422, expected_code, field)
