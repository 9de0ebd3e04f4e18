import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import { HomeScreen } from './HomeScreen';
import { refuseSession, relaunchAsRooted } from '../../../test/accessScenarios';
import { addScheduledMedicine } from '../../../test/factories/careLog';
import { UNUSED_MAILBOX } from '../../../test/factories/mailbox';
import { buildDosage } from '../../../test/factories/record';
import { addSchedule } from '../../../test/factories/reminders';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderMailboxScreen } from '../../../test/renderMailbox';
import { renderScreen } from '../../../test/renderScreen';
import { unlockTestDevice } from '../../../test/signInTestAccount';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it.each([
  ['08:00', 'Good morning'],
  ['13:00', 'Good afternoon'],
  ['19:00', 'Good evening'],
  ['01:00', 'Good evening'],
])('greets the policyholder at %s with "%s"', async (time, greeting) => {
  jest.setSystemTime(new Date(`2027-01-12T${time}`));

  await renderScreen(HomeScreen, { services: await launchSignedInServices() });

  expect(screen.getByRole('heading', { name: `${greeting}, Erika.` })).toBeVisible();
});

it('warns when a signed-in phone was rooted', async () => {
  const services = await relaunchAsRooted(await launchSignedInServices());
  await unlockTestDevice(services);

  await renderScreen(HomeScreen, { services });

  expect(screen.getByText('This phone seems to be modified')).toBeVisible();
});

describe('a queued submission', () => {
  let services;
  beforeEach(async () => {
    services = await launchSignedInServices();
    services.adapters.server.onPost('/submissions').reply(503);
    await queueSubmission(services);
  });

  it.each([
    ['invalid_token', /as soon as you sign in/],
    ['account_locked', /while your access is locked/],
    ['abroad_only', /documents for a travel-only contract/],
  ])('is reported as unsent after a refusal with %s', async (code, expectedReason) => {
    await refuseSession(services, code);

    await renderScreen(HomeScreen, { services });

    expect(screen.getByText('A submission has not been sent')).toBeVisible();
    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  it('is reported as unsent on a rooted phone', async () => {
    await renderScreen(HomeScreen, { services: await relaunchAsRooted(services) });

    expect(screen.getByText(/documents from a modified phone/)).toBeVisible();
  });
});

it('lists a medicine that is running low without a session', async () => {
  const services = await launchSignedInServices();
  const medicine = await addScheduledMedicine(services, buildDosage());
  await services.stock.saveCount(medicine, { quantity: 3, unit: 'tablets' });
  await refuseSession(services);

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText('Cetirizine is running low')).toBeVisible();
});

it('offers only past visits after the cover has ended', async () => {
  const services = await launchSignedInServices({ account: { endsOn: '2020-12-31' } });

  await renderScreen(HomeScreen, { services });

  expect(screen.getByRole('button', { name: /Past visits/ })).toBeVisible();
});

it.each([
  [0, ['To do', 'Due today']],
  [1, ['Due today', 'To do']],
  [3, ['To do', 'Due today']],
])('keeps a rejection in view with %i due doses', async (doseCount, expectedHeadings) => {
  jest.setSystemTime(new Date('2027-01-12T09:30'));
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const services = await launchSignedInServices();
  for (let count = 0; count < doseCount; count += 1)
    await addSchedule(services, { times: ['08:00'] });
  await serveSubmissions(services, [buildSubmission({ status: 'rejected', needsAttention: true })]);

  await renderScreen(HomeScreen, { services });

  const headings = screen.getAllByRole('heading', { name: /^(Due today|To do)$/ });
  expect(headings.map(({ children }) => children[0])).toEqual(expectedHeadings);
});

it('ignores taps on the doses for a moment after a to-do has moved them', async () => {
  jest.useFakeTimers();
  const services = await launchSignedInServices();
  const { getCurrentRoute } = await renderScreen(HomeScreen, { services });
  const rejection = buildSubmission({ status: 'rejected', needsAttention: true });
  await act(() => serveSubmissions(services, [rejection]));
  const pressLink = () =>
    fireEvent.press(screen.getByRole('button', { name: 'All reminders' }), { nativeEvent: {} });

  pressLink();
  expect(getCurrentRoute().name).toBe('Subject');

  await act(() => jest.advanceTimersByTimeAsync(600));
  pressLink();
  expect(getCurrentRoute().name).toBe('Reminders');
});

it('makes one suggestion at a time', async () => {
  const { pressButton } = await renderMailboxScreen(HomeScreen, {
    mailbox: UNUSED_MAILBOX,
    prepareServices: (services) => addSchedule(services),
  });
  await screen.findByText('Switched off');
  expect(screen.queryByText('Get your statements sooner')).toBeNull();

  await pressButton('No, thanks');

  expect(await screen.findByText('Get your statements sooner')).toBeVisible();
});

it('syncs the record on a pull to refresh', async () => {
  const services = await launchSignedInServices();
  const syncNow = jest.spyOn(services.sync, 'syncNow');
  await renderScreen(HomeScreen, { services });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(syncNow).toHaveBeenCalledTimes(1);
});
