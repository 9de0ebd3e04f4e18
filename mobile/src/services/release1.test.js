import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import isEqual from 'fast-deep-equal';

import { buildSubmission } from '../../test/factories/submissions';
import {
  FROZEN_DATE,
  FROZEN_STATEMENT_ID,
  createFrozenSyncServer,
  freezeDate,
  launchFrozenPhone,
  readExpectedState,
} from '../../test/frozenPhones';
import { listFiringTimestamps } from '../../test/listFiringTimestamps';
import { getStatus, launchSyncedDevice, syncDevices } from '../../test/syncDevices';
import { listPossibleValues } from '../domain/record/alternatives';
import { listContradictions } from '../domain/record/contradictions';
import { deriveVersionId, toVersionId } from '../domain/record/versionIds';
import { listAgenda } from '../domain/reminders/agenda';
import { WEEKDAYS } from '../utils/calendar';

const NOTIFICATION_END_DATE = addDays(FROZEN_DATE, 14);

const getEntries = ({ record }) => record.store.getState().entries;
const listVersionValues = ({ versions }) =>
  versions
    .map(({ value }) => value)
    .filter((value, index, values) => values.findIndex((other) => isEqual(other, value)) === index);
const readText = async ({ storage }, file) =>
  new TextDecoder().decode(await storage.readFile(file));

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

// The kinds that changed are described by the fields of release 1.0.0.
const VALUE_DESCRIBERS = {
  plan: ({ items: _items, ...plan }) => plan,
  intake: ({ occurrence, amount, takenAt: _takenAt, ...mark }) => ({
    ...mark,
    reminderId: occurrence.scheduleId,
    timeId: Number(occurrence.doseId),
    time: occurrence.time,
    dose: amount,
  }),
};

function describeSchedule({ personId, medicineId, planId, isNotifying, dosage }) {
  const [{ startDate, endDate, recurrence, doses }] = dosage.periods;
  return {
    personId,
    refId: medicineId,
    planId,
    dose: recurrence.amount ?? doses[0].amount,
    times: doses.map(({ id, time }) => ({ id: Number(id), time })),
    weekdays: recurrence.weekdays ?? WEEKDAYS,
    startDate,
    endDate,
    isActive: isNotifying,
  };
}

function describeEntries(phone) {
  const description = {};
  for (const [kind, entriesById] of Object.entries(getEntries(phone))) {
    for (const [id, entry] of entriesById) {
      const values =
        kind === 'schedule'
          ? listPossibleValues(entry).map(describeSchedule)
          : listVersionValues(entry).map((value) => VALUE_DESCRIBERS[kind]?.(value) ?? value);
      description[kind] = { ...description[kind], [id]: values };
    }
  }
  return description;
}

/** Expects a schedule for each medication reminder and each plan item, and an intake for each mark. */
function getExpectedEntries({ entries: { reminder, doseLog, plan, ...otherKinds } }) {
  const selectReminders = (expectedType) =>
    Object.fromEntries(Object.entries(reminder).filter(([, [{ type }]]) => type === expectedType));
  const itemSchedules = Object.entries(plan).flatMap(([planId, [value]]) =>
    value.items.map(({ id, medicineId, dose, times }) => [
      `reminder-${id}`,
      [
        {
          personId: value.personId,
          refId: medicineId,
          planId,
          dose,
          times,
          weekdays: WEEKDAYS,
          startDate: value.validFrom,
          endDate: value.validTo,
          isActive: reminder[`reminder-${id}`]?.[0].isActive ?? false,
        },
      ],
    ]),
  );
  const ownSchedules = mapValues(selectReminders('medication'), (values) =>
    values.map(({ type: _type, activeSince: _since, ...value }) => ({ ...value, planId: null })),
  );
  return {
    ...otherKinds,
    plan: mapValues(plan, (values) => values.map(VALUE_DESCRIBERS.plan)),
    reminder: selectReminders('vaccination'),
    schedule: { ...ownSchedules, ...Object.fromEntries(itemSchedules) },
    intake: doseLog,
  };
}

async function describeFiles(phone) {
  const files = Object.values(getEntries(phone))
    .flatMap((entriesById) => [...entriesById.values()])
    .flatMap(listVersionValues)
    .flatMap((value) => value.attachments ?? [])
    .flatMap((attachment) => [attachment, attachment.thumbnail].filter(Boolean));
  const description = {};
  for (const file of files) description[file.id] = await readText(phone, file);
  return description;
}

