import { addChildWithSchedule, mergeFirstPair } from '../../../test/factories/duplicatePeople';
import { buildValue, getEntries, listValues } from '../../../test/factories/record';
import { listTodaysAgenda } from '../../../test/factories/reminders';
import { freezeDate } from '../../../test/frozenPhones';
import { restartServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

let first;
let second;
let duplicate;

beforeEach(async () => {
  freezeDate();
  first = await launchSyncedDevice();
  second = await launchSyncedDevice(first.syncServer);
  await addChildWithSchedule(first, 'a');
  duplicate = await addChildWithSchedule(second, 'b');
  await syncDevices(first, second, first);
});

afterEach(() => jest.useRealTimers());

async function mergeAndSync() {
  await mergeFirstPair(first);
  await syncDevices(first, second, first);
}

describe('a dose given before the merge arrived', () => {
  it.each(['a', 'b'])('is taken on both phones when marked for personId=%s', async (personId) => {
    const dose = listTodaysAgenda(second).find((item) => item.personId === personId);
    await second.reminders.markDose(dose, 'taken');

    await mergeAndSync();

    for (const device of [first, second]) {
      expect(listTodaysAgenda(device)).toMatchObject([{ personId: 'a', status: 'taken' }]);
    }
  });
});

describe('a draft on the phone that did not merge', () => {
  const values = buildValue('vaccination', { personId: 'b' });
  const draft = {
    id: 'draft',
    route: { name: 'VaccinationEditor', params: { personId: 'b' } },
    section: 'vaccination',
    values,
    openedVersions: [],
    isChanged: true,
  };

  it('belongs to the kept person, also after a restart', async () => {
    await second.recordDrafts.saveDraft(draft);

    await mergeAndSync();
    const { record, recordDrafts } = await restartServices(second);
    await record.waitUntilLoaded();

    const route = { ...draft.route, params: { personId: 'a' } };
    expect(recordDrafts.findDraft(route).values).toEqual({ ...values, personId: 'a' });
  });

  it('is saved for the kept person from an editor that stayed open', async () => {
    await mergeAndSync();

    await second.recordDrafts.submitDraft(draft.id, { kind: 'vaccination', value: values });

    expect(listValues(second, 'vaccination')).toMatchObject([{ personId: 'a' }]);
  });

  it("disputes the kept person's fields if it edited the duplicate", async () => {
    await second.recordDrafts.saveDraft({
      ...draft,
      route: { name: 'PersonEditor', params: { entryId: 'b' } },
      section: 'person',
      values: { ...duplicate.person.value, allergies: 'Nuts' },
      openedVersions: duplicate.person.versions,
    });
    await mergeAndSync();
    const [{ route, values: value, openedVersions }] = second.recordDrafts.store.getState().drafts;

    await second.recordDrafts.submitDraft(draft.id, {
      kind: 'person',
      entryId: route.params.entryId,
      value,
      openedVersions,
    });

    expect(getEntries(second).person.get('a').disputes).toMatchObject([
      { fieldNames: ['allergies'] },
    ]);
  });
});
