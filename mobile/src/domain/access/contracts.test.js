import { hasCoverEnded } from './contracts';

it.each([
  [undefined, false],
  [null, false],
  ['2027-01-10', false],
  ['2027-01-09', true],
])('on 10 January, endsOn=%s gives hasCoverEnded=%s', (endsOn, expected) => {
  expect(hasCoverEnded({ endsOn }, new Date('2027-01-10T23:30'))).toBe(expected);
});
