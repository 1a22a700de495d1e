from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"
    message = LocalizedText(
        en="This person is no longer on the shoot.",
        fr="Cette personne ne fait plus partie du tournage.",
    )


class OwnerMembershipError(ApiError):
    status_code = 409
    code = "owner_membership_required"
    message = LocalizedText(
        en="The owner always stays on the shoot and can always edit it.",
        fr="Le responsable reste toujours dans l’équipe et peut toujours modifier le tournage.",
    )
