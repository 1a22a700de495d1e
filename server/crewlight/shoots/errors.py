from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class ShootNotFoundError(ApiError):
    status_code = 404
    code = "shoot_not_found"
    message = LocalizedText(
        en="This shoot is private or no longer available.",
        fr="Ce tournage est privé ou n’est plus disponible.",
    )


class MemberRequiredError(ApiError):
    status_code = 403
    code = "member_required"
    message = LocalizedText(
        en="Only the crew of this shoot can see this.",
        fr="Seule l’équipe de ce tournage y a accès.",
    )


class EditorRequiredError(ApiError):
    status_code = 403
    code = "editor_required"
    message = LocalizedText(
        en="Ask the owner of this shoot for permission to edit.",
        fr="Demandez le droit de modifier au responsable du tournage.",
    )


class OwnerRequiredError(ApiError):
    status_code = 403
    code = "owner_required"
    message = LocalizedText(
        en="Only the owner of this shoot can do this.",
        fr="Seul le responsable du tournage peut faire cela.",
    )


class ShootArchivedError(ApiError):
    status_code = 409
    code = "shoot_archived"
    message = LocalizedText(
        en="This shoot is archived and can't be changed.",
        fr="Ce tournage est archivé et ne peut plus être modifié.",
    )


class ShootWrappedError(ApiError):
    status_code = 409
    code = "shoot_wrapped"
    message = LocalizedText(en="This shoot has wrapped.", fr="Ce tournage est terminé.")


class ShootEndedError(ApiError):
    status_code = 409
    code = "shoot_ended"
    message = LocalizedText(
        en="The end date has passed. Change the dates, or wrap the shoot.",
        fr="La date de fin est passée. Modifiez les dates ou terminez le tournage.",
    )


class DateOrderError(ApiError):
    code = "end_date_before_start_date"
    field = "end_date"
    message = LocalizedText(
        en="The end date can't be before the start date.",
        fr="La date de fin ne peut pas précéder la date de début.",
    )


class MemberLimitError(ApiError):
    status_code = 409
    code = "member_limit_reached"
    message = LocalizedText(
        en="This shoot has reached the limit of {max_count} members.",
        fr="Ce tournage a atteint la limite de {max_count} membres.",
    )


class ShootNotPublishedError(ApiError):
    status_code = 409
    code = "shoot_not_published"
    message = LocalizedText(
        en="Publish this shoot before you wrap it.", fr="Publiez ce tournage avant de le terminer."
    )
