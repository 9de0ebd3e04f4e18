import { randomUUID } from 'node:crypto';

import { EMPTY_ENTRIES, SELF_PERSON_ID, updateEntries } from '../../src/domain/record/entries';
import { KINDS } from '../../src/domain/record/kinds';
import { buildLogEntryId, splitIntoPartitions } from '../../src/domain/record/partitions';
import { reviseVersions } from '../../src/domain/record/reviseVersions';
import { toVersionId } from '../../src/domain/record/versionIds';
import { createEntry } from '../../src/domain/record/versions';

const SAVED_AT = '2027-01-05T09:00:00.000Z';

export const createVersionId = () => toVersionId(randomUUID());

/** An attachment whose file is not stored. */
export function buildAttachment(overrides) {
  return {
    id: randomUUID(),
    key: 'a2V5',
    byteCount: 1000,
    mediaType: 'application/pdf',
    name: 'Letter.pdf',
    pageCount: 1,
    sha256: null,
    thumbnail: null,
    ...overrides,
  };
}

export async function storeAttachment({ storage }, content = 'file content', overrides = {}) {
  const storedFile = await storage.writeFile(new TextEncoder().encode(content));
  return buildAttachment({ ...storedFile, ...overrides });
}

/** `times` get one `amount`, unless `doses` are given or the `recurrence` is as needed. */
export function buildPeriod({ times = ['08:00'], amount = '1 tablet', ...overrides } = {}) {
  const isAsNeeded = overrides.recurrence?.type === 'asNeeded';
  return {
    startDate: '2027-01-01',
    endDate: null,
    recurrence: { type: 'daily' },
    doses: isAsNeeded ? [] : times.map((time) => ({ time, amount })),
    ...overrides,
  };
}

/** Takes `periods`, or the arguments of `buildPeriod` for a single one. */
export function buildDosage({ periods, stoppedOn = null, ...periodFields } = {}) {
  return { periods: periods ?? [buildPeriod(periodFields)], stoppedOn };
}

const OWN_ENTRY = { personId: SELF_PERSON_ID, attachments: [] };
const VALUE_BUILDERS = {
  person: () => ({ name: 'Mila', birthDate: '2017-05-03', relation: 'child', allergies: null }),
  vaccination: () => ({
    ...OWN_ENTRY,
    vaccine: 'Tetanus',
    dose: null,
    date: '2020-03-02',
    nextDue: null,
  }),
  medicine: () => ({
    ...OWN_ENTRY,
    name: 'Cetirizine',
    strength: '10 mg',
    form: 'tablet',
    notes: null,
  }),
  plan: () => ({ ...OWN_ENTRY, validFrom: '2020-11-02', validTo: null }),
  reminder: () => ({
    type: 'vaccination',
    personId: SELF_PERSON_ID,
    refId: null,
    vaccine: 'TBE',
    date: '2027-01-12',
    time: '15:30',
    leadMinutes: 60,
    isActive: true,
  }),
  checkup: () => ({ ...OWN_ENTRY, name: 'U9', isDismissed: false, date: '2027-01-05' }),
  schedule: ({ dosage = buildDosage() } = {}) => ({
    personId: SELF_PERSON_ID,
    medicineId: 'medicine-1',
    planId: null,
    planIndex: 0,
    isNotifying: true,
    dosage,
    history: [{ fromDate: '2027-01-01', dosage }],
  }),
  intake: () => ({
    personId: SELF_PERSON_ID,
    medicineId: 'medicine-1',
    medicineName: 'Cetirizine',
    strength: '10 mg',
    date: '2027-01-12',
    status: 'taken',
    amount: '1 tablet',
    takenAt: '2027-01-12T07:04:00.000Z',
    markedAt: '2027-01-12T07:04:00.000Z',
    snoozedUntil: null,
    occurrence: null,
  }),
  invoice: () => KINDS.invoice.schema.parse({ provider: 'Dr. Sommer', amountCents: 18420 }),
  temperature: ({ measuredAt = '2027-01-12T08:20:00.000Z' } = {}) => ({
    personId: SELF_PERSON_ID,
    date: measuredAt.slice(0, 'YYYY-MM-DD'.length),
    measuredAt,
    celsius: 38.9,
  }),
  stock: () => ({
    personId: SELF_PERSON_ID,
    medicineId: 'medicine-1',
    type: 'count',
    quantity: 30,
    unit: 'tablets',
    recordedAt: SAVED_AT,
  }),
  deletion: () => ({
    entryId: 'deleted',
    kind: 'person',
    partIds: [],
    dependentIds: [],
    isRestored: false,
  }),
  document: () => ({
    ...OWN_ENTRY,
    kind: 'doctorLetter',
    title: 'Lung function test',
    date: '2020-11-02',
    attachments: [buildAttachment()],
  }),
};

export function buildValue(kind, fields) {
  return { ...VALUE_BUILDERS[kind]?.(fields), ...fields };
}

export function buildVersion(kind, fields, overrides) {
  const value = buildValue(kind, fields);
  return {
    id: createVersionId(),
    entryId:
      KINDS[kind]?.partition === 'log' ? buildLogEntryId(value.date, randomUUID()) : randomUUID(),
    kind,
    value,
    createdAt: SAVED_AT,
    savedAt: SAVED_AT,
    deviceName: 'Other phone',
    ...overrides,
  };
}

export function buildEntry(kind, fields, entryId) {
  return createEntry([buildVersion(kind, fields, entryId && { entryId })]);
}

export function buildAuthor(overrides) {
  return { createVersionId, savedAt: SAVED_AT, deviceName: 'Other phone', ...overrides };
}

/** Returns the version that `author` saves after changing `fields` of `version`. */
export function buildRevision(version, fields, author = buildAuthor()) {
  return reviseVersions([version], { ...version.value, ...fields }, author).newVersions[0];
}

/** Returns `savedEntries` in the shape of the record store's `entries`. */
export function buildEntries(savedEntries) {
  return updateEntries(EMPTY_ENTRIES, { savedEntries });
}

export const getEntries = ({ record }) => record.store.getState().entries;

export const listValues = (services, kind) =>
  [...getEntries(services)[kind].values()].map(({ value }) => value);

export function getEntry({ record }, { kind, id }) {
  return record.store.getState().entries[kind].get(id);
}

/** Saves a new entry through the record service and returns it. */
export async function addEntry(services, kind, fields, entryId) {
  const id = await services.record.saveEntry({ kind, entryId, value: buildValue(kind, fields) });
  return getEntry(services, { kind, id });
}

/** Saves `fields` over `openedEntry`, as its editor would, and returns the resulting entry. */
export async function editEntry(services, openedEntry, fields) {
  await services.record.saveEntry({
    kind: openedEntry.kind,
    entryId: openedEntry.id,
    value: { ...openedEntry.value, ...fields },
    openedVersions: openedEntry.versions,
  });
  return getEntry(services, openedEntry);
}

/** Merges `versions` and `supersededIds` into the record, as if another phone had synced them. */
export async function mergeVersions({ record }, versions, supersededIds = []) {
  for (const [partition, snapshot] of Object.entries(
    splitIntoPartitions({ versions, supersededIds }),
  )) {
    await record.mergePartition(partition, snapshot);
  }
}
