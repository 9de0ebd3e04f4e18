import fc from 'fast-check';

import { listDueDates, listVaccineSeries } from './vaccinations';
import { buildEntry } from '../../../test/factories/record';

const TODAY = '2027-01-12';

const listStatuses = (...values) =>
  listDueDates(
    values.map((value) => buildEntry('vaccination', value)),
    TODAY,
  ).map(({ status }) => status);

it.each([
  ['2027-01-11', 'overdue'],
  ['2027-01-12', 'dueToday'],
  ['2027-02-11', 'dueSoon'],
  ['2027-02-12', 'dueLater'],
])('gives nextDue=%s the status %s', (nextDue, expectedStatus) => {
  expect(listStatuses({ nextDue })).toEqual([expectedStatus]);
});

it('treats a due date as fulfilled by a later dose of the same vaccine', () => {
  expect(
    listStatuses(
      { vaccine: 'tetanus', date: '2026-06-01' },
      { vaccine: 'Tetanus', date: '2016-05-01', nextDue: '2026-05-01' },
    ),
  ).toEqual([]);
});

it('lists the due dates of different vaccines, the earliest first', () => {
  expect(
    listStatuses(
      { vaccine: 'TBE', date: '2026-06-01', nextDue: '2029-06-01' },
      { vaccine: 'Tetanus', date: '2016-05-01', nextDue: '2026-05-01' },
    ),
  ).toEqual(['overdue', 'dueLater']);
});

describe('series', () => {
  const buildDoses = (names) => names.map((vaccine) => buildEntry('vaccination', { vaccine }));

  // Stored entries have these texts, so each row must stay one series in every release.
  const SPELLINGS = [
    ['Influenza (flu)', 'Influenza (Grippe)', 'flu', 'Grippe'],
    ['TBE', 'FSME', 'fsme'],
    ['COVID-19', 'Covid 19', 'covid19', 'Covid–19'],
    ['Tetanus, diphtheria, whooping cough', 'Tetanus, Diphtherie, Keuchhusten'],
    ['Measles, mumps, rubella (MMR)', 'Masern, Mumps, Röteln (MMR)', 'MMR'],
    ['6-in-1', 'Sechsfachimpfung'],
    ['Chickenpox (varicella)', 'Windpocken (Varizellen)'],
    ['Polio', 'Polio (Kinderlähmung)'],
    ['Pneumococcal', 'Pneumokokken'],
    ['Meningococcal B', 'Meningokokken B'],
    ['Meningococcal ACWY', 'Meningokokken ACWY'],
    ['Rotavirus', 'Rotaviren'],
    ['Shingles', 'Gürtelrose'],
    ['Hepatitis A', 'hepatitis-a'],
    ['Hepatitis B'],
    ['Hepatitis A+B'],
    ['Meningococcal C'],
    ['Tetanus'],
    ['Measles'],
    ['MMRV', 'MMR-V'],
    ['5-in-1'],
    ['Haemophilus influenzae'],
    ['Корь'],
    ['Грипп'],
  ];

  const listIdGroups = (groups) => groups.map((doses) => doses.map(({ id }) => id).sort()).sort();
  const listSeriesIds = (doses) =>
    listIdGroups(listVaccineSeries(doses).map((series) => series.doses));

  it('joins all spellings of one vaccine and no others', () => {
    const groups = SPELLINGS.map(buildDoses);

    expect(listSeriesIds(groups.flat())).toEqual(listIdGroups(groups));
  });

  it('groups any doses in any order by their vaccine', () => {
    const dose = fc.record({
      vaccine: fc.constantFrom(...SPELLINGS.flat()),
      date: fc.integer({ min: 2015, max: 2026 }).map((year) => `${year}-05-01`),
    });
    const property = fc.property(
      fc.array(dose, { minLength: 1, maxLength: 40, size: 'max' }),
      (values) => {
        const doses = values.map((value) => buildEntry('vaccination', value));
        const expectedGroups = SPELLINGS.map((names) =>
          doses.filter(({ value }) => names.includes(value.vaccine)),
        ).filter((group) => group.length > 0);

        expect(listSeriesIds(doses)).toEqual(listIdGroups(expectedGroups));
      },
    );

    fc.assert(property, { seed: 20270110, numRuns: 50 });
  });

  it('joins the merges of two phones that share a name', () => {
    const doses = [
      { vaccine: 'Encepur', mergedVaccines: ['Encepur', 'TBE'] },
      { vaccine: 'Ticovac', mergedVaccines: ['FSME', 'Ticovac'] },
    ].map((value) => buildEntry('vaccination', value));

    expect(listVaccineSeries(doses)).toHaveLength(1);
  });

  it('takes a renamed dose out of its merged series', () => {
    const doses = ['TBE', 'Rabies'].map((vaccine) =>
      buildEntry('vaccination', { vaccine, mergedVaccines: ['Encepur', 'TBE'] }),
    );

    expect(listVaccineSeries(doses)).toHaveLength(2);
  });
});
