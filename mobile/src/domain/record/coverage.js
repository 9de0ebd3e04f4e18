import { SELF_PERSON_ID } from './entries';

/**
 * @typedef {import('zod').infer<typeof import('../../api/generated/schemas').zTariff>} Tariff
 *
 * What the contract says about one person. `coInsuredId` is null for the policyholder.
 *
 * @typedef {{
 *   coInsuredId: string | null,
 *   birthDate: string,
 *   tariff: Tariff | null,
 *   telemedEligible: boolean,
 * }} Coverage
 */

/** An account stored by version 1.0.0 has neither `coInsuredPersons` nor `tariff`. */
export const listCoInsuredPersons = (account) => account?.coInsuredPersons ?? [];

export const listTariffs = (account) =>
  [account, ...listCoInsuredPersons(account)].map((insured) => insured?.tariff).filter(Boolean);

const buildCoverage = ({ birthDate, tariff = null, telemedEligible }, coInsuredId) => ({
  coInsuredId,
  birthDate,
  tariff,
  telemedEligible,
});

/** @returns {Coverage | null} Null unless the record's `person` is linked to the contract. */
export function getCoverage(account, person) {
  if (!account || !person) return null;
  if (person.id === SELF_PERSON_ID) return buildCoverage(account, null);
  const coInsured = listCoInsuredPersons(account).find(({ id }) => id === person.value.coInsuredId);
  return coInsured ? buildCoverage(coInsured, coInsured.id) : null;
}
