from fastapi import APIRouter

from crewlight.api.dependencies import CurrentAccountId, CurrentPrincipal, DatabaseSession
from crewlight.auth import credentials, email_verification, service
from crewlight.auth.schemas import (
    EmailChange,
    EmailVerification,
    LanguageChange,
    PasswordChange,
    PasswordConfirmation,
    VerificationCodeRequest,
)
from crewlight.workflows import account_deletion, contact_changes

router = APIRouter(tags=["accounts"])


@router.put("/users/me/email", status_code=204)
async def change_email(
    change: EmailChange, session: DatabaseSession, account_id: CurrentAccountId
) -> None:
    await contact_changes.edit_email(session, account_id, change)


@router.post("/users/me/email/code", status_code=204)
async def send_verification_code(
    body: VerificationCodeRequest, session: DatabaseSession, account_id: CurrentAccountId
) -> None:
    await email_verification.send_verification_code(session, account_id, is_resend=body.is_resend)


@router.post("/users/me/email/verify", status_code=204)
async def verify_email(
    body: EmailVerification, session: DatabaseSession, account_id: CurrentAccountId
) -> None:
    await email_verification.verify_email(session, account_id, body.code)


@router.put("/users/me/password", status_code=204)
async def change_password(
    change: PasswordChange, session: DatabaseSession, principal: CurrentPrincipal
) -> None:
    await credentials.change_password(session, principal.claims, change)


@router.put("/users/me/language", status_code=204)
async def set_account_language(
    change: LanguageChange, session: DatabaseSession, account_id: CurrentAccountId
) -> None:
    await service.set_account_language(session, account_id, change.language)


# A POST, because proxies can drop the body of a DELETE.
@router.post("/users/me/delete", status_code=204)
async def delete_account(
    body: PasswordConfirmation, session: DatabaseSession, account_id: CurrentAccountId
) -> None:
    await account_deletion.delete_account(session, account_id, body.current_password)
