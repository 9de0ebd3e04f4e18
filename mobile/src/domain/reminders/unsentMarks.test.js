import { isMarkUnsent } from './unsentMarks';

const PARTITION = 'log-2027-01';
const MARK = { id: '2027-01-12/1', deviceId: 'device-1', markedAt: '2027-01-12T07:04:00.000Z' };

it.each([
  [true, 'is among the pending edits', { editCount: 3, recentEditIds: ['other', MARK.id] }],
  [false, 'precedes the pending edits', { editCount: 3, recentEditIds: [MARK.id, 'other'] }],
  [false, 'is the last synced edit', { editCount: 2, recentEditIds: [MARK.id] }],
  [true, 'is pending beyond recentEditIds', { editCount: 30, recentEditIds: ['other'] }],
])('returns %s for a mark that %s', (expected, _name, partitionState) => {
  const state = {
    recordPartitions: { [PARTITION]: partitionState },
    syncedPartitions: { [PARTITION]: { syncedEditCount: 2 } },
    lastSyncAt: '2027-01-12T07:00:00.000Z',
    deviceId: 'device-1',
  };

  expect(isMarkUnsent(MARK, state)).toBe(expected);
});
