from crewlight.core.errors import ApiError
from crewlight.core.i18n import LocalizedText


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = LocalizedText(en="Sign in to continue.", fr="Connectez-vous pour continuer.")


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    field = "password"
    commits_transaction = True
    message = LocalizedText(
        en="That email or password isn't right.", fr="E-mail ou mot de passe incorrect."
    )


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
    field = "email"
    message = LocalizedText(
        en="This account is suspended for breaking the community rules.",
        fr="Ce compte est suspendu pour non-respect des règles de la communauté.",
    )


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    field = "email"
    message = LocalizedText(
        en="An account already uses this email.", fr="Un compte utilise déjà cet e-mail."
    )


class InvalidEmailError(ApiError):
    code = "invalid_email"
    message = LocalizedText(
        en="Enter an email like name@example.com.",
        fr="Saisissez un e-mail du type nom@exemple.fr.",
    )


class PasswordTooLongError(ApiError):
    code = "password_too_long"
    message = LocalizedText(
        en="Use at most {max_bytes} characters. Accented letters count twice.",
        fr="Utilisez au plus {max_bytes} caractères. Les lettres accentuées comptent double.",
    )


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    message = LocalizedText(
        en="Too many attempts. Try again in {minutes} min.",
        fr="Trop de tentatives. Réessayez dans {minutes} min.",
    )


class WrongPasswordError(ApiError):
    """Not a 401, which the app answers with a token refresh and a second attempt."""

    code = "wrong_password"
    field = "current_password"
    commits_transaction = True
    message = LocalizedText(
        en="That isn't your current password.", fr="Ce n’est pas votre mot de passe actuel."
    )


class UnchangedEmailError(ApiError):
    code = "unchanged_email"
    field = "email"
    message = LocalizedText(en="This is already your email.", fr="C’est déjà votre e-mail.")


class MalformedCodeError(ApiError):
    code = "malformed_code"
    message = LocalizedText(
        en="Enter the {digit_count} digits from the email.",
        fr="Saisissez les {digit_count} chiffres reçus par e-mail.",
    )


class InvalidCodeError(ApiError):
    """One error for every cause, so that it does not reveal whether an account exists."""

    code = "invalid_code"
    field = "code"
    commits_transaction = True
    message = LocalizedText(
        en="That code is wrong or no longer works. Check the latest email, or send a new code.",
        fr="Ce code est incorrect ou n’est plus valable. "
        "Vérifiez le dernier e-mail ou demandez un nouveau code.",
    )


class AccountNotFoundError(ApiError):
    status_code = 404
    code = "account_not_found"
    message = LocalizedText(en="This account no longer exists.", fr="Ce compte n’existe plus.")
