from flask import render_template

from cloche.adapters.mail import Mail
from cloche.dependencies import get_dependencies
from cloche.models import Language


def send_mail(to: str, template_name: str, language: Language, **context: object) -> None:
    """Render and send a template whose first paragraph is the subject."""
    rendered_text = render_template(f"mail/{template_name}.{language}.txt", **context)
    subject, _, text = rendered_text.partition("\n\n")
    # A header must be one line, and Unicode has more line separators than "\n".
    mail = Mail(to=to, subject=" ".join(subject.splitlines()), text=text)
    get_dependencies().mail_sender.send(mail)
