import { act, screen } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './screens/submissions/SubmissionDetailScreen';
import { SubmissionsScreen } from './screens/submissions/SubmissionsScreen';
import { PastVisitsScreen } from './screens/visits/PastVisitsScreen';
import { buildSubmission, serveSubmissions } from '../test/factories/submissions';
import { buildCompletedVisit } from '../test/factories/visits';
import { launchSignedInServices, restartServices } from '../test/launchServices';
import { renderScreen } from '../test/renderScreen';

const ONE_ITEM_MESSAGE = /One item isn’t shown here/;

const buildUnsupportedSubmission = () => buildSubmission({ status: 'audited' });

let services;

const renderList = () => renderScreen(SubmissionsScreen, { services });
const renderDetail = ({ id }) => renderScreen(SubmissionDetailScreen, { services, params: { id } });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('reports an unsupported submission beside the other rows', async () => {
  serveSubmissions(services, [buildUnsupportedSubmission(), buildSubmission()]);

  await renderList();

  expect(await screen.findByText(ONE_ITEM_MESSAGE)).toBeVisible();
  expect(screen.getByRole('button', { name: /Invoice/ })).toBeVisible();
});

it('does not call a list of unsupported submissions empty', async () => {
  serveSubmissions(services, [buildUnsupportedSubmission()]);

  await renderList();

  await screen.findByText(ONE_ITEM_MESSAGE);
  expect(screen.queryByText('Nothing submitted yet')).toBeNull();
});

it('continues a paginated list after a page without supported items', async () => {
  const unsupportedVisit = buildCompletedVisit({ status: 'audited' });
  services.adapters.server
    .onGet('/visits')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [unsupportedVisit, buildCompletedVisit()], nextCursor: null }
        : { items: [unsupportedVisit], nextCursor: 'next' },
    ]);

  await renderScreen(PastVisitsScreen, { services });

  expect(await screen.findByText(/2 items aren’t shown here/)).toBeVisible();
});

it('reports an unsupported submission of a persisted list', async () => {
  serveSubmissions(services, [buildUnsupportedSubmission()]);
  await renderList();
  await screen.findByText(ONE_ITEM_MESSAGE);
  await screen.unmountAsync();
  services.adapters.server.onGet('/submissions/changes').networkError();
  services = await restartServices(services);

  await renderList();

  expect(await screen.findByText(ONE_ITEM_MESSAGE)).toBeVisible();
});

it('asks for an update when an unsupported submission is opened', async () => {
  const submission = buildUnsupportedSubmission();
  serveSubmissions(services, [submission]);

  await renderDetail(submission);

  expect(await screen.findByText(/This needs a newer version of Tilia/)).toBeVisible();
});

it('asks for an update when a cached submission becomes unsupported', async () => {
  const submission = buildSubmission();
  serveSubmissions(services, [submission]);
  await renderDetail(submission);
  await screen.findByText(/S-27-004183/);

  submission.status = 'audited';
  await act(() => services.submissionIndex.refresh());

  expect(await screen.findByText(/The latest details need a newer version/)).toBeVisible();
});
