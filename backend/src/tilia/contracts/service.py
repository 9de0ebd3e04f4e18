from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.contracts.models import ContractRow, ContractType
from tilia.contracts.schemas import Contract, ContractRequest
from tilia.database import Reader
from tilia.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from tilia.normalization import normalize_identifier


def match_policy_number(policy_number: str) -> ColumnElement[bool]:
    return ContractRow.normalized_policy_number == normalize_identifier(policy_number)


def check_contract_type(contract: ContractRow) -> None:
    if contract.contract_type == ContractType.ABROAD_ONLY:
        raise InvalidInputError(
            ErrorCode.ABROAD_ONLY, "The app is not available for contractType=abroadOnly"
        )


def check_cover(contract: ContractRow, error_code: ErrorCode) -> None:
    if contract.has_cover_ended:
        raise ForbiddenError(error_code, f"The contract ended with endsOn={contract.ends_on}")


def check_telemed_eligibility(contract: ContractRow) -> None:
    if not contract.telemed_eligible:
        raise ForbiddenError(
            ErrorCode.TELEMED_NOT_ELIGIBLE, "The contract has telemedEligible=false"
        )
    check_cover(contract, ErrorCode.TELEMED_NOT_ELIGIBLE)


async def load_contract(session: Reader, policy_number: str) -> ContractRow:
    contract = await session.scalar(select(ContractRow).where(match_policy_number(policy_number)))
    if contract is None:
        raise NotFoundError("No contract has this policyNumber")
    return contract


async def save_contract(
    session: AsyncSession, policy_number: str, request: ContractRequest
) -> Contract:
    values = {**request.model_dump(), "policy_number": policy_number}
    async with session.begin():
        await session.execute(
            insert(ContractRow)
            .values(normalized_policy_number=normalize_identifier(policy_number), **values)
            .on_conflict_do_update(
                index_elements=[ContractRow.normalized_policy_number], set_=values
            )
        )
    return Contract.model_validate(values)
