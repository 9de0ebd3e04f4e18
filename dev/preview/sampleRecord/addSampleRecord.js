import { splitIntoPartitions } from '@tilia/mobile/src/domain/record/partitions';
import { toVersionId } from '@tilia/mobile/src/domain/record/versionIds';

import { listCareLogEntries } from './careLog';
import { deriveBytes, deriveUuid, getRelativeDate } from './derive';
import { listDocuments } from './documents';
import { listFamilyEntries } from './family';
import { listKeptInvoices, listSentInvoices } from './invoices';
import { listReminderEntries } from './reminders';

const FLAG_NAME = 'hasSampleRecord';

function buildVersion({ kind, id, value, savedOn, deviceName }, revision = 'original') {
  const savedAt = new Date(`${savedOn}T07:30`).toISOString();
  return {
    id: toVersionId(deriveUuid(`${id}/${revision}`)),
    entryId: id,
    kind,
    value,
    createdAt: savedAt,
    savedAt,
    deviceName: deviceName ?? (revision === 'original' ? 'Hanna’s phone' : 'Jonas’s phone'),
  };
}

async function encryptFile(crypto, label, bytes) {
  const key = deriveBytes(`key/${label}`);
  return {
    file: {
      id: deriveUuid(label),
      key: btoa(String.fromCharCode(...key)),
      byteCount: bytes.length,
    },
    ciphertext: await crypto.encryptBytes(bytes, key),
  };
}

async function buildDocument(crypto, { attachment, render, renderThumbnail, ...document }) {
  const original = await encryptFile(crypto, `${document.id}/file`, await render());
  const thumbnail =
    renderThumbnail &&
    (await encryptFile(crypto, `${document.id}/thumbnail`, await renderThumbnail()));
  const attachments = [
    {
      ...original.file,
      ...attachment,
      pageCount: 1,
      sha256: null,
      thumbnail: thumbnail?.file ?? null,
    },
  ];
  return {
    ...document,
    value: { ...document.value, attachments },
    files: [original, thumbnail].filter(Boolean),
  };
}

/** Returns Jonas's versions of some entries, which know nothing of Hanna's. */
function buildConflictingVersions(entries) {
  const findEntry = (isMatch) => entries.find(({ value }) => isMatch(value));
  const schedule = entries.find(({ id }) => id === deriveUuid('schedule/Budesonide'));
  const [period] = schedule.value.dosage.periods;
  const doses = period.doses.map((dose) => ({ ...dose, amount: '1 puff' }));
  const dosage = { ...schedule.value.dosage, periods: [{ ...period, doses }] };
  return [
    [findEntry(({ name }) => name === 'Mila'), { allergies: 'House dust mites, Penicillin' }],
    [findEntry(({ name }) => name === 'Cetirizine'), { strength: '10 mg/ml', form: 'drops' }],
    [schedule, { dosage }],
    [
      findEntry(({ vaccine, dose }) => vaccine === 'TBE' && dose === '1st dose'),
      { nextDue: getRelativeDate({ months: 2 }) },
    ],
  ].map(([entry, changes]) =>
    buildVersion(
      { ...entry, value: { ...entry.value, ...changes }, savedOn: getRelativeDate({ days: -1 }) },
      'other phone',
    ),
  );
}

/** Only an account with the seeded submissions has invoices. */
async function listInvoices({ session, submissionIndex }) {
  const { policyNumber } = session.store.getState().account;
  await submissionIndex.refresh();
  const sentInvoices = listSentInvoices(policyNumber, submissionIndex.store.getState().submissions);
  return {
    sentInvoices,
    keptInvoices: sentInvoices.length > 0 ? listKeptInvoices(policyNumber) : [],
  };
}

/**
 * Adds the sample family once. Ids and keys are the same in every browser, so two of them merge
 * without duplicates. `isMidSync` adds conflicts and leaves out the files.
 */
export async function addSampleRecord(services, { isMidSync = false } = {}) {
  const { adapters, flags, record } = services;
  if (flags.store.getState()[FLAG_NAME]) return;
  const { sentInvoices, keptInvoices } = await listInvoices(services);
  const documents = await Promise.all(
    [...listDocuments(), ...keptInvoices].map((document) =>
      buildDocument(adapters.crypto, document),
    ),
  );
  const familyEntries = listFamilyEntries();
  const reminderEntries = listReminderEntries(familyEntries);
  const sampleVersions = [
    ...familyEntries,
    ...documents,
    ...reminderEntries,
    ...listCareLogEntries(),
    ...sentInvoices,
  ].map((entry) => buildVersion(entry));
  if (isMidSync)
    sampleVersions.push(...buildConflictingVersions([...familyEntries, ...reminderEntries]));

  const snapshots = splitIntoPartitions({ versions: sampleVersions, supersededIds: [] });
  for (const [partition, snapshot] of Object.entries(snapshots))
    await record.mergePartition(partition, snapshot);
  const { missingFileIds } = record.store.getState();
  for (const { file, ciphertext } of documents.flatMap(({ files }) => files)) {
    if (!isMidSync && missingFileIds.has(file.id))
      await record.saveMissingFile(file.id, ciphertext);
  }
  await flags.setFlag(FLAG_NAME, true);
}
