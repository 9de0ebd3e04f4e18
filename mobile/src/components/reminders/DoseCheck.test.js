import { act, screen, waitFor } from '@testing-library/react-native';

import { DueTodaySection } from './DueTodaySection';
import { addSchedule, listTodaysAgenda } from '../../../test/factories/reminders';
import { renderScreen } from '../../../test/renderScreen';
import { SYNC_KEY, launchDevice, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const CHECKING = 'Checking your other phones…';
const CHECKED = 'Up to date with your other phones';
const FAILED = 'Couldn’t check your other phones';

let device;

const renderHome = (services = device) => renderScreen(DueTodaySection, { services });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const markDose = () => device.reminders.markDose(listTodaysAgenda(device)[0], 'taken');

/** Delays the next request that starts with `prefix` until the result is called. */
function delayRequest(prefix, { connection } = device) {
  let resumeRequest;
  const resumption = new Promise((resolve) => {
    resumeRequest = resolve;
  });
  connection.interceptOnce(prefix, (respond) => resumption.then(respond));
  return resumeRequest;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  device = await launchSyncedDevice();
  await addSchedule(device);
  await syncDevices(device);
});

afterEach(() => jest.useRealTimers());

describe('the due list', () => {
  it('says from the start that it is checking', async () => {
    delayRequest('GET /sync/partitions');

    await renderHome();

    expect(screen.getByText(CHECKING)).toBeOnTheScreen();
    expect(screen.getByText('due since 08:00?')).toBeOnTheScreen();
  });

  it('shows a dose as due once it has synced', async () => {
    await renderHome();

    expect(await screen.findByText(CHECKED)).toBeOnTheScreen();
    expect(screen.getByText('due since 08:00')).toBeOnTheScreen();
  });

  it('warns when the check is slow', async () => {
    delayRequest('GET /sync/partitions');
    await renderHome();

    await advanceTime(3000);

    expect(screen.getByText(/A dose may already have been given/)).toBeOnTheScreen();
  });

  it('warns when the check fails', async () => {
    device.connection.interceptOnce('GET /sync/partitions', () => [400]);

    await renderHome();

    expect(await screen.findByText(FAILED)).toBeOnTheScreen();
    expect(screen.getByText('due since 08:00?')).toBeOnTheScreen();
  });

  it('keeps checking during a restore until the log has arrived', async () => {
    await markDose();
    await syncDevices(device);
    const secondDevice = await launchDevice(device.syncServer);
    await renderHome(secondDevice);
    const resumeRequest = delayRequest('GET /sync/partitions/log', secondDevice);

    await act(async () => {
      secondDevice.sync.restore(SYNC_KEY);
    });

    expect(await screen.findByText('due since 08:00?')).toBeOnTheScreen();
    resumeRequest();
    expect(await screen.findByText('Erika · 08:00 · taken 08:04')).toBeOnTheScreen();
  });

  it('mentions no other phone without sync', async () => {
    await device.sync.disable({ shouldDeleteBlob: false });
    device.adapters.network.emit(false);

    await renderHome();

    expect(screen.queryByText(/other phones/)).toBeNull();
    expect(screen.getByText('due since 08:00')).toBeOnTheScreen();
  });
});

describe('a mark', () => {
  it('says offline that it is not sent', async () => {
    device.adapters.network.emit(false);
    await markDose();

    await renderHome();

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('stops saying so once it is sent', async () => {
    device.adapters.network.emit(false);
    await markDose();
    await renderHome();

    await act(async () => device.adapters.network.emit(true));

    await waitFor(() => expect(screen.getByText('Erika · 08:00 · taken 08:04')).toBeOnTheScreen());
  });

  it.each([
    [0, 'Erika · 08:00 · taken 08:04'],
    [1500, 'Erika · 08:00 · sending…'],
  ])('whose upload has taken %i ms shows "%s"', async (durationMs, expectedText) => {
    delayRequest('PUT /sync/partitions');
    await markDose();
    await renderHome();

    await advanceTime(durationMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
