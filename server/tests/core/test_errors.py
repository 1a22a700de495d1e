async def test_unknown_route_returns_error_response(client):
    assert (await client.get("/unknown")).json() == {
        "code": "not_found",
        "message": "This is no longer available.",
        "fields": {},
    }


async def test_error_message_follows_accept_language(client):
    response = await client.get("/users/me", headers={"Accept-Language": "fr-FR"})

    assert response.json()["message"] == "Connectez-vous pour continuer."


async def test_oversized_json_body_is_refused_with_its_limit(client):
    response = await client.post("/auth/login", json={"email": "a" * 1024**2})

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


async def test_oversized_chunked_body_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 512 * 1024

    assert (await client.post("/auth/login", content=generate_chunks())).status_code == 413
