import pytest


@pytest.fixture
def product(chain):
    return chain.released_product_lot
