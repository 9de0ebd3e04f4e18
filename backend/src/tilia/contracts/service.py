import logging
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.contracts.models import ACCOUNTS, ContractRow, ContractType
from tilia.contracts.schemas import (
    CoInsuredPerson,
    CoInsuredPersonList,
    Contract,
    ContractFields,
    ContractRequest,
    ContractTariffs,
    EarlierTariffs,
    EarlierTariffsList,
    Tariff,
)
from tilia.contracts.tariff_history import truncate_history
from tilia.database import BERLIN_TODAY, Reader
from tilia.encryption import Cipher, DecryptionError, ModelT
from tilia.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from tilia.events.schemas import EventType
from tilia.events.service import publish_event
from tilia.normalization import normalize_identifier

logger = logging.getLogger(__name__)

NO_TARIFFS = ContractTariffs(tariff=None, co_insured_persons=[])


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


def read_optional_model(
    cipher: Cipher, model_class: type[ModelT], encrypted: bytes | None, contract_id: UUID
) -> ModelT | None:
    """An unreadable value counts as absent, because signing in reads the contract."""
    try:
        return cipher.decrypt_model(model_class, encrypted, contract_id) if encrypted else None
    except DecryptionError as error:
        logger.error("A %s is unreadable and omitted: %s", model_class.__name__, error)
        return None


def read_co_insured_persons(cipher: Cipher, contract: ContractRow) -> list[CoInsuredPerson]:
    stored = read_optional_model(
        cipher, CoInsuredPersonList, contract.encrypted_co_insured_persons, contract.id
    )
    persons = stored.root if stored else []
    # A request can change contractType and keep the stored persons.
    if contract.contract_type != ContractType.FULL:
        return [person.model_copy(update={"telemed_eligible": False}) for person in persons]
    return persons


def read_earlier_tariffs(cipher: Cipher, contract: ContractRow) -> list[EarlierTariffs]:
    stored = read_optional_model(
        cipher, EarlierTariffsList, contract.encrypted_earlier_tariffs, contract.id
    )
    return stored.root if stored else []


def build_contract(cipher: Cipher, contract: ContractRow) -> Contract:
    return Contract(
        **ContractFields.model_validate(contract).model_dump(),
        policy_number=contract.policy_number,
        tariff=read_optional_model(cipher, Tariff, contract.encrypted_tariff, contract.id),
        co_insured_persons=read_co_insured_persons(cipher, contract),
    )


async def save_contract(
    session: AsyncSession, cipher: Cipher, policy_number: str, request: ContractRequest
) -> Contract:
    values = request.model_dump(include=set(ContractFields.model_fields), exclude_unset=True)
    values["policy_number"] = policy_number
    async with session.begin():
        contracts = await session.scalars(
            insert(ContractRow)
            .values(normalized_policy_number=normalize_identifier(policy_number), **values)
            .on_conflict_do_update(
                index_elements=[ContractRow.normalized_policy_number], set_=values
            )
            .returning(ContractRow)
        )
        contract = contracts.one()
        previous_tariffs = read_tariffs(cipher, contract)
        update_encrypted_fields(cipher, contract, request)
        valid_from = request.tariffs_valid_from
        if valid_from or read_tariffs(cipher, contract) != previous_tariffs:
            await update_earlier_tariffs(session, cipher, contract, previous_tariffs, valid_from)
        await publish_contract_event(session, contract.id, EventType.CONTRACT_UPDATED)
    return build_contract(cipher, contract)


def read_tariffs(cipher: Cipher, contract: ContractRow) -> ContractTariffs:
    return ContractTariffs.model_validate(build_contract(cipher, contract))


async def update_earlier_tariffs(
    session: AsyncSession,
    cipher: Cipher,
    contract: ContractRow,
    previous_tariffs: ContractTariffs,
    valid_from: date | None,
) -> None:
    """Make the contract's present tariffs apply from `valid_from`, which defaults to today."""
    today = (await session.execute(select(BERLIN_TODAY))).scalar_one()
    if valid_from and valid_from > today:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"tariffsValidFrom={valid_from} is after today={today}"
        )
    history = read_earlier_tariffs(cipher, contract)
    is_first_tariff = not history and previous_tariffs == NO_TARIFFS
    # Only an account can have sent something while the contract had no tariff.
    if is_first_tariff and not await find_account_id(session, contract.id):
        return
    history.append(EarlierTariffs(**previous_tariffs.model_dump(), replaced_on=today))
    history = truncate_history(history, read_tariffs(cipher, contract), valid_from or today)
    contract.encrypted_earlier_tariffs = (
        cipher.encrypt_model(EarlierTariffsList(history), contract.id) if history else None
    )


def update_encrypted_fields(
    cipher: Cipher, contract: ContractRow, request: ContractRequest
) -> None:
    """A field that `request` omits keeps its value; null removes it."""
    if "tariff" in request.model_fields_set:
        tariff = request.tariff
        contract.encrypted_tariff = cipher.encrypt_model(tariff, contract.id) if tariff else None
    if "co_insured_persons" in request.model_fields_set:
        persons = request.co_insured_persons
        contract.encrypted_co_insured_persons = (
            cipher.encrypt_model(CoInsuredPersonList(persons), contract.id) if persons else None
        )


async def find_account_id(session: AsyncSession, contract_id: UUID) -> UUID | None:
    query = select(ACCOUNTS.c.id).where(ACCOUNTS.c.contract_id == contract_id)
    account_id: UUID | None = await session.scalar(query)
    return account_id


async def publish_contract_event(
    session: AsyncSession, contract_id: UUID, event_type: EventType
) -> None:
    """Publish the event to the contract's account, if it has one."""
    if account_id := await find_account_id(session, contract_id):
        await publish_event(session, account_id, event_type, account_id)
