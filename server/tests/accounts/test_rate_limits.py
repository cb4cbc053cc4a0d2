import pytest

from keyday import limits
from keyday.services.rate_limits import count_hit
from tests.support.auth import NEW_EMAIL, send_code_request, send_sign_in
from tests.support.clock import advance_time
from tests.support.device import get_error

just_under_and_at_the_limit = pytest.mark.parametrize(
    ("remaining_count", "is_limited"), [(1, False), (0, True)], ids=["just under", "just over"]
)


def fail_sign_ins(client, email, count=limits.SIGN_IN_FAILURES_PER_CLIENT.max_count):
    for _ in range(count):
        assert send_sign_in(client, email, "wrong").status_code == 401


def add_hits(resources, limit, subject, remaining_count):
    with resources.database.begin() as session:
        for _ in range(limit.max_count - remaining_count):
            count_hit(session, resources.settings, {limit: subject})


@just_under_and_at_the_limit
def test_failed_sign_ins_block_even_the_right_password(
    client, account, remaining_count, is_limited
):
    failure_count = limits.SIGN_IN_FAILURES_PER_CLIENT.max_count - remaining_count
    fail_sign_ins(client, account.email, failure_count)

    response = send_sign_in(client, account.email, account.password)

    assert response.status_code == (429 if is_limited else 200)


@just_under_and_at_the_limit
def test_sign_ins_are_limited_per_address(client, resources, account, remaining_count, is_limited):
    add_hits(resources, limits.SIGN_IN_FAILURES_PER_ADDRESS, "testclient", remaining_count)

    response = send_sign_in(client, account.email, account.password)

    assert response.status_code == (429 if is_limited else 200)


@just_under_and_at_the_limit
def test_sign_ins_are_limited_per_email(client, resources, account, remaining_count, is_limited):
    add_hits(resources, limits.SIGN_IN_FAILURES_PER_EMAIL, account.email, remaining_count)

    response = send_sign_in(client, account.email, account.password)

    assert response.status_code == (429 if is_limited else 200)


def test_failures_from_one_address_do_not_block_the_owner(client, start_api, account):
    fail_sign_ins(start_api(ip_address="other-client"), account.email)

    assert send_sign_in(client, account.email, account.password).status_code == 200


def test_limit_holds_across_api_processes(client, start_api, account):
    fail_sign_ins(start_api(), account.email)

    assert get_error(send_sign_in(client, account.email, "wrong")) == (429, "rate_limited")


def test_limit_ends_with_its_window(client, resources, account):
    fail_sign_ins(client, account.email)

    advance_time(resources, limits.SIGN_IN_WINDOW)

    assert send_sign_in(client, account.email, "wrong").status_code == 401


def test_limited_response_says_when_to_retry(client, account):
    fail_sign_ins(client, account.email)

    retry_seconds = int(send_sign_in(client, account.email, "wrong").headers["Retry-After"])

    assert 0 < retry_seconds <= limits.SIGN_IN_WINDOW.total_seconds()


@pytest.mark.parametrize(
    ("limit", "subject"),
    [
        (limits.CODES_PER_EMAIL, NEW_EMAIL),
        (limits.DAILY_CODES_PER_EMAIL, NEW_EMAIL),
        (limits.CODES_PER_ADDRESS, "testclient"),
    ],
)
def test_code_requests_are_limited(client, resources, limit, subject):
    add_hits(resources, limit, subject, remaining_count=1)

    assert [send_code_request(client).status_code for _ in range(2)] == [204, 429]


@just_under_and_at_the_limit
def test_unknown_share_ids_block_even_a_valid_one(client, share, remaining_count, is_limited):
    for _ in range(limits.UNKNOWN_SHARES_PER_ADDRESS.max_count - remaining_count):
        client.get("/shares/000000000000")

    assert client.get(f"/shares/{share['id']}").status_code == (429 if is_limited else 200)


def test_requests_for_a_revoked_share_are_not_counted(client, phone, share):
    phone.send_request("DELETE", f"/shares/{share['id']}")

    request_count = limits.UNKNOWN_SHARES_PER_ADDRESS.max_count + 1
    statuses = {client.get(f"/shares/{share['id']}").status_code for _ in range(request_count)}

    assert statuses == {410}
