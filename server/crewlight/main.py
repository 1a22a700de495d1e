"""Production API entry: `uvicorn crewlight.main:app`."""

from crewlight.api.app import create_app

app = create_app()
