import { act, screen } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './screens/submissions/SubmissionDetailScreen';
import { SubmissionsScreen } from './screens/submissions/SubmissionsScreen';
import { buildSubmission, serveSubmissions } from '../test/factories/submissions';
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
