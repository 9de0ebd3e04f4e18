import { waitFor } from '@testing-library/react-native';

import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { damageRow } from '../../../test/flipBit';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

let services;
let server;
let submissions;

const getIndex = () => services.submissionIndex.store.getState();
const getStatus = ({ id }) => getIndex().submissions.get(id)?.status;
const listRequests = () => server.history.get.filter(({ url }) => url.startsWith('/submissions'));
const buildSubmissions = (count) => Array.from({ length: count }, () => buildSubmission());

async function restartAndRefresh() {
  services = await restartServices(services);
  await services.submissionIndex.refresh();
}

beforeEach(async () => {
  services = await launchSignedInServices();
  server = services.adapters.server;
  submissions = buildSubmissions(2);
  await serveSubmissions(services, submissions);
});

afterEach(() => jest.useRealTimers());

it('reads every page', async () => {
  submissions.push(...buildSubmissions(250));

  await services.submissionIndex.refresh();

  expect(getIndex().submissions.size).toBe(252);
});

it.each(['ready', 'submissionSaved', 'submissionUpdated', 'reimbursementsUpdated'])(
  'fetches a change with one request after a %s event',
  async (type) => {
    submissions[0].status = 'received';
    server.resetHistory();

    services.adapters.pushGateway.emit({ type });

    await waitFor(() => expect(getStatus(submissions[0])).toBe('received'));
    expect(listRequests()).toHaveLength(1);
  },
);

it('shares one request among a burst of refreshes', async () => {
  server.resetHistory();

  await Promise.all(Array.from({ length: 20 }, services.submissionIndex.refresh));

  expect(listRequests()).toHaveLength(1);
});

it('opens offline after a restart', async () => {
  services.adapters.network.emit(false);

  await restartAndRefresh();

  expect(getIndex().isComplete).toBe(true);
  expect([...getIndex().submissions.keys()].sort()).toEqual(submissions.map(({ id }) => id).sort());
});

it('continues from its cursor after a restart', async () => {
  server.resetHistory();

  await restartAndRefresh();

  const cursors = new Set(listRequests().map(({ params }) => params.cursor));
  expect([...cursors]).toEqual([expect.any(String)]);
});

it('fetches a damaged row again', async () => {
  damageRow(services.adapters, `submissionIndex/${submissions[0].id}`);

  await restartAndRefresh();

  expect(getStatus(submissions[0])).toBe('sent');
});

it('fetches a change again that a full disk kept from being stored', async () => {
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValueOnce(new Error('FULL'));
  for (const submission of submissions) {
    submission.status = 'received';
    await services.submissionIndex.refresh();
  }

  await restartAndRefresh();

  expect(submissions.map(getStatus)).toEqual(['received', 'received']);
});

it('drops a submission that the server lost in a restore', async () => {
  submissions.pop();
  await services.submissionIndex.refresh();
  services.adapters.network.emit(false);

  await restartAndRefresh();

  expect([...getIndex().submissions.keys()]).toEqual([submissions[0].id]);
});

it('retries a failed refresh by itself', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  submissions[0].status = 'received';
  jest.spyOn(services.submissionApi, 'listChanges').mockRejectedValueOnce(new Error('Timeout'));
  await services.submissionIndex.refresh();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus(submissions[0])).toBe('received');
  expect(getIndex().error).toBeNull();
});

it.each([
  ['arrives', 201],
  ['is lost', 504],
])('takes a submission from the queue whose response %s', async (_name, status) => {
  server.onPost('/submissions').reply(({ data }) => {
    submissions.push(buildSubmission({ id: data.get('id') }));
    services.adapters.pushGateway.emit({ type: 'submissionSaved' });
    return [status, submissions.at(-1)];
  });

  await queueSubmission(services);

  await waitFor(() => expect(services.uploadQueue.store.getState().submissions).toEqual([]));
  expect(getIndex().submissions.size).toBe(3);
});