function describeAgendaItem(entries, item) {
  const { date, time, personId, medicineId, amount, status, mark } = item;
  const details =
    item.type === 'dose'
      ? [
          entries.medicine.get(medicineId).value.name,
          amount,
          status,
          mark?.markedAt,
          mark?.snoozedUntil,
        ]
      : [item.vaccine, 'appointment'];
  return [date, time, entries.person.get(personId).value.name, ...details]
    .filter(Boolean)
    .join(' | ');
}

function describeAgenda(phone, dates) {
  const entries = getEntries(phone);
  const describeDay = (date) =>
    listAgenda(entries, { date, now: FROZEN_DATE }).map((item) =>
      describeAgendaItem(entries, item),
    );
  return Object.fromEntries(dates.map((date) => [date, describeDay(date)]));
}

/** Compares when and why notifications fire, whichever triggers express that. */
function listFirings(notifications) {
  return notifications
    .flatMap(({ topic, trigger }) =>
      listFiringTimestamps([{ trigger }], FROZEN_DATE, NOTIFICATION_END_DATE).map(
        (timestamp) => `${new Date(timestamp).toISOString()} ${topic}`,
      ),
    )
    .sort();
}

function acceptUploads({ adapters }) {
  adapters.server
    .onPost('/submissions')
    .reply(({ data }) => [201, buildSubmission({ id: data.get('id') })]);
}

async function connectPhone(phone) {
  acceptUploads(phone);
  phone.adapters.network.emit(true);
  await waitFor(() => {
    const { submissions } = phone.uploadQueue.store.getState();
    expect(submissions.filter(({ status }) => status !== 'sent')).toEqual([]);
  });
}

/** Syncs both phones, `firstName` first, and returns that one. */
async function launchMergedPhone(firstName, secondName) {
  const firstPhone = await launchFrozenPhone(firstName);
  const secondPhone = await launchFrozenPhone(secondName, firstPhone.syncServer);
  for (const phone of [firstPhone, secondPhone]) {
    await connectPhone(phone);
    await syncDevices(phone);
  }
  await syncDevices(firstPhone);
  return firstPhone;
}

beforeEach(freezeDate);

afterEach(() => jest.useRealTimers());

