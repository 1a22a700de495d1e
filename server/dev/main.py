"""Development API entry: the production app, plus what the browser preview needs."""

import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from crewlight.api.app import create_app
from crewlight.api.pages import AppLink
from crewlight.core.i18n import LocalizedText
from dev.environment import load_dev_environment

PREVIEW_LABEL = LocalizedText(en="Open in the browser preview", fr="Ouvrir dans l’aperçu web")


def create_dev_app() -> FastAPI:
    load_dev_environment()
    app = create_app(extra_app_links=[AppLink(PREVIEW_LABEL, os.environ["PREVIEW_URL"])])
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
