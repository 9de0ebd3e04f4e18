import fc from 'fast-check';

import {
  appendSymptom,
  doesVisitMatchRequest,
  findCompetingVisit,
  getInitialInput,
  groupSlotsByDate,
  listUnmentionedSymptoms,
} from './booking';
import { CHILD_PATIENT, buildScheduledVisit, buildVisit } from '../../../test/factories/visits';

const NOW = new Date('2027-01-12T08:00:00Z');
const WEEK_MS = 7 * 24 * 3_600_000;

describe('groupSlotsByDate', () => {
  it('returns seven dates, starting today', () => {
    const dates = groupSlotsByDate([], NOW).map((day) => day.date);

    expect([dates[0], dates.length]).toEqual(['2027-01-12', 7]);
  });

  it("assigns a slot to its date in the phone's time zone", () => {
    const days = groupSlotsByDate(['2027-01-12T23:30:00Z'], NOW);

    expect(days[1]).toEqual({ date: '2027-01-13', slots: ['2027-01-12T23:30:00Z'] });
  });

  it('omits a slot that has passed', () => {
    expect(groupSlotsByDate(['2027-01-12T07:15:00Z'], NOW)[0].slots).toEqual([]);
  });

  it('lists every slot of the next seven days exactly once', () => {
    const nowArbitrary = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2027-12-31'),
      noInvalidDate: true,
    });
    const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: WEEK_MS }));

    fc.assert(
      fc.property(nowArbitrary, offsetsArbitrary, (now, offsetsMs) => {
        const slots = offsetsMs
          .map((offsetMs) => new Date(now.getTime() + offsetMs).toISOString())
          .sort();

        expect(groupSlotsByDate(slots, now).flatMap((day) => day.slots)).toEqual(slots);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['', 'Fever'],
  ['Cough ', 'Cough, Fever'],
  ['Cough,', 'Cough, Fever'],
  ['Ill since Sunday.\n', 'Ill since Sunday. Fever'],
])('appends a symptom to %j', (text, expected) => {
  expect(appendSymptom(text, 'Fever')).toBe(expected);
});

it.each([
  [{ slotAt: '2027-01-13T16:30:00+01:00', symptoms: 'Cough' }, true],
  [{ slotAt: '2027-01-13T16:15:00Z', symptoms: 'Cough' }, false],
  [{ slotAt: null, symptoms: 'Cough' }, false],
  [{ slotAt: '2027-01-13T15:30:00Z', symptoms: 'Cough', patientId: 'P-03' }, false],
  [{ slotAt: '2027-01-13T15:30:00Z', symptoms: 'Fever' }, false],
])('compares a visit with the request %j', (request, expected) => {
  const visit = { slotAt: '2027-01-13T15:30:00Z', symptoms: 'Cough' };

  expect(doesVisitMatchRequest(visit, { patientId: null, ...request })).toBe(expected);
});

it('omits the symptoms that the text contains, ignoring case', () => {
  expect(listUnmentionedSymptoms(['Cough', 'Fever'], 'A dry cough')).toEqual(['Fever']);
});

it('matches symptoms whose umlaut the server has composed', () => {
  const request = { slotAt: null, patientId: null, symptoms: 'U\u0308belkeit' };

  expect(doesVisitMatchRequest(buildVisit({ symptoms: '\u00dcbelkeit' }), request)).toBe(true);
});

const NOW_REQUEST = { patientId: null, mode: 'now', slotAt: null };
const SLOT_REQUEST = { patientId: null, mode: 'scheduled', slotAt: buildScheduledVisit().slotAt };

it.each([
  ['a waiting visit', buildVisit(), NOW_REQUEST, true],
  ['a waiting visit', buildVisit(), SLOT_REQUEST, false],
  ["a child's waiting visit", buildVisit({ patient: CHILD_PATIENT }), NOW_REQUEST, false],
  ['a pending cancellation', buildVisit({ pendingRequest: 'cancellation' }), NOW_REQUEST, false],
  ['a booked slot', buildScheduledVisit(), NOW_REQUEST, false],
  ['a booked slot', buildScheduledVisit(), SLOT_REQUEST, true],
  ['a pending booking', buildScheduledVisit({ pendingRequest: 'booking' }), NOW_REQUEST, true],
])('decides whether %s competes with request %#', (_description, visit, request, expected) => {
  expect(findCompetingVisit([visit], request) === visit).toBe(expected);
});

describe('getInitialInput', () => {
  const draft = { patientId: 'P-03', symptoms: 'Fever' };

  it.each([
    [{}, draft],
    [{ patientId: 'P-03', symptoms: 'Cough' }, draft],
    [{ patientId: null }, { patientId: null, symptoms: '' }],
    [
      { patientId: null, symptoms: 'Cough' },
      { patientId: null, symptoms: 'Cough' },
    ],
  ])("combines the request %j with a child's draft", (request, expected) => {
    expect(getInitialInput(request, draft, [CHILD_PATIENT])).toEqual(expected);
  });

  it('omits the symptoms of a child who is no longer eligible', () => {
    expect(getInitialInput({}, draft, [])).toEqual({ patientId: null, symptoms: '' });
  });
});
