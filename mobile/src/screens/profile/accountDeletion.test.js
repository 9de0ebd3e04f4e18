import { act, screen, waitFor } from '@testing-library/react-native';

import { ConfirmAccountDeletionScreen } from './ConfirmAccountDeletionScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { fillFields, findHeading, pressButton } from '../../../test/accessActions';
import { addInvoice, addKeptInvoice, listInvoices } from '../../../test/factories/invoices';
import { addEntry, getEntry } from '../../../test/factories/record';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import {
  OTHER_KEY,
  addDocument,
  addDoseMark,
  launchSyncedDevice,
  readDocument,
  syncDevices,
} from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const DELETION_URL = '/account/deletion';
const STATUS_URL = '/account/deletion/status';

let services;
let server;

beforeEach(async () => {
  services = await launchSignedInServices();
  server = services.adapters.server;
});

async function submitPassword(recordOption = 'keep') {
  const params = { recordOption };
  const rendered = await renderScreen(ConfirmAccountDeletionScreen, { services, params });
  await fillFields(rendered.user, { Password: 'linden leaf 27' });
  await pressButton(rendered.user, 'Delete account for good');
  return rendered;
}

async function restartWithoutTokens() {
  await services.api.clearTokens();
  services = await restartServices(services);
}

it('keeps the record unless the user chooses otherwise', async () => {
  const { user, getCurrentRoute } = await renderScreen(DeleteAccountScreen, { services });

  await pressButton(user, 'Continue');

  expect(getCurrentRoute().params).toEqual({ recordOption: 'keep' });
});

it('warns of an unsent submission', async () => {
  await renderScreen(DeleteAccountScreen, { services });

  await act(async () =>
    services.uploadQueue.store.setState({ submissions: [buildSubmission({ status: 'rejected' })] }),
  );

  expect(screen.getByText(/1 submission hasn’t been sent yet/)).toBeOnTheScreen();
});

it('removes the account, its caches and its visit reminders, and keeps the PIN', async () => {
  server.onPost(DELETION_URL).reply(204);
  await services.storage.commit({ puts: [{ collection: 'cachedQueries', id: '1', value: {} }] });
  services.scheduledVisits.store.setState({ visits: [{ id: '1', slotAt: '2099-01-01T09:00Z' }] });

  const { getCurrentRoute } = await submitPassword();

  await waitFor(() => expect(getCurrentRoute().name).toBe('AccountDeleted'));
  expect(services.session.store.getState().account).toBeNull();
  expect(await services.storage.listRowIds('cachedQueries')).toEqual([]);
  expect(services.scheduledVisits.store.getState().visits).toEqual([]);
  expect(services.lock.store.getState().hasPin).toBe(true);
});

it('forgets the submissions of the deleted account', async () => {
  server.onPost(DELETION_URL).reply(204);
  await serveSubmissions(services, [buildSubmission()]);

  const { getCurrentRoute } = await submitPassword();

  await waitFor(() => expect(getCurrentRoute().name).toBe('AccountDeleted'));
  expect(services.submissionRows.store.getState().rows).toEqual([]);
});

describe('with the record kept', () => {
  async function deleteAccount() {
    server.onPost(DELETION_URL).reply(204);
    const { getCurrentRoute } = await submitPassword();
    await waitFor(() => expect(getCurrentRoute().name).toBe('AccountDeleted'));
  }

  it('unlinks the people from the contract', async () => {
    const person = await addEntry(services, 'person', { coInsuredId: 'P-03' });

    await deleteAccount();

    expect(getEntry(services, person).value.coInsuredId).toBeNull();
  });

  it("deletes a queued invoice's details, unless it was kept for later", async () => {
    server.onPost('/submissions').networkError();
    await queueSubmission(services);
    const [{ id }] = services.uploadQueue.store.getState().submissions;
    await addInvoice(services, { provider: 'Dr. Albers' }, id);
    const keptId = await addKeptInvoice(services);
    await services.keptInvoices.sendInvoices([keptId]);

    await deleteAccount();

    expect(listInvoices(services)).toMatchObject([{ id: keptId }]);
  });

  it('ends the notifications of payments', async () => {
    const { notifications } = services.adapters;
    await addInvoice(services, { dueDate: '2099-01-05' });
    await waitFor(() => expect(notifications.requests).not.toEqual([]));

    await deleteAccount();

    await waitFor(() => expect(notifications.requests).toEqual([]));
  });
});

