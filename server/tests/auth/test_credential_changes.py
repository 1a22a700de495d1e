import pytest

from crewlight.auth.credentials import CONFIRMATION_RATE_LIMIT
from tests.support.accounts import (
    NEW_EMAIL,
    NEW_PASSWORD,
    post_deletion,
    post_login,
    put_email,
    put_password,
)
from tests.support.realtime import connect_socket, receive_close_code, receive_until
from tests.support.users import create_user

PASSWORD_PROTECTED_REQUESTS = [put_email, put_password, post_deletion]


@pytest.mark.parametrize("send_request", PASSWORD_PROTECTED_REQUESTS)
async def test_wrong_current_password_is_field_error(user, send_request):
    response = await send_request(user, current_password="wrong password")

    assert response.status_code == 422
    assert response.json()["fields"] == {"current_password": "That isn't your current password."}


@pytest.mark.parametrize("send_request", PASSWORD_PROTECTED_REQUESTS)
async def test_wrong_current_password_leaves_account_unchanged(client, user, send_request):
    await send_request(user, current_password="wrong password")

    assert (await post_login(client, user.email)).status_code == 200


@pytest.mark.parametrize("send_request", PASSWORD_PROTECTED_REQUESTS)
async def test_wrong_current_password_is_throttled(user, send_request):
    for _ in range(CONFIRMATION_RATE_LIMIT.max_attempts):
        await send_request(user, current_password="wrong password")

    assert (await send_request(user)).status_code == 429


async def test_password_change_replaces_password(client, user):
    await put_password(user)

    assert (await post_login(client, user.email)).status_code == 401
    assert (await post_login(client, user.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_keeps_current_session(user):
    (await put_password(user)).raise_for_status()

    assert (await user.get("/users/me")).status_code == 200


async def test_password_change_ends_other_sessions(client, user):
    refresh_token = (await post_login(client, user.email)).json()["refresh_token"]

    await put_password(user)

    response = await client.post("/auth/refresh", json={"refresh_token": refresh_token})
    assert response.status_code == 401


async def test_password_change_closes_sockets_of_other_sessions(client, user, socket_url):
    access_token = (await post_login(client, user.email)).json()["access_token"]
    async with connect_socket(socket_url, access_token) as socket:
        await receive_until(socket, "ready")

        await put_password(user)

        assert await receive_close_code(socket) == 4401


async def test_password_change_mails_notice(user, read_mails):
    await put_password(user)

    assert [mail.subject for mail in await read_mails(user.email)] == ["Your password was changed"]


@pytest.mark.parametrize("new_password", ["a" * 7, "a" * 73, "é" * 37])
async def test_password_change_rejects_invalid_length(user, new_password):
    response = await put_password(user, new_password=new_password)

    assert list(response.json()["fields"]) == ["new_password"]


@pytest.mark.parametrize("email", ["CAMILLE@EXAMPLE.ORG", "\u00a0camille@example.org\n"])
async def test_email_change_replaces_login_email(client, user, email):
    await put_email(user, email=email)

    assert (await post_login(client, user.email)).status_code == 401
    assert (await post_login(client, "camille@example.org")).status_code == 200


async def test_email_change_clears_verification(user):
    await put_email(user)

    assert not (await user.get("/users/me")).json()["is_email_verified"]


async def test_email_change_mails_notice_to_verified_previous_address(user, read_mails):
    await put_email(user)

    [mail] = await read_mails(user.email)
    assert NEW_EMAIL in mail.paragraphs[0]


async def test_email_change_mails_nothing_to_unverified_previous_address(app, read_mails):
    user = await create_user(app, is_email_verified=False)

    (await put_email(user)).raise_for_status()

    assert await read_mails(user.email) == []


async def test_email_change_rejects_address_of_another_account(user, owner):
    assert (await put_email(user, email=owner.email.upper())).json()["code"] == "email_taken"


async def test_email_change_rejects_current_address(user):
    assert (await put_email(user, email=user.email)).json()["code"] == "unchanged_email"


@pytest.mark.parametrize("email", ["camille@example", "a b@example.org", "a@@example.org"])
async def test_email_change_rejects_malformed_address(user, email):
    assert list((await put_email(user, email=email)).json()["fields"]) == ["email"]


async def test_language_change_rejects_unsupported_language(user):
    assert (await user.put("/users/me/language", json={"language": "de"})).status_code == 422
