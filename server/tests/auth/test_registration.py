import asyncio

import pytest

from dev.api_client import PASSWORD


def post_registration(client, email="camille@example.org", password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        ("Camille@example.org", "camille@example.org"),
        ("CAMILLE@EXAMPLE.ORG", "camille@example.org"),
        ("\u00a0camille@example.org\n", "camille@example.org"),
        ("camille+tournage@example.org", "camille+tournage@example.org"),
        ("jean-luc.exemple@etu.example.org", "jean-luc.exemple@etu.example.org"),
    ],
)
async def test_registration_normalizes_email(client, typed_email, expected_email):
    await client.register_account(typed_email)

    response = await client.put("/users/me", json={"display_name": "Camille", "trades": ["actor"]})

    assert response.json()["email"] == expected_email


@pytest.mark.parametrize(
    "email", ["camille@example", "camille exemple@example.org", "camille@@example.org"]
)
async def test_registration_rejects_malformed_email(client, email):
    response = await post_registration(client, email=email)

    assert response.json()["fields"] == {"email": "Enter an email like name@example.com."}


async def test_registration_rejects_email_that_differs_only_in_case(client):
    await post_registration(client)

    response = await post_registration(client, email="CAMILLE@example.org")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_registration_accepts_72_byte_password(client):
    assert (await post_registration(client, password="é" * 36)).status_code == 201


@pytest.mark.parametrize("password", ["short", "é" * 37, "a" * 73])
async def test_registration_rejects_password_outside_limits(client, password):
    response = await post_registration(client, password=password)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["password"])


async def test_35_registrations_from_one_address_succeed(client):
    responses = await asyncio.gather(
        *(post_registration(client, email=f"crew{index}@example.org") for index in range(35))
    )

    assert {response.status_code for response in responses} == {201}
