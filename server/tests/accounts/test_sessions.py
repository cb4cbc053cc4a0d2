from datetime import timedelta

import jwt
import pytest

from keyday.clock import get_now
from tests.support.auth import NEW_PASSWORD, receive_code, send_password_reset, send_sign_in
from tests.support.device import Device, get_error


@pytest.fixture
def reset_code(client, account, deliver_mails):
    return receive_code(client, deliver_mails, account.email, "password_reset")


def test_sign_in_returns_the_user(client, account):
    session = send_sign_in(client, account.email, account.password).json()

    assert session["user"] == account.user.model_dump(mode="json")


def test_sign_in_ignores_case_and_spaces_in_the_email(client, account):
    assert send_sign_in(client, f" {account.email.upper()} ", account.password).status_code == 200


def test_wrong_password_is_refused(client, account):
    assert get_error(send_sign_in(client, account.email, "wrong")) == (401, "invalid_credentials")


def test_sign_out_revokes_the_token(phone):
    phone.send_request("DELETE", "/auth/session")

    assert get_error(phone.send_pull()) == (401, "invalid_token")


def test_sign_out_keeps_the_other_sessions(phone, tablet):
    phone.send_request("DELETE", "/auth/session")

    assert tablet.send_pull().status_code == 200


@pytest.mark.parametrize(
    ("expiry_claims", "secret", "expected_status"),
    [
        pytest.param({"exp": get_now() + timedelta(days=1)}, None, 200, id="valid"),
        pytest.param({"exp": get_now() - timedelta(days=1)}, None, 401, id="expired"),
        pytest.param({}, None, 401, id="without expiry"),
        pytest.param({"exp": get_now() + timedelta(days=1)}, "x" * 32, 401, id="other secret"),
    ],
)
def test_token_needs_our_signature_and_a_future_expiry(
    client, environment, account, expiry_claims, secret, expected_status
):
    session_id = jwt.decode(account.token, options={"verify_signature": False})["jti"]
    key = jwt.Key.load(secret or environment["SIGNING_SECRET"], "HS256")
    token = jwt.encode({"jti": session_id, **expiry_claims}, key)

    assert Device(client, token).send_pull().status_code == expected_status


def test_password_reset_replaces_the_password(client, account, reset_code):
    send_password_reset(client, account.email, reset_code)

    assert send_sign_in(client, account.email, account.password).status_code == 401
    assert send_sign_in(client, account.email, NEW_PASSWORD).status_code == 200


def test_password_reset_ends_every_earlier_session(client, account, phone, tablet, reset_code):
    send_password_reset(client, account.email, reset_code)

    assert [device.send_pull().status_code for device in (phone, tablet)] == [401, 401]


def test_password_reset_starts_a_session(client, account, reset_code):
    token = send_password_reset(client, account.email, reset_code).json()["token"]

    assert Device(client, token).send_pull().status_code == 200


def test_reset_code_works_once(client, account, reset_code):
    send_password_reset(client, account.email, reset_code)

    assert send_password_reset(client, account.email, reset_code).status_code == 400


def test_profile_update_changes_only_the_given_fields(phone, tablet):
    before = phone.send_request("GET", "/account").json()

    phone.send_request("PATCH", "/account", json={"signerName": " Signer name "})

    assert tablet.send_request("GET", "/account").json() == before | {"signerName": "Signer name"}
