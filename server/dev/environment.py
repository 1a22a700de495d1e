import os
from pathlib import Path

from dotenv import load_dotenv

SERVER_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def load_dev_environment() -> None:
    """Complete the environment from server/.env, then from the development defaults."""
    load_dotenv(SERVER_DIRECTORY / ".env")
    # dev/start.mjs sets DEV_HOST to this computer's address on the local network.
    host = os.environ.get("DEV_HOST", "localhost")
    expo_port = int(os.environ.get("DEV_PORT", "8081"))
    defaults = {
        "DATABASE_URL": "postgresql:///crewlight",
        "JWT_SECRET": "development-secret-never-used-in-production",
        "PUBLIC_URL": f"http://{host}:{expo_port + 1}",
        "FILE_STORE_URL": (DATA_DIRECTORY / "files").as_uri(),
        "SMTP_URL": "smtp://localhost",
        "MAIL_FROM": "hello@example.com",
        "APP_LINK_PREFIX": f"exp://{host}:{expo_port}/--/",
        "PREVIEW_URL": f"http://localhost:{expo_port}/",
        "PASSWORD_HASH_ROUNDS": "4",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
