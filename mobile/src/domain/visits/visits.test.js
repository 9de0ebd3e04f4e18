import {
  getCallDurationMinutes,
  isVisitUnderWay,
  listInactiveVisits,
  removeAcademicTitles,
} from './visits';
import {
  buildCompletedVisit,
  buildScheduledVisit,
  buildVisit,
} from '../../../test/factories/visits';

it.each([
  ['Dr. Aylin Demir', 'Aylin Demir'],
  ['Prof. Dr. med. Jörg Weiß', 'Jörg Weiß'],
  ['Aylin Demir', 'Aylin Demir'],
  ['Dr.', 'Dr.'],
])('shortens the name "%s" to "%s"', (name, expected) => {
  expect(removeAcademicTitles(name)).toBe(expected);
});

it('counts a call of a few seconds as one minute', () => {
  expect(
    getCallDurationMinutes({ startedAt: '2027-01-12T08:00:00Z', endedAt: '2027-01-12T08:00:09Z' }),
  ).toBe(1);
});

it('lists the scheduled visits by slot', () => {
  const firstVisit = buildScheduledVisit({ slotAt: '2027-01-13T10:00:00+01:00' });
  const secondVisit = buildScheduledVisit({ slotAt: '2027-01-13T09:30:00Z' });

  const visits = listInactiveVisits([secondVisit, buildVisit(), firstVisit]);

  expect(visits).toEqual([firstVisit, secondVisit]);
});

it.each([
  ['a waiting visit', true, buildVisit()],
  ['a slot in one second', true, buildScheduledVisit({ slotAt: '2027-01-12T08:00:01Z' })],
  ['a slot on the next day', false, buildScheduledVisit()],
  ['a completed visit', false, buildCompletedVisit()],
])('counts %s as under way: %s', (_description, expected, visit) => {
  expect(isVisitUnderWay(visit, Date.parse('2027-01-12T08:00:00Z'))).toBe(expected);
});
