import pytest

from tests.support.auth import receive_code, send_sign_in


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(
        record.getMessage() for record in caplog.records if record.name.startswith("keyday")
    )


def test_request_is_logged_by_its_route(client, share, read_log):
    client.get(f"/shares/{share['id']}")

    assert "method=GET route=/shares/{shareId} status=200" in read_log()


@pytest.mark.parametrize(
    "path", ["/shares/{}", "/s/{}", "/s/{}/", "/shares/{}/photos/1", "/?id={}"]
)
def test_share_id_is_not_logged(client, share, read_log, path):
    client.get(path.format(share["id"]))

    assert "method=GET" in read_log()
    assert share["id"] not in read_log()


def test_credentials_are_not_logged(client, account, deliver_mails, read_log):
    token = send_sign_in(client, account.email, account.password).json()["token"]
    client.get("/account", headers={"Authorization": f"Bearer {token}"})
    code = receive_code(client, deliver_mails)

    credentials = [account.email, account.password, token, code]
    assert [credential for credential in credentials if credential in read_log()] == []
