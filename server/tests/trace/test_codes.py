from urllib.parse import quote

import pytest

from goctom.trace.codes import parse_trace_code
from tests.factories.traces import get_trace


@pytest.mark.parametrize(
    "text",
    ["K7M2Q90W1A", "k7m2q 9ow1a", " K7M2Q-90WLA ", "https://goctom.example/t/K7M2Q90WIA?lang=en"],
)
def test_trace_code_is_normalized(text):
    assert parse_trace_code(text) == "K7M2Q90W1A"


def test_trace_accepts_the_url_of_a_qr_code(client, product):
    url = quote(f"https://goctom.example/t/{product['traceCode']}", safe="")

    assert get_trace(client, {"traceCode": url})["product"]["traceCode"] == product["traceCode"]


@pytest.mark.parametrize("code", ["K7M2Q9XW4A", "short", "%00", "A" * 5000])
def test_unknown_code_is_not_found(client, code):
    response = client.get(f"/trace/{code}")

    assert response.status_code == 404
    assert response.json()["message"] == "No product found for this code"


def test_unreleased_code_gets_the_same_reply_as_an_unknown_code(client, chain):
    response = client.get(f"/trace/{chain.product_lot['traceCode']}")

    assert (response.status_code, response.text) == (404, client.get("/trace/K7M2Q9XW4A").text)
