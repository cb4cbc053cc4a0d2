"""Neither a response nor the work behind it depends on whether an email has an account."""

from unittest.mock import patch

import pytest
from passlib.hash import argon2

from tests.support.auth import (
    NEW_EMAIL,
    send_code_request,
    send_password_reset,
    send_registration,
    send_sign_in,
)
from tests.support.statements import record_statements

REQUESTS = {
    "sign-in": lambda client, email: send_sign_in(client, email, "wrong password"),
    "registration code": lambda client, email: send_code_request(client, email, "registration"),
    "reset code": lambda client, email: send_code_request(client, email, "password_reset"),
    "registration": lambda client, email: send_registration(client, "wrong", email=email),
    "password reset": lambda client, email: send_password_reset(client, email, "wrong"),
}
for_each_request = pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)


@for_each_request
def test_response_is_the_same_for_an_unknown_email(client, account, send_request):
    known, unknown = send_request(client, account.email), send_request(client, NEW_EMAIL)

    assert unknown.status_code == known.status_code
    assert unknown.headers == known.headers
    assert unknown.content == known.content


@for_each_request
def test_statements_are_the_same_for_an_unknown_email(client, resources, account, send_request):
    with record_statements(resources) as known_statements:
        send_request(client, account.email)
    with record_statements(resources) as unknown_statements:
        send_request(client, NEW_EMAIL)

    assert unknown_statements == known_statements


def test_sign_in_verifies_a_hash_for_an_unknown_email(client):
    with patch.object(argon2, "verify", wraps=argon2.verify) as verify:
        send_sign_in(client, NEW_EMAIL, "wrong password")

    verify.assert_called_once()
