"""The worker. Run it with `celery --app keyday.tasks worker --beat`.

Jobs take no arguments: each finds its work in PostgreSQL, so a lost message only delays it until
the next scheduled run, and a repeated message is harmless.
"""

from functools import cache

from keyday.notifier import JobName, create_celery_app
from keyday.resources import Resources
from keyday.services import cleanup, erasure, mail
from keyday.settings import Settings

JOB_INTERVAL_SECONDS: dict[JobName, int] = {
    "send_pending_mail": 30,
    "erase_accounts": 60,
    "purge_expired_data": 600,
}

app = create_celery_app(Settings())
app.conf.beat_scheduler = "celery.beat:Scheduler"
app.conf.beat_schedule = {
    job_name: {"task": job_name, "schedule": interval, "options": {"expires": interval}}
    for job_name, interval in JOB_INTERVAL_SECONDS.items()
}


@cache
def get_resources() -> Resources:
    """Created on first use, so that each forked worker process has its own connections."""
    return Resources(Settings())


@app.task(name="send_pending_mail")
def send_pending_mail() -> None:
    mail.send_pending_mail(get_resources())


@app.task(name="erase_accounts")
def erase_accounts() -> None:
    erasure.erase_accounts(get_resources())


@app.task(name="purge_expired_data")
def purge_expired_data() -> None:
    cleanup.purge_expired_data(get_resources())
