from tests.support.device import get_error


def test_health_status_is_ok(client):
    assert client.get("/health").json()["status"] == "ok"


def test_unknown_route_has_the_usual_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
