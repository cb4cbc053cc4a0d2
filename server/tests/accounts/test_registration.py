from datetime import timedelta

import pytest

from keyday.limits import CODE_LIFETIME, MAX_CODE_ATTEMPTS
from tests.support.auth import (
    NEW_EMAIL,
    NEW_PASSWORD,
    find_code,
    receive_code,
    send_code_request,
    send_password_reset,
    send_registration,
    send_sign_in,
)
from tests.support.clock import advance_time
from tests.support.device import Device, get_error


@pytest.fixture
def code(client, deliver_mails):
    return receive_code(client, deliver_mails)


def test_registration_with_the_mailed_code_starts_a_session(client, code):
    session = send_registration(client, code).json()

    profile = Device(client, session["token"]).send_request("GET", "/account").json()

    assert profile == session["user"]


def test_registered_account_signs_in(client, code):
    send_registration(client, code)

    assert send_sign_in(client, NEW_EMAIL, NEW_PASSWORD).status_code == 200


def test_code_may_be_typed_with_spaces_and_a_dash(client, code):
    assert send_registration(client, f" {code[:3]}-{code[3:]} ").status_code == 201


def test_code_is_bound_to_its_email(client, code):
    response = send_registration(client, code, email="other@example.com")

    assert get_error(response) == (400, "invalid_code")


def test_registration_code_does_not_reset_a_password(client, code):
    assert get_error(send_password_reset(client, NEW_EMAIL, code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(CODE_LIFETIME - timedelta(minutes=1), 201), (CODE_LIFETIME, 400)]
)
def test_code_expires(client, resources, code, age, expected_status):
    advance_time(resources, age)

    assert send_registration(client, code).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_CODE_ATTEMPTS - 1, 201), (MAX_CODE_ATTEMPTS, 400)]
)
def test_code_allows_few_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        send_registration(client, "wrong")

    assert send_registration(client, code).status_code == expected_status


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
def test_password_length_is_limited(client, code, length, expected_status):
    assert send_registration(client, code, password="п" * length).status_code == expected_status


def test_refused_password_is_not_echoed(client, code):
    assert "hunter2" not in send_registration(client, code, password="hunter2").text


def test_blank_display_name_is_refused(client, code):
    [error] = send_registration(client, code, displayName="   ").json()["errors"]

    assert (error["field"], error["reason"]) == ("displayName", "string_too_short")


def test_password_matches_in_either_unicode_composition(client, code):
    send_registration(client, code, password="мо\u0439 пароль")

    assert send_sign_in(client, NEW_EMAIL, "мо\u0438\u0306 пароль").status_code == 200


def test_existing_account_is_mailed_a_notice_without_a_code(client, account, deliver_mails):
    send_code_request(client, account.email)

    [mail] = deliver_mails()

    assert (mail.subject, find_code(mail)) == ("You already have a Keyday account", None)


def test_code_is_mailed_in_the_requested_language(client, deliver_mails):
    send_code_request(client, language="ru")

    assert deliver_mails()[0].subject == "Подтвердите почту для Keyday"


def test_code_reaches_an_address_with_a_cyrillic_domain(client, deliver_mails):
    code = receive_code(client, deliver_mails, "info@пример.example.com")

    assert send_registration(client, code, email="info@пример.example.com").status_code == 201
