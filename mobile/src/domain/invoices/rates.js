import isEqual from 'fast-deep-equal';

import { getCoverage, listCoInsuredPersons, listTariffs } from '../record/coverage';
import { SELF_PERSON_ID } from '../record/entries';

const DEFAULT_BEIHILFE_DEADLINE_MONTHS = 12;

/**
 * @typedef {object} Rates The terms of one person's tariff. 0 means that it has no such term.
 * @property {number} coveragePercent
 * @property {number} beihilfePercent
 * @property {number} deductibleCents
 * @property {number} premiumRefundCents
 */

/** The person's own `beihilfePercent` takes precedence over the tariff's. */
function buildRates(tariff, person) {
  if (!tariff) return null;
  return {
    coveragePercent: tariff.coveragePercent,
    beihilfePercent: person?.value.beihilfePercent ?? tariff.beihilfePercent,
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

/** Collects the rates in force from the contract in `account` and the record's `people`. */
export function buildRateTable(account, people) {
  const self = people.find(({ id }) => id === SELF_PERSON_ID);
  const coInsuredRates = listCoInsuredPersons(account).map(({ id, tariff }) =>
    buildRates(
      tariff,
      people.find(({ value }) => value.coInsuredId === id),
    ),
  );
  const contractRates = [buildRates(account?.tariff, self), ...coInsuredRates];
  const commonRates = findCommonRates(contractRates);

  function getPersonRates(person) {
    const coverage = getCoverage(account, person);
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
    hasBeihilfe: [...listTariffs(account), ...contractRates].some(
      (rates) => rates?.beihilfePercent > 0,
    ),
    beihilfeDeadlineMonths: self?.value.beihilfeDeadlineMonths ?? DEFAULT_BEIHILFE_DEADLINE_MONTHS,
  };
}

/** @returns {Rates | null} Null if nothing can be expected for `personId`, which may be null. */
export function getRates({ ratesByPersonId, commonRates }, personId) {
  return ratesByPersonId.has(personId) ? ratesByPersonId.get(personId) : commonRates;
}
