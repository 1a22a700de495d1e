from datetime import timedelta


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refresh_token": refresh_token})


async def test_access_token_expires_after_15_minutes(user, advance_time):
    advance_time(timedelta(minutes=15, seconds=1))

    assert (await user.get("/users/me")).status_code == 401


async def test_refresh_issues_valid_access_token(client, user, advance_time):
    advance_time(timedelta(days=59))
    access_token = (await post_refresh(client, user.refresh_token)).json()["access_token"]

    response = await client.get("/users/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == user.id


async def test_refresh_token_expires_after_60_days(client, user, advance_time):
    advance_time(timedelta(days=60, seconds=1))

    assert (await post_refresh(client, user.refresh_token)).status_code == 401


async def test_refresh_can_be_repeated_after_lost_response(client, user):
    await post_refresh(client, user.refresh_token)

    assert (await post_refresh(client, user.refresh_token)).status_code == 200


async def test_refresh_token_is_not_accepted_as_access_token(client, user):
    headers = {"Authorization": f"Bearer {user.refresh_token}"}

    assert (await client.get("/users/me", headers=headers)).status_code == 401


async def test_logout_invalidates_both_tokens(client, user):
    await client.post("/auth/logout", json={"refresh_token": user.refresh_token})

    assert (await user.get("/users/me")).status_code == 401
    assert (await post_refresh(client, user.refresh_token)).status_code == 401
