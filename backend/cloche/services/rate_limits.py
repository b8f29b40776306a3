from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, func, select

from cloche.database import db_session
from cloche.errors import ApiError, ErrorCode
from cloche.models import InvitationMail, SignInCode, get_current_time


def check_mail_rate_limits(
    model: type[SignInCode | InvitationMail],
    condition: ColumnElement[bool],
    max_counts_by_window: dict[timedelta, int],
) -> None:
    """Raise a 429 if the rows of `model` that match `condition` fill any of the windows."""
    for window, max_count in max_counts_by_window.items():
        is_in_window = model.created_at > get_current_time() - window
        mail_count = db_session.scalars(select(func.count()).where(condition, is_in_window)).one()
        if mail_count >= max_count:
            message = f"at most {max_count} mails are sent in {window.total_seconds():.0f} s"
            raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, ErrorCode.RATE_LIMITED, message)
