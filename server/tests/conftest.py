"""The tests run on real PostgreSQL and Redis, in a database and key prefix of their own."""

from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from keyday.app import create_app
from keyday.models import Base
from keyday.record_types import RecordKey
from keyday.services.mail import send_pending_mail
from keyday_dev.accounts import generate_account
from keyday_dev.environment import build_settings
from keyday_dev.isolation import create_isolated_environment
from tests.support.device import Device
from tests.support.inspection import Inspection

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def received_mails():
    return []


@pytest.fixture(scope="session")
def environment(received_mails):
    with create_isolated_environment(received_mails.append, {"LOG_LEVEL": "INFO"}) as variables:
        yield variables


@pytest.fixture(scope="session")
def client(environment):
    with TestClient(create_app(build_settings(environment))) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def resources(client):
    return client.app.state.resources


@pytest.fixture(autouse=True)
def _delete_test_data(resources, received_mails):
    yield
    received_mails.clear()
    with resources.database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(delete(table))


@pytest.fixture
def exported_environment(monkeypatch, environment):
    """Puts the variables into `os.environ`, for code that reads its own settings."""
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def start_api(environment):
    """Starts another instance of the API on the same database, with overridden variables."""
    with ExitStack() as stack:

        def start_instance(ip_address="testclient", **overrides):
            app = create_app(build_settings(environment | overrides))
            return stack.enter_context(TestClient(app, client=(ip_address, 50000)))

        yield start_instance


@pytest.fixture
def deliver_mails(resources, received_mails):
    """Runs the mail job, and returns every mail that the SMTP sink has received."""

    def run_mail_job():
        send_pending_mail(resources)
        return received_mails

    return run_mail_job


@pytest.fixture
def account(resources):
    return generate_account(resources, session_count=2)


@pytest.fixture
def phone(client, account):
    return Device(client, account.tokens[0])


@pytest.fixture
def tablet(client, account):
    """A second device of the same account."""
    return Device(client, account.tokens[1])


@pytest.fixture
def other_account_phone(client, resources):
    return Device(client, generate_account(resources).token)


@pytest.fixture
def inspection(phone):
    """A synced project with one record of every type, and all its files."""
    return Inspection().sync(phone)


@pytest.fixture
def photo_path(resources, account, inspection):
    return resources.media.get_path(account.user.id, RecordKey("photos", inspection.photo["id"]))


@pytest.fixture
def share(phone, inspection):
    return phone.create_share(inspection.project)
