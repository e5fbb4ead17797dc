"""Prints the test logins and the demo trace codes."""

from fastapi import FastAPI
from sqlalchemy import select

from dev.server.demo import facilities
from dev.server.demo.scenario import PRODUCT_TYPES
from dev.server.logins import SIGN_IN_CODE
from goctom.models.product_lot import ProductLot

LOGIN_FACILITIES = [
    facilities.HATCHERIES[0],
    facilities.CERTIFIED_FARMS[0],
    facilities.COLLECTORS[0],
    facilities.PLANT,
    facilities.PENDING_FARM,
]


def print_demo_summary(app: FastAPI) -> None:
    print(f"The demo data is invented. Test logins, all with the code {SIGN_IN_CODE}:")
    for facility in LOGIN_FACILITIES:
        print(f"  {facility.email:<23}{facility.name}")
    print(f"  {facilities.INSPECTOR_EMAIL:<23}{facilities.AGENCY_NAME}")
    print("Demo trace codes:")
    with app.state.session_factory() as session:
        for label, product_type in PRODUCT_TYPES.items():
            trace_code = session.scalar(
                select(ProductLot.trace_code)
                .where(ProductLot.product_type == product_type)
                .order_by(ProductLot.packed_on)
            )
            print(f"  {trace_code}  {label}")
