import { waitFor } from '@testing-library/react-native';

import { launchSignedInServices, restartServices } from '../../../test/launchServices';

const STATEMENT_ID = 'statement-id';
const STATEMENT_URL = `/statements/${STATEMENT_ID}`;

const listReceiptRequests = ({ adapters }) =>
  adapters.server.history.patch.filter(({ url }) => url === STATEMENT_URL);

it.each([
  [200, 0],
  [404, 0],
  [429, 1],
  [503, 1],
])('after status %i keeps %i receipts for a retry', async (status, expectedCount) => {
  const { adapters, readReceiptQueue, storage } = await launchSignedInServices();
  adapters.server.onPatch(STATEMENT_URL, { read: true }).reply(status);

  await readReceiptQueue.markAsRead(STATEMENT_ID);

  expect(await storage.listRowIds('readReceipts')).toHaveLength(expectedCount);
});

it('sends no receipt while offline', async () => {
  const services = await launchSignedInServices();
  services.adapters.network.emit(false);
  const requestSpy = jest.spyOn(services.api, 'request');
  await waitFor(() => expect(services.serverAccess.store.getState().isAvailable).toBe(false));

  await services.readReceiptQueue.markAsRead(STATEMENT_ID);

  expect(requestSpy).not.toHaveBeenCalledWith(expect.objectContaining({ url: STATEMENT_URL }));
});

it('sends a stored receipt on the first connection after a restart', async () => {
  const services = await launchSignedInServices();
  services.adapters.network.emit(false);
  await services.readReceiptQueue.markAsRead(STATEMENT_ID);
  await restartServices(services);

  services.adapters.network.emit(true);
  services.adapters.pushGateway.emit({ type: 'ready' });

  await waitFor(() => expect(listReceiptRequests(services)).toHaveLength(1));
});

it('sends the receipt when it cannot be stored', async () => {
  const services = await launchSignedInServices();
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('SQLITE_FULL'));

  await services.readReceiptQueue.markAsRead(STATEMENT_ID);

  expect(listReceiptRequests(services)).toHaveLength(1);
});
