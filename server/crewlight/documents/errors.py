from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class DocumentNotFoundError(ApiError):
    status_code = 404
    code = "document_not_found"
    message = LocalizedText(en="This document was deleted.", fr="Ce document a été supprimé.")


class DocumentLimitError(ApiError):
    status_code = 409
    code = "document_limit_reached"
    message = LocalizedText(
        en="This shoot has reached the limit of {max_count} documents.",
        fr="Ce tournage a atteint la limite de {max_count} documents.",
    )


class UploaderRequiredError(ApiError):
    status_code = 403
    code = "uploader_required"
    message = LocalizedText(
        en="Only the person who added this document or the shoot's owner can delete it.",
        fr="Seuls la personne qui a ajouté ce document et le responsable peuvent le supprimer.",
    )
