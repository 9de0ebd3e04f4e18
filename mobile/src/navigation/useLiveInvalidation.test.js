import { screen } from '@testing-library/react-native';

import { buildMailbox, buildStatement } from '../../test/factories/mailbox';
import { renderMailboxApp } from '../../test/renderMailbox';
import { queryKeys } from '../hooks/queryKeys';

it.each(['statementPosted', 'ready'])('refetches the open list on a %s message', async (type) => {
  const statements = [];
  const { emitEvent } = await renderMailboxApp({ statements });
  await screen.findByText('No statements yet');
  statements.push(buildStatement({ title: 'Dentist' }));

  await emitEvent({ type, id: statements[0].id });

  expect(await screen.findByText('Dentist')).toBeVisible();
});

it.each([
  ['doctorReady', 'visits'],
  ['prescriptionIssued', 'visits'],
  ['prescriptionUpdated', 'prescriptions'],
])('on a %s event invalidates the %s', async (type, area) => {
  const { services, emitEvent } = await renderMailboxApp({ tabName: 'Home' });
  const queryKey = queryKeys[area].detail('item-id');
  services.queryClient.setQueryData(queryKey, {});

  await emitEvent({ type, id: 'item-id' });

  expect(services.queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

it('refetches when the event arrives during the initial fetch', async () => {
  let sendResponse;
  const delayedResponse = new Promise((resolve) => {
    sendResponse = resolve;
  });
  const { services, emitEvent } = await renderMailboxApp({
    overrideRoutes: (server) => server.onGet('/mailbox').reply(() => delayedResponse),
  });
  services.adapters.server.onGet('/mailbox').reply(200, buildMailbox({ enabled: true }));

  await emitEvent({ type: 'mailboxUpdated' });
  sendResponse([200, buildMailbox({ enabled: false })]);

  expect(await screen.findByText('No statements yet')).toBeVisible();
});
