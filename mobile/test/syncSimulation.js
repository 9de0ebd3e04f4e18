import { createHistory, listFacts } from './editHistory';
import { addEntry, editEntry, storeAttachment } from './factories/record';
import { buildMark } from './factories/reminders';
import { createFakeSyncServer, dropResponse } from './fakes/syncServer';
import { damageRow } from './flipBit';
import { FROZEN_DATE } from './frozenPhones';
import { restartServices } from './launchServices';
import { SYNC_KEY, getStatus, launchSyncedDevice, syncDevices } from './syncDevices';
import { SELF_PERSON_ID, listEntries } from '../src/domain/record/entries';
import { listVersionFileIds } from '../src/domain/record/versions';

export const PHONE_COUNT = 3;

const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, 33 * DAY_MS, -400 * DAY_MS, 3650 * DAY_MS];
const LOG_DATES = ['2027-01-12', '2026-12-31', '2024-06-01'];
const TEXT_FIELDS = { person: ['name', 'allergies'], medicine: ['name', 'strength', 'notes'] };
const REQUEST_PREFIXES = ['PUT /sync/blob', 'PUT /sync/p', 'PUT /sync/a', 'GET /sync/', 'DELETE'];
// An open editor keeps its files, as its draft does.
const EDITOR_ROW = { collection: 'editor', id: 'files', value: true };

const selectItem = (items, choice) => items[choice % items.length];

export const listPhoneEntries = ({ record }) =>
  listEntries(record.store.getState().entries).filter(({ versions }) => versions.length > 0);

async function loadLog({ record }) {
  for (const date of LOG_DATES) await record.loadLogMonth(date);
}

/** Sorted by the order of creation, so that a seed selects the same entry in every run. */
function listKinds({ device, entryIds }, ...kinds) {
  const entries = listPhoneEntries(device).filter(({ kind }) => kinds.includes(kind));
  return entryIds.flatMap((entryId) => entries.filter(({ id }) => id === entryId));
}

const selectPersonId = (phone, choice) =>
  selectItem([...listKinds(phone, 'person').map(({ id }) => id), SELF_PERSON_ID], choice);

async function addNewEntry({ device, entryIds }, kind, fields) {
  const entry = await addEntry(device, kind, fields);
  entryIds.push(entry.id);
  return [{ entryId: entry.id, written: listFacts(entry) }];
}

async function saveFields({ device }, openedEntry, fields) {
  const oldFacts = listFacts({ ...openedEntry, disputes: [] });
  const value = { ...openedEntry.value, ...fields };
  const newFacts = listFacts({ ...openedEntry, value, disputes: [] });
  await editEntry(device, openedEntry, fields);
  return [
    {
      entryId: openedEntry.id,
      written: newFacts.filter((fact) => !oldFacts.includes(fact)),
      replaced: oldFacts.filter((fact) => !newFacts.includes(fact)),
    },
  ];
}

const editText = (phone, entry, choice, text) =>
  saveFields(phone, entry, { [selectItem(TEXT_FIELDS[entry.kind], choice)]: text });

async function deleteEntry({ device }, entry) {
  const previousEntries = listPhoneEntries(device);
  await device.record.deleteEntries(entry.kind, [entry.id]);
  const remainingIds = listPhoneEntries(device).map(({ id }) => id);
  return previousEntries
    .filter(({ id }) => !remainingIds.includes(id))
    .map((deletedEntry) => ({
      entryId: deletedEntry.id,
      replaced: listFacts(deletedEntry),
      isDeletion: deletedEntry.kind !== 'intake',
    }));
}

/** Makes an edit of the entry that `choice` selects among `kinds`, if there is one. */
const withEntry = (kinds, runEdit) => (phone, choice, text) => {
  const entries = listKinds(phone, ...kinds);
  const entry = selectItem(entries, choice);
  return entry ? runEdit(phone, entry, Math.floor(choice / entries.length), text) : [];
};

/** What a user does. `text` is unique, and each function returns its actions for the history. */
export const EDITS = {
  addPerson: (phone, _choice, text) => addNewEntry(phone, 'person', { name: text }),
  addMedicine: async (phone, choice, text) =>
    addNewEntry(phone, 'medicine', {
      personId: selectPersonId(phone, choice),
      name: text,
      attachments: [await storeAttachment(phone.device, text, { name: text })],
    }),
  editField: withEntry(['person', 'medicine'], editText),
  addAttachment: withEntry(['medicine'], async (phone, entry, _choice, text) => {
    const attachment = await storeAttachment(phone.device, text, { name: text });
    return saveFields(phone, entry, { attachments: [...entry.value.attachments, attachment] });
  }),
  removeAttachment: withEntry(['medicine'], (phone, entry) =>
    saveFields(phone, entry, { attachments: entry.value.attachments.slice(1) }),
  ),
  openEditor: withEntry(['person', 'medicine'], async (phone, entry) => {
    phone.openedEntry = entry;
    const fileIds = listVersionFileIds(entry.versions);
    await phone.device.storage.commit({ puts: [{ ...EDITOR_ROW, fileIds }] });
    return [];
  }),
  saveEditor: (phone, choice, text) =>
    phone.openedEntry ? editText(phone, phone.openedEntry, choice, text) : [],
  async resolveConflict(phone, choice) {
    const entry = listKinds(phone, 'person', 'medicine').find(({ isConflicted }) => isConflicted);
    if (!entry) return [];
    const [{ fieldNames, options }] = entry.disputes;
    const optionIndex = choice % options.length;
    await phone.device.record.resolveConflict(entry, [optionIndex]);
    const facts = options.map(({ value }) => `${entry.id}|${fieldNames}|${value[fieldNames[0]]}`);
    const replaced = facts.filter((_fact, index) => index !== optionIndex);
    return [{ entryId: entry.id, chosen: [facts[optionIndex]], replaced }];
  },
  deleteMedicine: withEntry(['medicine'], deleteEntry),
  deletePerson: withEntry(['person'], deleteEntry),
  async markDose(phone, choice) {
    const personId = selectPersonId(phone, choice);
    const mark = buildMark({ personId, date: selectItem(LOG_DATES, Math.floor(choice / 2)) });
    const [action] = await addNewEntry(phone, 'intake', mark);
    return [{ ...action, ownerId: personId }];
  },
  async undoMark(phone, choice) {
    await loadLog(phone.device);
    return withEntry(['intake'], deleteEntry)(phone, choice);
  },
};

