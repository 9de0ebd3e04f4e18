import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';

import { VisitScreen } from './VisitScreen';
import {
  CHILD_PATIENT,
  ROOM_URL,
  buildCompletedVisit,
  buildPrescription,
  buildScheduledVisit,
  buildVisit,
  buildVisitInCall,
} from '../../../../test/factories/visits';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';
import { OpenVisitCards } from '../../../components/visits/OpenVisitCards';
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

const renderVisit = (visit, Component = VisitScreen) =>
  renderVisitScreen(Component, { params: { id: visit.id }, visits: [visit] });

async function renderWaitingRoom(overrides) {
  const view = await renderVisit(buildVisit(overrides));
  await screen.findByText('Waiting room');
  return view;
}

async function renderCall() {
  const view = await renderVisit(buildVisitInCall());
  return { ...view, room: await screen.findByLabelText(ROOM_LABEL) };
}

async function renderSummary(overrides) {
  const view = await renderVisit(buildCompletedVisit(overrides));
  await screen.findByText('Visit summary');
  return view;
}

describe('scheduled visit', () => {
  it('becomes the waiting room at its slot without a live event', async () => {
    const visit = buildScheduledVisit({ slotAt: '2027-01-12T08:00:30Z' });
    const { serverState, advanceTime } = await renderVisit(visit);
    await screen.findByRole('heading', { name: 'See you at 09:00' });

    serverState.visits = [{ ...visit, status: 'waiting' }];
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    expect(await screen.findByText('Waiting room')).toBeOnTheScreen();
  });

  it('says so when the waiting room is late', async () => {
    await renderVisit(buildScheduledVisit({ slotAt: '2027-01-12T07:30:00Z' }));

    expect(await screen.findByText(/running late/)).toBeOnTheScreen();
  });

  it.each([
    ['09:15', 'unlocked'],
    ['12:00', 'locked'],
  ])('with a slot at %s is %s after the idle timeout', async (time, expectedStatus) => {
    const visit = buildScheduledVisit({ slotAt: `2027-01-12T${time}:00+01:00` });
    const { services, advanceTime } = await renderVisit(visit);
    await screen.findByRole('heading', { name: `See you at ${time}` });

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe(expectedStatus);
  });
});

