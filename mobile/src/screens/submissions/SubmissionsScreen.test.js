import { act, screen, waitFor } from '@testing-library/react-native';

import { SubmissionsScreen } from './SubmissionsScreen';
import { pressButton } from '../../../test/accessActions';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;

const renderList = () => renderScreen(SubmissionsScreen, { services });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shows the empty state without submissions', async () => {
  serveSubmissions(services, []);

  await renderList();

  expect(await screen.findByText('Nothing submitted yet')).toBeVisible();
});

it('loads on Retry after an error', async () => {
  services.adapters.server.onGet('/submissions').networkError();
  const { user } = await renderList();
  await screen.findByText('No connection');
  serveSubmissions(services, [buildSubmission()]);

  await pressButton(user, 'Retry');

  expect(await screen.findByRole('button', { name: /Invoice/ })).toBeVisible();
});

it('opens the detail of a submission', async () => {
  const submission = buildSubmission();
  serveSubmissions(services, [submission]);
  const { user, getCurrentRoute } = await renderList();

  await pressButton(user, /Invoice/);

  expect(getCurrentRoute()).toEqual({ name: 'SubmissionDetail', params: { id: submission.id } });
});

it('counts the submissions that are not sent yet', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);

  await renderList();

  expect(screen.getByText('1 submission isn’t sent yet')).toBeVisible();
});

it('filters by status', async () => {
  serveSubmissions(services, [
    buildSubmission(),
    buildSubmission({ type: 'prescription', status: 'received' }),
  ]);
  const { user } = await renderList();

  await user.press(screen.getByRole('radio', { name: 'Received' }));

  expect(await screen.findByRole('button', { name: /Prescription/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Invoice/ })).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  services.adapters.server
    .onGet('/submissions')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [buildSubmission({ type: 'prescription' })], nextCursor: null }
        : { items: [buildSubmission()], nextCursor: 'next' },
    ]);

  await renderList();

  expect(await screen.findByRole('button', { name: /Prescription/ })).toBeVisible();
});

it('shows cached and queued submissions offline after a restart', async () => {
  serveSubmissions(services, [buildSubmission()]);
  await renderList();
  await waitFor(async () =>
    expect(String(await services.storage.listRowIds('cachedQueries'))).toContain('"list",{}'),
  );
  screen.unmount();
  services.adapters.network.emit(false);
  services.adapters.server.onGet('/submissions').networkError();
  await queueSubmission(services);

  services = await restartServices(services);
  await renderList();

  expect(await screen.findByRole('button', { name: /Sent/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /Queued/ })).toBeVisible();
});

it('removes the local copy once the server lists a sent submission', async () => {
  const serverSubmissions = [];
  serveSubmissions(services, serverSubmissions);
  services.adapters.server.onPost('/submissions').reply(({ data }) => {
    serverSubmissions.push(buildSubmission({ id: data.get('id') }));
    return [201, serverSubmissions[0]];
  });
  await queueSubmission(services);

  await renderList();

  await waitFor(() => expect(services.uploadQueue.store.getState().submissions).toEqual([]));
  expect(await screen.findAllByRole('button', { name: /Sent/ })).toHaveLength(1);
});

it('confirms a sent submission with its reference', async () => {
  services.adapters.server.onPost('/submissions').reply(201, buildSubmission());
  services.adapters.network.emit(false);
  await queueSubmission(services);
  await renderList();

  await act(async () => services.adapters.network.emit(true));

  expect(await screen.findByText('Reference S-27-004183')).toBeOnTheScreen();
});
