"""Sends a request to a route that is identified by its operation id."""

import re
from typing import NamedTuple

from fastapi.routing import APIRoute, iter_route_contexts

from goctom.app import create_api

API = create_api()
ROUTES = {
    route.name: route
    for route in iter_route_contexts(API.routes)
    if isinstance(route.original_route, APIRoute)
}

OK = "2xx"


class Statuses(NamedTuple):
    """The status for each kind of caller.

    `pending`, `suspended` and `removed_staff` all belong to the facility of the `intended` caller.
    """

    anonymous: int | str
    other_facility: int | str
    pending: int | str
    suspended: int | str
    removed_staff: int | str
    pending_agency: int | str
    intended: int | str = OK


class Call:
    """A request's intended caller, its path parameter and its httpx2 options."""

    def __init__(self, caller, path_value="", **options):
        self.caller = caller
        self.path_value = path_value
        self.options = options


def send_request(sender, operation_id, path_value, options):
    route = ROUTES[operation_id]
    (method,) = route.methods
    return sender.request(method, re.sub(r"\{.+\}", path_value, route.path), **options)
