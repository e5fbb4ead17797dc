import math
from itertools import combinations
from uuid import uuid4

import pytest

from goctom.trace.page.map_layout import build_map_layout
from goctom.trace.schemas import TraceLeg, TraceSite


def build_site(role, lat, lng):
    profile = {"code": "CS000001", "name": "Cơ sở", "district": "Năm Căn", "badge": "verified"}
    return TraceSite(id=uuid4(), role=role, lat=lat, lng=lng, **profile)


@pytest.fixture
def layout():
    """Twenty neighbouring farms that each deliver to one distant plant."""
    farms = [build_site("farm", 8.65, 105 + index / 1000) for index in range(20)]
    plant = build_site("plant", 9.18, 105.15)
    legs = [TraceLeg(from_site_id=farm.id, to_site_id=plant.id) for farm in farms]
    return build_map_layout([*farms, plant], legs)


def test_neighbouring_farms_form_one_cluster(layout):
    assert [(marker.role, len(marker.sites)) for marker in layout.markers] == [
        ("farm", 20),
        ("plant", 1),
    ]


def test_legs_from_one_cluster_share_one_curve(layout):
    assert layout.route_path.count("Q") == 1


def test_town_under_a_marker_has_no_label(layout):
    town_names = [name for name, _ in layout.towns]

    assert "Cái Nước" in town_names
    assert "Cà Mau" not in town_names


def test_sites_of_different_roles_at_one_position_do_not_overlap():
    sites = [build_site(role, 8.76, 104.99) for role in ("hatchery", "farm", "transport", "plant")]

    centers = [marker.center for marker in build_map_layout(sites, []).markers]

    assert min(math.dist(*pair) for pair in combinations(centers, 2)) >= 30


@pytest.mark.parametrize("positions", [[(90, 180)], [(-90, -180), (90, 180)], [(0, 0), (8.6, 105)]])
def test_any_valid_position_is_in_the_viewport(positions):
    layout = build_map_layout([build_site("farm", *position) for position in positions], [])

    centers = [marker.center for marker in layout.markers]
    assert all(0 < x < 400 and 0 < y < 300 for x, y in centers)
