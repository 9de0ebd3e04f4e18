import { checkupKind } from './checkup';
import { PERSONAL_ENTRY } from './common';
import { deletionKind } from './deletion';
import { documentKind } from './document';
import { intakeKind } from './intake';
import { invoiceKind } from './invoice';
import { medicineKind } from './medicine';
import { personKind } from './person';
import { planKind } from './plan';
import { reminderKind } from './reminder';
import { scheduleKind } from './schedule';
import { stockKind } from './stock';
import { temperatureKind } from './temperature';
import { vaccinationKind } from './vaccination';

/** By the name that versions store, in the order in which a person's sections are shown. */
export const KINDS = {
  person: personKind,
  vaccination: vaccinationKind,
  medicine: medicineKind,
  plan: planKind,
  document: documentKind,
  checkup: checkupKind,
  reminder: reminderKind,
  schedule: scheduleKind,
  intake: intakeKind,
  invoice: invoiceKind,
  temperature: temperatureKind,
  stock: stockKind,
  deletion: deletionKind,
};

// Versions are immutable, so each is parsed once.
const readings = new WeakMap();

function parseVersion({ kind, value }) {
  const result = KINDS[kind]?.schema.safeParse(value);
  return result?.success
    ? { isSupported: true, rules: KINDS[kind], value: { ...value, ...result.data } }
    : { isSupported: false, rules: PERSONAL_ENTRY, value };
}

/**
 * Returns the version's `value` with its schema's defaults and any unknown fields, and the `rules`
 * for it. A newer app's version, of an unknown kind or outside the schema, is not `isSupported`.
 */
export function readVersion(version) {
  if (!readings.has(version)) readings.set(version, parseVersion(version));
  return readings.get(version);
}

/** Where a kind is stored does not depend on whether this app can read the value. */
export const getStorageRules = (kind) => KINDS[kind] ?? PERSONAL_ENTRY;
