"""An in-process API client, shared by the seed and the tests."""

import json
from pathlib import Path

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from crewlight.auth.schemas import TokenPair

LOGIN_PATH = Path(__file__).parent / "seed/data/login.json"
PASSWORD: str = json.loads(LOGIN_PATH.read_bytes())["password"]


class ApiClient(AsyncClient):
    """Signed out until `set_credentials`, which sets the attributes below."""

    id: str
    email: str
    access_token: str
    refresh_token: str

    def __init__(self, app: FastAPI) -> None:
        super().__init__(transport=ASGITransport(app), base_url="http://localhost", trust_env=False)
        self.app = app

    def set_credentials(self, email: str, tokens: TokenPair) -> None:
        self.id, self.email = str(tokens.account_id), email
        self.access_token, self.refresh_token = tokens.access_token, tokens.refresh_token
        self.headers["Authorization"] = f"Bearer {tokens.access_token}"

    async def register_account(self, email: str) -> None:
        response = await self.post("/auth/register", json={"email": email, "password": PASSWORD})
        self.set_credentials(email, TokenPair.model_validate(response.raise_for_status().json()))
