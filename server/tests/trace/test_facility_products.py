import pytest

from tests.factories.chain import Chain
from tests.factories.records import post_recall
from tests.factories.responses import get_body


def list_products(client, member):
    return get_body(client.get(f"/facilities/{member.facility_id}/products"))["items"]


@pytest.mark.parametrize("member_name", ["hatchery", "farm", "collector", "plant"])
def test_each_facility_on_the_path_lists_the_product(client, chain, product, member_name):
    assert list_products(client, getattr(chain, member_name)) == [
        {
            "traceCode": product["traceCode"],
            "productType": "Tôm sú nguyên con đông lạnh",
            "productForm": "whole",
            "packedOn": "2025-12-08",
            "expiresOn": "2099-12-08",
            "isRecalled": False,
        }
    ]


@pytest.mark.parametrize("member_name", ["hatchery", "farm", "collector", "plant"])
def test_unreleased_and_unrelated_products_are_not_listed(client, accounts, product, member_name):
    other_chain = Chain(accounts)

    other_chain.create_up_to("product_lot")
    assert list_products(client, getattr(other_chain, member_name)) == []


def test_recalled_product_is_marked(client, chain, product):
    get_body(post_recall(chain.plant, product))

    assert list_products(client, chain.plant)[0]["isRecalled"] is True


def test_pending_facility_is_not_found(client, accounts):
    plant = accounts.create_member("plant", status="pending")

    assert client.get(f"/facilities/{plant.facility_id}/products").status_code == 404
