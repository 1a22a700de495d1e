from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class ProfileRequiredError(ApiError):
    status_code = 403
    code = "profile_required"
    message = LocalizedText(en="Set up your profile first.", fr="Créez d’abord votre profil.")


class UserNotFoundError(ApiError):
    status_code = 404
    code = "user_not_found"
    message = LocalizedText(
        en="This profile is no longer available.", fr="Ce profil n’est plus disponible."
    )


class InvalidPhoneError(ApiError):
    code = "invalid_phone"
    field = "phone"
    message = LocalizedText(
        en="Enter a full phone number, like +33 6 39 98 12 34.",
        fr="Saisissez un numéro complet, par exemple +33 6 39 98 12 34.",
    )


class UnsupportedVideoLinkError(ApiError):
    code = "unsupported_video_link"
    field = "demo_reel_url"
    message = LocalizedText(en="Unsupported video link.", fr="Lien vidéo non pris en charge.")
