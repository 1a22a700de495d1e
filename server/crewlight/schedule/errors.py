from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class EntryNotFoundError(ApiError):
    status_code = 404
    code = "schedule_entry_not_found"
    message = LocalizedText(
        en="This entry is no longer on the schedule.", fr="Ce créneau n’est plus au planning."
    )


class EntryConflictError(ApiError):
    status_code = 409
    code = "schedule_entry_conflict"
    message = LocalizedText(
        en="Someone else changed this entry while you were editing it.",
        fr="Quelqu’un a modifié ce créneau pendant votre saisie.",
    )


class EntryLimitError(ApiError):
    status_code = 409
    code = "schedule_entry_limit_reached"
    message = LocalizedText(
        en="A shoot can have at most {max_count} schedule entries.",
        fr="Un tournage compte au plus {max_count} créneaux au planning.",
    )


class InvalidTimeError(ApiError):
    code = "invalid_time"
    message = LocalizedText(
        en="Enter a time from 00:00 to 23:59, such as 07:30.",
        fr="Saisissez une heure entre 00:00 et 23:59, par exemple 07:30.",
    )


class CallTimeRequiredError(ApiError):
    code = "call_time_required"
    field = "call_time"
    message = LocalizedText(en="A call needs a time.", fr="Une convocation doit avoir une heure.")


class UnknownMemberError(ApiError):
    code = "schedule_member_not_found"
    field = "member_ids"
    message = LocalizedText(
        en="Someone you chose is no longer on this shoot.",
        fr="Une des personnes choisies ne fait plus partie du tournage.",
    )


class EmptyDayError(ApiError):
    status_code = 409
    code = "schedule_day_empty"
    message = LocalizedText(
        en="Nothing is scheduled on this day.", fr="Rien n’est prévu ce jour-là."
    )


class SameDateError(ApiError):
    code = "target_date_equals_source_date"
    field = "target_date"
    message = LocalizedText(
        en="Choose another day to copy to.", fr="Choisissez un autre jour pour la copie."
    )


class NoOwnCallError(ApiError):
    status_code = 409
    code = "no_own_call"
    message = LocalizedText(
        en="You have no call on this shoot yet.",
        fr="Vous n’avez pas encore de convocation sur ce tournage.",
    )


class CalendarLinkExpiredError(ApiError):
    status_code = 410
    code = "calendar_link_expired"
    message = LocalizedText(
        en="This link has expired. Export your calls again.",
        fr="Ce lien a expiré. Exportez à nouveau vos convocations.",
    )
