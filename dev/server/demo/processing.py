"""Invented merged lots, trips and product lots."""

from dev.server.demo.account import DemoAccount, Json, get_past_date
from dev.server.demo.farming import StockedPond

YIELD_BY_FORM = {"whole": 0.95, "headless": 0.66, "peeled": 0.68}
FROZEN_SHELF_LIFE_DAYS = 730


def list_inputs(lots: list[Json]) -> list[Json]:
    return [{"lotId": lot["id"], "weightKg": lot["weightKg"]} for lot in lots]


def collect_harvests(
    collector: DemoAccount, ponds: list[StockedPond], days_ago: int, temp_c: int = 2
) -> Json:
    """Buy one harvest from each of `ponds`, merge them, and log the merged lot's trip."""
    harvests = [pond.sell_harvest(collector, days_ago) for pond in ponds]
    lot = collector.commit_record(
        "buyer_lot",
        inputs=list_inputs(harvests),
        weightKg=sum(harvest["weightKg"] for harvest in harvests),
    )
    trip = collector.commit_record(
        "trip",
        lotId=lot["id"],
        vehiclePlate="69C-000.01",
        departAt=f"{get_past_date(days_ago)}T05:10:00+07:00",
    )
    collector.send_post(
        f"/records/{trip['id']}/arrive",
        arriveAt=f"{get_past_date(days_ago)}T08:30:00+07:00",
        tempC=temp_c,
    )
    return lot


def deliver_harvests(
    collector: DemoAccount,
    plant: DemoAccount,
    ponds: list[StockedPond],
    days_ago: int,
    temp_c: int = 2,
) -> Json:
    lot = collect_harvests(collector, ponds, days_ago, temp_c)
    collector.transfer_record(lot, plant, lot["weightKg"])
    return lot


def pack_product(
    plant: DemoAccount,
    product_type: str,
    lots: list[Json],
    days_ago: int,
    product_form: str = "whole",
    shelf_life_days: int = FROZEN_SHELF_LIFE_DAYS,
) -> Json:
    return plant.commit_record(
        "product_lot",
        inputs=list_inputs(lots),
        productType=product_type,
        productForm=product_form,
        netKg=round(sum(lot["weightKg"] for lot in lots) * YIELD_BY_FORM[product_form]),
        processedOn=get_past_date(days_ago),
        packedOn=get_past_date(days_ago),
        expiresOn=get_past_date(days_ago - shelf_life_days),
    )


def release_product(plant: DemoAccount, product: Json) -> None:
    """Release `product` and dispatch half of it."""
    plant.send_post(f"/records/{product['id']}/release")
    plant.send_post(
        f"/records/{product['id']}/dispatches",
        buyerName="Cửa hàng hải sản Rừng Đước",
        dispatchedOn=product["packedOn"],
        weightKg=product["netKg"] // 2,
        documentNumber=f"PXK-{product['packedOn']}",
    )
