import logging
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from cloche.adapters.mail import Mail, MailDeliveryError
from cloche.adapters.push import SocketPushSender

logger = logging.getLogger(__name__)


class RecordingMailSender:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []
        self.is_failing = False

    def send(self, mail: Mail) -> None:
        if self.is_failing:
            raise MailDeliveryError("is_failing is set")
        self.sent_mails.append(mail)
        logger.info("\nMail to %s: %s\n\n%s\n", mail.to, mail.subject, mail.text)


@dataclass(frozen=True)
class SentPush:
    member_ids: list[UUID]
    title: str
    body: str


class RecordingPushSender(SocketPushSender):
    """Records each push in memory, and still delivers it to the connected dev phones."""

    def __init__(self) -> None:
        self.sent_pushes: list[SentPush] = []
        self.is_failing = False

    def send(self, member_ids: Sequence[UUID], title: str, body: str) -> None:
        if self.is_failing:
            raise ConnectionError("is_failing is set")
        self.sent_pushes.append(SentPush(list(member_ids), title, body))
        super().send(member_ids, title, body)
