"""An SMTP server on loopback that delivers nothing."""

import email
import email.policy
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from keyday_dev.environment import LOOPBACK_ADDRESS, find_free_port


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailHandler:
    def __init__(self, on_mail: Callable[[Mail], None]) -> None:
        self._on_mail = on_mail

    # aiosmtpd defines the name of this hook.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        plain_part = message.get_body(preferencelist=("plain",))
        text = plain_part.get_content() if plain_part else ""
        self._on_mail(Mail(envelope.rcpt_tos[0], str(message["subject"]), text))
        return "250 OK"


@contextmanager
def run_smtp_sink(on_mail: Callable[[Mail], None]) -> Iterator[dict[str, str]]:
    """Yields the environment variables that direct the server's mail to the sink."""
    port = find_free_port()
    controller = Controller(
        MailHandler(on_mail), LOOPBACK_ADDRESS, port, server_hostname="localhost", ready_timeout=30
    )
    controller.start()
    try:
        yield {
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(port),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
        }
    finally:
        controller.stop()