describe.each([
  ['phone A', 'phoneA', () => launchFrozenPhone('phoneA')],
  ['phone B', 'phoneB', () => launchFrozenPhone('phoneB')],
  ['phone A after both have synced', 'merged', () => launchMergedPhone('phoneA', 'phoneB')],
  ['phone B after both have synced', 'merged', () => launchMergedPhone('phoneB', 'phoneA')],
])('%s', (_title, stateName, launchPhone) => {
  const expected = readExpectedState(stateName);
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
  });

  it('has every entry with its conflicting values', () => {
    expect(describeEntries(phone)).toEqual(getExpectedEntries(expected));
  });

  it('reads every attachment and thumbnail', async () => {
    expect(await describeFiles(phone)).toEqual(expected.files);
  });

  it('shows the same doses, marks and appointments on each day', () => {
    expect(describeAgenda(phone, Object.keys(expected.agenda))).toEqual(expected.agenda);
  });

  it('plans the same notifications', async () => {
    await phone.notificationScheduler.rescheduleAll();

    // Release 1.0.0 had no follow-ups.
    const notifications = phone.adapters.notifications.requests
      .map(({ data, trigger }) => ({ topic: data.topic, trigger }))
      .filter(({ topic }) => topic !== 'doseFollowUp');
    expect(listFirings(notifications)).toEqual(listFirings(expected.notifications));
  });

  it("asks about Budesonide's two dosages", () => {
    const entries = getEntries(phone);

    const contradictions = listContradictions(entries, '2027-01-12');

    expect(
      contradictions.map(({ medicineId }) => entries.medicine.get(medicineId).value.name),
    ).toEqual(['Budesonide']);
  });

  it('reports no error', () => {
    expect(phone.adapters.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('the cloud copy', () => {
  const expected = readExpectedState('phoneA');

  it('restores every entry on a new phone', async () => {
    const phone = await launchSyncedDevice(createFrozenSyncServer());

    expect(describeEntries(phone)).toEqual(getExpectedEntries(expected));
  });

  it('restores every file on a new phone', async () => {
    const phone = await launchSyncedDevice(createFrozenSyncServer());

    expect(await describeFiles(phone)).toEqual(expected.files);
  });

  it('syncs with phone A without asking for the key', async () => {
    const phone = await launchFrozenPhone('phoneA');
    await connectPhone(phone);

    await syncDevices(phone);

    expect(getStatus(phone)).toBe('synced');
  });
});

describe('the local data of phone B', () => {
  const expected = readExpectedState('phoneB');
  let phone;

  beforeEach(async () => {
    phone = await launchFrozenPhone('phoneB');
  });

  it('keeps the session', () => {
    expect(phone.session.store.getState()).toMatchObject({
      status: 'signedIn',
      account: { givenName: 'Erika' },
    });
  });

  it('unlocks with the PIN', () => {
    expect(phone.lock.store.getState()).toMatchObject({ hasPin: true, status: 'unlocked' });
  });

  it('keeps the preferences', () => {
    expect(phone.preferences.store.getState()).toMatchObject({
      language: 'en',
      theme: 'dark',
      isCrashReportingEnabled: true,
    });
  });

  it('keeps the flags', () => {
    expect(phone.flags.store.getState()).toEqual({
      biometricUnlock: true,
      mailboxSuggestionDismissed: true,
    });
  });

  it('keeps the editor drafts', () => {
    const expectedDrafts = expected.editorDrafts.map(({ openedVersionIds, ...draft }) => ({
      ...draft,
      values: VALUE_DESCRIBERS.plan(draft.values),
      openedVersions: openedVersionIds.map((id) => ({
        id: deriveVersionId(toVersionId(id), 'plan'),
      })),
    }));

    const { drafts } = phone.recordDrafts.store.getState();
    expect(drafts.filter(({ section }) => section !== 'schedule')).toMatchObject(expectedDrafts);
  });

  it("keeps the changed item of the plan's draft as the draft of its schedule", () => {
    const { drafts } = phone.recordDrafts.store.getState();

    const scheduleDrafts = drafts.filter(({ section }) => section === 'schedule');

    expect(scheduleDrafts).toHaveLength(1);
    expect(scheduleDrafts[0].values.doseRows[0]).toMatchObject({
      time: '08:00',
      amounts: ['3 puffs'],
    });
  });

  it("keeps the photo of a new entry's draft", async () => {
    const { drafts } = phone.recordDrafts.store.getState();
    const { values } = drafts.find(({ section }) => section === 'medicine');

    expect(await readText(phone, values.attachments[0])).toBe('Ibuprofen pack');
  });

  it('keeps the submission draft', () => {
    expect(phone.submissionDraft.store.getState()).toMatchObject(expected.submissionDraft);
  });

  it('keeps the page of the submission draft', async () => {
    const { files } = phone.submissionDraft.store.getState();

    expect(await readText(phone, files[0])).toBe('School certificate');
  });

  it('keeps the upload queue', () => {
    expect(phone.uploadQueue.store.getState().submissions).toEqual(
      expected.uploadQueue.map((submission) => ({ ...submission, wasAttempted: true })),
    );
  });

  it('sends the queued submission with its bytes', async () => {
    await connectPhone(phone);

    const uploads = phone.adapters.server.history.post.filter(({ url }) => url === '/submissions');
    expect(uploads).toHaveLength(1);
    const formData = uploads[0].data;
    expect(Object.fromEntries(formData)).toMatchObject({
      id: expected.uploadQueue.find(({ status }) => status === 'queued').id,
      type: 'invoice',
      foreign: 'true',
      note: 'Treatment in Zürich',
    });
    expect(await Promise.all(formData.getAll('pages').map((page) => page.text()))).toEqual([
      'Dentist invoice, page 1',
      '%PDF-1.4 Zahnärztin.pdf %%EOF',
    ]);
  });

  it('sends the pending read receipt', async () => {
    const { pushGateway, server } = phone.adapters;
    await connectPhone(phone);

    pushGateway.emit({ type: 'ready' });

    await waitFor(() =>
      expect(server.history.patch).toMatchObject([{ url: `/statements/${FROZEN_STATEMENT_ID}` }]),
    );
  });
});
