from fastapi import APIRouter

from tilia.account_management import service
from tilia.account_management.schemas import (
    Account,
    AccountStatusUpdate,
    AccountUpdate,
    ChangePasswordRequest,
)
from tilia.accounts.queries import load_account
from tilia.backoffice import create_backoffice_router
from tilia.contracts.schemas import PolicyNumberPath
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors
from tilia.sessions.dependencies import CurrentPrincipal
from tilia.throttling.service import RequestThrottle

router = APIRouter(tags=["account"], responses=describe_errors(401))
backoffice_router = create_backoffice_router()


@router.get("/account")
async def get_account(
    principal: CurrentPrincipal, session: ReadSession, cipher: AppCipher
) -> Account:
    return service.build_account(cipher, await load_account(session, principal.account_id))


@router.patch("/account")
async def update_account(
    body: AccountUpdate, principal: CurrentPrincipal, session: WriteSession, cipher: AppCipher
) -> Account:
    """Set the language of e-mails."""
    account = await service.set_language(session, principal.account_id, body.language)
    return service.build_account(cipher, account)


@router.post("/account/password", status_code=204, responses=describe_errors(403, 429))
async def change_password(
    body: ChangePasswordRequest,
    principal: CurrentPrincipal,
    session: WriteSession,
    throttle: RequestThrottle,
) -> None:
    """Change the password and revoke all other sessions."""
    await service.change_password(session, throttle, principal, body)


@backoffice_router.get("/accounts/{policyNumber:path}", responses=describe_errors(404))
async def get_backoffice_account(
    policy_number: PolicyNumberPath, session: ReadSession, cipher: AppCipher
) -> Account:
    account = await service.load_account_by_policy_number(session, policy_number)
    return service.build_account(cipher, account)


@backoffice_router.patch("/accounts/{policyNumber:path}", responses=describe_errors(404))
async def update_account_status(
    policy_number: PolicyNumberPath,
    body: AccountStatusUpdate,
    session: WriteSession,
    cipher: AppCipher,
) -> Account:
    """Lock an account, which ends its sessions, or unlock it.

    An unlocked account that was never activated returns to `lettered`.
    """
    account = await service.set_status(session, policy_number, body.status)
    return service.build_account(cipher, account)
