from datetime import date

from tilia.contracts.schemas import ContractTariffs, EarlierTariffs


def truncate_history(
    history: list[EarlierTariffs], tariffs: ContractTariffs, valid_from: date
) -> list[EarlierTariffs]:
    """Return the part of `history`, oldest first, that precedes `tariffs` from `valid_from` on."""
    truncated = []
    for earlier in history:
        replaced_on = min(earlier.replaced_on, valid_from)
        truncated.append(earlier.model_copy(update={"replaced_on": replaced_on}))
        if replaced_on == valid_from:
            break
    if truncated[-1].model_dump(exclude={"replaced_on"}) == tariffs.model_dump():
        truncated.pop()
    return truncated
