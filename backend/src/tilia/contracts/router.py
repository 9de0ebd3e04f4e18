from tilia.backoffice import create_backoffice_router
from tilia.contracts import service
from tilia.contracts.schemas import Contract, ContractRequest, PolicyNumberPath
from tilia.database import ReadSession, WriteSession
from tilia.errors import describe_errors

backoffice_router = create_backoffice_router()


@backoffice_router.put("/contracts/{policyNumber:path}")
async def save_contract(
    policy_number: PolicyNumberPath, body: ContractRequest, session: WriteSession
) -> Contract:
    """Create or replace a contract. Policy numbers are compared without case and separators."""
    return await service.save_contract(session, policy_number, body)


@backoffice_router.get("/contracts/{policyNumber:path}", responses=describe_errors(404))
async def get_contract(policy_number: PolicyNumberPath, session: ReadSession) -> Contract:
    return Contract.model_validate(await service.load_contract(session, policy_number))
