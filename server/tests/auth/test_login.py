from datetime import timedelta

from crewlight.auth.service import LOGIN_RATE_LIMIT
from tests.support.accounts import post_login


async def exhaust_login_attempts(client, email):
    for _ in range(LOGIN_RATE_LIMIT.max_attempts):
        await post_login(client, email, "wrong password")


async def test_login_ignores_email_case(client, user):
    assert (await post_login(client, user.email.upper())).json()["account_id"] == user.id


async def test_login_accepts_decomposed_form_of_password(client):
    await client.post("/auth/register", json={"email": "a@example.org", "password": "répétition"})

    response = await post_login(client, "a@example.org", "re\u0301pe\u0301tition")

    assert response.status_code == 200


async def test_login_gives_same_error_for_wrong_password_and_unknown_email(client, user):
    wrong_password = await post_login(client, user.email, "wrong password")
    unknown_email = await post_login(client, "nobody@example.org")

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_login_rejects_73_byte_password(client, user):
    assert (await post_login(client, user.email, "a" * 73)).status_code == 422


async def test_login_is_throttled_after_repeated_failures(client, user):
    await exhaust_login_attempts(client, user.email)

    assert (await post_login(client, user.email)).status_code == 429


async def test_login_throttle_does_not_affect_other_accounts(client, user, owner):
    await exhaust_login_attempts(client, user.email)

    assert (await post_login(client, owner.email)).status_code == 200


async def test_login_throttle_expires(client, user, advance_time):
    await exhaust_login_attempts(client, user.email)
    advance_time(timedelta(minutes=16))

    assert (await post_login(client, user.email)).status_code == 200
