import hmac
import logging
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select

from cloche.adapters.mail import MailDeliveryError, RecipientRefusedError
from cloche.database import db_session
from cloche.dependencies import get_dependencies
from cloche.errors import ApiError, ErrorCode, FieldError
from cloche.models import Language, Member, Restaurant, SignInCode, get_current_time
from cloche.services.address_locks import lock_account
from cloche.services.mail import send_mail
from cloche.services.rate_limits import check_mail_rate_limits

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
MAX_CODES_PER_ADDRESS = {timedelta(minutes=15): 5, timedelta(days=1): 20}
MAX_CODES_PER_IP_ADDRESS = {timedelta(hours=1): 60}


def send_code(email: str, ip_address: str, default_language: Language) -> None:
    lock_account(email)
    check_mail_rate_limits(SignInCode, SignInCode.email == email, MAX_CODES_PER_ADDRESS)
    check_mail_rate_limits(
        SignInCode, SignInCode.ip_address == ip_address, MAX_CODES_PER_IP_ADDRESS
    )
    language = _find_restaurant_language(email) or default_language
    code = f"{secrets.randbelow(1_000_000):06}"
    record = SignInCode(email=email, ip_address=ip_address, code_hash=_hash_code(email, code))
    db_session.add(record)
    # Commit first, so that a slow mail server holds no database connection.
    db_session.commit()

    try:
        send_mail(
            email, "sign_in_code", language, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
        )
    except RecipientRefusedError as error:
        raise FieldError("email", "the mail server refused the address") from error
    except MailDeliveryError as error:
        logger.exception("sending a sign-in code failed")
        record.is_undelivered = True
        db_session.commit()
        message = "the mail server did not accept the sign-in code"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.MAIL_FAILED, message) from error


def consume_code(email: str, code: str) -> None:
    """Mark the newest code of `email` as used, or raise FieldError if `code` does not match it."""
    lock_account(email)
    query = select(SignInCode).filter_by(email=email, is_undelivered=False)
    record = db_session.scalar(query.order_by(SignInCode.created_at.desc()).limit(1))
    invalid_code_error = FieldError("code", "code is wrong or expired", ErrorCode.INVALID_CODE)
    if record is None or not _is_code_usable(record):
        raise invalid_code_error
    if not hmac.compare_digest(record.code_hash, _hash_code(email, code)):
        record.failed_attempt_count += 1
        db_session.commit()
        raise invalid_code_error
    record.is_used = True


def delete_expired_codes() -> None:
    """Delete the codes that no rate limit counts any more."""
    cutoff_time = get_current_time() - max(MAX_CODES_PER_ADDRESS)
    db_session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff_time))


def _find_restaurant_language(email: str) -> Language | None:
    return db_session.scalar(
        select(Restaurant.language)
        .join(Member)
        .where(Member.email == email, Member.deleted_at.is_(None))
        .order_by(Member.user_id.nulls_last(), Member.created_at)
        .limit(1)
    )


def _is_code_usable(record: SignInCode) -> bool:
    is_expired = get_current_time() - record.created_at > timedelta(minutes=CODE_LIFETIME_MINUTES)
    return not (record.is_used or is_expired or record.failed_attempt_count >= MAX_FAILED_ATTEMPTS)


def _hash_code(email: str, code: str) -> str:
    secret_key = get_dependencies().settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()
