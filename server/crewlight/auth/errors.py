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
