from urllib.parse import parse_qs, unquote, urlsplit

from aiosmtplib import SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.schemas import MultipartSubtypeEnum

from crewlight.core.outbox import Mail, RecipientRefusedError
from crewlight.core.templates import render_template
from crewlight.core.text import normalize_single_line_text

SMTP_TIMEOUT_SECONDS = 10
# RFC 5321: mailbox unavailable, user not local, mailbox name not allowed.
INVALID_MAILBOX_CODES = {550, 551, 553}


class SmtpMailer:
    """Sends through smtps:// (TLS) or smtp:// (STARTTLS, unless `?starttls=false`)."""

    def __init__(self, smtp_url: str, mail_from: str) -> None:
        url = urlsplit(smtp_url)
        uses_tls = url.scheme == "smtps"
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=url.hostname,
                MAIL_PORT=url.port or (465 if uses_tls else 587),
                MAIL_SSL_TLS=uses_tls,
                MAIL_STARTTLS=not uses_tls and parse_qs(url.query).get("starttls") != ["false"],
                USE_CREDENTIALS=url.username is not None,
                MAIL_USERNAME=unquote(url.username or ""),
                MAIL_PASSWORD=unquote(url.password or ""),
                MAIL_FROM=mail_from,
                MAIL_FROM_NAME="Crewlight",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[mail.recipient],
            subject=normalize_single_line_text(mail.subject),
            # A client displays the last alternative that it supports.
            body=render_template("mail.txt", mail=mail),
            subtype=MessageType.plain,
            alternative_body=render_template("mail.html", mail=mail),
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            await self._client.send_message(message)
        except SMTPRecipientsRefused as error:
            if error.recipients[0].code in INVALID_MAILBOX_CODES:
                raise RecipientRefusedError from error
            raise
