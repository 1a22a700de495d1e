from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class SelfFollowError(ApiError):
    code = "self_follow"
    message = LocalizedText(
        en="You can't follow yourself.", fr="Vous ne pouvez pas vous suivre vous-même."
    )
