import pytest

from crewlight.auth.codes import MAX_CODES_PER_HOUR
from tests.support.accounts import NEW_EMAIL, build_wrong_code, post_password_reset, put_email
from tests.support.users import create_user


@pytest.fixture
async def user(app):
    return await create_user(app, is_email_verified=False)


@pytest.fixture
async def code(user, read_mails):
    await post_code_request(user)
    return (await read_mails(user.email))[-1].highlight


def post_code_request(user, **body):
    return user.post("/users/me/email/code", json=body)


def post_verification(user, code):
    return user.post("/users/me/email/verify", json={"code": code})


async def is_email_verified(user):
    return (await user.get("/users/me")).json()["is_email_verified"]


async def test_correct_code_verifies_email(user, code):
    await post_verification(user, code)

    assert await is_email_verified(user)


async def test_wrong_code_leaves_email_unverified(user, code):
    response = await post_verification(user, build_wrong_code(code))

    assert "code" in response.json()["fields"]
    assert not await is_email_verified(user)


async def test_retried_verification_succeeds(user, code):
    await post_verification(user, code)

    assert (await post_verification(user, code)).status_code == 204


async def test_repeated_request_keeps_valid_code(user, code, read_mails):
    await post_code_request(user)

    assert len(await read_mails(user.email)) == 1
    assert (await post_verification(user, code)).status_code == 204


async def test_resend_revokes_earlier_code(user, code):
    await post_code_request(user, is_resend=True)

    assert (await post_verification(user, code)).json()["code"] == "invalid_code"


async def test_resend_is_throttled(user):
    for _ in range(MAX_CODES_PER_HOUR):
        await post_code_request(user, is_resend=True)

    assert (await post_code_request(user, is_resend=True)).status_code == 429


async def test_code_sent_to_previous_email_does_not_verify_new_one(user, code):
    await put_email(user)

    assert (await post_verification(user, code)).json()["code"] == "invalid_code"


async def test_request_after_email_change_mails_new_address(user, code, read_mails):
    await put_email(user)

    await post_code_request(user)

    assert [mail.subject for mail in await read_mails(NEW_EMAIL)] == ["Verify your email"]


async def test_verification_code_does_not_reset_password(client, user, code):
    assert (await post_password_reset(client, user.email, code)).json()["code"] == "invalid_code"
