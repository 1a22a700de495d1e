from fastapi import Response

from crewlight.api.downloads import build_download_headers
from crewlight.core.exports import ExportedFile


def build_export_response(file: ExportedFile) -> Response:
    return Response(file.content, media_type=file.mime, headers=build_download_headers(file.name))
