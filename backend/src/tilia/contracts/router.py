from tilia.backoffice import create_backoffice_router
from tilia.contracts import service
from tilia.contracts.schemas import Contract, ContractRequest, PolicyNumberPath
from tilia.database import DatabaseSession

backoffice_router = create_backoffice_router()


@backoffice_router.put("/contracts/{policyNumber}")
async def save_contract(
    policy_number: PolicyNumberPath, body: ContractRequest, session: DatabaseSession
) -> Contract:
    """Create or replace a contract. Policy numbers are compared without case and separators."""
    return await service.save_contract(session, policy_number, body)
