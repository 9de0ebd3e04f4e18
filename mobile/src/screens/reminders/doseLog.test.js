import { act, screen, waitFor } from '@testing-library/react-native';

import { RemindersScreen } from './RemindersScreen';
import { addSchedule, listTodaysAgenda } from '../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

const MARK_DATE = '2027-01-30';
const MARK_TIME = `${MARK_DATE}T08:04`;
const TAKEN_CAPTION = /^Erika · 09:00 · taken 08:04/;

let services;

async function restartAt(time) {
  jest.setSystemTime(new Date(time));
  services = await restartServices(services);
  await services.record.waitUntilLoaded();
}

const renderDay = (date) => renderScreen(RemindersScreen, { services, params: { date } });

// The 09:00 dose is taken early, and its reminder ends, so that it has a notification of its own.
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(MARK_TIME), advanceTimers: true });
  services = await launchSignedInServices();
  services.preferences.store.setState({ isFollowUpEnabled: false });
  await addSchedule(services, { times: ['09:00'], endDate: '2027-01-31' });
  await services.reminders.markDose(listTodaysAgenda(services)[0], 'taken');
});

afterEach(() => jest.useRealTimers());

describe('a year later', () => {
  beforeEach(() => restartAt('2028-01-30T12:00'));

  it('shows the mark', async () => {
    await renderDay(MARK_DATE);

    expect(await screen.findByText(TAKEN_CAPTION)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-05', false],
    ['2027-01-01', true],
  ])('on %s has a Previous week button with disabled=%s', async (date, disabled) => {
    await renderDay(date);

    expect(screen.getByRole('button', { name: 'Previous week', disabled })).toBeOnTheScreen();
  });

  it('shows no dose as not recorded while the month loads', async () => {
    jest.spyOn(services.record, 'loadLogMonth').mockReturnValue(new Promise(() => {}));

    await renderDay(MARK_DATE);

    expect(screen.queryByText(/recorded/)).toBeNull();
  });

  it('loads the month on Retry after a failure', async () => {
    const loadSpy = jest.spyOn(services.record, 'loadLogMonth');
    loadSpy.mockRejectedValue(new Error('Read failed'));
    const { user } = await renderDay(MARK_DATE);
    loadSpy.mockRestore();

    await pressButtons(user, 'Retry');

    expect(await screen.findByText(TAKEN_CAPTION)).toBeOnTheScreen();
  });
});

describe.each([
  ['a restart', () => restartAt(MARK_TIME)],
  [
    'a return to the app',
    async () => {
      jest.setSystemTime(new Date(MARK_TIME));
      await act(() => services.notificationScheduler.rescheduleAll());
    },
  ],
])('after a launch 33 days ahead and %s with the right date', (_name, correctDate) => {
  beforeEach(async () => {
    await restartAt('2027-03-04T08:04');
    await correctDate();
  });

  it('shows the dose as taken', async () => {
    await renderDay(undefined);

    expect(await screen.findByText(TAKEN_CAPTION)).toBeOnTheScreen();
  });

  it('notifies only of the open dose', async () => {
    const { notifications } = services.adapters;

    await waitFor(() =>
      expect(notifications.requests.map(({ id }) => id)).toEqual([
        `dose-${new Date('2027-01-31T09:00').getTime()}`,
      ]),
    );
  });
});
