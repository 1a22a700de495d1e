"""Prints the OpenAPI document: `python -m crewlight.api.openapi`."""

import json

from pydantic.json_schema import models_json_schema

from crewlight.api.app import create_app
from crewlight.core.events import RealtimeEvent
from crewlight.realtime.schemas import SocketCommand, SocketReply


def render_openapi() -> str:
    document = create_app().openapi()
    # OpenAPI does not describe sockets, so their messages are added as plain schemas.
    _, socket_schemas = models_json_schema(
        [(model, "validation") for model in (RealtimeEvent, SocketCommand, SocketReply)],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= socket_schemas["$defs"]
    return json.dumps(document, indent=2, ensure_ascii=False)


if __name__ == "__main__":
    print(render_openapi())
