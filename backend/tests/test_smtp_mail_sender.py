import email
import email.policy
import socket
import ssl
import traceback
from unittest.mock import AsyncMock

import pytest
import trustme
from aiosmtpd.controller import Controller

from cloche.adapters.mail import (
    Mail,
    MailDeliveryError,
    RecipientRefusedError,
    SmtpMailSender,
    SmtpSettings,
)

MAIL = Mail(to="ana@bistro.example", subject="Votre code à usage unique", text="Crème 123456")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_server(unused_port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=unused_port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield


@pytest.fixture(params=["starttls", "tls"])
def encrypting_sender(request, certificate_authority, unused_port):
    """Yield a sender, and the messages of a server that `certificate_authority` certified."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    option_name = "tls_context" if request.param == "starttls" else "ssl_context"
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=unused_port, **{option_name: context}
    )
    controller.start()
    yield create_sender(unused_port, request.param), controller.handler.messages
    controller.stop()


def create_sender(port, security="none"):
    sender = "Cloche <hello@cloche.example>"
    return SmtpMailSender(
        SmtpSettings(host="127.0.0.1", port=port, security=security, sender=sender)
    )


def test_send_delivers_recipient_subject_and_text(smtp_server):
    create_sender(smtp_server.port).send(MAIL)

    [message] = smtp_server.handler.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_send_fails_when_the_server_is_unreachable(unused_port):
    with pytest.raises(MailDeliveryError):
        create_sender(unused_port).send(MAIL)


def test_refused_recipient_is_omitted_from_the_error(smtp_server):
    smtp_server.handler.handle_RCPT = AsyncMock(return_value="550 No such user")

    with pytest.raises(RecipientRefusedError) as error_info:
        create_sender(smtp_server.port).send(MAIL)

    assert MAIL.to not in "".join(traceback.format_exception(error_info.value))


def test_send_fails_when_the_server_lacks_starttls(smtp_server):
    with pytest.raises(MailDeliveryError):
        create_sender(smtp_server.port, security="starttls").send(MAIL)


def test_send_refuses_an_untrusted_certificate(encrypting_sender):
    sender, _ = encrypting_sender

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        sender.send(MAIL)


def test_send_delivers_with_a_trusted_certificate(trusted_authority, encrypting_sender):
    sender, messages = encrypting_sender

    sender.send(MAIL)

    assert len(messages) == 1
