from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class SelfBlockError(ApiError):
    code = "self_block"
    message = LocalizedText(
        en="You can't block yourself.", fr="Vous ne pouvez pas vous bloquer vous-même."
    )


class SelfReportError(ApiError):
    code = "self_report"
    message = LocalizedText(
        en="You can't report your own content.",
        fr="Vous ne pouvez pas signaler votre propre contenu.",
    )
