import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from keyday.app import create_unconfigured_app
from keyday.openapi import OPENAPI_PATH, render_openapi_document
from keyday_dev.processes import run_api

schema = schemathesis.openapi.from_dict(create_unconfigured_app().openapi())

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_url(environment):
    with run_api(environment | {"LOG_LEVEL": "WARNING"}):
        yield environment["PUBLIC_BASE_URL"]


def test_committed_document_is_current():
    is_current = OPENAPI_PATH.read_text() == render_openapi_document()

    assert is_current, "server/openapi.json is stale. Run `npm run generate:api`."


@schema.parametrize()
@settings(max_examples=25)
def test_generated_request_gets_a_documented_response(case, api_url, account, inspection):
    headers = {"Authorization": f"Bearer {account.token}"}

    case.call_and_validate(base_url=api_url, headers=headers, checks=CHECKS)
