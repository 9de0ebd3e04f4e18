import { mergePeople } from './peopleMerge';
import {
  addChildWithSchedule,
  listChildIds,
  listPairs,
  mergeFirstPair,
} from '../../../test/factories/duplicatePeople';
import {
  addEntry,
  buildDosage,
  buildRevision,
  buildVersion,
  editEntry,
  getEntries,
  getEntry,
  listValues,
  mergeVersions,
  storeAttachment,
} from '../../../test/factories/record';
import {
  addReminder,
  buildMark,
  addSchedule,
  editDosage,
  onWeekdays,
  buildVaccinationReminder,
  listTodaysAgenda,
} from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { readDocument } from '../../../test/syncDevices';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { getLogPartition } from '../../domain/record/partitions';
import { listPlanSchedules } from '../../domain/record/schedules';
import { listAgenda } from '../../domain/reminders/agenda';
import { toCalendarDate } from '../../utils/dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T12:00'), advanceTimers: true }));

describe('on one phone', () => {
  let services;

  beforeEach(async () => {
    services = await launchSignedInServices();
  });

  async function addPair(keptFields, duplicateFields) {
    return [
      await addChildWithSchedule(services, 'a', keptFields),
      await addChildWithSchedule(services, 'b', duplicateFields),
    ];
  }

  it.each([
    [{ name: 'mila  MÜLLER-lindt' }, 1],
    [{ name: 'Mila Mueller Lindt' }, 1],
    [{ name: 'Mia Müller-Lindt' }, 0],
    [{ name: 'Mila Müller-Lindt', birthDate: '2017-05-04' }, 0],
  ])('beside Mila Müller-Lindt, person=%j yields %i offers', async (person, expectedCount) => {
    await addPair({ person: { name: 'Mila Müller-Lindt' } }, { person });

    expect(listPairs(services)).toHaveLength(expectedCount);
  });

  it('refuses while a schedule of the pair is disputed', async () => {
    const [, { schedule }] = await addPair();
    const [version] = schedule.versions;
    await editDosage(services, schedule, { amount: '2 tablets' });

    await mergeVersions(services, [
      buildRevision(version, { dosage: buildDosage({ amount: '3 tablets' }) }),
    ]);

    await expect(mergeFirstPair(services)).rejects.toMatchObject({ code: 'people_merge_outdated' });
  });

  it("refuses while one of the pair has a newer app's entry", async () => {
    await addPair();

    await mergeVersions(services, [buildVersion('bloodTest', { personId: 'b' })]);

    await expect(mergeFirstPair(services)).rejects.toMatchObject({ code: 'people_merge_outdated' });
  });

  it('keeps self, even while it is only prefilled', async () => {
    const { value } = getEntries(services).person.get(SELF_PERSON_ID);
    await addEntry(services, 'person', { ...value, relation: 'partner', allergies: 'Nuts' }, 'a');

    await mergeFirstPair(services);

    expect([...getEntries(services).person.values()]).toMatchObject([
      { id: SELF_PERSON_ID, value: { relation: 'self', allergies: 'Nuts' } },
    ]);
  });

  it.each([
    ['2026-05-01', undefined, null],
    [undefined, '2026-05-01', null],
    ['2026-05-01', '2026-06-01', '2026-06-01'],
  ])('merges medicines with stoppedOn=%p and %p to %p', async (first, second, expectedDate) => {
    const buildFields = (stoppedOn) => ({ medicine: stoppedOn && { stoppedOn } });
    await addPair(buildFields(first), buildFields(second));

    await mergeFirstPair(services);

    expect(listValues(services, 'medicine')).toMatchObject([{ stoppedOn: expectedDate }]);
  });

  it("takes the duplicate's Beihilfe rate if the kept person has none", async () => {
    await addPair({ person: { beihilfePercent: null } }, { person: { beihilfePercent: 80 } });

    await mergeFirstPair(services);

    expect(getEntries(services).person.get('a').value.beihilfePercent).toBe(80);
  });

  it.each([
    ['Penicillin', 'Nuts', 'Penicillin\nNuts'],
    [null, 'Nuts', 'Nuts'],
    ['Nuts', null, 'Nuts'],
    ['nuts', 'Pollen, Nuts', 'Pollen, Nuts'],
    ['Peanuts', 'nuts', 'Peanuts\nnuts'],
  ])('joins allergies %p and %p to %p', async (first, second, expectedAllergies) => {
    await addPair({ person: { allergies: first } }, { person: { allergies: second } });

    await mergeFirstPair(services);

    expect(getEntries(services).person.get('a').value.allergies).toBe(expectedAllergies);
  });

  it('refuses allergies that are too long together', async () => {
    await addPair(
      { person: { allergies: 'a'.repeat(600) } },
      { person: { allergies: 'b'.repeat(600) } },
    );

    await expect(mergeFirstPair(services)).rejects.toMatchObject({ code: 'people_merge_outdated' });
  });

  it.each(['vaccination', 'document'])("moves the duplicate's %s", async (kind) => {
    await addPair();
    const entry = await addEntry(services, kind, { personId: 'b' });

    await mergeFirstPair(services);

    expect(getEntry(services, entry).value).toEqual({ ...entry.value, personId: 'a' });
  });

  it('keeps the notes and files of a medicine that both have', async () => {
    const attachments = [await storeAttachment(services, 'leaflet')];
    const [{ medicine }] = await addPair(
      { medicine: { notes: 'With food', strength: null } },
      { medicine: { name: 'cetirizine', notes: 'Keep cool', attachments } },
    );

    await mergeFirstPair(services);

    expect(listValues(services, 'medicine')).toMatchObject([
      { notes: 'With food\nKeep cool', strength: '10 mg' },
    ]);
    expect(await readDocument(services, getEntry(services, medicine))).toBe('leaflet');
  });

  it('keeps a vaccination that both have once, with the details and files of both', async () => {
    await addPair();
    const attachments = [await storeAttachment(services, 'label')];
    const kept = await addEntry(services, 'vaccination', {
      personId: 'a',
      vaccine: 'TBE',
      dose: '1st dose',
    });
    const fields = { personId: 'b', vaccine: 'FSME', nextDue: '2020-04-06', attachments };
    await addEntry(services, 'vaccination', fields);

    await mergeFirstPair(services);

    expect(listValues(services, 'vaccination')).toMatchObject([
      { vaccine: 'TBE', dose: '1st dose', nextDue: '2020-04-06' },
    ]);
    expect(await readDocument(services, getEntry(services, kept))).toBe('label');
  });

  it.each([
    { vaccine: 'Polio' },
    { date: '2020-03-03' },
    { dose: 'Booster' },
    { nextDue: '2031-01-01' },
  ])('keeps vaccinations apart that differ by %j', async (difference) => {
    await addPair();
    const fields = { dose: '1st dose', nextDue: '2030-01-01' };
    await addEntry(services, 'vaccination', { ...fields, personId: 'a' });
    await addEntry(services, 'vaccination', { ...fields, ...difference, personId: 'b' });

    await mergeFirstPair(services);

    expect(listValues(services, 'vaccination')).toHaveLength(2);
  });

  it("points the duplicate's appointment to the kept vaccination", async () => {
    await addPair();
    const kept = await addEntry(services, 'vaccination', { personId: 'a' });
    const removed = await addEntry(services, 'vaccination', { personId: 'b' });
    await addReminder(services, buildVaccinationReminder({ personId: 'b', refId: removed.id }));

    await mergeFirstPair(services);

    expect(listValues(services, 'reminder')).toMatchObject([{ personId: 'a', refId: kept.id }]);
  });

  it("keeps a plan's item running when the other person has it outside a plan", async () => {
    const [kept, duplicate] = await addPair();
    const plan = await addEntry(services, 'plan', { personId: 'b' });
    await editEntry(services, duplicate.schedule, { planId: plan.id });

    await mergeFirstPair(services);

    expect(listPlanSchedules(getEntries(services), plan.id)).toMatchObject([
      { id: kept.schedule.id, value: { dosage: { stoppedOn: null } } },
    ]);
  });

  it('keeps a file once that both have on one check-up', async () => {
    await addPair();
    const attachments = [await storeAttachment(services)];
    await addEntry(services, 'checkup', { personId: 'a', attachments });
    await addEntry(services, 'checkup', { personId: 'b', attachments });

    await mergeFirstPair(services);

    expect(listValues(services, 'checkup')[0].attachments).toEqual(attachments);
  });

  it('keeps medicines of different strengths apart', async () => {
    await addPair({}, { medicine: { strength: '5 mg' }, schedule: { stoppedOn: '2020-06-01' } });

    await mergeFirstPair(services);

    expect(listValues(services, 'medicine').map(({ personId }) => personId)).toEqual(['a', 'a']);
  });

  it('lists a dose once that both were reminded of', async () => {
    await addPair({}, { schedule: { amount: '1 Tablet', startDate: '2020-02-02' } });

    await mergeFirstPair(services);

    expect(listTodaysAgenda(services)).toMatchObject([{ personId: 'a' }]);
  });

  it('keeps a further schedule that only the duplicate has', async () => {
    const [, { medicine }] = await addPair();
    const fields = {
      personId: 'b',
      medicineId: medicine.id,
      times: ['20:00'],
      startDate: '2020-01-01',
    };
    await addSchedule(services, fields);

    await mergeFirstPair(services);

    expect(listTodaysAgenda(services).map(({ time }) => time)).toEqual(['08:00', '20:00']);
  });

  it("points the duplicate's schedule to the kept medicine", async () => {
    const [kept, duplicate] = await addPair();

    await mergeFirstPair(services);

    expect(getEntry(services, duplicate.schedule).value.medicineId).toBe(kept.medicine.id);
  });

  it('keeps the one of two equal schedules that notifies', async () => {
    await addPair({ schedule: { isNotifying: false } }, {});

    await mergeFirstPair(services);

    expect(listTodaysAgenda(services)).toMatchObject([{ isNotifying: true }]);
  });

  it("keeps the earlier days of the duplicate's schedule", async () => {
    await addPair({ schedule: { startDate: '2021-01-01' } }, {});

    await mergeFirstPair(services);

    const items = listAgenda(getEntries(services), { date: '2020-06-01', now: new Date() });
    expect(items).toMatchObject([{ personId: 'a', status: 'unrecorded' }]);
  });

  it('keeps an appointment once that both have', async () => {
    await addPair();
    await addReminder(services, buildVaccinationReminder({ personId: 'a' }));
    await addReminder(services, buildVaccinationReminder({ personId: 'b' }));

    await mergeFirstPair(services);

    expect(listValues(services, 'reminder').filter(({ vaccine }) => vaccine)).toHaveLength(1);
  });

  it.each([
    { schedule: { amount: '2 tablets' } },
    { schedule: { times: ['08:30'] } },
    { schedule: onWeekdays(1) },
    { schedule: { endDate: '2099-01-01' } },
    { medicine: { strength: '5 mg' } },
  ])('refuses dosages that differ by %j', async (duplicateFields) => {
    await addPair({}, duplicateFields);

    await expect(mergeFirstPair(services)).rejects.toMatchObject({ code: 'people_merge_outdated' });

    expect(listChildIds(services)).toEqual(['a', 'b']);
  });

  it('refuses a pair that was renamed since it was shown', async () => {
    const [, { person }] = await addPair();
    const [pair] = listPairs(services);
    await editEntry(services, person, { name: 'Mia' });

    await expect(mergePeople(services.record, pair)).rejects.toMatchObject({
      code: 'people_merge_outdated',
    });
  });

  it("keeps formerIds through an edit by the person's editor", async () => {
    const [{ person }] = await addPair();
    await mergeFirstPair(services);

    await services.record.saveEntry({
      kind: 'person',
      entryId: 'a',
      value: { ...person.value, name: 'Mila Marie' },
      openedVersions: getEntry(services, person).versions,
    });

    expect(getEntry(services, person).value.formerIds).toEqual(['b']);
  });

  it("removes the duplicate's marks when the kept person is deleted", async () => {
    await addPair();
    const date = toCalendarDate(new Date());
    await addEntry(services, 'intake', buildMark({ personId: 'b', date }));
    await mergeFirstPair(services);

    await services.record.deleteEntries('person', ['a']);
    await services.record.mergePartition(getLogPartition(date), {
      versions: [],
      supersededIds: [],
    });

    expect(listValues(services, 'intake')).toEqual([]);
  });
});
