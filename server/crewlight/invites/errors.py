from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class InvalidInviteError(ApiError):
    """One error for every cause, so that it reveals neither a block nor a removal."""

    status_code = 404
    code = "invalid_invite"
    message = LocalizedText(
        en="This invite is no longer valid.", fr="Cette invitation n’est plus valide."
    )


class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"
    message = LocalizedText(
        en="You are already on this shoot.", fr="Vous faites déjà partie de ce tournage."
    )


class InviteeIsMemberError(ApiError):
    status_code = 409
    code = "invitee_is_member"
    message = LocalizedText(
        en="{name} is already on this shoot.", fr="{name} fait déjà partie de ce tournage."
    )


class DirectInviteLimitError(ApiError):
    status_code = 429
    code = "direct_invite_limit_reached"
    message = LocalizedText(
        en="You can send {max_count} invites a day, and {max_count_per_invitee} to the same"
        " person. Share the shoot's invite link instead.",
        fr="Vous pouvez envoyer {max_count} invitations par jour, dont {max_count_per_invitee} à"
        " la même personne. Partagez plutôt le lien d’invitation du tournage.",
    )
