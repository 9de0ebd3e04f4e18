"""Who may be a patient: the policyholder, who reads every summary, and minors in their care."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from tilia.contracts.models import ContractRow
from tilia.contracts.service import read_co_insured_persons
from tilia.encryption import Cipher
from tilia.errors import ErrorCode, ForbiddenError
from tilia.partner.schemas import ChildPatient

AGE_OF_MAJORITY = 18
INSURER_TIME_ZONE = ZoneInfo("Europe/Berlin")


def is_minor(birth_date: date, instant: datetime) -> bool:
    """Someone born on 29 February comes of age on 1 March."""
    month_start = datetime(
        birth_date.year + AGE_OF_MAJORITY, birth_date.month, 1, tzinfo=INSURER_TIME_ZONE
    )
    return instant < month_start + timedelta(days=birth_date.day - 1)


def get_child_patient(
    cipher: Cipher, contract: ContractRow, patient_id: str, slot_at: datetime | None
) -> ChildPatient:
    """Raise ForbiddenError unless `patient_id` is an eligible minor at the time of the visit."""
    now = datetime.now(UTC)
    for person in read_co_insured_persons(cipher, contract):
        is_eligible = person.telemed_eligible and is_minor(
            person.birth_date, max(slot_at or now, now)
        )
        if person.id == patient_id and is_eligible:
            return ChildPatient.model_validate(person)
    raise ForbiddenError(
        ErrorCode.TELEMED_NOT_ELIGIBLE,
        "patientId is not a co-insured person with telemedEligible=true who is under"
        f" {AGE_OF_MAJORITY} on the day of the visit",
    )
