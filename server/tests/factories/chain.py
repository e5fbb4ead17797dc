"""One supply chain from hatchery to released product, built through the API."""

from functools import cached_property

from tests.factories import records
from tests.factories.handovers import transfer_record
from tests.factories.records import seal_record
from tests.factories.responses import get_body


class Chain:
    """Reading an attribute creates it and everything before it, once.

    A record attribute is the reply from the step that created it; `get_record` reads it afresh.
    """

    def __init__(self, accounts, **existing):
        """`existing` replaces attributes, so that chains can share a facility or a record."""
        self.accounts = accounts
        vars(self).update(existing)

    def create_up_to(self, name):
        """Create the attribute `name` for a test that needs its rows but not its value."""
        getattr(self, name)

    @cached_property
    def hatchery(self):
        return self.accounts.create_member("hatchery", name="Trại giống Năm Căn")

    @cached_property
    def farm(self):
        return self.accounts.create_member("farm", name="Vuông tôm Viên An")

    @cached_property
    def collector(self):
        return self.accounts.create_member("transport", name="Thu mua Cửa Lớn")

    @cached_property
    def plant(self):
        return self.accounts.create_member("plant", name="Nhà máy Đất Mũi")

    @cached_property
    def inspector(self):
        return self.accounts.create_inspector(name="Chi cục Thủy sản")

    @cached_property
    def pond(self):
        return records.create_pond(self.farm)

    @cached_property
    def seed_batch(self):
        """1,000,000 post-larvae, produced on 2025-08-02."""
        return seal_record(self.hatchery, records.build_seed_batch())

    @cached_property
    def received_seed_batch(self):
        """`seed_batch`, after the farm accepted 100,000."""
        transfer_record(self.hatchery, self.farm, self.seed_batch, 100_000)
        return self.seed_batch

    @cached_property
    def cycle(self):
        """60,000 stocked on 2025-08-10."""
        return seal_record(self.farm, records.build_farm_cycle(self.pond, self.received_seed_batch))

    @cached_property
    def pond_log(self):
        """Dated 2025-09-01."""
        return seal_record(self.farm, records.build_pond_log(self.cycle))

    @cached_property
    def harvest_lot(self):
        """500 kg, harvested on 2025-12-05 from the cycle of `pond_log`."""
        return seal_record(self.farm, records.build_harvest_lot({"id": self.pond_log["cycleId"]}))

    @cached_property
    def collected_lot(self):
        """`harvest_lot`, after the collector accepted it."""
        transfer_record(self.farm, self.collector, self.harvest_lot)
        return self.harvest_lot

    @cached_property
    def buyer_lot(self):
        """500 kg: the whole of `collected_lot`."""
        return seal_record(self.collector, records.build_buyer_lot(self.collected_lot))

    @cached_property
    def trip(self):
        """Carries `buyer_lot` at 2 °C from 06:00 on 2025-12-06."""
        return seal_record(self.collector, records.build_trip(self.buyer_lot))

    @cached_property
    def delivered_lot(self):
        """`buyer_lot`, after `trip` arrived at 09:20 and the plant accepted it."""
        get_body(records.post_arrival(self.collector, self.trip))
        transfer_record(self.collector, self.plant, self.buyer_lot)
        return self.buyer_lot

    @cached_property
    def product_lot(self):
        """400 kg from the whole of `delivered_lot`, packed on 2025-12-08."""
        return seal_record(self.plant, records.build_product_lot(self.delivered_lot))

    @cached_property
    def released_product_lot(self):
        return get_body(records.post_action(self.plant, self.product_lot, "release"))
