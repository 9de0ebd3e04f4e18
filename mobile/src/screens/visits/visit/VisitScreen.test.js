import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';

import {
  ROOM_URL,
  buildCompletedVisit,
  buildPrescription,
  buildScheduledVisit,
  buildVisit,
  buildVisitInCall,
} from '../../../../test/factories/visits';
import { renderVisits } from '../../../../test/renderVisits';
import { ACTIVE_POLL_INTERVAL_MS } from '../../../constants/pollIntervals';
import { IDLE_TIMEOUT_MS } from '../../../domain/access/limits';

jest.mock('expo-keep-awake');
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: true }),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
  },
}));

const ROOM_LABEL = 'Video call with your doctor';
const VIDEO = {
  title: 'Breathing exercise',
  mediaType: 'video/mp4',
  url: 'https://partner.test/exercise.mp4',
};

beforeEach(() => Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true }));
afterEach(() => jest.useRealTimers());

const getLockStatus = ({ lock }) => lock.store.getState().status;

async function openWaitingRoom(overrides) {
  const app = await renderVisits({ visits: [buildVisit(overrides)] });
  await app.pressButton('Open waiting room');
  await screen.findByText('Waiting room');
  return app;
}

async function joinCall() {
  const app = await renderVisits({ visits: [buildVisitInCall()] });
  await app.pressButton('Join the call');
  return { ...app, room: await screen.findByLabelText(ROOM_LABEL) };
}

async function openSummary(overrides) {
  const app = await renderVisits({ visits: [buildCompletedVisit(overrides)] });
  await app.pressButton(/^Doctor visit/);
  await app.pressButton('Past visits');
  await app.pressButton(/Dr. Aylin Demir/);
  await screen.findByText('Visit summary');
  return app;
}

describe('scheduled visit', () => {
  it('becomes the waiting room at its slot without a live event', async () => {
    const visit = buildScheduledVisit({ slotAt: '2027-01-12T08:00:30Z' });
    const { serverState, pressButton, advanceTime } = await renderVisits({ visits: [visit] });
    await pressButton(/Today at 09:00/);
    await screen.findByRole('heading', { name: 'See you at 09:00' });

    serverState.visits = [{ ...visit, status: 'waiting' }];
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    expect(await screen.findByText('Waiting room')).toBeOnTheScreen();
  });

  it.each([
    ['09:15', 'unlocked'],
    ['12:00', 'locked'],
  ])('with a slot at %s is %s after the idle timeout', async (time, expectedStatus) => {
    const visit = buildScheduledVisit({ slotAt: `2027-01-12T${time}:00+01:00` });
    const { services, pressButton, advanceTime } = await renderVisits({ visits: [visit] });
    await pressButton(/Today at/);
    await screen.findByRole('heading', { name: `See you at ${time}` });

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe(expectedStatus);
  });
});

describe('waiting room', () => {
  it('stays unlocked for longer than the idle timeout', async () => {
    const { services, advanceTime } = await openWaitingRoom();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('unlocked');
  });

  it('locks after the idle timeout while the server is unreachable', async () => {
    const { server, services, advanceTime } = await openWaitingRoom();
    server.onGet(/^\/visits\//).networkError();
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);
    await screen.findByText(/You keep your place/);

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('locked');
  });

  it.each([
    [3, 'You’re number 3'],
    [null, 'You’re checked in'],
  ])('shows queuePosition=%s as "%s"', async (queuePosition, name) => {
    await openWaitingRoom({ queuePosition });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('opens the room without a live event', async () => {
    const { serverState, advanceTime } = await openWaitingRoom();

    serverState.visits = [buildVisitInCall()];
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    expect(await screen.findByLabelText(ROOM_LABEL)).toHaveProp('url', ROOM_URL);
  });

  it('requests a missing permission', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    const { pressButton } = await openWaitingRoom();

    await pressButton('Microphone: Allow');

    await waitFor(() => expect(screen.getAllByText('Ready')).toHaveLength(2));
  });

  it('opens the settings for a blocked permission', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { pressButton, systemSettings } = await openWaitingRoom();

    await pressButton('Microphone: Settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('explains a cancellation that came too late', async () => {
    const { server, pressButton } = await openWaitingRoom();
    server
      .onPost(/\/cancel$/)
      .reply(409, { code: 'visit_not_cancellable', detail: 'status=inCall' });

    await pressButton('Cancel visit');
    await pressButton('Yes, cancel visit');

    expect(await screen.findByText(/has already started/)).toBeOnTheScreen();
  });
});

describe('video call', () => {
  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await joinCall();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('stays unlocked for longer than the idle timeout', async () => {
    const { services, advanceTime } = await joinCall();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('unlocked');
  });

  it('closes the room while the app is locked', async () => {
    const { services, room } = await joinCall();

    await act(async () => services.lock.lockApp());

    expect(room).not.toBeOnTheScreen();
  });

  it('links to the settings when the microphone is blocked', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { pressButton, systemSettings } = await joinCall();

    await pressButton('Open settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('reopens the room after it failed', async () => {
    const { room, pressButton } = await joinCall();
    fireEvent(room, 'error', { code: 'call_interrupted' });

    await pressButton('Rejoin the call');

    expect(await screen.findByLabelText(ROOM_LABEL)).toBeOnTheScreen();
  });

  it('keeps the same room open when leaving is declined', async () => {
    const { room, pressButton } = await joinCall();

    await pressButton('Minimise');
    await pressButton('Stay in the call');

    expect(room).toBeOnTheScreen();
  });

  it('puts the prescription on Home without a live event', async () => {
    const { serverState, pressButton, advanceTime } = await joinCall();
    const prescriptions = [buildPrescription()];
    Object.assign(serverState, { prescriptions, visits: [buildCompletedVisit({ prescriptions })] });
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Ibuprofen 600 mg/ })).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it("shows the date, the duration and the doctor's text", async () => {
    await openSummary();

    expect(screen.getByText('12 January · 11 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Viral throat infection.')).toBeOnTheScreen();
  });

  it("gives the player the media's URL", async () => {
    await openSummary({ media: [VIDEO] });

    expect(screen.getByLabelText(VIDEO.title).props.player.source).toEqual({ uri: VIDEO.url });
  });

  it('keeps the player out of the native full screen, which the lock cannot cover', async () => {
    await openSummary({ media: [VIDEO] });

    expect(screen.getByLabelText(VIDEO.title).props.fullscreenOptions).toEqual({ enable: false });
  });

  it('reloads a video that failed', async () => {
    const { pressButton } = await openSummary({ media: [VIDEO] });
    const { player } = screen.getByLabelText(VIDEO.title).props;
    act(() => player.emit('statusChange', { status: 'error' }));

    await pressButton('Retry');

    expect(screen.queryByText(/video didn’t load/)).toBeNull();
  });
});
