"""A signed-in demo user, who acts through the HTTP API."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.server.demo.facilities import DemoFacility
from dev.server.logins import SIGN_IN_CODE
from goctom.core.calendar import get_vietnam_today

Json = dict[str, Any]


def get_past_date(days_ago: int) -> str:
    return (get_vietnam_today() - timedelta(days=days_ago)).isoformat()


class DemoAccount:
    facility: Json

    def __init__(self, client: TestClient, email: str) -> None:
        self.client = client
        self.headers: dict[str, str] = {}
        self.send_post("/auth/request", email=email)
        token = self.send_post("/auth/verify", email=email, code=SIGN_IN_CODE)["token"]
        self.headers = {"Authorization": f"Bearer {token}"}

    def send_request(self, method: str, path: str, body: Json) -> Json:
        response = self.client.request(method, path, json=body, headers=self.headers)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json()

    def send_post(self, path: str, **body: object) -> Json:
        return self.send_request("POST", path, body)

    def register_facility(self, role: str, facility: DemoFacility) -> None:
        self.facility = self.send_post(
            "/facilities",
            role=role,
            code=facility.code,
            name=facility.name,
            district=facility.district,
            addressText=f"Ấp 1, {facility.district}, Cà Mau",
            lat=facility.lat,
            lng=facility.lng,
        )

    def commit_record(self, kind: str, **fields: object) -> Json:
        path = f"/records/{uuid4()}"
        self.send_request("PUT", path, {"kind": kind, **fields})
        return self.send_post(f"{path}/commit")

    def send_handover(self, record: Json, receiver: "DemoAccount", quantity: float) -> Json:
        return self.send_post(
            "/handovers",
            subjectType="seed" if record["kind"] == "seed_batch" else "lot",
            subjectId=record["id"],
            toFacilityId=receiver.facility["id"],
            sentQty=quantity,
        )

    def transfer_record(self, record: Json, receiver: "DemoAccount", quantity: float) -> None:
        handover = self.send_handover(record, receiver, quantity)
        receiver.send_post(f"/handovers/{handover['id']}/accept", receivedQty=quantity)
