import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from pydantic import NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the mail."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server does not accept the address."""


class MailSender(Protocol):
    def send(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: NameEmail


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's default context does not verify certificates.
        self._ssl_context = ssl.create_default_context()

    def send(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=self._ssl_context)
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(self._build_message(mail))
        except smtplib.SMTPRecipientsRefused:
            # The original error has the address, which must not reach the logs.
            raise RecipientRefusedError(f"{settings.host} refused the recipient") from None
        except OSError as error:
            raise MailDeliveryError(
                f"SMTP delivery through {settings.host}:{settings.port} failed: {error}"
            ) from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._ssl_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.sender
        message = EmailMessage()
        message["From"] = str(sender)
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
        message.set_content(mail.text, cte="quoted-printable")
        return message
