"""Projects the bundled land outline and towns into the viewport of the page's map."""

import json
import math
from collections.abc import Sequence
from dataclasses import dataclass
from importlib.resources import files
from itertools import groupby
from typing import NamedTuple

MAP_WIDTH = 400
MAP_HEIGHT = 300
MAP_PADDING = 44
# Keeps some coastline in view when all sites are neighbours.
MIN_SPAN_DEGREES = 0.3
KILOMETRES_PER_DEGREE = 111.2

_OUTLINE = json.loads(files(__package__).joinpath("outline.json").read_bytes())


class Point(NamedTuple):
    x: float
    y: float


@dataclass(frozen=True)
class Projection:
    """An equirectangular projection. The scales are in pixels per degree."""

    center_lat: float
    center_lng: float
    x_scale: float
    y_scale: float

    def project_position(self, lat: float, lng: float) -> Point:
        return Point(
            MAP_WIDTH / 2 + (lng - self.center_lng) * self.x_scale,
            MAP_HEIGHT / 2 - (lat - self.center_lat) * self.y_scale,
        )

    def get_bounds(self) -> tuple[float, float, float, float]:
        """Return the west, south, east and north edges of the viewport."""
        half_width, half_height = MAP_WIDTH / 2 / self.x_scale, MAP_HEIGHT / 2 / self.y_scale
        return (
            self.center_lng - half_width,
            self.center_lat - half_height,
            self.center_lng + half_width,
            self.center_lat + half_height,
        )


def fit_projection(lats: Sequence[float], lngs: Sequence[float]) -> Projection:
    center_lat, center_lng = (min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2
    lng_ratio = math.cos(math.radians(center_lat))
    scale = min(
        (MAP_HEIGHT - 2 * MAP_PADDING) / max(max(lats) - min(lats), MIN_SPAN_DEGREES),
        (MAP_WIDTH - 2 * MAP_PADDING) / max((max(lngs) - min(lngs)) * lng_ratio, MIN_SPAN_DEGREES),
    )
    return Projection(center_lat, center_lng, scale * lng_ratio, scale)


def build_land_path(projection: Projection) -> str:
    """Return SVG path data for the land in the viewport.

    The viewport's edges divide the plane into nine regions. A run of vertices in one outer region
    is reduced to its two ends, which leaves the visible shape unchanged.
    """
    west, south, east, north = projection.get_bounds()

    def get_region(vertex: list[float]) -> tuple[bool, ...]:
        lng, lat = vertex
        return lng < west, lng > east, lat < south, lat > north

    subpaths = []
    for ring in _OUTLINE["land"]:
        vertices: list[list[float]] = []
        for region, group in groupby(ring, get_region):
            run = list(group)
            vertices += [run[0], run[-1]] if any(region) else run
        if len(vertices) > 2:
            points = (projection.project_position(lat, lng) for lng, lat in vertices)
            subpaths.append("M" + " ".join(f"{x:.1f} {y:.1f}" for x, y in points) + "Z")
    return "".join(subpaths)


def list_visible_towns(projection: Projection) -> list[tuple[str, Point]]:
    """Return the name and position of each town in the viewport, most important first."""
    west, south, east, north = projection.get_bounds()
    return [
        (town["name"], projection.project_position(town["lat"], town["lng"]))
        for town in _OUTLINE["towns"]
        if south < town["lat"] < north and west < town["lng"] < east
    ]