describe('waiting room', () => {
  it('stays unlocked for longer than the idle timeout', async () => {
    const { services, advanceTime } = await renderWaitingRoom();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('unlocked');
  });

  it('locks after the idle timeout while the server is unreachable', async () => {
    const { server, services, advanceTime } = await renderWaitingRoom();
    server.onGet(/^\/visits\//).networkError();
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);
    await screen.findByText(/You keep your place/);

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('locked');
  });

  it('drops the estimate while the server is unreachable', async () => {
    const { server, advanceTime } = await renderWaitingRoom();
    server.onGet(/^\/visits\//).networkError();

    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    await screen.findByText(/You keep your place/);
    expect(screen.queryByText(/About 4 minutes/)).toBeNull();
  });

  it.each([
    [1, 'You’re next'],
    [3, 'You’re number 3'],
    [null, 'You’re checked in'],
  ])('shows queuePosition=%s as "%s"', async (queuePosition, name) => {
    await renderWaitingRoom({ queuePosition });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('opens the room without a live event', async () => {
    const { serverState, advanceTime } = await renderWaitingRoom();

    serverState.visits = [buildVisitInCall()];
    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    expect(await screen.findByLabelText(ROOM_LABEL)).toHaveProp('url', ROOM_URL);
  });

  it('requests a missing permission', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    const { pressButton } = await renderWaitingRoom();

    await pressButton('Microphone: Allow');

    await waitFor(() => expect(screen.getAllByText('Ready')).toHaveLength(2));
  });

  it('opens the settings for a blocked permission', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { pressButton, systemSettings } = await renderWaitingRoom();

    await pressButton('Microphone: Settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('explains a cancellation that came too late', async () => {
    const { server, pressButton } = await renderWaitingRoom();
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

    await renderCall();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('stays unlocked for longer than the idle timeout', async () => {
    const { services, advanceTime } = await renderCall();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(getLockStatus(services)).toBe('unlocked');
  });

  it('closes the room while the app is locked', async () => {
    const { services, room } = await renderCall();

    await act(async () => services.lock.lockApp());

    expect(room).not.toBeOnTheScreen();
  });

  it('links to the settings when the microphone is blocked', async () => {
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { pressButton, systemSettings } = await renderCall();

    await pressButton('Open settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('reopens the room after it failed', async () => {
    const { room, pressButton } = await renderCall();
    fireEvent(room, 'error', { code: 'call_interrupted' });

    await pressButton('Rejoin the call');

    expect(await screen.findByLabelText(ROOM_LABEL)).toBeOnTheScreen();
  });

  it('keeps the same room open when leaving is declined', async () => {
    const { room, pressButton } = await renderCall();

    await pressButton('Minimise');
    await pressButton('Stay in the call');

    expect(room).toBeOnTheScreen();
  });

  it('refreshes the open prescriptions when a poll reports its end', async () => {
    const VisitWithHomeCards = (props) => (
      <>
        <VisitScreen {...props} />
        <OpenVisitCards />
      </>
    );
    const { serverState, advanceTime } = await renderVisit(buildVisitInCall(), VisitWithHomeCards);
    await screen.findByLabelText(ROOM_LABEL);
    const prescriptions = [buildPrescription()];
    Object.assign(serverState, { prescriptions, visits: [buildCompletedVisit({ prescriptions })] });

    await advanceTime(ACTIVE_POLL_INTERVAL_MS);

    expect(await screen.findByText('Your prescription is ready')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('shows the date and the duration', async () => {
    await renderSummary();

    expect(screen.getByText('12 January · 11 minutes')).toBeOnTheScreen();
  });

  it("shows the doctor's text", async () => {
    await renderSummary();

    expect(screen.getByText('Viral throat infection.')).toBeOnTheScreen();
  });

  it("passes the media's URL to the player", async () => {
    await renderSummary({ media: [VIDEO] });

    expect(screen.getByLabelText(VIDEO.title).props.player.source).toEqual({ uri: VIDEO.url });
  });

  it('keeps the player out of the native full screen, which the lock cannot cover', async () => {
    await renderSummary({ media: [VIDEO] });

    expect(screen.getByLabelText(VIDEO.title).props.fullscreenOptions).toEqual({ enable: false });
  });

  it('reloads a video that failed', async () => {
    const { pressButton } = await renderSummary({ media: [VIDEO] });
    const { player } = screen.getByLabelText(VIDEO.title).props;
    act(() => player.emit('statusChange', { status: 'error' }));

    await pressButton('Retry');

    expect(screen.queryByText(/video didn’t load/)).toBeNull();
  });
});

it.each([
  ['Being confirmed', buildVisit({ status: 'requested', pendingRequest: 'booking' })],
  ['Being confirmed', buildScheduledVisit({ pendingRequest: 'booking' })],
  ['Being cancelled', buildVisit({ pendingRequest: 'cancellation' })],
])('shows an unanswered request as "%s"', async (name, visit) => {
  await renderVisit(visit);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('replaces the estimate with a notice while the partner is unavailable', async () => {
  await renderWaitingRoom({ isPartnerUnavailable: true });

  expect(screen.getByText('We can’t reach our telemedicine partner')).toBeOnTheScreen();
  expect(screen.queryByText(/About 4 minutes/)).toBeNull();
});

it.each([buildScheduledVisit, buildVisit, buildCompletedVisit])(
  'names the child in the view for %p',
  async (buildItem) => {
    await renderVisit(buildItem({ patient: CHILD_PATIENT }));

    expect(await screen.findByText(/^For Mila/)).toBeOnTheScreen();
  },
);

it('says which part of the result is missing', async () => {
  await renderSummary({ omittedParts: ['prescription'] });

  expect(screen.getByText(/A prescription arrived damaged/)).toBeOnTheScreen();
});

describe('a visit that the partner cancelled', () => {
  const visit = buildVisit({
    status: 'cancelled',
    cancellationReason: 'partner',
    patient: CHILD_PATIENT,
    isOutcomeUnread: true,
  });

  it('is marked as read when it is shown', async () => {
    const { getPostedBodies } = await renderVisit(visit);

    await screen.findByRole('heading', { name: 'Our partner cancelled your visit' });

    await waitFor(() => expect(getPostedBodies(`/visits/${visit.id}/read`)).toHaveLength(1));
  });

  it('books again with its patient and symptoms', async () => {
    const { pressButton, getCurrentRoute } = await renderVisit(visit);

    await pressButton('Book another visit');

    expect(getCurrentRoute()).toEqual({
      name: 'BookVisit',
      params: { patientId: 'P-03', symptoms: visit.symptoms },
    });
  });
});
