import pytest

from keyday_dev.builders import build_creation, build_project
from tests.support.device import Device
from tests.support.events import connect_events, receive_close_code


def push_project(device):
    """Returns the event that announces the push."""
    device.push_batch(projects=[build_creation(build_project())])
    return {"type": "changes_waiting", "cursor": device.pull_all()["cursor"]}


def test_push_through_another_api_process_is_announced(start_api, phone, tablet):
    with connect_events(tablet) as websocket:
        expected_event = push_project(Device(start_api(), phone.token))

        assert websocket.receive_json() == expected_event


def test_own_push_is_not_announced(phone, tablet):
    with connect_events(phone) as websocket:
        push_project(phone)
        expected_event = push_project(tablet)

        assert websocket.receive_json() == expected_event


def test_push_of_another_account_is_not_announced(phone, tablet, other_account_phone):
    with connect_events(phone) as websocket:
        push_project(other_account_phone)
        expected_event = push_project(tablet)

        assert websocket.receive_json() == expected_event


def test_push_made_while_disconnected_is_announced_on_connection(phone, tablet):
    cursor = tablet.pull_all()["cursor"]
    expected_event = push_project(phone)

    with connect_events(tablet, cursor) as websocket:
        assert websocket.receive_json() == expected_event


@pytest.mark.parametrize("path_prefix", ["/shares", "/s"])
def test_opening_a_share_is_announced(client, inspection, phone, share, path_prefix):
    with connect_events(phone, phone.pull_all()["cursor"]) as websocket:
        client.get(f"{path_prefix}/{share['id']}")

        assert websocket.receive_json() == {
            "type": "share_opened",
            "shareId": share["id"],
            "projectId": inspection.project["id"],
            "openedAt": phone.list_shares(inspection.project)[0]["openedAt"],
        }


@pytest.mark.parametrize("token", ["invalid", "недействительный", ""])
def test_invalid_token_closes_the_socket(client, token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"type": "authenticate", "token": token})

        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_the_socket(phone):
    with connect_events(phone) as websocket:
        phone.send_request("DELETE", "/auth/session")

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("frame", [{"text": "not JSON"}, {"bytes": b"\xff"}])
def test_malformed_first_message_closes_the_socket(client, frame):
    with client.websocket_connect("/events") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(websocket) == 1008
