import { createDoseTime, putDoseTime, removeDoseTime, restoreTimeIds } from './doseTimes';

const TIMES = [
  { id: 0, time: '08:00' },
  { id: 1, time: '20:00' },
];

it('keeps the id of a time that moves past another', () => {
  expect(putDoseTime(TIMES, { id: 0, time: '22:00' })).toEqual([
    { id: 1, time: '20:00' },
    { id: 0, time: '22:00' },
  ]);
});

it('gives an added time an unused id and time', () => {
  expect(createDoseTime(TIMES)).toEqual({ id: 2, time: '13:00' });
});

it('passes the id of a removed time on to the next one that is added', () => {
  expect(createDoseTime(removeDoseTime(TIMES, 0)).id).toBe(0);
});

describe('restoreTimeIds', () => {
  it.each([
    ['are removed and added again', { '08:00': 1, '20:00': 0 }, [0, 1]],
    ['gain 09:00 and then lose 08:00', { '09:00': 2, '20:00': 1 }, [0, 1]],
    ['move 08:00 to 13:00 and gain 08:00', { '08:00': 2, '13:00': 0, '20:00': 1 }, [0, 2, 1]],
    ['lose 08:00 and move 20:00 to 21:00', { '21:00': 1 }, [1]],
  ])('keeps the identity of the doses when the times %s', (_name, idsByTime, expectedIds) => {
    const times = Object.entries(idsByTime).map(([time, id]) => ({ id, time }));

    expect(restoreTimeIds(times, TIMES).map(({ id }) => id)).toEqual(expectedIds);
  });
});
