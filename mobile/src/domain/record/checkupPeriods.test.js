import fc from 'fast-check';

import { listCheckupPeriods } from './checkupPeriods';
import { addCalendarDays } from '../../utils/calendar';

it.each([
  ['2021-12-20', 'U1', '2021-12-20', '2021-12-20', '2021-12-20'],
  ['2021-12-20', 'U2', '2021-12-22', '2021-12-29', '2022-01-02'],
  ['2021-12-20', 'U3', '2022-01-10', '2022-01-23', '2022-02-13'],
  ['2021-12-20', 'U4', '2022-02-20', '2022-04-19', '2022-05-04'],
  ['2021-12-20', 'U5', '2022-05-20', '2022-07-19', '2022-08-19'],
  ['2021-12-20', 'U6', '2022-09-20', '2022-12-19', '2023-02-19'],
  ['2021-12-20', 'U7', '2023-08-20', '2023-12-19', '2024-03-19'],
  ['2021-12-20', 'U7a', '2024-09-20', '2024-12-19', '2025-02-19'],
  ['2021-12-20', 'U8', '2025-09-20', '2025-12-19', '2026-02-19'],
  ['2021-12-20', 'U9', '2026-11-20', '2027-04-19', '2027-06-19'],
  ['2021-12-20', 'J1', '2034-12-20', '2035-12-20', '2036-12-20'],
  ['2026-12-31', 'U4', '2027-02-28', '2027-04-29', '2027-05-14'],
  ['2026-07-31', 'U5', '2026-12-31', '2027-02-27', '2027-03-30'],
  ['2027-03-01', 'U6', '2027-12-01', '2028-02-29', '2028-04-30'],
  ['2024-02-29', 'U6', '2024-11-29', '2025-02-27', '2025-04-28'],
  ['2024-02-29', 'U8', '2027-11-29', '2028-02-28', '2028-04-28'],
  ['2024-02-29', 'J1', '2037-02-28', '2038-02-28', '2039-02-28'],
])(
  'for a birth on %s, the %s runs from %s to %s and is tolerated until %s',
  (birthDate, name, startDate, endDate, toleranceEndDate) => {
    expect(listCheckupPeriods(birthDate)).toContainEqual({
      name,
      startDate,
      endDate,
      toleranceEndDate,
    });
  },
);

describe('for any birth date', () => {
  const birthDates = fc.nat(40 * 365).map((dayCount) => addCalendarDays('2000-01-01', dayCount));
  const assertProperty = (predicate) =>
    fc.assert(fc.property(birthDates, predicate), { seed: 1, numRuns: 200 });
  const listDates = (birthDate) =>
    listCheckupPeriods(birthDate).flatMap(({ startDate, endDate, toleranceEndDate }) => [
      startDate,
      endDate,
      toleranceEndDate,
    ]);

  it('orders all periods and tolerances', () => {
    assertProperty((birthDate) => {
      const dates = listDates(birthDate);

      expect(dates).toEqual([...dates].sort());
    });
  });

  it('gives a child born a day later no earlier date', () => {
    assertProperty((birthDate) => {
      const laterDates = listDates(addCalendarDays(birthDate, 1));

      expect(listDates(birthDate).filter((date, index) => date > laterDates[index])).toEqual([]);
    });
  });
});
