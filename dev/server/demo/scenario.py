"""Five invented months of one supply chain."""

from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.server.demo import facilities
from dev.server.demo.account import DemoAccount, get_past_date
from dev.server.demo.facilities import DemoFacility
from dev.server.demo.farming import create_seed_batch, stock_pond, supply_farms
from dev.server.demo.processing import (
    collect_harvests,
    deliver_harvests,
    pack_product,
    release_product,
)
from goctom.audit.service import run_audit
from goctom.inspections.facility_status import approve_agency

PRODUCT_TYPES = {
    "verified": "Tôm sú nguyên con đông lạnh",
    "certified": "Tôm sú sinh thái bỏ đầu",
    "recalled": "Tôm sú lột vỏ đông lạnh",
    "expired": "Tôm sú tươi ướp đá",
}


class DemoScenario:
    """Certified farms sell to the first collector, and the other farms to the second."""

    def __init__(self, app: FastAPI, client: TestClient) -> None:
        self.client = client
        self.inspector = DemoAccount(client, facilities.INSPECTOR_EMAIL)
        agency = self.inspector.send_post("/facilities", role="agency", name=facilities.AGENCY_NAME)
        with app.state.session_factory.begin() as session:
            approve_agency(session, agency["code"])

        self.hatcheries = self.create_members("hatchery", facilities.HATCHERIES)
        self.collectors = self.create_members("transport", facilities.COLLECTORS)
        [self.plant] = self.create_members("plant", [facilities.PLANT])
        self.certified_ponds = supply_farms(
            self.hatcheries[0],
            self.create_members("farm", facilities.CERTIFIED_FARMS),
            "NC-PL15-01",
        )
        self.uncertified_ponds = supply_farms(
            self.hatcheries[1],
            self.create_members("farm", facilities.UNCERTIFIED_FARMS),
            "TT-PL15-01",
        )

    def create_members(self, role: str, demo_facilities: list[DemoFacility]) -> list[DemoAccount]:
        members = []
        for facility in demo_facilities:
            member = DemoAccount(self.client, facility.email)
            member.register_facility(role, facility)
            self.inspector.send_post(
                "/inspections",
                action="approve",
                subjectType="facility",
                subjectId=member.facility["id"],
            )
            members.append(member)
        return members

    def add_certificates(self) -> None:
        for index, pond in enumerate(self.certified_ponds, start=1):
            self.inspector.send_post(
                f"/facilities/{pond.farm.facility['id']}/certificates",
                scheme="Tôm rừng sinh thái",
                number=f"TRST-{index:04}",
                issuer=facilities.AGENCY_NAME,
                validFrom=get_past_date(200),
                validUntil=get_past_date(-165),
            )

    def add_product_of_all_farms(self) -> None:
        lots = [
            deliver_harvests(self.collectors[0], self.plant, self.certified_ponds, days_ago=30),
            deliver_harvests(self.collectors[1], self.plant, self.uncertified_ponds, days_ago=30),
        ]
        product = pack_product(self.plant, PRODUCT_TYPES["verified"], lots, days_ago=30)
        release_product(self.plant, product)

    def add_certified_product(self) -> None:
        lot = deliver_harvests(self.collectors[0], self.plant, self.certified_ponds, days_ago=15)
        product = pack_product(
            self.plant, PRODUCT_TYPES["certified"], [lot], days_ago=15, product_form="headless"
        )
        release_product(self.plant, product)

    def add_recalled_product(self) -> None:
        """Its trip's temperature and its yield each raise a flag."""
        lot = deliver_harvests(
            self.collectors[1], self.plant, self.uncertified_ponds, days_ago=15, temp_c=11
        )
        product = pack_product(
            self.plant, PRODUCT_TYPES["recalled"], [lot], days_ago=14, product_form="peeled"
        )
        release_product(self.plant, product)
        self.inspector.send_post(
            "/recalls", recordId=lot["id"], reason="Tôm không được giữ đủ lạnh khi vận chuyển."
        )

    def add_expired_product(self) -> None:
        """One farm delivers it straight to the plant, without a trip."""
        lot = self.certified_ponds[0].sell_harvest(self.plant, days_ago=44)
        product = pack_product(
            self.plant, PRODUCT_TYPES["expired"], [lot], days_ago=44, shelf_life_days=5
        )
        release_product(self.plant, product)

    def add_recent_seed_batches(self) -> None:
        """The newest batch's corrected test result raises a flag."""
        hatchery, farm = self.hatcheries[0], self.certified_ponds[0].farm
        stocked_batch = create_seed_batch(hatchery, "NC-PL15-02", days_ago=35, test_result="pass")
        hatchery.transfer_record(stocked_batch, farm, 100_000)
        stock_pond(farm, "Vuông Tây", stocked_batch, days_ago=31)
        new_batch = create_seed_batch(hatchery, "NC-PL15-03", days_ago=4, test_result="fail")
        hatchery.send_post(
            f"/records/{new_batch['id']}/corrections",
            reason="Xét nghiệm lại cho kết quả âm tính.",
            changes={"testResult": "pass"},
        )
        hatchery.send_handover(new_batch, farm, 100_000)

    def add_recent_plant_deliveries(self) -> None:
        """The plant gets an unreleased product, a lot with a flagged shortfall, and a handover."""
        collector, ponds = self.collectors[1], self.uncertified_ponds
        packed_lot = deliver_harvests(collector, self.plant, ponds[:3], days_ago=2)
        pack_product(self.plant, "Tôm sú hấp đông lạnh", [packed_lot], days_ago=1)
        short_lot = collect_harvests(collector, ponds[3:6], days_ago=2)
        handover = collector.send_handover(short_lot, self.plant, short_lot["weightKg"])
        self.plant.send_post(
            f"/handovers/{handover['id']}/accept",
            receivedQty=round(short_lot["weightKg"] * 0.9),
            note="Loại bỏ tôm mềm vỏ khi cân.",
        )
        sent_lot = collect_harvests(collector, ponds[6:], days_ago=1)
        collector.send_handover(sent_lot, self.plant, sent_lot["weightKg"])

    def add_recent_harvests(self) -> None:
        """The first collector gets lots to merge and handovers to accept; a farm keeps a lot."""
        collector = self.collectors[0]
        for pond in self.certified_ponds[:-3]:
            pond.sell_harvest(collector, days_ago=1)
        for pond in self.certified_ponds[-3:]:
            lot = pond.create_harvest(days_ago=0)
            pond.farm.send_handover(lot, collector, lot["weightKg"])
        self.certified_ponds[0].create_harvest(days_ago=0)

    def add_pending_farm(self) -> None:
        owner = DemoAccount(self.client, facilities.PENDING_FARM.email)
        owner.register_facility("farm", facilities.PENDING_FARM)


def seed_demo_data(app: FastAPI) -> None:
    with TestClient(app) as client:
        scenario = DemoScenario(app, client)
        scenario.add_certificates()
        scenario.add_expired_product()
        scenario.add_product_of_all_farms()
        scenario.add_certified_product()
        scenario.add_recalled_product()
        scenario.add_recent_seed_batches()
        scenario.add_recent_plant_deliveries()
        scenario.add_recent_harvests()
        scenario.add_pending_farm()
        with app.state.session_factory.begin() as session:
            run_audit(session)
