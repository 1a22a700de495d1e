"""User-facing text for Pydantic's validation errors."""

from pydantic_core import ErrorDetails

from crewlight.catalog.errors import UnknownOptionError
from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText

_REQUIRED = LocalizedText(en="Fill in this field.", fr="Renseignez ce champ.")
_INVALID = LocalizedText(en="This value isn't valid.", fr="Cette valeur n’est pas valide.")

# Placeholders are keys of the error's `ctx`.
_MESSAGES_BY_ERROR_TYPE = {
    "missing": _REQUIRED,
    "enum": UnknownOptionError.message,
    "string_too_short": LocalizedText(
        en="Use at least {min_length} characters.", fr="Utilisez au moins {min_length} caractères."
    ),
    "string_too_long": LocalizedText(
        en="Use at most {max_length} characters.", fr="Utilisez au plus {max_length} caractères."
    ),
    "too_short": LocalizedText(
        en="Choose at least {min_length}.", fr="Choisissez-en au moins {min_length}."
    ),
    "too_long": LocalizedText(
        en="Choose at most {max_length}.", fr="Choisissez-en au plus {max_length}."
    ),
    "greater_than_equal": LocalizedText(en="Enter {ge} or more.", fr="Saisissez {ge} ou plus."),
    "less_than_equal": LocalizedText(en="Enter {le} or less.", fr="Saisissez {le} ou moins."),
}


def describe_validation_error(error: ErrorDetails) -> LocalizedText:
    context = error.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, ApiError):
        return cause.text
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return _REQUIRED
    return _MESSAGES_BY_ERROR_TYPE.get(error["type"], _INVALID).format(**context)
