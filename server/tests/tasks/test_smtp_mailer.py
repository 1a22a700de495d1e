import pytest
from aiosmtplib import SMTPRecipientsRefused

from crewlight.adapters.smtp_mailer import SmtpMailer
from crewlight.core.outbox import RecipientRefusedError
from tests.support.outbox import build_mail


async def send_and_receive_mail(smtp_server, **overrides):
    await SmtpMailer(smtp_server.url, "hello@example.org").send_mail(build_mail(**overrides))
    return smtp_server.messages.get_nowait()


async def test_mail_has_plain_text_then_html_alternative(smtp_server):
    message = await send_and_receive_mail(smtp_server)

    content_types = [part.get_content_type() for part in message.walk() if not part.is_multipart()]
    assert content_types == ["text/plain", "text/html"]


async def test_markup_in_text_is_escaped(smtp_server):
    message = await send_and_receive_mail(smtp_server, paragraphs=["<b>Été</b>"])

    assert "&lt;b&gt;Été&lt;/b&gt;" in message.get_body(["html"]).get_content()


async def test_line_break_in_subject_adds_no_header(smtp_server):
    message = await send_and_receive_mail(smtp_server, subject="Été\r\nBcc: other@example.org")

    assert (message["Subject"], message["Bcc"]) == ("Été Bcc: other@example.org", None)


@pytest.mark.parametrize(
    ("reply_code", "expected_error"), [(550, RecipientRefusedError), (450, SMTPRecipientsRefused)]
)
async def test_only_permanent_refusal_is_final(smtp_server, reply_code, expected_error):
    with pytest.raises(expected_error):
        await send_and_receive_mail(smtp_server, recipient=f"{reply_code}@refused.example.org")
