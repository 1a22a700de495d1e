from crewlight.core.i18n import Language
from crewlight.users.schemas import UserSummary


class OwnProfile(UserSummary):
    bio: str | None
    email: str
    is_email_verified: bool
    phone: str | None
    language: Language
