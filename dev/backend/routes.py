from uuid import uuid4

from flask import Blueprint, Response, jsonify, request

from cloche.database import db_session
from cloche.services.sessions import create_session, get_or_create_user
from dev.backend.demo_restaurant import DEMO_EMAIL_DOMAIN, seed_demo_restaurant
from dev.backend.fakes import RecordingMailSender, RecordingPushSender


def create_dev_blueprint(
    mail_sender: RecordingMailSender, push_sender: RecordingPushSender
) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/mail")
    def list_mails() -> Response:
        """List the mails sent to the address `to`, newest first."""
        address = request.args["to"].strip().lower()
        return jsonify([mail for mail in reversed(mail_sender.sent_mails) if mail.to == address])

    @blueprint.get("/pushes")
    def list_pushes() -> Response:
        return jsonify(push_sender.sent_pushes[::-1])

    @blueprint.post("/sessions")
    def create_test_session() -> Response:
        """Sign in as `email` without a code."""
        token = create_session(get_or_create_user(request.get_json()["email"]).id)
        db_session.commit()
        return jsonify(token=token)

    @blueprint.post("/demo-restaurants")
    def create_demo_restaurant() -> Response:
        """Seed another demo restaurant, so that an end-to-end test has one of its own."""
        email_domain = f"{uuid4().hex[:6]}.{DEMO_EMAIL_DOMAIN}"
        seed_demo_restaurant(email_domain)
        return jsonify(emailDomain=email_domain)

    return blueprint
