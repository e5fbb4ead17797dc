import pytest

from tests.factories.responses import get_item_values

LIST_AND_MAP = pytest.mark.parametrize("path", ["/facilities", "/facilities/pins"])


@pytest.fixture
def facilities(accounts):
    accounts.create_member("farm", name="Vuông Tân Tiến", district="Đầm Dơi", code="FARM01")
    accounts.create_member("hatchery", name="Trại giống Đất Mũi", district="Ngọc Hiển")
    accounts.create_member("plant", name="Đông lạnh 100%", district="Năm Căn")
    accounts.create_member("farm", "pending", name="Chờ duyệt", district="Đầm Dơi")
    accounts.create_member("farm", "suspended", name="Tạm ngưng", district="Đầm Dơi")


@LIST_AND_MAP
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("q=&role=&district=&status=", ["Đông lạnh 100%", "Trại giống Đất Mũi", "Vuông Tân Tiến"]),
        ("q=Đầm Dơi", ["Vuông Tân Tiến"]),
        ("q=dam doi", ["Vuông Tân Tiến"]),
        ("q=  DAT MUI,  trai ", ["Trại giống Đất Mũi"]),
        ("q=farm01", ["Vuông Tân Tiến"]),
        ("q=%25", ["Đông lạnh 100%"]),
        ("q=_", []),
        ("district=nam can", ["Đông lạnh 100%"]),
        ("role=plant&role=farm", ["Đông lạnh 100%", "Vuông Tân Tiến"]),
        ("status=pending", []),
    ],
)
def test_acceptance_11_customer_finds_only_matching_approved_facilities(
    client, facilities, path, query, expected_names
):
    response = client.get(f"{path}?{query}")

    assert sorted(get_item_values(response, "name")) == sorted(expected_names)


@LIST_AND_MAP
def test_inspector_filters_by_status(accounts, facilities, path):
    response = accounts.create_inspector().get(f"{path}?status=pending")

    assert get_item_values(response, "name") == ["Chờ duyệt"]


def test_pending_agency_cannot_find_pending_facilities(accounts, facilities):
    response = accounts.create_member("agency", "pending").get("/facilities?status=pending")

    assert response.json()["items"] == []


def test_agencies_are_listed_only_by_role(client, accounts):
    accounts.create_inspector(name="Chi cục")

    assert get_item_values(client.get("/facilities"), "name") == []
    assert get_item_values(client.get("/facilities?role=agency"), "name") == ["Chi cục"]


def test_pages_follow_name_order_without_diacritics(client, facilities):
    first_page = client.get("/facilities?limit=2")
    last_page = client.get("/facilities", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "name") == ["Đông lạnh 100%", "Trại giống Đất Mũi"]
    assert get_item_values(last_page, "name") == ["Vuông Tân Tiến"]
    assert last_page.json()["nextCursor"] is None


def test_renamed_facility_is_found_by_its_new_name(client, accounts):
    farm = accounts.create_member()
    farm.patch(f"/facilities/{farm.facility_id}", json={"name": "Rạch Gốc", "reason": "Đổi tên"})

    assert get_item_values(client.get("/facilities?q=rach goc"), "name") == ["Rạch Gốc"]


@LIST_AND_MAP
def test_public_search_rounds_only_farm_pins(client, accounts, path):
    accounts.create_member("farm", lat=8.645)
    accounts.create_member("plant", lat=9.176543)

    assert sorted(get_item_values(client.get(path), "lat")) == [8.65, 9.176543]


def test_public_detail_of_farm_omits_private_fields(client, accounts):
    farm = accounts.create_member("farm", "suspended", name="Vuông A", code="FARM01")

    facility = client.get(f"/facilities/{farm.facility_id}").json()

    del facility["createdAt"]
    assert facility == {
        "id": farm.facility_id,
        "code": "FARM01",
        "name": "Vuông A",
        "role": "farm",
        "district": "Ngọc Hiển",
        "status": "suspended",
        "statusReason": None,
        "addressText": None,
        "lat": 8.65,
        "lng": 104.99,
    }


def test_inspector_sees_exact_farm_location(accounts):
    farm = accounts.create_member("farm", addressText="Ấp Cồn Mũi", lat=8.654321)

    facility = accounts.create_inspector().get(f"/facilities/{farm.facility_id}").json()

    assert (facility["addressText"], facility["lat"]) == ("Ấp Cồn Mũi", 8.654321)


def test_pending_facility_has_no_public_detail(client, accounts):
    farm = accounts.create_member(status="pending")

    assert client.get(f"/facilities/{farm.facility_id}").status_code == 404


def test_facility_suspended_before_approval_has_no_public_detail(client, accounts):
    farm = accounts.create_member(status="pending")
    accounts.suspend_facility(farm)

    assert client.get(f"/facilities/{farm.facility_id}").status_code == 404
