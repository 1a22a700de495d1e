from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class PhotoLimitError(ApiError):
    status_code = 409
    code = "photo_limit_reached"
    message = LocalizedText(
        en="Your gallery has reached the limit of {max_count} photos.",
        fr="Votre galerie a atteint la limite de {max_count} photos.",
    )


class ProjectLimitError(ApiError):
    status_code = 409
    code = "project_limit_reached"
    message = LocalizedText(
        en="Your CV has reached the limit of {max_count} added projects.",
        fr="Votre CV a atteint la limite de {max_count} projets ajoutés.",
    )
