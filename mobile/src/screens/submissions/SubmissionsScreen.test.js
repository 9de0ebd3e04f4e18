import { screen, waitFor } from '@testing-library/react-native';

import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

let services;
let user;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));

async function openList() {
  user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: 'Submissions' }));
}

async function openDetail(submission) {
  serveSubmissions(services, [submission]);
  await openList();
  await pressButton(/Invoice/);
  await screen.findByText('History');
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

describe('the list', () => {
  it('invites a first submission', async () => {
    serveSubmissions(services, []);

    await openList();

    expect(await screen.findByText('Nothing submitted yet')).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    services.adapters.server.onGet('/submissions').networkError();
    await openList();
    await screen.findByText('No connection');
    serveSubmissions(services, [buildSubmission()]);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /Invoice/ })).toBeVisible();
  });

  it('filters by status', async () => {
    serveSubmissions(services, [
      buildSubmission(),
      buildSubmission({ type: 'prescription', status: 'received' }),
    ]);
    await openList();

    await user.press(screen.getByRole('radio', { name: 'Received' }));

    expect(await screen.findByRole('button', { name: /Prescription/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Invoice/ })).toBeNull();
  });

  it('loads the next page at its end', async () => {
    services.adapters.server
      .onGet('/submissions')
      .reply(({ params }) => [
        200,
        params.cursor
          ? { items: [buildSubmission({ type: 'prescription' })], nextCursor: null }
          : { items: [buildSubmission()], nextCursor: 'next' },
      ]);

    await openList();

    expect(await screen.findByRole('button', { name: /Prescription/ })).toBeVisible();
  });

  it('shows cached and queued submissions offline after a restart', async () => {
    serveSubmissions(services, [buildSubmission()]);
    await openList();
    await waitFor(async () =>
      expect(String(await services.storage.listRowIds('cachedQueries'))).toContain('"list",{}'),
    );
    screen.unmount();
    services.adapters.network.emit(false);
    services.adapters.server.onGet('/submissions').networkError();
    await queueSubmission(services);

    services = await restartServices(services);
    await openList();

    expect(await screen.findByRole('button', { name: /Sent/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /Queued/ })).toBeVisible();
  });

  it('drops the local copy once the server lists a sent submission', async () => {
    const serverSubmissions = [];
    serveSubmissions(services, serverSubmissions);
    services.adapters.server.onPost('/submissions').reply(({ data }) => {
      serverSubmissions.push(buildSubmission({ id: data.get('id') }));
      return [201, serverSubmissions[0]];
    });
    await queueSubmission(services);

    await openList();

    await waitFor(() => expect(services.uploadQueue.store.getState().submissions).toEqual([]));
    expect(await screen.findAllByRole('button', { name: /Sent/ })).toHaveLength(1);
  });
});

describe('the detail', () => {
  it('shows what was reimbursed', async () => {
    const { id: statementId, sentAt: postedAt } = buildSubmission();

    await openDetail(
      buildSubmission({
        status: 'received',
        reimbursement: { invoicedCents: 18550, reimbursedCents: 14840, statementId, postedAt },
      }),
    );

    expect(screen.getByText('€148.40')).toBeVisible();
    expect(screen.getByText('of €185.50')).toBeVisible();
  });

  it('opens the pages of a rejected submission as a draft', async () => {
    await openDetail(buildSubmission({ status: 'rejected', rejectReason: 'Page 2 is unreadable' }));

    await pressButton('Fix and resend');

    expect(await screen.findByRole('button', { name: 'Remove Page 1' })).toBeOnTheScreen();
  });

  it('deletes a queued submission after confirmation', async () => {
    serveSubmissions(services, []);
    services.adapters.network.emit(false);
    await queueSubmission(services);
    await openList();
    await pressButton(/Queued/);

    await pressButton('Delete submission');
    await pressButton('Delete');

    expect(await screen.findByText('Nothing submitted yet')).toBeVisible();
  });
});

describe('Home', () => {
  it('shows a submission that is not sent yet', async () => {
    services.adapters.server.onPost('/submissions').reply(503);
    await queueSubmission(services);

    await renderApp(services);

    expect(screen.getByText('1 submission isn’t sent yet')).toBeVisible();
  });

  it('shows why the server refused an upload', async () => {
    services.adapters.server.onPost('/submissions').reply(422, { code: 'pdf_damaged' });
    await queueSubmission(services);

    await renderApp(services);

    expect(await screen.findByText(/This PDF is damaged/)).toBeVisible();
  });
});
