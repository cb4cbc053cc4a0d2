import io
import re

import psycopg
import pytest
from alembic import command
from pydantic import ValidationError

from keyday.app import create_app
from keyday.localization import load_messages
from keyday.settings import Settings
from keyday_dev.databases import build_alembic_config, create_temporary_database


@pytest.mark.usefixtures("exported_environment")
@pytest.mark.parametrize(
    "secret", ["", "9f8e7d6c5b4a", "a" * 64, "change-me-before-running-in-production"]
)
def test_api_refuses_a_placeholder_secret(monkeypatch, secret):
    monkeypatch.setenv("SIGNING_SECRET", secret)

    with pytest.raises(ValidationError, match="SIGNING_SECRET"):
        create_app()


@pytest.mark.usefixtures("exported_environment")
def test_api_refuses_a_missing_secret(monkeypatch):
    monkeypatch.delenv("SIGNING_SECRET")

    with pytest.raises(ValidationError, match="signing_secret"):
        create_app()


@pytest.mark.usefixtures("exported_environment")
def test_no_browser_origin_is_allowed_by_default(monkeypatch):
    monkeypatch.delenv("CORS_ORIGINS")

    assert Settings().cors_origins == []


def test_migrations_match_the_models(environment):
    config = build_alembic_config(environment["DATABASE_URL"])
    config.stdout = output = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in output.getvalue()


def test_downgrade_removes_every_table(environment):
    with create_temporary_database(environment["DATABASE_URL"]) as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute("SELECT relname FROM pg_stat_user_tables").fetchall()

    assert tables == [("alembic_version",)]


def test_every_text_is_translated():
    def get_structure(messages):
        if isinstance(messages, str):
            return sorted(re.findall(r"{\w+}", messages))
        return {key: get_structure(value) for key, value in messages.items()}

    assert get_structure(load_messages("ru")) == get_structure(load_messages("en"))
