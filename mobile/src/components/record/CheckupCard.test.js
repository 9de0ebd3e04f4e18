import { screen } from '@testing-library/react-native';

import { CheckupCard } from './CheckupCard';
import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T08:00'), advanceTimers: true }));

afterEach(() => jest.useRealTimers());

async function renderCard(birthDate) {
  const services = await launchSignedInServices();
  const person = await addEntry(services, 'person', { birthDate }, 'emil');
  return renderScreen(() => <CheckupCard person={person} />, { services });
}

it('shows the period of the check-up that is due', async () => {
  await renderCard('2021-12-20');

  expect(screen.getByRole('heading', { name: 'U9 check-up' })).toBeOnTheScreen();
  expect(screen.getByText('Between 20 Nov 2026 and 19 Apr 2027')).toBeOnTheScreen();
  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

it('shows nothing for an adult', async () => {
  await renderCard('2000-12-20');

  expect(screen.queryByText('U1')).toBeNull();
});

it.each([
  ['Add appointment', 'AppointmentEditor', { prefill: { personId: 'emil', checkupName: 'U9' } }],
  ['Mark as done', 'CheckupEditor', { personId: 'emil', prefill: { name: 'U9' } }],
  ['Show all check-ups', 'Checkups', { personId: 'emil' }],
])('opens with "%s" the route %s', async (label, name, params) => {
  const { user, getCurrentRoute } = await renderCard('2021-12-20');

  await pressButtons(user, label);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});
