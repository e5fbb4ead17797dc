import http.client
import json
from contextlib import closing
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.responses import get_refusal
from tests.support.photos import build_image, upload_photo
from tests.support.server import TIMEOUT_SECONDS

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("headers", "partial_body"),
    [
        ({"Content-Length": 1000 * MEGABYTE}, b""),
        ({"Transfer-Encoding": "chunked"}, b"%x\r\n%b" % (2 * MEGABYTE, b" " * (MEGABYTE + 1))),
    ],
    ids=["declared", "chunked"],
)
def test_oversized_body_is_refused_before_it_ends(live_server, headers, partial_body):
    connection = http.client.HTTPConnection("127.0.0.1", live_server.port, TIMEOUT_SECONDS)

    with closing(connection):
        connection.request("POST", "/auth/request", partial_body, headers)
        response = connection.getresponse()
        error = json.load(response)

    assert response.status == 413
    assert (error["code"], error["params"]) == ("body_too_large", {"limit": 1048576})


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [
        (5 * MEGABYTE, (200, None)),
        (5 * MEGABYTE + 1, (413, "photo_too_large")),
        (9 * MEGABYTE, (413, "body_too_large")),
    ],
)
def test_photo_limit_is_five_megabytes(accounts, byte_count, expected):
    content = build_image().ljust(byte_count, b"\0")

    response = upload_photo(accounts.create_member(), uuid4(), content)

    assert (response.status_code, response.json().get("code")) == expected


@pytest.mark.parametrize("side_length", [7072, 14000])
def test_image_over_50_megapixels_is_refused_before_decoding(accounts, monkeypatch, side_length):
    content = BytesIO()
    Image.new("1", (side_length, side_length)).save(content, "PNG")
    monkeypatch.setattr("PIL.ImageFile.ImageFile.load", load_pixels := Mock())

    response = upload_photo(accounts.create_member(), uuid4(), content.getvalue())

    assert get_refusal(response) == (413, "photo_too_many_pixels", "file")
    load_pixels.assert_not_called()
