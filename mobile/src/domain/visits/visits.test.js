import {
  getCallDurationMinutes,
  getPollIntervalMs,
  listScheduledVisits,
  removeAcademicTitles,
} from './visits';
import {
  buildCompletedVisit,
  buildScheduledVisit,
  buildVisit,
} from '../../../test/factories/visits';
import { ACTIVE_POLL_INTERVAL_MS, IDLE_POLL_INTERVAL_MS } from '../../constants/pollIntervals';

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

  const visits = listScheduledVisits([secondVisit, buildVisit(), firstVisit]);

  expect(visits).toEqual([firstVisit, secondVisit]);
});

it.each([
  ['a waiting visit', buildVisit(), ACTIVE_POLL_INTERVAL_MS],
  [
    'a slot in one second',
    buildScheduledVisit({ slotAt: '2027-01-12T08:00:01Z' }),
    ACTIVE_POLL_INTERVAL_MS,
  ],
  ['a slot on the next day', buildScheduledVisit(), IDLE_POLL_INTERVAL_MS],
  ['a completed visit', buildCompletedVisit(), IDLE_POLL_INTERVAL_MS],
])('selects the poll interval for %s', (_description, visit, expectedIntervalMs) => {
  expect(getPollIntervalMs([visit], Date.parse('2027-01-12T08:00:00Z'))).toBe(expectedIntervalMs);
});
