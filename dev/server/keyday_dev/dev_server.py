"""`npm run dev:server`: the API, the worker and an SMTP sink on the development database."""

from contextlib import closing

from keyday.resources import Resources
from keyday_dev import processes
from keyday_dev.accounts import add_dev_accounts
from keyday_dev.databases import get_database_name, prepare_database
from keyday_dev.environment import (
    DEV_DIRECTORY,
    LOOPBACK_ADDRESS,
    StartupError,
    build_settings,
    read_environment,
)
from keyday_dev.smtp_sink import Mail, run_smtp_sink


def print_mail(mail: Mail) -> None:
    print(f"\nMail to {mail.to}: {mail.subject}\n{mail.text}\n")


def read_dev_environment() -> dict[str, str]:
    """Derives the remaining defaults from the database and port, so instances do not collide."""
    environment = read_environment()
    database_name = get_database_name(environment["DATABASE_URL"])
    port = environment["API_PORT"]
    return {
        "PUBLIC_BASE_URL": f"http://{LOOPBACK_ADDRESS}:{port}",
        "MEDIA_DIRECTORY": str(DEV_DIRECTORY / "server" / ".media" / database_name),
        "REDIS_KEY_PREFIX": f"{database_name}:{port}:",
        **environment,
    }


def run_dev_server() -> None:
    with run_smtp_sink(print_mail) as smtp_variables:
        environment = read_dev_environment() | smtp_variables
        settings = build_settings(environment)
        processes.check_redis(settings.redis_url)
        prepare_database(settings.database_url)
        try:
            settings.media_directory.mkdir(parents=True, exist_ok=True)
        except OSError as error:
            raise StartupError(f"Cannot create MEDIA_DIRECTORY: {error}") from error
        with closing(Resources(settings)) as resources:
            add_dev_accounts(resources)
        with processes.run_api(environment) as api, processes.run_worker(environment) as worker:
            print(f"Keyday API: {settings.public_base_url} (logins: dev/accounts.json)")
            processes.wait_for_shutdown({"API": api, "worker": worker})


if __name__ == "__main__":
    processes.exit_on_signals()
    run_dev_server()
