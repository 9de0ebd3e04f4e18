import { screen } from '@testing-library/react-native';

import { TodoSection, useTodos } from './TodoSection';
import { pressButton } from '../../../test/accessActions';
import {
  addDraftFile,
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';

let services;

const buildRejection = (rejectReason) =>
  buildSubmission({ status: 'rejected', needsAttention: true, rejectReason });

const FirstTodo = () => <TodoSection todos={useTodos()} maxRowCount={1} />;
const renderTodos = () => renderScreen(FirstTodo, { services });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('is absent without anything to do', async () => {
  await serveSubmissions(services, [buildSubmission()]);

  await renderTodos();

  expect(screen.queryByText('To do')).toBeNull();
});

it('shows why the server rejected an upload', async () => {
  services.adapters.server.onPost('/submissions').reply(422, { code: 'pdf_damaged' });
  await queueSubmission(services);

  await renderTodos();

  expect(await screen.findByText(/This PDF is damaged/)).toBeVisible();
});

it('drops a rejection whose resend is queued', async () => {
  const rejection = buildRejection('Unreadable');
  await serveSubmissions(services, [rejection]);
  services.adapters.network.emit(false);
  await services.uploadQueue.enqueueSubmissions([
    { id: buildSubmission().id, type: 'invoice', files: [], replacesId: rejection.id },
  ]);

  await renderTodos();

  expect(screen.queryByText(/Unreadable/)).toBeNull();
});

it('shows a rejection first, and the others on request', async () => {
  await serveSubmissions(services, [buildSubmission({ foreign: true }), buildRejection('Blurred')]);
  const { user } = await renderTodos();
  expect(screen.queryByText('Post the original')).toBeNull();

  await pressButton(user, 'Show all 2');

  expect(screen.getByText('Post the original')).toBeVisible();
});

it('resumes the draft', async () => {
  await addDraftFile(services);
  const { user, getCurrentRoute } = await renderTodos();

  await pressButton(user, /Resume draft/);

  expect(getCurrentRoute().name).toBe('SubmitReview');
});

it('counts the rejections on the Submissions tab', async () => {
  await serveSubmissions(services, [buildRejection('Blurred'), buildSubmission({ foreign: true })]);

  await renderApp(services);

  expect(await screen.findByRole('tab', { name: 'Submissions, 1 to fix' })).toBeVisible();
});
