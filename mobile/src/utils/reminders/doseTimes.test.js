import { createDoseTime, putDoseTime, removeDoseTime } from './doseTimes';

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
