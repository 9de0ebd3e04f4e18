import {
  buildCompletedVisit,
  buildScheduledVisit,
  buildVisit,
  buildVisitInCall,
} from '../../../test/factories/visits';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

const OTHER_ID = '5a0c3e52-9d1b-4b7e-8f20-6c4d2a9e1b33';
const scheduledVisit = buildScheduledVisit();
const scheduledSlot = { id: scheduledVisit.id, slotAt: scheduledVisit.slotAt };

const getScheduledVisits = (services) => services.scheduledVisits.store.getState().visits;

async function launchWithBooking() {
  const services = await launchSignedInServices();
  services.adapters.server.onPost('/visits').reply(201, scheduledVisit);
  await services.visits.bookVisit({ ...scheduledSlot, mode: 'scheduled', symptoms: 'Cough' });
  return services;
}

async function launchWithVisit(visit) {
  const services = await launchSignedInServices();
  services.adapters.server.onGet(`/visits/${visit.id}`).reply(200, visit);
  return services;
}

describe('scheduled visits', () => {
  it('keeps a booked slot across a restart', async () => {
    const services = await restartServices(await launchWithBooking());

    expect(getScheduledVisits(services)).toEqual([scheduledSlot]);
  });

  it('removes a cancelled visit', async () => {
    const services = await launchWithBooking();
    services.adapters.server
      .onPost(`/visits/${scheduledVisit.id}/cancel`)
      .reply(200, buildScheduledVisit({ status: 'cancelled' }));

    await services.visits.cancelVisit(scheduledVisit.id);

    expect(getScheduledVisits(services)).toEqual([]);
  });

  it('removes a visit that the server no longer lists', async () => {
    const services = await launchWithBooking();
    services.adapters.server.onGet('/visits').reply(200, { items: [], nextCursor: null });

    await services.visits.listCurrentVisits();

    expect(getScheduledVisits(services)).toEqual([]);
  });

  it('keeps a visit that the server lists with an unknown status', async () => {
    const services = await launchWithBooking();
    const items = [{ ...scheduledVisit, status: 'rescheduled' }];
    services.adapters.server.onGet('/visits').reply(200, { items, nextCursor: null });

    await services.visits.listCurrentVisits();

    expect(getScheduledVisits(services)).toEqual([scheduledSlot]);
  });

  it('finds a scheduled visit on a later page', async () => {
    const services = await launchSignedInServices();
    services.adapters.server
      .onGet('/visits')
      .reply(({ params }) => [
        200,
        params.cursor
          ? { items: [scheduledVisit], nextCursor: null }
          : { items: [buildVisit({ id: OTHER_ID })], nextCursor: 'page-2' },
      ]);

    await services.visits.listCurrentVisits();

    expect(getScheduledVisits(services)).toEqual([scheduledSlot]);
  });

  it('notifies no subscriber when a poll brings no change', async () => {
    const services = await launchWithBooking();
    const listener = jest.fn();
    services.scheduledVisits.store.subscribe(listener);
    services.adapters.server
      .onGet('/visits')
      .reply(200, { items: [scheduledVisit], nextCursor: null });

    await services.visits.listCurrentVisits();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('partner URLs', () => {
  it('keeps roomUrl out of the cacheable visit', async () => {
    const visit = buildVisitInCall();
    const { visits } = await launchWithVisit(visit);

    expect(await visits.getVisit(visit.id)).not.toHaveProperty('roomUrl');
  });

  it.each([
    ['room_insecure', buildVisitInCall({ roomUrl: 'http://rooms.partner.test/r/token' })],
    ['call_ended', buildCompletedVisit()],
  ])('refuses to open a room with the code %s', async (code, visit) => {
    const { visits } = await launchWithVisit(visit);

    await expect(visits.getRoomUrl(visit.id)).rejects.toMatchObject({ code });
  });

  it('omits media that is not served over HTTPS', async () => {
    const media = [{ title: 'Exercise', mediaType: 'video/mp4', url: 'http://partner.test/a.mp4' }];
    const visit = buildCompletedVisit({ media });
    const { visits } = await launchWithVisit(visit);

    expect((await visits.getVisit(visit.id)).media).toEqual([]);
  });
});

it.each([
  ['booking', 'Cough'],
  [null, undefined],
])(
  'a listed visit with pendingRequest=%p leaves the draft %p',
  async (pendingRequest, expected) => {
    const { adapters, visitDraft, visits } = await launchSignedInServices();
    const visit = buildVisit({ pendingRequest });
    await visitDraft.saveDraft({ visitId: visit.id, patientId: null, symptoms: 'Cough' });
    adapters.server.onGet('/visits').reply(200, { items: [visit], nextCursor: null });

    await visits.listCurrentVisits();

    expect(visitDraft.store.getState().draft?.symptoms).toBe(expected);
  },
);
