import { getCallMinutes, removeAcademicTitles } from './visits';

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
    getCallMinutes({ startedAt: '2027-01-12T08:00:00Z', endedAt: '2027-01-12T08:00:09Z' }),
  ).toBe(1);
});
