import { randomUUID } from 'node:crypto';

import { upgradeSnapshot } from './formatVersion1';
import { mergeRecords } from './mergeRecords';
import { createEntry, groupByEntryId } from './versions';
import { createVersionId } from '../../../test/factories/record';

const SAVED_AT = '2026-12-28T09:00:00.000Z';

const buildReleasedVersion = (kind, entryId, value) => ({
  id: randomUUID(),
  entryId,
  kind,
  value,
  createdAt: SAVED_AT,
  savedAt: SAVED_AT,
});

const buildPlan = (...doses) =>
  buildReleasedVersion('plan', 'plan-1', {
    personId: 'self',
    items: doses.map((dose, index) => ({
      id: `item-${index}`,
      medicineId: `medicine-${index}`,
      dose,
      times: [{ id: 0, time: '08:00' }],
    })),
    validFrom: '2026-12-01',
    validTo: null,
    attachments: [],
  });

const buildItemReminder = (isActive) =>
  buildReleasedVersion('reminder', 'reminder-item-0', {
    type: 'planItem',
    personId: 'self',
    refId: 'plan-1',
    planItemId: 'item-0',
    isActive,
    activeSince: '2026-12-28',
  });

const upgradePhone = (versions, supersededVersions = []) =>
  upgradeSnapshot({ versions, supersededIds: supersededVersions.map(({ id }) => id) });

function describeSchedules(...snapshots) {
  const { versions } = snapshots.reduce((local, remote) =>
    mergeRecords(local, remote, { createVersionId }),
  );
  return [...groupByEntryId(versions.filter(({ kind }) => kind === 'schedule')).values()]
    .map(createEntry)
    .map(({ value, isConflicted }) => ({
      amount: value.dosage.periods[0].doses[0].amount,
      isNotifying: value.isNotifying,
      isConflicted,
    }));
}

describe('two phones that upgrade separately', () => {
  const plan = buildPlan('5 ml');
  const reminder = buildItemReminder(true);

  it("combine one's change of an item with the other's new reminder", () => {
    const phones = [upgradePhone([buildPlan('2.5 ml')], [plan]), upgradePhone([plan, reminder])];

    expect(describeSchedules(...phones)).toEqual([
      { amount: '2.5 ml', isNotifying: true, isConflicted: false },
    ]);
  });

  it("combine one's change of an item with the other's switching off", () => {
    const phones = [
      upgradePhone([buildPlan('2.5 ml'), reminder], [plan]),
      upgradePhone([plan, buildItemReminder(false)], [reminder]),
    ];

    expect(describeSchedules(...phones)).toEqual([
      { amount: '2.5 ml', isNotifying: false, isConflicted: false },
    ]);
  });

  it('drop the schedule of an item that one removed', () => {
    const longerPlan = buildPlan('5 ml', '1 puff');

    const schedules = describeSchedules(
      upgradePhone([longerPlan]),
      upgradePhone([plan], [longerPlan]),
    );

    expect(schedules).toMatchObject([{ amount: '5 ml' }]);
  });

  it('dispute only the item that both changed', () => {
    const phones = ['2.5 ml', '10 ml'].map((dose) =>
      upgradePhone([buildPlan(dose, '1 puff')], [plan]),
    );

    expect(describeSchedules(...phones)).toMatchObject([
      { isConflicted: true },
      { isConflicted: false },
    ]);
  });
});

it.each([
  ['2027-01-11T19:04:00.000Z', true],
  ['2027-01-12T00:45:00.000Z', true],
  ['2027-01-12T09:00:00.000Z', false],
])('knows when a dose of 11 January, 20:00, marked at %s was taken: %s', (markedAt, isKnown) => {
  const mark = {
    reminderId: 'r',
    date: '2027-01-11',
    timeId: 0,
    time: '20:00',
    status: 'taken',
    markedAt,
  };

  const { versions } = upgradePhone([buildReleasedVersion('doseLog', '2027-01-11/1', mark)]);

  expect(versions[0].value.takenAt).toBe(isKnown ? markedAt : null);
});
