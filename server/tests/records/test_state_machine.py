"""Seeded random sequences of operations, valid or not, through the API."""

import json
from collections import Counter
from decimal import Decimal

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.factories import handovers, records
from tests.factories.chain import Chain
from tests.factories.reports import get_material_balances
from tests.factories.responses import get_body
from tests.records.ledger_replay import replay_balances
from tests.support.database import delete_all_rows

QUANTITY_FIELDS = {
    "seed_batch": "quantity",
    "farm_cycle": "stockedQty",
    "harvest_lot": "weightKg",
    "buyer_lot": "weightKg",
    "product_lot": "netKg",
}
MATERIALS = {
    "seed_batch": "seed",
    "harvest_lot": "raw_shrimp",
    "buyer_lot": "raw_shrimp",
    "product_lot": "product",
}
LOT_KINDS = ["harvest_lot", "buyer_lot"]

INDEXES = st.integers(0, 20)
# Percentages of the available quantity. Above 100 the server must refuse.
PERCENTAGES = st.sampled_from([100, 40, 75, 101, 150])


def scale_quantity(kind, quantity, percentage):
    scaled = quantity * percentage / 100
    return round(scaled) if kind in ("seed_batch", "farm_cycle") else round(scaled, 3)


class SupplyChainMachine(RuleBasedStateMachine):
    def __init__(self, accounts, connection, sealed_actions):
        super().__init__()
        delete_all_rows(connection)
        self.connection = connection
        self.sealed_actions = sealed_actions
        self.open_handovers = []
        self.chain = chain = Chain(accounts)
        self.members = (chain.hatchery, chain.farm, chain.collector, chain.plant)
        # Every facility starts with stock, so that short sequences reach the later stages.
        get_body(records.post_dispatch(chain.plant, chain.released_product_lot))
        lots = [
            records.seal_record(chain.farm, records.build_harvest_lot(chain.cycle))
            for _ in range(3)
        ]
        handovers.transfer_record(chain.farm, chain.collector, lots[0])
        handovers.transfer_record(chain.farm, chain.plant, lots[1])

    def check_response(self, response):
        """Return the reply, or None if a rule refused the request."""
        assert response.status_code in (200, 409, 422), response.text
        return response.json() if response.is_success else None

    def select_record(self, member, kind, index, **filters):
        """Return one listed record of `kind`, preferring those with something available."""
        rows = records.list_records(member, kind=kind, **filters)
        rows = [row for row in rows if row["availableQty"]] or rows
        return rows[index % len(rows)]

    def commit_draft(self, member, body):
        if draft := self.check_response(records.put_draft(member, body)):
            get_body(records.post_action(member, draft, "commit"))

    def build_inputs(self, member, indexes, percentage):
        lots = [self.select_record(member, LOT_KINDS, index) for index in indexes]
        inputs = [
            records.build_input(lot, scale_quantity(lot["kind"], lot["availableQty"], percentage))
            for lot in {lot["id"]: lot for lot in lots}.values()
        ]
        return inputs, round(sum(lot_input["weightKg"] for lot_input in inputs) * 0.7, 3)

    @rule()
    def commit_seed_batch(self):
        self.commit_draft(self.chain.hatchery, records.build_seed_batch())

    @rule(index=INDEXES)
    def close_seed_batch(self, index):
        batch = self.select_record(self.chain.hatchery, "seed_batch", index)
        self.check_response(records.post_action(self.chain.hatchery, batch, "close"))

    @rule(index=INDEXES, percentage=PERCENTAGES)
    def commit_stocking(self, index, percentage):
        batch = self.select_record(self.chain.farm, "seed_batch", index)
        quantity = scale_quantity("seed_batch", batch["availableQty"], percentage)
        body = records.build_farm_cycle(self.chain.pond, batch, stockedQty=quantity)
        self.commit_draft(self.chain.farm, body)

    @rule(index=INDEXES, build=st.sampled_from([records.build_harvest_lot, records.build_pond_log]))
    def commit_harvest_or_log(self, index, build):
        cycle = self.select_record(self.chain.farm, "farm_cycle", index)
        self.commit_draft(self.chain.farm, build(cycle))

    @rule(indexes=st.lists(INDEXES, min_size=1, max_size=3), percentage=PERCENTAGES)
    def commit_buyer_lot(self, indexes, percentage):
        inputs, weight_kg = self.build_inputs(self.chain.collector, indexes, percentage)
        body = records.build_buyer_lot(inputs=inputs, weightKg=weight_kg)
        self.commit_draft(self.chain.collector, body)

    @rule(indexes=st.lists(INDEXES, min_size=1, max_size=3), percentage=PERCENTAGES)
    def commit_product_lot(self, indexes, percentage):
        inputs, net_kg = self.build_inputs(self.chain.plant, indexes, percentage)
        self.commit_draft(self.chain.plant, records.build_product_lot(inputs=inputs, netKg=net_kg))

    @rule(index=INDEXES, percentage=PERCENTAGES)
    def release_and_dispatch_product(self, index, percentage):
        product = self.select_record(self.chain.plant, "product_lot", index)
        weight_kg = scale_quantity("product_lot", product["availableQty"], percentage)
        get_body(records.post_action(self.chain.plant, product, "release"))
        self.check_response(records.post_dispatch(self.chain.plant, product, weightKg=weight_kg))

    @rule(
        route=st.sampled_from(
            [("farm", "collector"), ("collector", "plant"), ("farm", "plant"), ("hatchery", "farm")]
        ),
        index=INDEXES,
        percentage=st.sampled_from([100, 100, 40, 101]),
    )
    def send_handover(self, route, index, percentage):
        sender, receiver = (getattr(self.chain, name) for name in route)
        kind = "seed_batch" if sender is self.chain.hatchery else LOT_KINDS
        record = self.select_record(sender, kind, index)
        quantity = scale_quantity(record["kind"], record["availableQty"], percentage)
        response = handovers.post_handover(sender, receiver, record, quantity)
        if handover := self.check_response(response):
            self.open_handovers.append((handover, sender, receiver))

    @precondition(lambda self: self.open_handovers)
    @rule(index=INDEXES, decision=st.sampled_from(["accept", "reject", "cancel"]))
    def decide_handover(self, index, decision):
        handover, sender, receiver = self.open_handovers.pop(index % len(self.open_handovers))
        quantity = scale_quantity(handover["subject"]["kind"], handover["sentQty"], 98)
        match decision:
            case "accept":
                get_body(handovers.post_acceptance(receiver, handover, receivedQty=quantity))
            case "reject":
                get_body(handovers.post_rejection(receiver, handover))
            case "cancel":
                get_body(handovers.post_cancellation(sender, handover))

    @rule(member_index=st.integers(0, 3), index=INDEXES, percentage=PERCENTAGES)
    def correct_quantity(self, member_index, index, percentage):
        member = self.members[member_index]
        rows = records.list_records(
            member, kind=list(QUANTITY_FIELDS), facilityId=member.facility_id
        )
        record = rows[index % len(rows)]
        kind = record["kind"]
        changes = {QUANTITY_FIELDS[kind]: scale_quantity(kind, record["amount"], percentage)}
        if "inputs" in record:
            changes["inputs"] = [
                lot_input | {"weightKg": scale_quantity(kind, lot_input["weightKg"], percentage)}
                for lot_input in record["inputs"]
            ]
        self.check_response(records.post_correction(member, record, **changes))

    def load_payloads(self):
        rows = self.connection.execute("SELECT payload FROM ledger_event ORDER BY seq")
        return [json.loads(payload) for (payload,) in rows]

    @invariant()
    def check_no_balance_is_negative(self):
        assert min(replay_balances(self.load_payloads()).values()) >= 0

    def teardown(self):
        payloads = self.load_payloads()
        self.sealed_actions.update(payload["action"] for payload in payloads)
        balances = replay_balances(payloads)
        for member in self.members:
            self.check_available_quantities(member, balances)
            self.check_closing_stock(member, balances)
            self.check_mass_balance_closes(member)
        self.check_everything_verifies()

    def check_available_quantities(self, member, balances):
        for row in records.list_records(member, limit=200):
            assert (row["availableQty"] or 0) == float(balances[member.facility_id, row["id"]])

    def check_closing_stock(self, member, balances):
        expected_stock = Counter()
        for row in records.list_records(member, kind=list(MATERIALS), limit=200):
            expected_stock[MATERIALS[row["kind"]]] += balances[member.facility_id, row["id"]]
        # An open handover stays in the sender's stock until it is accepted.
        for handover, sender, _ in self.open_handovers:
            if sender is member:
                material = MATERIALS[handover["subject"]["kind"]]
                expected_stock[material] += Decimal(str(handover["sentQty"]))
        reported = get_material_balances(member)
        for material in set(MATERIALS.values()):
            assert reported.get(material, {}).get("closing", 0) == float(expected_stock[material])

    def check_mass_balance_closes(self, member):
        period = {"startDate": "2025-12-06", "endDate": "2025-12-08"}
        for terms in map(Counter, get_material_balances(member, **period).values()):
            inflow = terms["opening"] + terms["received"] + terms["produced"]
            outflow = terms["used"] + terms["sent"] + terms["lost"]
            assert min(terms["opening"], terms["closing"]) >= 0
            assert round(inflow - outflow, 3) == terms["closing"]

    def check_everything_verifies(self):
        inspector = self.chain.inspector
        for row in records.list_records(inspector, limit=200):
            assert records.get_record(inspector, row)["failures"] == []
            if row["status"] == "released":
                assert get_body(inspector.get(f"/trace/{row['code']}"))["failures"] == []


def test_random_operations_keep_balances_and_verification_intact(accounts, owner_connection):
    sealed_actions = set()

    run_state_machine_as_test(
        seed(20270108)(lambda: SupplyChainMachine(accounts, owner_connection, sealed_actions)),
        settings=settings(
            max_examples=8,
            stateful_step_count=40,
            deadline=None,
            database=None,
            # Shrinking would replay hundreds of sequences against the database.
            phases=[Phase.generate],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )

    assert sealed_actions >= {"correct", "reject", "cancel", "close"}
