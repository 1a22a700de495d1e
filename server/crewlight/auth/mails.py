from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.models import Account, CodePurpose
from crewlight.core.i18n import LocalizedText
from crewlight.core.outbox import Mail, enqueue_message


@dataclass(frozen=True)
class MailTemplate:
    subject: LocalizedText
    paragraphs: list[LocalizedText]


_CODE_VALIDITY = LocalizedText(
    en="It works once, for {minutes} minutes. If you didn't ask for it, ignore this email.",
    fr="Il ne sert qu’une fois et reste valable {minutes} minutes. "
    "Si vous n’avez rien demandé, ignorez cet e-mail.",
)

CODE_MAILS = {
    CodePurpose.EMAIL_VERIFICATION: MailTemplate(
        subject=LocalizedText(en="Verify your email", fr="Vérifiez votre e-mail"),
        paragraphs=[
            LocalizedText(
                en="Enter this code in Crewlight to get call changes, application results and "
                "invites at this address.",
                fr="Saisissez ce code dans Crewlight pour recevoir à cette adresse les changements "
                "de convocation, les réponses à vos candidatures et les invitations.",
            ),
            _CODE_VALIDITY,
        ],
    ),
    CodePurpose.PASSWORD_RESET: MailTemplate(
        subject=LocalizedText(en="Reset your password", fr="Réinitialisez votre mot de passe"),
        paragraphs=[
            LocalizedText(
                en="Enter this code in Crewlight to choose a new password. Never share it.",
                fr="Saisissez ce code dans Crewlight pour choisir un nouveau mot de passe. "
                "Ne le communiquez à personne.",
            ),
            _CODE_VALIDITY,
        ],
    ),
}

PASSWORD_CHANGED_MAIL = MailTemplate(
    subject=LocalizedText(en="Your password was changed", fr="Votre mot de passe a été modifié"),
    paragraphs=[
        LocalizedText(
            en="Your other devices were signed out. If this wasn't you, tap “Forgot password?” on "
            "the sign-in screen now.",
            fr="Vos autres appareils ont été déconnectés. Si ce n’était pas vous, touchez sans "
            "attendre «\u00a0Mot de passe oublié\u00a0?\u00a0» sur l’écran de connexion.",
        )
    ],
)

EMAIL_CHANGED_MAIL = MailTemplate(
    subject=LocalizedText(en="Your email was changed", fr="Votre e-mail a été modifié"),
    paragraphs=[
        LocalizedText(
            en="Your Crewlight account now uses {email}. If this wasn't you, someone knows your "
            "password: change it wherever else you use it.",
            fr="Votre compte Crewlight utilise désormais {email}. Si ce n’était pas vous, "
            "quelqu’un connaît votre mot de passe\u00a0: changez-le partout où vous l’utilisez.",
        )
    ],
)


def enqueue_account_mail(
    session: AsyncSession,
    account: Account,
    template: MailTemplate,
    highlight: str | None = None,
    **values: object,
) -> None:
    """Mail `template` in the account's language. `values` fill its paragraphs' placeholders."""
    language = account.language
    mail = Mail(
        recipient=account.email,
        language=language,
        subject=template.subject.translate(language),
        paragraphs=[text.format(**values).translate(language) for text in template.paragraphs],
        highlight=highlight,
    )
    enqueue_message(session, mail, account.id)
