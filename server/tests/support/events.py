from contextlib import contextmanager


@contextmanager
def connect_events(device, cursor=None):
    """Yields an authenticated WebSocket that has received its `ready` message."""
    with device.client.websocket_connect("/events") as websocket:
        websocket.send_json({"type": "authenticate", "token": device.token, "cursor": cursor})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def receive_close_code(websocket):
    return websocket.receive()["code"]
