import asyncio
import logging
from datetime import timedelta
from urllib.parse import urlsplit

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from keyday.clock import get_now
from keyday.localization import TEMPLATE_DIRECTORY, load_messages
from keyday.models import PendingMail
from keyday.repositories import pending_mails
from keyday.resources import Resources
from keyday.settings import Settings

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(seconds=30)
SMTP_TIMEOUT_SECONDS = 20


def send_pending_mail(resources: Resources) -> None:
    """Sends every due mail in the outbox. A mail that fails stays there for a later run."""
    mailer = _create_mailer(resources.settings)
    while True:
        with resources.database.begin() as session:
            mail = pending_mails.lock_next_due_mail(session)
            if mail is None:
                return
            try:
                asyncio.run(_send_mail(mailer, mail))
            # ValueError covers an address that the mail libraries cannot encode.
            except (ConnectionErrors, SMTPException, ValueError) as error:
                # The error's text can quote the recipient, so only its type is logged.
                logger.error("mail_id=%s was not sent: %s", mail.id, type(error).__name__)
                mail.next_attempt_at = get_now() + RETRY_DELAY
            else:
                pending_mails.delete_mail(session, mail)


async def _send_mail(mailer: FastMail, mail: PendingMail) -> None:
    texts = load_messages(mail.language)["mail"][mail.message_key]
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=texts["subject"],
        template_body={"texts": texts, "code": mail.code, "language": mail.language},
        subtype=MessageType.plain,
    )
    await mailer.send_message(message, html_template="mail.html", plain_template="mail.txt")


def _create_mailer(settings: Settings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Keyday",
            LOCAL_HOSTNAME=urlsplit(settings.public_base_url).hostname,
            TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )
