from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class UnknownOptionError(ApiError):
    code = "unknown_option"
    message = LocalizedText(
        en="Choose an option from the list.", fr="Choisissez une option dans la liste."
    )