/** The app refuses to save an entry whose person is deleted or damaged. */
async function runEdit(name, ...parameters) {
  try {
    return await EDITS[name](...parameters);
  } catch (error) {
    if (error.code !== 'record_reference_missing') throw error;
    return [];
  }
}

/** Runs steps on phones that are offline between syncs. It needs a fake `Date`. */
export async function createSyncSimulation() {
  const syncServer = createFakeSyncServer();
  const history = createHistory();
  const entryIds = [];
  const phones = [];
  while (phones.length < PHONE_COUNT) {
    const device = await launchSyncedDevice(syncServer);
    device.adapters.network.emit(false);
    phones.push({ device, connection: device.connection, entryIds, clockErrorMs: 0 });
  }
  let backups = [syncServer.createBackup()];
  let syncKey = SYNC_KEY;
  let stepCount = 0;

  /** The user enters the new key when the phone asks for it. */
  async function connectPhone({ device }) {
    device.adapters.network.emit(true);
    await syncDevices(device);
    if (device.sync.store.getState().blobError?.code !== 'sync_key_mismatch') return;
    await device.sync.restore(syncKey);
    await syncDevices(device);
  }

  async function syncPhone(phone) {
    await connectPhone(phone);
    if (getStatus(phone.device) === 'synced') history.confirmUpload(phone);
    phone.device.adapters.network.emit(false);
  }

  async function restartPhone(phone) {
    phone.device = await restartServices(phone.device);
    await phone.device.record.waitUntilLoaded();
  }

  const events = {
    sync: syncPhone,
    syncConcurrently: () => Promise.all(phones.map(syncPhone)),
    async syncWithLostResponse(phone, choice) {
      phone.connection.interceptOnce(selectItem(REQUEST_PREFIXES, choice), dropResponse);
      phone.device.adapters.network.emit(true);
      await phone.device.sync.waitUntilIdle();
      phone.device.adapters.network.emit(false);
      phone.connection.interceptors.clear();
    },
    async changeKey(phone) {
      await connectPhone(phone);
      syncKey = await phone.device.sync.generateSyncKey();
      await phone.device.sync.rotateKey(syncKey);
      await syncPhone(phone);
      backups = [];
    },
    restart: restartPhone,
    setWrongClock(phone, choice) {
      phone.clockErrorMs = selectItem(CLOCK_ERRORS_MS, choice);
    },
    rollBackServer: (_phone, choice) => selectItem(backups, choice)(),
    async damageRow(phone, choice) {
      const { adapters } = phone.device;
      const rowKeys = [...adapters.database.rows.keys()].filter((key) =>
        /^(record|sync)/.test(key),
      );
      // Half of the choices select the row of an entry.
      const entryRowKeys = entryIds.flatMap((id) => rowKeys.filter((key) => key.endsWith(id)));
      const rowKey = selectItem(choice % 2 ? entryRowKeys : rowKeys, Math.floor(choice / 2));
      if (!rowKey) return;
      damageRow(adapters, rowKey);
      history.discardUnsentActions(phone, rowKey);
      await restartPhone(phone);
    },
  };

  async function runStep([name, phoneIndex, choice]) {
    const phone = phones[phoneIndex];
    stepCount += 1;
    jest.setSystemTime(FROZEN_DATE.getTime() + stepCount * 1000 + phone.clockErrorMs);
    if (name in EDITS) {
      history.addActions(phone, await runEdit(name, phone, choice, `Text ${stepCount}`));
    } else {
      await events[name](phone, choice);
      backups.push(syncServer.createBackup());
    }
  }

  /** Returns the devices, online and with their whole log loaded. */
  async function finishSync() {
    // Damage in an old month is found when the month loads.
    for (const { device } of phones) await loadLog(device);
    for (const phone of [...phones, ...phones, ...phones, ...phones]) await connectPhone(phone);
    return phones.map(({ device }) => device);
  }

  return { history, runStep, finishSync };
}
