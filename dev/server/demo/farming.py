"""Invented seed batches, stockings, pond logs and harvests."""

from dataclasses import dataclass
from random import Random
from uuid import uuid4

from dev.server.demo.account import DemoAccount, Json, get_past_date

STOCKED_QTY = 60_000
LOG_INTERVAL_DAYS = 21


def create_seed_batch(hatchery: DemoAccount, code: str, days_ago: int, test_result: str) -> Json:
    return hatchery.commit_record(
        "seed_batch",
        batchCode=code,
        broodstockOrigin="Vùng biển Rạch Gốc",
        quantity=2_000_000,
        producedOn=get_past_date(days_ago),
        testResult=test_result,
    )


@dataclass
class StockedPond:
    farm: DemoAccount
    cycle_id: str
    random: Random

    def add_log(self, days_ago: int) -> None:
        self.farm.commit_record(
            "pond_log",
            cycleId=self.cycle_id,
            date=get_past_date(days_ago),
            salinityPpt=round(27 - days_ago / 14 + self.random.uniform(-2, 2), 1),
            waterLevelCm=self.random.randrange(80, 125, 5),
            mortalityPct=self.random.randint(0, 4),
            note="Thức ăn tự nhiên dưới tán rừng",
        )

    def create_harvest(self, days_ago: int) -> Json:
        return self.farm.commit_record(
            "harvest_lot",
            sourceCycleIds=[self.cycle_id],
            harvestedOn=get_past_date(days_ago),
            weightKg=self.random.randint(24, 60) / 2,
            sizeCount=self.random.choice([20, 25, 30]),
        )

    def sell_harvest(self, collector: DemoAccount, days_ago: int) -> Json:
        lot = self.create_harvest(days_ago)
        self.farm.transfer_record(lot, collector, lot["weightKg"])
        return lot


def stock_pond(farm: DemoAccount, name: str, seed_batch: Json, days_ago: int) -> StockedPond:
    """Create a pond, stock it from the farm's `seed_batch` balance, and log it up to today."""
    random = Random(farm.facility["code"] + name)
    pond = farm.send_request(
        "PUT",
        f"/ponds/{uuid4()}",
        {
            "name": name,
            "areaM2": random.randrange(25_000, 60_000, 500),
            "lat": farm.facility["lat"] + random.uniform(-0.002, 0.002),
            "lng": farm.facility["lng"] + random.uniform(-0.002, 0.002),
            "mangroveCoverPct": random.randint(50, 70),
        },
    )
    cycle = farm.commit_record(
        "farm_cycle",
        pondId=pond["id"],
        seedBatchId=seed_batch["id"],
        stockedOn=get_past_date(days_ago),
        stockedQty=STOCKED_QTY,
    )
    stocked_pond = StockedPond(farm, cycle["id"], random)
    for log_days_ago in range(days_ago - 7, 0, -LOG_INTERVAL_DAYS):
        stocked_pond.add_log(log_days_ago)
    return stocked_pond


def supply_farms(
    hatchery: DemoAccount, farms: list[DemoAccount], batch_code: str
) -> list[StockedPond]:
    """Hand one seed batch out to `farms`, each of which stocks a pond with it."""
    seed_batch = create_seed_batch(hatchery, batch_code, days_ago=160, test_result="pass")
    for farm in farms:
        hatchery.transfer_record(seed_batch, farm, STOCKED_QTY)
    return [
        stock_pond(farm, "Vuông Đông", seed_batch, days_ago=150 - index)
        for index, farm in enumerate(farms)
    ]
