"""Reads API responses."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_body(response):
    """Return the JSON of a response that must have succeeded."""
    assert response.is_success, f"{response.request.url.path}: {response.text}"
    return response.json()


def get_refusal(response):
    """Return the status, the most specific error code and the field that it names, if any."""
    assert response.is_error, f"{response.request.url.path} succeeded: {response.text}"
    body = response.json()
    error = body["fieldErrors"][0] if body["fieldErrors"] else body
    return response.status_code, error["code"], error.get("field")


def get_item_values(response, field):
    """Return one field of each item in a list reply."""
    return [item[field] for item in response.json()["items"]]


def list_ids(items):
    return [item["id"] for item in items]


def send_concurrently(*requests):
    """Call each function in `requests` at once, on its own thread, and return the responses."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))
