import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildScheduledVisit, buildVisit } from '../../../../test/factories/visits';
import { NOTIFICATION_PERMISSIONS } from '../../../../test/fakes/notifications';
import { renderVisits } from '../../../../test/renderVisits';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: true }),
    getMicrophonePermissionsAsync: async () => ({ granted: true }),
  },
}));

const SLOTS = ['2027-01-13T15:30:00Z', '2027-01-13T16:15:00Z'];
const OUTAGE = { code: 'partner_unavailable', detail: 'The partner timed out' };

afterEach(() => jest.useRealTimers());

async function openBooking(serverState) {
  const app = await renderVisits({ slots: SLOTS, ...serverState });
  await app.pressButton(/^Doctor visit/);
  return app;
}

async function openSymptoms() {
  const app = await openBooking();
  await app.pressButton('Continue');
  return app;
}

async function openConsentForSlot() {
  const app = await openBooking();
  await app.pressRadio('Schedule');
  await app.pressRadio('16:30');
  await app.pressButton('Continue with Wed 16:30');
  await app.user.paste(screen.getByLabelText('Your symptoms'), ' Sore throat since Sunday\n');
  await app.pressButton('Continue to consent');
  await screen.findByRole('heading', { name: 'Your consent' });
  return app;
}

describe('time', () => {
  it.each(['112', '116117'])('dials %s', async (phoneNumber) => {
    const { user } = await openBooking();

    await user.press(screen.getByRole('link', { name: new RegExp(phoneNumber) }));

    expect(openURL).toHaveBeenCalledWith(`tel:${phoneNumber}`);
  });

  it('says when no slot is free', async () => {
    const { pressRadio } = await openBooking({ slots: [] });

    await pressRadio('Schedule');

    expect(await screen.findByText('No free times this week')).toBeOnTheScreen();
  });

  it('loads the slots on a retry after an outage', async () => {
    const { server, pressRadio, pressButton } = await openBooking();
    server.onGet('/visits/slots').reply(503, OUTAGE);
    await pressRadio('Schedule');
    await screen.findByText(/partner can’t be reached/);
    server.onGet('/visits/slots').reply(200, { items: [{ startsAt: SLOTS[0] }] });

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: '16:30' })).toBeOnTheScreen();
  });

  it('leads to the active visit instead of queueing a second one', async () => {
    const { pressButton } = await openBooking({ visits: [buildVisit()] });

    await pressButton('Return to your current visit');

    expect(await screen.findByRole('heading', { name: 'You’re next' })).toBeOnTheScreen();
  });
});

describe('symptoms', () => {
  it.each([
    ['whitespace', '  ', 'Please fill this in.'],
    ['1001 characters', 'x'.repeat(1001), 'Please use at most 1000 characters.'],
  ])('rejects %s', async (_description, text, expectedMessage) => {
    const { user, pressButton } = await openSymptoms();
    await user.paste(screen.getByLabelText('Your symptoms'), text);

    await pressButton('Continue to consent');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('adds suggested symptoms to the text', async () => {
    const { pressButton } = await openSymptoms();

    await pressButton('Add “Cough”');
    await pressButton('Add “Fever”');

    expect(screen.getByLabelText('Your symptoms')).toHaveDisplayValue('Cough, Fever');
  });

  it('asks before closing the booking discards them', async () => {
    const { pressButton } = await openSymptoms();
    await pressButton('Add “Cough”');

    await pressButton('Back');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it('sends nothing when it is declined', async () => {
    const { pressButton, getPostedBodies } = await openConsentForSlot();

    await pressButton('Not now');

    expect(getPostedBodies('/visits')).toEqual([]);
  });

  it('sends only the slot, the symptoms and the consent version', async () => {
    const { server, pressButton, getPostedBodies } = await openConsentForSlot();
    server.onPost('/visits').reply(201, buildScheduledVisit());

    await pressButton('Agree and book');

    await screen.findByRole('heading', { name: 'Consent given' });
    expect(getPostedBodies('/visits')).toEqual([
      {
        id: expect.any(String),
        mode: 'scheduled',
        slotAt: SLOTS[0],
        symptoms: 'Sore throat since Sunday',
        consentVersion: 1,
      },
    ]);
  });

  it('reuses the id when a booking is retried', async () => {
    const { server, pressButton, getPostedBodies } = await openConsentForSlot();
    server
      .onPost('/visits')
      .networkErrorOnce()
      .onPost('/visits')
      .replyOnce(200, buildScheduledVisit());
    await pressButton('Agree and book');
    await screen.findByText(/couldn’t reach your insurer/);

    await pressButton('Agree and book');

    await screen.findByRole('heading', { name: 'Consent given' });
    const [firstRequest, secondRequest] = getPostedBodies('/visits');
    expect(secondRequest.id).toBe(firstRequest.id);
  });

  it('requests the notification permission for the reminder of a booked slot', async () => {
    const { server, notifications, pressButton } = await openConsentForSlot();
    notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
    server.onPost('/visits').reply(201, buildScheduledVisit());

    await pressButton('Agree and book');
    await pressButton('View appointment');

    await screen.findByRole('heading', { name: 'See you at 16:30' });
    expect(notifications.permission.granted).toBe(true);
  });

  it('says when the server kept an earlier attempt with another slot', async () => {
    const { server, pressButton } = await openConsentForSlot();
    server.onPost('/visits').reply(200, buildScheduledVisit({ slotAt: SLOTS[1] }));

    await pressButton('Agree and book');

    expect(await screen.findByText(/first attempt had already reached us/)).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow at 17:15')).toBeOnTheScreen();
  });
});
