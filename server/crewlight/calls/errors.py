from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class CallChangedError(ApiError):
    status_code = 409
    code = "call_changed"
    message = LocalizedText(
        en="Your call has just changed. Check it, then confirm again.",
        fr="Votre convocation vient de changer. Vérifiez-la, puis confirmez à nouveau.",
    )


class NoCallError(ApiError):
    status_code = 409
    code = "no_call"
    message = LocalizedText(
        en="You have no call on this day.", fr="Vous n’avez pas de convocation ce jour-là."
    )


class DayEndedError(ApiError):
    status_code = 409
    code = "day_ended"
    message = LocalizedText(
        en="This day is over, so there is nothing to send.",
        fr="Cette journée est passée, il n’y a plus rien à envoyer.",
    )
