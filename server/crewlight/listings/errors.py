from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class ListingNotFoundError(ApiError):
    status_code = 404
    code = "listing_not_found"
    message = LocalizedText(
        en="This listing is no longer available.", fr="Cette annonce n’est plus disponible."
    )
