import { act, screen } from '@testing-library/react-native';

import { pressButton } from './accessActions';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { launchSignedInServices } from './launchServices';
import { renderScreen } from './renderScreen';
import { isVisitFinal } from '../src/domain/visits/visits';

const NOW = new Date('2027-01-12T08:00:00Z');

const toPageResponse = (items) => [200, { items, nextCursor: null }];

const isVisitCurrent = (visit) => !isVisitFinal(visit) || visit.isOutcomeUnread;

function toDetailResponse(items, url) {
  const item = items.find(({ id }) => url.endsWith(id));
  return item ? [200, item] : [404, { code: 'not_found', detail: url }];
}

function mockReadRoutes(server, state) {
  server
    .onGet('/visits/slots')
    .reply(() => [200, { items: state.slots.map((startsAt) => ({ startsAt })) }]);
  server
    .onGet('/visits')
    .reply(({ params }) =>
      toPageResponse(state.visits.filter(params.current ? isVisitCurrent : isVisitFinal)),
    );
  server.onGet(/^\/visits\//).reply(({ url }) => toDetailResponse(state.visits, url));
  server
    .onGet('/prescriptions')
    .reply(({ params }) =>
      toPageResponse(
        state.prescriptions.filter(
          (item) => !params.redemption || item.redemption === params.redemption,
        ),
      ),
    );
  server.onGet(/^\/prescriptions\//).reply(({ url }) => toDetailResponse(state.prescriptions, url));
  server.onPost('/pharmacies/search').reply(({ data }) => {
    const { query } = JSON.parse(data);
    return [200, { items: state.pharmacies.filter(({ city }) => city.includes(query)) }];
  });
}

/**
 * Renders `Component` with the route's `params` on 12 January 2027 at 09:00, under fake timers. The
 * server's read routes answer from the returned `serverState`, which a test may change.
 */
export async function renderVisitScreen(Component, { params, account, ...initialState } = {}) {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  const serverState = { slots: [], visits: [], prescriptions: [], pharmacies: [], ...initialState };
  const adapters = createFakeAdapters();
  mockReadRoutes(adapters.server, serverState);
  const services = await launchSignedInServices({ adapters, account });
  const { user, getCurrentRoute } = await renderScreen(Component, { services, params });

  return {
    ...adapters,
    services,
    serverState,
    user,
    getCurrentRoute,
    pressButton: (name) => pressButton(user, name),
    pressRadio: async (name) => user.press(await screen.findByRole('radio', { name })),
    advanceTime: (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
    getPostedBodies: (url) =>
      adapters.server.history.post
        .filter((request) => request.url === url)
        .map(({ data }) => data && JSON.parse(data)),
  };
}
