from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class ApplicationNotFoundError(ApiError):
    status_code = 404
    code = "application_not_found"
    message = LocalizedText(
        en="This application is no longer available.", fr="Cette candidature n’est plus disponible."
    )


class ApplicantRequiredError(ApiError):
    status_code = 403
    code = "applicant_required"
    message = LocalizedText(
        en="Only the applicant can withdraw an application.",
        fr="Seule la personne qui a postulé peut retirer sa candidature.",
    )


class OwnPositionError(ApiError):
    status_code = 403
    code = "own_position"
    message = LocalizedText(
        en="You can't apply to a position on your own shoot.",
        fr="Vous ne pouvez pas postuler sur votre propre tournage.",
    )


class DuplicateApplicationError(ApiError):
    status_code = 409
    code = "duplicate_application"
    message = LocalizedText(
        en="You have already applied to this position.", fr="Vous avez déjà postulé à ce poste."
    )


class ApplicationAnsweredError(ApiError):
    status_code = 409
    code = "application_answered"
    message = LocalizedText(
        en="This application has already been answered.",
        fr="Cette candidature a déjà reçu une réponse.",
    )


class ApplicationWithdrawnError(ApiError):
    status_code = 409
    code = "application_withdrawn"
    message = LocalizedText(
        en="This application has been withdrawn.", fr="Cette candidature a été retirée."
    )
