from tilia.backoffice import create_backoffice_router
from tilia.contracts import service
from tilia.contracts.schemas import Contract, ContractRequest, PolicyNumberPath
from tilia.database import ReadSession, WriteSession
from tilia.encryption import AppCipher
from tilia.errors import describe_errors

backoffice_router = create_backoffice_router()


@backoffice_router.put("/contracts/{policyNumber:path}")
async def save_contract(
    policy_number: PolicyNumberPath, body: ContractRequest, session: WriteSession, cipher: AppCipher
) -> Contract:
    """Create or replace a contract. Policy numbers are compared without case and separators.

    `tariff` and `coInsuredPersons` keep their stored values if they are omitted.
    """
    return await service.save_contract(session, cipher, policy_number, body)


@backoffice_router.get("/contracts/{policyNumber:path}", responses=describe_errors(404))
async def get_contract(
    policy_number: PolicyNumberPath, session: ReadSession, cipher: AppCipher
) -> Contract:
    return service.build_contract(cipher, await service.load_contract(session, policy_number))
