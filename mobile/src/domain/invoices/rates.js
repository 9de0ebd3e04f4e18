import isEqual from 'fast-deep-equal';

import { getCoverage, listCoInsuredPersons, listTariffs } from '../record/coverage';
import { SELF_PERSON_ID } from '../record/entries';

const DEFAULT_BEIHILFE_DEADLINE_MONTHS = 12;

/**
 * @typedef {object} Rates The terms of one person's tariff. 0 means that it has no such term.
 * @property {number} coveragePercent
 * @property {number} beihilfePercent The user's own rate, or else `tariffBeihilfePercent`.
 * @property {number} tariffBeihilfePercent
 * @property {number} deductibleCents
 * @property {number} premiumRefundCents
 */

function buildRates(tariff, person) {
  if (!tariff) return null;
  return {
    coveragePercent: tariff.coveragePercent,
    beihilfePercent: person?.value.beihilfePercent ?? tariff.beihilfePercent,
    tariffBeihilfePercent: tariff.beihilfePercent,
    deductibleCents: tariff.deductibleCents,
    premiumRefundCents: tariff.premiumRefundCents,
  };
}

export const hasYearlyTerms = (rates) =>
  Boolean(rates) && (rates.deductibleCents > 0 || rates.premiumRefundCents > 0);

/** Returns the rates that hold whoever the patient is. A yearly term depends on the patient. */
function findCommonRates([firstRates, ...otherRates]) {
  const isCommon = otherRates.every(
    (rates) => isEqual(rates, firstRates) && !hasYearlyTerms(rates),
  );
  return isCommon ? firstRates : null;
}

/** `contract` is the account, or one of its `earlierTariffs`. */
function buildContractRates(contract, people) {
  const self = people.find(({ id }) => id === SELF_PERSON_ID);
  const coInsuredRates = listCoInsuredPersons(contract).map(({ id, tariff }) =>
    buildRates(
      tariff,
      people.find(({ value }) => value.coInsuredId === id),
    ),
  );
  const contractRates = [buildRates(contract?.tariff, self), ...coInsuredRates];
  const commonRates = findCommonRates(contractRates);

  function getPersonRates(person) {
    const coverage = getCoverage(contract, person);
    if (coverage) return buildRates(coverage.tariff, person);
    // A contract that lists nobody else says nothing about another person's tariff.
    return coInsuredRates.length > 0 ? commonRates : null;
  }

  return {
    ratesByPersonId: new Map(people.map((person) => [person.id, getPersonRates(person)])),
    commonRates,
    /** Whose yearly terms count for an invoice without a person. */
    soleInsuredId: coInsuredRates.length === 0 ? SELF_PERSON_ID : null,
    hasTariff: contractRates.some(Boolean),
    hasYearlyTerms: contractRates.some(hasYearlyTerms),
    hasBeihilfe: [...listTariffs(contract), ...contractRates].some(
      (rates) => rates?.beihilfePercent > 0,
    ),
  };
}

/** Collects the present and earlier rates from the contract in `account` and the record's `people`. */
export function buildRateTable(account, people) {
  const self = people.find(({ id }) => id === SELF_PERSON_ID);
  return {
    ...buildContractRates(account, people),
    earlierTables: (account?.earlierTariffs ?? []).map((contract) => ({
      ...buildContractRates(contract, people),
      replacedOn: contract.replacedOn,
    })),
    /** The co-insured persons whom no person of the record is linked to. */
    unlinkedPersons: listCoInsuredPersons(account).filter(
      ({ id }) => !people.some(({ value }) => value.coInsuredId === id),
    ),
    beihilfeDeadlineMonths: self?.value.beihilfeDeadlineMonths ?? DEFAULT_BEIHILFE_DEADLINE_MONTHS,
  };
}

/** @returns {Rates | null} Null if nothing can be expected for `personId`, which may be null. */
export function getRates({ ratesByPersonId, commonRates }, personId) {
  return ratesByPersonId.has(personId) ? ratesByPersonId.get(personId) : commonRates;
}

/**
 * Returns the `rates` and the `insuredId` that applied on `treatmentDate`. If the contract had no
 * tariff for the invoice then, they are the first later ones and `isLaterTariff`.
 */
export function findTerms(rateTable, { personId, treatmentDate }) {
  const earlierTables = rateTable.earlierTables.filter(
    ({ replacedOn }) => treatmentDate < replacedOn,
  );
  const table =
    earlierTables.find((candidate) =>
      personId === null ? candidate.hasTariff : getRates(candidate, personId),
    ) ?? rateTable;
  return {
    rates: getRates(table, personId),
    insuredId: personId ?? table.soleInsuredId,
    isLaterTariff: earlierTables.length > 0 && table !== earlierTables[0],
  };
}

/**
 * Returns the rates of an invoice. The contract's win, because the insurer can correct them. Of
 * `storedRates`, only the user's own Beihilfe rate counts, or all once the contract has none.
 */
export function combineRates(contractRates, storedRates) {
  if (!contractRates || !storedRates) return contractRates ?? storedRates ?? null;
  const { beihilfePercent, tariffBeihilfePercent } = storedRates;
  const isOwnRate = beihilfePercent !== tariffBeihilfePercent;
  return {
    ...contractRates,
    beihilfePercent: isOwnRate ? beihilfePercent : contractRates.tariffBeihilfePercent,
  };
}
