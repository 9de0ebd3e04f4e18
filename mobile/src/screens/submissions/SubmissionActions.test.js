import { act, screen, waitFor } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { pressButton } from '../../../test/accessActions';
import { storeAttachment } from '../../../test/factories/record';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';
import { DELETED_DETAILS_COLLECTION } from '../../services/submissions/createInvoiceDeletion';

let services;
let server;
let submissions;

const getQueue = () => services.uploadQueue.store.getState().submissions;
const listRows = () => services.submissionRows.store.getState().rows;
const renderDetail = ({ id }) =>
  renderScreen(SubmissionDetailScreen, { services, name: 'SubmissionDetail', params: { id } });

async function addSubmissions(...fieldsList) {
  submissions.push(...fieldsList.map(buildSubmission));
  await services.submissionIndex.refresh();
}

async function queueAndFailUpload() {
  server.onPost('/submissions').networkError();
  await queueSubmission(services);
  await waitFor(() => expect(getQueue()).toMatchObject([{ status: 'queued', wasAttempted: true }]));
}

beforeEach(async () => {
  services = await launchSignedInServices();
  server = services.adapters.server;
  submissions = [];
  await serveSubmissions(services, submissions);
  server.onPatch(/^\/submissions\//).reply(({ data }) => {
    const { dismissed, ...changes } = JSON.parse(data);
    return [200, Object.assign(submissions[0], changes, dismissed && { needsAttention: false })];
  });
});

describe('deleting a queued submission', () => {
  it('promises that it will not be sent if no upload began', async () => {
    services.adapters.network.emit(false);
    await queueSubmission(services);
    const { user } = await renderDetail(getQueue()[0]);

    await pressButton(user, 'Delete submission');

    expect(await screen.findByText(/will be deleted from this phone/)).toBeVisible();
  });

  it('says that an interrupted upload may have arrived, also offline after a restart', async () => {
    await queueAndFailUpload();
    services.adapters.network.emit(false);
    services = await restartServices(services);
    const { user } = await renderDetail(getQueue()[0]);

    await pressButton(user, 'Delete submission');

    expect(await screen.findByText(/may have reached your insurer/)).toBeVisible();
  });

  it('is refused if the server has it', async () => {
    await queueAndFailUpload();
    submissions.push(buildSubmission({ id: getQueue()[0].id }));
    const { user } = await renderDetail(getQueue()[0]);
    await pressButton(user, 'Delete submission');

    await pressButton(user, 'Delete');

    expect(await screen.findByText(/already has this submission/)).toBeOnTheScreen();
    expect(listRows()).toMatchObject([{ status: 'sent' }]);
  });

  it('deletes its private details too', async () => {
    services.adapters.network.emit(false);
    await queueSubmission(services);
    await services.invoices.updateInvoice(getQueue()[0].id, { provider: 'Dr. Sommer' });
    const { user, getCurrentRoute } = await renderDetail(getQueue()[0]);
    await pressButton(user, 'Delete submission');

    await pressButton(user, 'Delete');

    await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
    expect(listRows()).toEqual([]);
  });

  describe('offline after an interrupted upload', () => {
    let id;

    beforeEach(async () => {
      await queueAndFailUpload();
      [{ id }] = getQueue();
      await services.invoices.updateInvoice(id, { provider: 'Dr. Sommer' });
      services.adapters.network.emit(false);
      server.onGet('/submissions/changes').networkError();
    });

    async function deleteAndReconnect(serverSubmissions) {
      const { user, getCurrentRoute } = await renderDetail({ id });
      await pressButton(user, 'Delete submission');
      await pressButton(user, 'Delete');
      await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
      await serveSubmissions({ adapters: services.adapters }, serverSubmissions);
      await act(() => services.adapters.network.emit(true));
    }

    it('returns with its private details if it had arrived', async () => {
      await deleteAndReconnect([buildSubmission({ id })]);

      await waitFor(() =>
        expect(listRows()).toMatchObject([{ status: 'sent', invoice: { provider: 'Dr. Sommer' } }]),
      );
    });

    it('leaves no copy of its private details if it had not arrived', async () => {
      await deleteAndReconnect([]);

      await waitFor(async () =>
        expect(await services.storage.listRowIds(DELETED_DETAILS_COLLECTION)).toEqual([]),
      );
      expect(listRows()).toEqual([]);
    });
  });

  it('returns a kept invoice to the kept ones', async () => {
    services.adapters.network.emit(false);
    const id = await services.keptInvoices.keepFiles([await storeAttachment(services)]);
    await services.keptInvoices.sendInvoices([id]);
    const { user } = await renderDetail({ id });
    await pressButton(user, 'Keep instead of sending');

    await pressButton(user, 'Keep it');

    await waitFor(() => expect(listRows()).toMatchObject([{ state: 'kept', pageCount: 1 }]));
  });
});

describe('a rejection', () => {
  const rejection = { status: 'rejected', rejectReason: 'Unreadable', needsAttention: true };

  async function addResentRejection() {
    const [rejectedId, resendId] = [buildSubmission().id, buildSubmission().id];
    await addSubmissions(
      { ...rejection, id: rejectedId, replacedById: resendId },
      { id: resendId, replacesId: rejectedId, reference: 'S-27-004200' },
    );
  }

  it('needs no fix once it is dismissed', async () => {
    await addSubmissions(rejection);
    const { user } = await renderDetail(submissions[0]);

    await pressButton(user, 'I won’t resend this');

    await waitFor(() => expect(listRows()[0].needsFix).toBe(false));
  });

  it('cannot be resent a second time', async () => {
    await addResentRejection();

    await renderDetail(submissions[0]);

    expect(screen.getByText('Resent')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Fix and resend' })).toBeNull();
  });

  it.each([
    ['Open the new submission', 0, 1],
    ['Open the rejected submission', 1, 0],
  ])('is linked with its resend by "%s"', async (label, openedIndex, expectedIndex) => {
    await addResentRejection();
    const { user, getCurrentRoute } = await renderDetail(submissions[openedIndex]);

    await pressButton(user, label);

    expect(getCurrentRoute().params).toEqual({ id: submissions[expectedIndex].id });
  });

  it('explains a resend that another phone made first, and offers only to delete it', async () => {
    await addResentRejection();
    server.onPost('/submissions').reply(409, { code: 'already_replaced' });
    const files = [await storeAttachment(services)];
    const { id } = buildSubmission();
    await services.uploadQueue.enqueueSubmissions([
      { id, type: 'invoice', files, replacesId: submissions[0].id },
    ]);

    await renderDetail({ id });

    expect(await screen.findByText(/sent from another phone/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete submission' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Fix and resend' })).toBeNull();
  });
});

describe('the original of a foreign invoice', () => {
  it('can be marked as posted', async () => {
    await addSubmissions({ foreign: true });
    const { user } = await renderDetail(submissions[0]);

    await pressButton(user, 'I’ve posted it');

    expect(await screen.findByText('Original posted')).toBeVisible();
  });

  it('is requested again once the mark is undone', async () => {
    await addSubmissions({ foreign: true, originalPosted: true });
    const { user } = await renderDetail(submissions[0]);

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Please also post the original')).toBeVisible();
  });
});
