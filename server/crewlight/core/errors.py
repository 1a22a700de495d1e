from typing import ClassVar

from crewlight.core.i18n import LocalizedText


class ApiError(ValueError):
    """A refusal that the client receives as {code, message, fields}.

    Keyword arguments fill the placeholders of `message`. The base class is ValueError so that a
    Pydantic validator can raise one, in which case it is reported under the validated field.
    """

    status_code: ClassVar[int] = 422
    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    # The request field under which the app shows the message.
    field: ClassVar[str | None] = None
    # True for a refusal whose writes must persist, such as a counted failed attempt.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, **values: object) -> None:
        super().__init__(self.code)
        self.text = self.message.format(**values)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(
        en="This is no longer available.", fr="Ce contenu n’est plus disponible."
    )


class InvalidRequestError(ApiError):
    code = "invalid_request"
    message = LocalizedText(
        en="This request isn't valid. Update the app and try again.",
        fr="Cette requête n’est pas valide. Mettez l’app à jour et réessayez.",
    )


class InvalidCursorError(ApiError):
    code = "invalid_cursor"
    message = LocalizedText(
        en="This list is out of date. Refresh it.",
        fr="Cette liste n’est plus à jour. Actualisez-la.",
    )


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = LocalizedText(
        en="Something changed in the meantime. Refresh and try again.",
        fr="Quelque chose a changé entre-temps. Actualisez et réessayez.",
    )


class DateOutOfRangeError(ApiError):
    code = "date_out_of_range"
    message = LocalizedText(
        en="Choose a date between {min_year} and {max_year}.",
        fr="Choisissez une date entre {min_year} et {max_year}.",
    )
