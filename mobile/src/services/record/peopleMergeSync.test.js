import { declinePeopleMerge } from './peopleMerge';
import {
  addChildWithSchedule,
  listChildIds,
  listPairs,
  mergeFirstPair,
} from '../../../test/factories/duplicatePeople';
import { addEntry, getEntries, listValues } from '../../../test/factories/record';
import { listTodaysAgenda } from '../../../test/factories/reminders';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { listLogDeletions } from '../../domain/record/deletions';
import { listEntries } from '../../domain/record/entries';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T12:00'), advanceTimers: true }));

describe('on two phones', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await launchSyncedDevice();
    second = await launchSyncedDevice(first.syncServer);
    await addChildWithSchedule(first, 'a', { person: { allergies: 'Penicillin' } });
    await addChildWithSchedule(second, 'b', { person: { allergies: 'Nuts' } });
    await syncDevices(first, second, first);
  });

  it('ends concurrent merges with one person and no conflict', async () => {
    await mergeFirstPair(first);
    await mergeFirstPair(second);

    await syncDevices(first, second, first);

    for (const device of [first, second]) {
      expect(listChildIds(device)).toEqual(['a']);
      expect(listEntries(getEntries(device)).filter((entry) => entry.isConflicted)).toEqual([]);
      expect(listTodaysAgenda(device)).toHaveLength(1);
    }
  });

  it('ends the offer on both after one declines', async () => {
    await declinePeopleMerge(first.record, listPairs(first)[0]);

    await syncDevices(first, second);

    expect(listPairs(second)).toEqual([]);
    expect(listChildIds(second)).toEqual(['a', 'b']);
  });

  it('merges again after a concurrent entry brought the duplicate back', async () => {
    await mergeFirstPair(first);
    await addEntry(second, 'vaccination', { personId: 'b' });
    await syncDevices(first, second, first);

    await mergeFirstPair(first);

    expect(listValues(first, 'vaccination')).toMatchObject([{ personId: 'a' }]);
    expect(getEntries(first).person.get('a').value.allergies).toBe('Penicillin\nNuts');
  });

  it('keeps the log when a duplicate that came back is deleted', async () => {
    await mergeFirstPair(first);
    await addEntry(second, 'vaccination', { personId: 'b' });
    await syncDevices(first, second, first);

    await first.record.deleteEntries('person', ['b']);

    expect(listLogDeletions(getEntries(first))).toEqual([]);
  });
});
