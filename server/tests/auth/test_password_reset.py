import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from crewlight.auth.codes import (
    CODE_LIFETIME_MINUTES,
    MAX_CODE_ATTEMPTS,
    MAX_CODES_PER_DAY,
    MAX_CODES_PER_HOUR,
)
from crewlight.auth.models import Account, MailedCode
from crewlight.auth.service import LOGIN_RATE_LIMIT
from tests.support.accounts import (
    NEW_EMAIL,
    NEW_PASSWORD,
    build_wrong_code,
    post_login,
    post_password_reset,
    post_reset_code_request,
    put_email,
    put_password,
)
from tests.support.users import update_row


@pytest.fixture
async def code(client, user, read_mails):
    await post_reset_code_request(client, user.email)
    return (await read_mails(user.email))[-1].highlight


async def get_own_profile(client, tokens):
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}
    return (await client.get("/users/me", headers=headers)).json()


async def test_reset_replaces_password(client, user, code):
    await post_password_reset(client, user.email, code)

    assert (await post_login(client, user.email)).status_code == 401
    assert (await post_login(client, user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_signs_in(client, user, code):
    tokens = (await post_password_reset(client, user.email, code)).json()

    assert (await get_own_profile(client, tokens))["id"] == user.id


async def test_reset_verifies_email(app, client, user, code):
    await update_row(app, Account, user.id, is_email_verified=False)

    tokens = (await post_password_reset(client, user.email, code)).json()

    assert (await get_own_profile(client, tokens))["is_email_verified"]


async def test_reset_ends_existing_sessions(client, user, code):
    await post_password_reset(client, user.email, code)

    assert (await user.get("/users/me")).status_code == 401


async def test_reset_clears_login_throttle(client, user, code):
    for _ in range(LOGIN_RATE_LIMIT.max_attempts):
        await post_login(client, user.email, "wrong password")

    await post_password_reset(client, user.email, code)

    assert (await post_login(client, user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_fails_for_suspended_account(app, client, user, code):
    await update_row(app, Account, user.id, is_suspended=True)

    response = await post_password_reset(client, user.email, code)

    assert response.json()["code"] == "account_suspended"


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}\u00a0{}", "{}-{}", "\u200b{}{}"])
async def test_reset_accepts_code_with_separators(client, user, code, template):
    response = await post_password_reset(client, user.email, template.format(code[:3], code[3:]))

    assert response.status_code == 200


async def test_reset_accepts_full_width_digits(client, user, code):
    full_width_code = "".join(chr(0xFF10 + int(digit)) for digit in code)

    assert (await post_password_reset(client, user.email, full_width_code)).status_code == 200


@pytest.mark.parametrize("text", ["", "12345", "1234567", "12345a", "12345²"])
async def test_reset_reports_malformed_code_under_its_field(client, text):
    response = await post_password_reset(client, NEW_EMAIL, text)

    assert response.json()["fields"] == {"code": "Enter the 6 digits from the email."}


async def test_rejected_password_does_not_consume_code(client, user, code):
    assert (await post_password_reset(client, user.email, code, "short")).status_code == 422

    assert (await post_password_reset(client, user.email, code)).status_code == 200


async def test_code_is_single_use_under_concurrency(client, user, code):
    responses = await asyncio.gather(
        *(post_password_reset(client, user.email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires(client, user, code, advance_time):
    advance_time(timedelta(minutes=CODE_LIFETIME_MINUTES))

    assert (await post_password_reset(client, user.email, code)).json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_CODE_ATTEMPTS - 1, 200), (MAX_CODE_ATTEMPTS, 422)]
)
async def test_code_allows_limited_attempts(client, user, code, failure_count, expected_status):
    wrong_code = build_wrong_code(code)
    await asyncio.gather(
        *(post_password_reset(client, user.email, wrong_code) for _ in range(failure_count))
    )

    assert (await post_password_reset(client, user.email, code)).status_code == expected_status


async def test_new_code_works_after_attempts_are_exhausted(client, user, code, read_mails):
    for _ in range(MAX_CODE_ATTEMPTS):
        await post_password_reset(client, user.email, build_wrong_code(code))

    await post_reset_code_request(client, user.email)
    new_code = (await read_mails(user.email))[-1].highlight

    assert (await post_password_reset(client, user.email, new_code)).status_code == 200


async def test_code_is_stored_as_digest(app, code):
    async with app.state.session_factory() as session:
        code_hash = await session.scalar(select(MailedCode.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32


async def test_code_does_not_reset_another_account(client, owner, code):
    assert (await post_password_reset(client, owner.email, code)).json()["code"] == "invalid_code"


async def test_email_change_revokes_code(client, user, code):
    await put_email(user)

    assert (await post_password_reset(client, NEW_EMAIL, code)).json()["code"] == "invalid_code"


async def test_password_change_revokes_code(client, user, code):
    await put_password(user)

    assert (await post_password_reset(client, user.email, code)).json()["code"] == "invalid_code"


async def test_wrong_code_and_unknown_email_give_same_error(client, user, code):
    wrong_code = await post_password_reset(client, user.email, build_wrong_code(code))
    unknown_email = await post_password_reset(client, NEW_EMAIL, code)

    assert wrong_code.status_code == unknown_email.status_code == 422
    assert wrong_code.json() == unknown_email.json()


async def test_unknown_email_gets_no_mail(client, read_mails):
    await post_reset_code_request(client, NEW_EMAIL)

    assert await read_mails(NEW_EMAIL) == []


@pytest.mark.parametrize("has_account", [True, False])
async def test_code_requests_are_throttled_per_hour(client, user, has_account):
    email = user.email if has_account else NEW_EMAIL

    statuses = [
        (await post_reset_code_request(client, email)).status_code
        for _ in range(MAX_CODES_PER_HOUR + 1)
    ]

    assert statuses == [204] * MAX_CODES_PER_HOUR + [429]


async def test_code_requests_are_throttled_per_day(client, user, advance_time):
    for _ in range(MAX_CODES_PER_DAY):
        (await post_reset_code_request(client, user.email)).raise_for_status()
        advance_time(timedelta(hours=2))

    assert (await post_reset_code_request(client, user.email)).status_code == 429


async def test_code_mail_uses_account_language(client, user, read_mails):
    await user.put("/users/me/language", json={"language": "fr"})

    await post_reset_code_request(client, user.email)

    assert (await read_mails(user.email))[0].subject == "Réinitialisez votre mot de passe"
