import json
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from goctom.core.notifications import Topic, notify_facilities
from tests.factories.records import create_pond
from tests.support.accounts import build_facility_body
from tests.support.server import (
    TIMEOUT_SECONDS,
    build_environment,
    find_free_port,
    run_live_server,
)


@pytest.fixture(scope="module")
def websocket_url(settings, tmp_path_factory):
    """Sockets connect to a subprocess, so every change below crosses a process boundary."""
    environment = build_environment(settings, find_free_port())
    with run_live_server(environment, tmp_path_factory.mktemp("live") / "server.log") as server:
        yield f"ws://127.0.0.1:{server.port}/live"


@pytest.fixture
def open_socket(websocket_url):
    def send_first_message(message):
        socket = stack.enter_context(connect(websocket_url, proxy=None))
        socket.send(message)
        return socket

    with ExitStack() as stack:
        yield send_first_message


@pytest.fixture
def subscribe_member(open_socket):
    def open_ready_socket(member):
        socket = open_socket(json.dumps({"token": member.token}))
        assert receive_message(socket) == {"type": "ready"}
        return socket

    return open_ready_socket


@pytest.fixture
def farm(accounts):
    return accounts.create_member("farm")


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def test_member_receives_changes_of_own_facility(subscribe_member, accounts, farm):
    socket = subscribe_member(accounts.create_staff(farm))

    create_pond(farm)

    assert receive_message(socket) == {"type": "change", "topic": "ponds"}


def test_changes_of_another_facility_are_not_sent(subscribe_member, accounts, farm):
    plant = accounts.create_member("plant")
    plant_socket, farm_socket = subscribe_member(plant), subscribe_member(farm)
    create_pond(farm)
    receive_message(farm_socket)

    accounts.suspend_facility(plant)

    assert receive_message(plant_socket) == {"type": "change", "topic": "facility"}


def test_rolled_back_change_is_not_sent(subscribe_member, session_factory, farm):
    socket = subscribe_member(farm)
    with session_factory() as session:
        notify_facilities(session, [farm.facility_id], Topic.HANDOVERS)

    create_pond(farm)

    assert receive_message(socket) == {"type": "change", "topic": "ponds"}


def test_inspector_is_told_of_a_new_facility(subscribe_member, accounts):
    socket = subscribe_member(accounts.create_inspector())

    accounts.create_user().post("/facilities", json=build_facility_body())

    assert receive_message(socket) == {"type": "change", "topic": "inspections"}


@pytest.mark.parametrize("message", ['{"token": "forged"}', "{}", "not json", b"\x00"])
def test_invalid_first_message_closes_as_unauthorized(open_socket, message):
    assert receive_close_code(open_socket(message)) == 4401


def test_user_without_facility_is_refused(open_socket, accounts):
    socket = open_socket(json.dumps({"token": accounts.create_user().token}))

    assert receive_close_code(socket) == 4403


def test_removing_staff_closes_their_socket(subscribe_member, accounts, farm):
    staff = accounts.create_staff(farm)
    socket = subscribe_member(staff)

    farm.delete(f"/members/{staff.user_id}")

    assert receive_close_code(socket) == 4403


def test_sign_out_closes_the_socket(subscribe_member, farm):
    socket = subscribe_member(farm)

    farm.post("/auth/sign-out")

    assert receive_close_code(socket) == 4401


def test_socket_resyncs_and_continues_after_database_reconnect(subscribe_member, database, farm):
    socket = subscribe_member(farm)

    database.terminate_application_connections()

    assert receive_message(socket) == {"type": "resync"}
    create_pond(farm)
    assert receive_message(socket) == {"type": "change", "topic": "ponds"}


def test_idle_socket_receives_heartbeats(client, farm, monkeypatch):
    monkeypatch.setattr("goctom.live.router.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": farm.token})
        message_types = [socket.receive_json()["type"] for _ in range(3)]

    assert message_types == ["ready", "heartbeat", "heartbeat"]
