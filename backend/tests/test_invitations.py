from datetime import timedelta
from unittest.mock import Mock

import pytest

from cloche.adapters.mail import MailDeliveryError
from cloche.limits import MAX_MEMBER_COUNT
from cloche.models import InvitationMail, Language, get_current_time
from cloche.tasks import delete_expired_credentials, deliver_invitation_mail
from tests import factories

EMAIL = "zoe@bistro.example"


def invite_member(client, **fields):
    return client.post("/members", json={"email": EMAIL, "role": "waiter"} | fields)


def create_mail_records(restaurant, count, **overrides):
    defaults = {"restaurant_id": restaurant.id, "email": EMAIL}
    for _ in range(count):
        factories.insert_record(InvitationMail, defaults, overrides)


def test_new_invitation_has_the_status_invited(manager_client):
    assert invite_member(manager_client, role="manager").json["status"] == "invited"


def test_invitation_has_the_given_name_and_role(manager_client):
    member = invite_member(manager_client, displayName="Zoé", role="manager").json

    assert (member["displayName"], member["role"]) == ("Zoé", "manager")


def test_invitation_without_a_name_derives_one_from_the_address(manager_client):
    assert invite_member(manager_client).json["displayName"] == "Zoe"


def test_mail_goes_to_the_invited_address(manager_client, mail_sender):
    invite_member(manager_client)

    assert [mail.to for mail in mail_sender.sent_mails] == [EMAIL]


def test_mail_names_the_inviter_the_restaurant_and_the_role(manager_client, mail_sender):
    invite_member(manager_client)

    [mail] = mail_sender.sent_mails
    assert mail.text.startswith("Ana has invited you to Test Bistro as a waiter.")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Join Fish & Co on Cloche"),
        (Language.SPANISH, "Únete a Fish & Co en Cloche"),
        (Language.FRENCH, "Rejoignez Fish & Co sur Cloche"),
        (Language.PORTUGUESE, "Entre na equipe de Fish & Co no Cloche"),
    ],
)
def test_mail_uses_the_restaurant_language(
    manager_client, mail_sender, restaurant, language, expected_subject
):
    factories.update_stored_record(restaurant, name="Fish & Co", language=language)

    invite_member(manager_client)

    assert mail_sender.sent_mails[0].subject == expected_subject


def test_mail_is_retried_until_it_is_delivered(manager_client, mail_sender, monkeypatch):
    send_mock = Mock(side_effect=[MailDeliveryError(), MailDeliveryError(), None])
    monkeypatch.setattr(mail_sender, "send", send_mock)

    invite_member(manager_client)

    assert send_mock.call_count == 3


def test_mail_failure_does_not_fail_the_request(manager_client, mail_sender):
    mail_sender.is_failing = True

    assert invite_member(manager_client).status_code == 200


def test_queue_failure_does_not_fail_the_request(manager_client, monkeypatch):
    monkeypatch.setattr(deliver_invitation_mail, "delay", Mock(side_effect=ConnectionError()))

    assert invite_member(manager_client).status_code == 200


def test_queued_mail_of_a_revoked_invitation_is_not_sent(restaurant, manager, mail_sender):
    invitation = factories.create_invitation(restaurant, deleted_at=get_current_time())

    deliver_invitation_mail(invitation.id, manager.id)

    assert mail_sender.sent_mails == []


def test_address_of_a_member_cannot_be_invited(manager_client, waiter):
    response = invite_member(manager_client, email=f" {waiter.email.upper()} ")

    assert (response.status_code, response.json["code"]) == (409, "already_on_staff")


def test_removed_member_can_be_invited_again(manager_client, waiter_client, waiter):
    manager_client.delete(f"/members/{waiter.id}")

    invite_member(manager_client, email=waiter.email)

    assert waiter_client.get("/me").json["member"]["status"] == "active"


def test_members_and_invitations_are_limited_to_200(manager_client, restaurant):
    for index in range(MAX_MEMBER_COUNT - 1):
        factories.create_invitation(restaurant, email=f"{index}@bistro.example")

    response = invite_member(manager_client)

    assert (response.status_code, response.json["code"]) == (422, "limit_exceeded")


def test_resend_sends_the_mail_again(manager_client, restaurant, mail_sender):
    invitation = factories.create_invitation(restaurant)

    manager_client.post(f"/members/{invitation.id}/resend")

    assert [mail.to for mail in mail_sender.sent_mails] == [invitation.email]


def test_resend_to_an_active_member_returns_409(manager_client, waiter):
    assert manager_client.post(f"/members/{waiter.id}/resend").status_code == 409


def test_resends_are_limited_to_3_mails_in_15_minutes(manager_client):
    path = f"/members/{invite_member(manager_client).json['id']}/resend"

    status_codes = [manager_client.post(path).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]


def test_revoking_does_not_reset_the_address_limit(manager_client):
    for _ in range(3):
        manager_client.delete(f"/members/{invite_member(manager_client).json['id']}")

    assert invite_member(manager_client).status_code == 429


def test_daily_address_limit_counts_every_restaurant(manager_client):
    created_at = get_current_time() - timedelta(hours=23)
    create_mail_records(factories.create_restaurant(), 10, created_at=created_at)

    assert invite_member(manager_client).status_code == 429


def test_restaurant_is_limited_to_300_mails_a_day(manager_client, restaurant):
    create_mail_records(restaurant, 300, email="other@bistro.example")

    assert invite_member(manager_client).status_code == 429


def test_cleanup_task_deletes_only_mail_records_older_than_a_day(restaurant):
    create_mail_records(restaurant, 2, created_at=get_current_time() - timedelta(hours=25))
    create_mail_records(restaurant, 1, created_at=get_current_time() - timedelta(hours=23))

    delete_expired_credentials.delay()

    assert len(factories.list_records(InvitationMail)) == 1