describe('with the record kept and more of it in the cloud copy', () => {
  let otherDevice;
  let document;

  beforeEach(async () => {
    otherDevice = await launchSyncedDevice();
    services = await launchSyncedDevice(otherDevice.syncServer);
    server = services.adapters.server;
    server.onPost(DELETION_URL).reply(() => {
      Object.assign(services.syncServer, { blob: null, months: new Map(), attachments: new Map() });
      return [204];
    });
    server.onPost(STATUS_URL).reply(200, { isDeleted: false });
    document = await addDocument(otherDevice, 'Findings');
    await addDoseMark(otherDevice, '2020-03-04');
    await syncDevices(otherDevice);
  });

  const deleteAccount = () =>
    services.accountDeletion.deleteAccount({ password: 'linden leaf 27' });

  it('downloads the entries, the log and the files first', async () => {
    await deleteAccount();

    expect(await readDocument(services, getEntry(services, document))).toBe('Findings');
    expect((await services.record.getSnapshot('log-2020-03')).versions).toHaveLength(1);
  });

  it('deletes nothing if the download fails', async () => {
    services.connection.interceptOnce('GET /sync/attachments/', () => [503]);

    await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(services.syncServer.blob).not.toBeNull();
  });

  it('proceeds if this phone lacks the current key', async () => {
    await otherDevice.sync.rotateKey(OTHER_KEY);

    await deleteAccount();

    expect(services.session.store.getState().account).toBeNull();
  });
});

it('erases the phone on request', async () => {
  server.onPost(DELETION_URL).reply(204);

  await submitPassword('erase');

  await waitFor(() => expect(services.lifecycle.store.getState().status).toBe('erased'));
});

it('erases nothing after a wrong password', async () => {
  server.onPost(DELETION_URL).reply(403, { code: 'wrong_password' });
  server.onPost(STATUS_URL).reply(200, { isDeleted: false });

  await submitPassword('erase');

  expect(await screen.findByText('Your current password is wrong.')).toBeOnTheScreen();
  expect(services.lifecycle.store.getState().status).toBe('ready');
});

it('finds the outcome of a request whose response was lost', async () => {
  server.onPost(DELETION_URL).networkError();
  server.onPost(STATUS_URL).reply(200, { isDeleted: true });

  const { getCurrentRoute } = await submitPassword();

  await waitFor(() => expect(getCurrentRoute().name).toBe('AccountDeleted'));
});

it('says that the outcome is unknown while the server is unreachable', async () => {
  server.onPost(/deletion/).networkError();

  await submitPassword();

  expect(await screen.findByText(/can’t tell yet/)).toBeOnTheScreen();
});

it('finishes a requested erasure after a restart', async () => {
  server.onPost(DELETION_URL).networkError();
  server.onPost(STATUS_URL).networkError();
  await submitPassword('erase');
  await screen.findByText(/can’t tell yet/);
  screen.unmount();
  await restartWithoutTokens();
  server.onPost(STATUS_URL).reply(200, { isDeleted: true });

  await renderApp(services);

  await waitFor(() => expect(services.lifecycle.store.getState().status).toBe('erased'));
});

it('reports a deletion from another phone', async () => {
  server.onPost(STATUS_URL).reply(200, { isDeleted: true });
  await restartWithoutTokens();

  await renderApp(services);

  expect(await findHeading('Your account is deleted')).toBeOnTheScreen();
});

it('forgets that a deleted account was locked', async () => {
  server.onPost(STATUS_URL).reply(200, { isDeleted: true });
  await services.session.saveDenial('account_locked');

  await services.accountDeletion.checkDeletion();

  expect(services.session.store.getState().denialCode).toBeNull();
});

it('keeps the account of a session that was only revoked', async () => {
  server.onPost(STATUS_URL).reply(200, { isDeleted: false });
  await restartWithoutTokens();

  await renderApp(services);

  await waitFor(() => expect(server.history.post.map(({ url }) => url)).toContain(STATUS_URL));
  expect(services.session.store.getState().account).not.toBeNull();
});
