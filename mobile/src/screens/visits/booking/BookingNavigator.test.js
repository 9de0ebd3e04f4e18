import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { BookingNavigator } from './BookingNavigator';
import { buildCoInsuredPerson } from '../../../../test/factories/account';
import { buildScheduledVisit, buildVisit } from '../../../../test/factories/visits';
import { NOTIFICATION_PERMISSIONS } from '../../../../test/fakes/notifications';
import { restartServices } from '../../../../test/launchServices';
import { renderScreen } from '../../../../test/renderScreen';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const SLOTS = ['2027-01-13T15:30:00Z', '2027-01-13T16:15:00Z'];
const PARTNER_ERROR = { code: 'partner_unavailable', detail: 'The partner timed out' };

afterEach(() => jest.useRealTimers());

const renderBooking = (serverState) =>
  renderVisitScreen(BookingNavigator, { slots: SLOTS, ...serverState });

async function openSymptoms() {
  const view = await renderBooking();
  await view.pressButton('Continue');
  return view;
}

async function openConsentForSlot() {
  const view = await renderBooking();
  await view.pressRadio('Schedule');
  await view.pressRadio('16:30');
  await view.pressButton('Continue with Wed 16:30');
  await view.user.paste(screen.getByLabelText('Your symptoms'), ' Sore throat since Sunday\n');
  await view.pressButton('Continue to consent');
  await screen.findByRole('heading', { name: 'Your consent' });
  return view;
}

describe('time', () => {
  it.each(['112', '116117'])('dials %s', async (phoneNumber) => {
    const { user } = await renderBooking();

    await user.press(screen.getByRole('link', { name: new RegExp(phoneNumber) }));

    expect(openURL).toHaveBeenCalledWith(`tel:${phoneNumber}`);
  });

  it('shows a notice when no slot is available', async () => {
    const { pressRadio } = await renderBooking({ slots: [] });

    await pressRadio('Schedule');

    expect(await screen.findByText('No free times in the next seven days')).toBeOnTheScreen();
  });

  it('loads the slots on a retry after an outage', async () => {
    const { server, pressRadio, pressButton } = await renderBooking();
    server.onGet('/visits/slots').reply(503, PARTNER_ERROR);
    await pressRadio('Schedule');
    await screen.findByText(/partner can’t be reached/);
    server.onGet('/visits/slots').reply(200, { items: [{ startsAt: SLOTS[0] }] });

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: '16:30' })).toBeOnTheScreen();
  });

  it('opens the active visit instead of queueing a second one', async () => {
    const visit = buildVisit();
    const { pressButton, getCurrentRoute } = await renderBooking({ visits: [visit] });

    await pressButton('Return to your current visit');

    expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } });
  });
});

it.each([
  ['Past visits', 'PastVisits'],
  ['Prescriptions', 'Prescriptions'],
])('navigates from the button "%s" to %s', async (buttonName, expectedRouteName) => {
  const { pressButton, getCurrentRoute } = await renderBooking();

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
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
        patientId: null,
        symptoms: 'Sore throat since Sunday',
        consentVersion: 2,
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

  it('confirms a booking whose response was lost', async () => {
    const { server, serverState, pressButton } = await openConsentForSlot();
    server.onPost('/visits').reply(({ data }) => {
      serverState.visits = [buildScheduledVisit({ id: JSON.parse(data).id })];
      return [504];
    });

    await pressButton('Agree and book');

    expect(await screen.findByRole('heading', { name: 'Consent given' })).toBeOnTheScreen();
  });

  it('opens the booked visit', async () => {
    const { server, pressButton, getCurrentRoute } = await openConsentForSlot();
    const visit = buildScheduledVisit();
    server.onPost('/visits').reply(201, visit);

    await pressButton('Agree and book');
    await pressButton('View appointment');

    expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } });
  });

  it.each([
    { status: 'cancelled', cancellationReason: 'slotUnavailable' },
    { pendingRequest: 'cancellation' },
  ])('does not confirm a retry whose visit has %j', async (overrides) => {
    const { server, pressButton, getCurrentRoute } = await openConsentForSlot();
    const visit = buildScheduledVisit(overrides);
    server.onPost('/visits').reply(201, visit);

    await pressButton('Agree and book');

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } }),
    );
  });

  it('requests the notification permission for the reminder of a booked slot', async () => {
    const { server, notifications, pressButton } = await openConsentForSlot();
    notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
    server.onPost('/visits').reply(201, buildScheduledVisit());

    await pressButton('Agree and book');
    await pressButton('View appointment');

    await waitFor(() => expect(notifications.permission.granted).toBe(true));
  });

  it('warns when the server kept an earlier attempt with another slot', async () => {
    const { server, pressButton } = await openConsentForSlot();
    server.onPost('/visits').reply(200, buildScheduledVisit({ slotAt: SLOTS[1] }));

    await pressButton('Agree and book');

    expect(await screen.findByText(/first attempt had already reached us/)).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow at 17:15')).toBeOnTheScreen();
  });
});

