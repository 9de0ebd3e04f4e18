import { screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';
import {
  buildCompletedVisit,
  buildPrescription,
  buildScheduledVisit,
  buildVisit,
} from '../../../test/factories/visits';
import { renderVisitScreen } from '../../../test/renderVisitScreen';

const SUPPLEMENTARY_ACCOUNT = { contractType: 'supplementary', telemedEligible: false };

afterEach(() => jest.useRealTimers());

it.each([
  [{ status: 'cancelled', cancellationReason: 'partner' }, /Book another one/],
  [{ status: 'referredInPerson' }, /Please go to a practice/],
])('opens the unread outcome %j from a notice with the next step', async (overrides, name) => {
  const visit = buildVisit({ ...overrides, isOutcomeUnread: true });
  const { pressButton, getCurrentRoute } = await renderVisitScreen(HomeScreen, { visits: [visit] });

  await pressButton(name);

  expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } });
});

it('names the time of a visit that the partner cancelled', async () => {
  const visit = buildScheduledVisit({
    status: 'cancelled',
    cancellationReason: 'partner',
    isOutcomeUnread: true,
  });

  await renderVisitScreen(HomeScreen, { visits: [visit] });

  expect(await screen.findByRole('button', { name: /13 January, 16:30/ })).toBeOnTheScreen();
});

it('shows a referral before a newer summary', async () => {
  const visits = [
    buildCompletedVisit({ id: '5f0c2b7e-9a41-4c36-8d0e-27b1f6a3c954', isOutcomeUnread: true }),
    buildVisit({ status: 'referredInPerson', isOutcomeUnread: true }),
  ];

  await renderVisitScreen(HomeScreen, { visits });

  const [firstRow] = await screen.findAllByText(/advises an examination|summary is ready/);
  expect(firstRow).toHaveTextContent('The doctor advises an examination');
});

it('suggests no new booking to a contract that allows none', async () => {
  const visit = buildVisit({
    status: 'cancelled',
    cancellationReason: 'partner',
    isOutcomeUnread: true,
  });

  await renderVisitScreen(HomeScreen, { visits: [visit], account: SUPPLEMENTARY_ACCOUNT });

  expect(await screen.findByRole('button', { name: /See why/ })).toBeOnTheScreen();
});

it.each([
  ['a booking', { visits: [buildScheduledVisit()] }, /Tomorrow at 16:30/],
  ['an open prescription', { prescriptions: [buildPrescription()] }, /Ibuprofen/],
  ['past visits', { visits: [buildCompletedVisit()] }, /Past visits/],
])('keeps %s reachable under a supplementary contract', async (_description, state, name) => {
  await renderVisitScreen(HomeScreen, { account: SUPPLEMENTARY_ACCOUNT, ...state });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('has no visit tile for a supplementary contract without visits', async () => {
  const { advanceTime } = await renderVisitScreen(HomeScreen, { account: SUPPLEMENTARY_ACCOUNT });

  await advanceTime(1000);

  expect(screen.queryByText('Doctor visit')).toBeNull();
});
