from datetime import timedelta

import pytest
from sqlalchemy import make_url

from keyday.limits import CODE_LIFETIME, SIGN_IN_FAILURES_PER_CLIENT
from keyday.repositories import records
from keyday.services.mail import send_pending_mail
from keyday_dev.builders import build_creation, build_jpeg, build_photo, build_project
from tests.support.auth import find_code, send_code_request, send_sign_in
from tests.support.clock import advance_time
from tests.support.device import Device, get_error
from tests.support.events import connect_events, receive_close_code
from tests.support.inspection import Inspection
from tests.support.proxy import run_proxy


def get_proxied_url(url, proxy):
    proxied_url = make_url(url).set(host="127.0.0.1", port=proxy.port)
    return proxied_url.difference_update_query(["host", "port"]).render_as_string(False)


class TestRedisOutage:
    @pytest.fixture
    def proxy(self, environment):
        redis_url = make_url(environment["REDIS_URL"])
        with run_proxy((redis_url.host, redis_url.port or 6379)) as redis_proxy:
            yield redis_proxy

    @pytest.fixture
    def api(self, proxy, start_api, environment):
        proxy.start_outage()
        return start_api(REDIS_URL=get_proxied_url(environment["REDIS_URL"], proxy))

    def test_sign_in_works(self, api, account):
        assert send_sign_in(api, account.email, account.password).status_code == 200

    def test_sign_in_stays_rate_limited(self, api, account):
        for _ in range(SIGN_IN_FAILURES_PER_CLIENT.max_count):
            send_sign_in(api, account.email, "wrong")

        assert send_sign_in(api, account.email, "wrong").status_code == 429

    def test_project_is_synced_and_shared(self, api, account):
        device = Device(api, account.token)

        share = device.create_share(Inspection().sync(device).project)

        assert api.get(f"/shares/{share['id']}").status_code == 200

    def test_requested_code_is_mailed_by_the_next_job_run(self, api, deliver_mails):
        send_code_request(api).raise_for_status()

        assert find_code(deliver_mails()[0])

    def test_health_is_degraded(self, api):
        expected = {"status": "degraded", "redisReachable": False, "mediaWritable": True}

        assert api.get("/health").json() == expected

    def test_open_socket_is_closed_for_a_retry(self, api, proxy, account):
        proxy.end_outage()
        with connect_events(Device(api, account.token)) as websocket:
            proxy.start_outage()

            assert receive_close_code(websocket) == 1013


class TestDatabaseOutage:
    @pytest.fixture
    def proxy(self, resources):
        with resources.engine.connect() as connection:
            info = connection.connection.driver_connection.info
            host, port = info.host, info.port
        address = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
        with run_proxy(address) as database_proxy:
            yield database_proxy

    @pytest.fixture
    def device(self, proxy, start_api, environment, account):
        api = start_api(DATABASE_URL=get_proxied_url(environment["DATABASE_URL"], proxy))
        api.get("/health").raise_for_status()
        return Device(api, account.token)

    def test_sync_reports_the_outage_and_not_an_invalid_token(self, device, proxy):
        proxy.start_outage()

        assert get_error(device.send_pull()) == (503, "database_unavailable")

    def test_health_fails(self, device, proxy):
        proxy.start_outage()

        assert device.client.get("/health").status_code == 503

    def test_first_request_after_a_restart_succeeds(self, device, proxy):
        proxy.start_outage()
        proxy.end_outage()

        assert device.send_pull().status_code == 200

    def test_push_interrupted_before_its_commit_is_applied_by_the_retry(
        self, device, proxy, monkeypatch
    ):
        batch = {"batchId": "interrupted", "projects": [build_creation(build_project())]}
        save_records = records.save_records

        def save_records_and_disconnect(*arguments):
            save_records(*arguments)
            proxy.start_outage()

        with monkeypatch.context() as patch:
            patch.setattr(records, "save_records", save_records_and_disconnect)
            assert get_error(device.send_push(**batch)) == (503, "database_unavailable")
        proxy.end_outage()

        device.push_batch(**batch)

        assert len(device.pull_all()["projects"]) == 1


class TestUnwritableMediaDirectory:
    @pytest.fixture
    def device(self, start_api, account, tmp_path):
        # Permissions do not stop root, but nobody can write below a regular file.
        (tmp_path / "media").touch()
        return Device(start_api(MEDIA_DIRECTORY=str(tmp_path / "media")), account.token)

    @pytest.fixture
    def photo(self, device, inspection):
        photo = build_photo(inspection.defect)
        device.push_batch(photos=[build_creation(photo)])
        return photo

    def test_upload_reports_the_cause(self, device, photo):
        response = device.send_upload("photos", photo, build_jpeg())

        assert get_error(response) == (503, "storage_unavailable")

    def test_failed_upload_leaves_the_file_outstanding(self, device, photo):
        device.send_upload("photos", photo, build_jpeg())

        assert not device.pull_record(photo)["hasFile"]

    def test_health_is_degraded(self, device):
        expected = {"status": "degraded", "redisReachable": True, "mediaWritable": False}

        assert device.client.get("/health").json() == expected


class TestSmtpOutage:
    @pytest.fixture(autouse=True)
    def _fail_to_send_a_code(self, start_api, environment, received_mails):
        with run_proxy((environment["SMTP_HOST"], int(environment["SMTP_PORT"]))) as proxy:
            proxy.start_outage()
            api = start_api(SMTP_PORT=str(proxy.port))
            send_code_request(api)
            send_pending_mail(api.app.state.resources)
        assert received_mails == []

    def test_mail_is_sent_by_a_later_run(self, resources, deliver_mails):
        advance_time(resources, timedelta(minutes=1))

        assert len(deliver_mails()) == 1

    def test_expired_code_is_not_mailed(self, resources, deliver_mails):
        advance_time(resources, CODE_LIFETIME)

        assert deliver_mails() == []
