import hashlib
import re
from base64 import b64encode

import pytest

from tests.factories.chain import Chain
from tests.factories.inspections import post_certificate
from tests.factories.records import post_correction, post_recall
from tests.factories.responses import get_body
from tests.factories.tampering import execute_unchecked
from tests.factories.traces import (
    get_trace_page,
    release_harvests,
    release_product,
    release_product_with_photo,
)


def get_visible_text(response):
    body = response.text.partition("<body>")[2]
    return " ".join(re.sub(r"<[^>]+>", " ", body).split())


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        (
            "en",
            [
                "Verified 19 records unchanged since sealing",
                "Packed 8 Dec 2025 · use by 8 Dec 2099",
                "Trại giống Năm Căn · test passed",
                "Carried at 2 °C 6 Dec 2025 Thu mua Cửa Lớn · 3 h 20 min",
            ],
        ),
        (
            "vi",
            [
                "19 ghi chép nguyên vẹn từ khi niêm phong",
                "Đóng gói 08/12/2025 · HSD 08/12/2099",
                "Vận chuyển ở 2 °C 06/12/2025 Thu mua Cửa Lớn · 3 giờ 20 phút",
            ],
        ),
    ],
)
def test_page_shows_the_badge_and_timeline(client, product, language, expected_texts):
    page_text = get_visible_text(get_trace_page(client, product, language))

    assert [text for text in expected_texts if text not in page_text] == []


def test_page_follows_accept_language(client, product):
    response = client.get(f"/t/{product['traceCode']}", headers={"Accept-Language": "en-GB"})

    assert '<html lang="en">' in response.text


def test_mismatch_shows_the_sealed_and_stored_values(client, product, owner_connection):
    execute_unchecked(owner_connection, "UPDATE lot SET weight_kg = 1850.5")

    page_text = get_visible_text(get_trace_page(client, product, "vi"))

    assert "Khối lượng khi niêm phong 500 kg Hiện đang lưu 1.850,5 kg" in page_text


def test_recall_banner_precedes_the_badge(client, chain, product):
    get_body(post_recall(chain.plant, product))

    page_text = get_visible_text(get_trace_page(client, product))

    assert page_text.index("Dư lượng kháng sinh") < page_text.index("Verified")


def test_expired_product_has_a_notice(client, chain):
    product = release_product(chain.plant, chain.delivered_lot, expiresOn="2025-12-15")

    assert "Expired on 15 Dec 2025" in get_visible_text(get_trace_page(client, product))


def test_failed_seed_test_has_a_notice(client, chain, product):
    get_body(post_correction(chain.hatchery, chain.seed_batch, testResult="fail"))

    assert "A seed batch failed its test" in get_visible_text(get_trace_page(client, product))


def test_several_farms_are_summarized_by_district(client, accounts, chain):
    product = release_harvests(chain.plant, chain, Chain(accounts))

    assert "2 farms in Ngọc Hiển" in get_visible_text(get_trace_page(client, product))


def test_page_shows_the_certificate_scheme(client, chain, product):
    get_body(post_certificate(chain.inspector, chain.farm))

    page_text = get_visible_text(get_trace_page(client, product))

    assert "Naturland Every source farm held this certificate" in page_text


def test_markup_in_names_stays_text(client, accounts, chain):
    chain.farm = accounts.create_member("farm", name="<script>alert(1)</script>")
    product = release_product(chain.plant, chain.delivered_lot, productType='"><script>{0}')

    page = get_trace_page(client, product).text

    assert "<script" not in page
    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page


def test_content_security_policy_allows_only_the_inline_stylesheet(client, product):
    response = get_trace_page(client, product)

    [stylesheet] = re.findall(r"<style>(.*)</style>", response.text, re.DOTALL)
    digest = b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    assert response.headers["content-security-policy"] == (
        f"default-src 'none'; style-src 'sha256-{digest}'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )


def test_every_resource_is_served_by_this_origin(client, chain):
    page = get_trace_page(client, release_product_with_photo(chain)).text

    paths = re.findall(r"""(?:src="|url\(')([^"']+)""", page)

    assert all(re.match(r"/\w", path) for path in paths)
    assert [client.get(path).status_code for path in paths] == [200] * 5


def test_link_preview_names_the_product_and_its_photo(client, chain):
    product = release_product_with_photo(chain)

    page = get_trace_page(client, product).text

    tags = dict(re.findall(r'<meta property="og:(\w+)" content="([^"]*)"', page))
    assert tags["title"] == "Tôm sú nguyên con đông lạnh"
    assert tags["image"] == f"https://goctom.example/photos/{product['photos'][0]['id']}"


def test_page_is_never_cached(client, product):
    assert get_trace_page(client, product).headers["cache-control"] == "no-store"


def test_unreleased_and_unknown_codes_get_the_same_page(client, chain):
    unreleased = get_trace_page(client, chain.product_lot)
    unknown = get_trace_page(client, {"traceCode": "K7M2Q9XW4A"})

    assert (unreleased.status_code, unreleased.text) == (404, unknown.text)
    assert "No product found for this code" in get_visible_text(unknown)


def test_unknown_asset_is_not_found(client):
    assert client.get("/assets/router.py").status_code == 404


@pytest.mark.parametrize("name", ["assetlinks.json", "apple-app-site-association"])
def test_app_link_documents_are_absent_without_their_settings(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404


def test_android_asset_links_name_the_signing_certificate(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", ["ab:cd"])

    [statement] = get_body(client.get("/.well-known/assetlinks.json"))

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "vn.goctom.app",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


def test_apple_association_covers_trace_links(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    association = get_body(client.get("/.well-known/apple-app-site-association"))

    assert association["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.vn.goctom.app"], "components": [{"/": "/t/*"}]}
    ]
