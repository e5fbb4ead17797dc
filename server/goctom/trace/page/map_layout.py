"""Lays out the markers, route, town labels and scale bar of the page's map."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from goctom.trace.page.map_projection import (
    KILOMETRES_PER_DEGREE,
    MAP_HEIGHT,
    MAP_WIDTH,
    Point,
    Projection,
    build_land_path,
    fit_projection,
    list_visible_towns,
)
from goctom.trace.schemas import Stage, TraceLeg, TraceSite

MARKER_RADIUS = 15
CLUSTER_RADIUS = 44
ROUTE_CURVATURE = 0.15
MAX_TOWN_COUNT = 6
LABEL_CHARACTER_WIDTH = 7
LABEL_HEIGHT = 20
MAX_SCALE_BAR_WIDTH = 80
SCALE_BAR_KILOMETRES = (5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5)


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float


_SCALE_BAR_BOX = Box(MAP_WIDTH - MAX_SCALE_BAR_WIDTH - 20, MAP_HEIGHT - 36, MAP_WIDTH, MAP_HEIGHT)


@dataclass(eq=False)
class Marker:
    """One site, or a cluster of neighbouring sites with the same role."""

    role: Stage
    center: Point
    sites: list[TraceSite]


@dataclass(frozen=True)
class MapLayout:
    land_path: str
    route_path: str
    markers: list[Marker]
    towns: list[tuple[str, Point]]
    scale_bar_kilometres: int
    scale_bar_width: float
    width: int = MAP_WIDTH
    height: int = MAP_HEIGHT
    marker_radius: int = MARKER_RADIUS


def build_map_layout(sites: Sequence[TraceSite], legs: Sequence[TraceLeg]) -> MapLayout:
    projection = fit_projection([site.lat for site in sites], [site.lng for site in sites])
    markers = _cluster_sites(sites, projection)
    for index, marker in enumerate(markers):
        marker.center = _find_free_center(marker.center, markers[:index])
    pixels_per_kilometre = projection.y_scale / KILOMETRES_PER_DEGREE
    kilometres = next(
        length
        for length in SCALE_BAR_KILOMETRES
        if length * pixels_per_kilometre <= MAX_SCALE_BAR_WIDTH
    )
    return MapLayout(
        land_path=build_land_path(projection),
        route_path=_build_route_path(markers, legs),
        markers=markers,
        towns=_select_towns(projection, markers),
        scale_bar_kilometres=kilometres,
        scale_bar_width=kilometres * pixels_per_kilometre,
    )


def _cluster_sites(sites: Sequence[TraceSite], projection: Projection) -> list[Marker]:
    markers: list[Marker] = []
    for site in sites:
        point = projection.project_position(site.lat, site.lng)
        for marker in markers:
            if marker.role == site.role and math.dist(marker.center, point) < CLUSTER_RADIUS:
                marker.sites.append(site)
                break
        else:
            markers.append(Marker(site.role, point, [site]))
    return markers


def _find_free_center(center: Point, others: Sequence[Marker]) -> Point:
    """Return the nearest point around `center` where a marker covers none of `others`."""
    for distance in range(0, 3 * MARKER_RADIUS, 4):
        for angle in (step * math.pi / 4 for step in range(8)):
            x, y = center.x + distance * math.sin(angle), center.y - distance * math.cos(angle)
            if all(math.dist((x, y), other.center) >= 2 * MARKER_RADIUS for other in others):
                return Point(x, y)
    return center


def _build_route_path(markers: Sequence[Marker], legs: Sequence[TraceLeg]) -> str:
    centers = {site.id: marker.center for marker in markers for site in marker.sites}
    segments = dict.fromkeys((centers[leg.from_site_id], centers[leg.to_site_id]) for leg in legs)
    return "".join(_build_curve(start, end) for start, end in segments)


def _build_curve(start: Point, end: Point) -> str:
    control_x = (start.x + end.x) / 2 + (end.y - start.y) * ROUTE_CURVATURE
    control_y = (start.y + end.y) / 2 - (end.x - start.x) * ROUTE_CURVATURE
    return f"M{start.x:.0f} {start.y:.0f}Q{control_x:.0f} {control_y:.0f} {end.x:.0f} {end.y:.0f}"


def _select_towns(projection: Projection, markers: Sequence[Marker]) -> list[tuple[str, Point]]:
    """Return the most important towns whose label, above the town's dot, overlaps nothing."""
    occupied_boxes = [_SCALE_BAR_BOX] + [
        Box(x - MARKER_RADIUS, y - MARKER_RADIUS, x + MARKER_RADIUS, y + MARKER_RADIUS)
        for x, y in (marker.center for marker in markers)
    ]
    towns = []
    for name, point in list_visible_towns(projection):
        half_width = (len(name) + 1) * LABEL_CHARACTER_WIDTH / 2
        box = Box(point.x - half_width, point.y - LABEL_HEIGHT, point.x + half_width, point.y + 4)
        if _is_in_viewport(box) and not any(_has_overlap(box, other) for other in occupied_boxes):
            occupied_boxes.append(box)
            towns.append((name, point))
        if len(towns) == MAX_TOWN_COUNT:
            break
    return towns


def _is_in_viewport(box: Box) -> bool:
    return box.left > 0 and box.top > 0 and box.right < MAP_WIDTH and box.bottom < MAP_HEIGHT


def _has_overlap(first: Box, second: Box) -> bool:
    return (
        first.left < second.right
        and second.left < first.right
        and first.top < second.bottom
        and second.top < first.bottom
    )