describe('an unanswered booking', () => {
  const pendingVisit = buildScheduledVisit({ pendingRequest: 'booking' });

  it('is shown as being confirmed', async () => {
    const { server, pressButton } = await openConsentForSlot();
    server.onPost('/visits').reply(201, pendingVisit);

    await pressButton('Agree and book');

    expect(await screen.findByText('Being confirmed')).toBeOnTheScreen();
  });

  it('is offered in place of a second one', async () => {
    const { pressButton, getCurrentRoute } = await renderBooking({ visits: [pendingVisit] });

    await pressButton('Return to your current visit');

    expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: pendingVisit.id } });
  });
});

describe('who it is for', () => {
  const partner = buildCoInsuredPerson({ id: 'P-02', givenName: 'Jonas', birthDate: '1984-09-27' });
  const renderFamily = (...coInsuredPersons) => renderBooking({ account: { coInsuredPersons } });

  async function openChildConsent() {
    const view = await renderFamily(buildCoInsuredPerson());
    await view.pressRadio('Mila');
    await view.pressButton('Continue');
    await view.pressButton('Add “Fever”');
    await view.pressButton('Continue to consent');
    return view;
  }

  it('is not asked without an eligible child', async () => {
    await renderFamily(partner);

    expect(screen.queryByText('Who is it for?')).toBeNull();
  });

  it('offers no other adult', async () => {
    await renderFamily(partner, buildCoInsuredPerson());

    expect(screen.getByRole('radio', { name: 'Erika (me)' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Jonas' })).toBeNull();
  });

  it('offers no slot from the 18th birthday on', async () => {
    const { pressRadio } = await renderFamily(buildCoInsuredPerson({ birthDate: '2009-01-13' }));

    await pressRadio('Mila');
    await pressRadio('Schedule');

    expect(await screen.findByText(/Mila turns 18 soon/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '16:30' })).toBeNull();
  });

  it("asks for consent as the child's guardian", async () => {
    await openChildConsent();

    expect(await screen.findByText('Mila Mustermann, born 3 May 2017')).toBeOnTheScreen();
    expect(screen.getByText(/^As Mila’s legal guardian/)).toBeOnTheScreen();
  });

  it("sends the child's id", async () => {
    const { pressButton, getPostedBodies } = await openChildConsent();

    await pressButton('Agree and see a doctor');

    await waitFor(() => expect(getPostedBodies('/visits')).toMatchObject([{ patientId: 'P-03' }]));
  });
});

describe('typed symptoms', () => {
  const getDraft = ({ visitDraft }) => visitDraft.store.getState().draft;

  async function reopenAfterKill() {
    const view = await openSymptoms();
    await view.pressButton('Add “Cough”');
    await view.advanceTime(100);
    screen.unmount();
    const services = await restartServices(view.services);
    await renderScreen(BookingNavigator, { services });
    return { ...view, services };
  }

  it('survive a kill', async () => {
    const { pressButton } = await reopenAfterKill();

    await pressButton('Continue');

    expect(screen.getByLabelText('Your symptoms')).toHaveDisplayValue('Cough');
  });

  it('can be discarded after a kill', async () => {
    const { services, pressButton } = await reopenAfterKill();

    await pressButton('Discard');

    expect(getDraft(services)).toBeNull();
  });

  it('are deleted by the booking', async () => {
    const { server, services, pressButton } = await openConsentForSlot();
    server
      .onPost('/visits')
      .reply(({ data }) => [201, buildScheduledVisit({ id: JSON.parse(data).id })]);

    await pressButton('Agree and book');

    await screen.findByRole('heading', { name: 'Consent given' });
    expect(getDraft(services)).toBeNull();
  });
});
