import { screen } from '@testing-library/react-native';

import { SubmissionNotices } from './SubmissionNotices';
import { pressButton } from '../../../test/accessActions';
import {
  addDraftFile,
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;

const buildRejection = (rejectReason) =>
  buildSubmission({ status: 'rejected', needsAttention: true, rejectReason });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shows why the server rejected an upload', async () => {
  services.adapters.server.onPost('/submissions').reply(422, { code: 'pdf_damaged' });
  await queueSubmission(services);

  await renderScreen(SubmissionNotices, { services });

  expect(await screen.findByText(/This PDF is damaged/)).toBeVisible();
});

it('hides a rejection whose replacement is queued', async () => {
  const rejection = buildRejection('Unreadable');
  serveSubmissions(services, [rejection, buildRejection('Incomplete')]);
  services.adapters.server.onPost('/submissions').reply(503);
  await services.submissionDraft.copySubmission({ ...rejection, files: [] });
  await queueSubmission(services);

  await renderScreen(SubmissionNotices, { services });

  expect(await screen.findByText(/Incomplete/)).toBeVisible();
  expect(screen.queryByText(/Unreadable/)).toBeNull();
});

it('loads the rejections of the next page on request', async () => {
  services.adapters.server
    .onGet('/submissions')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [buildRejection('Incomplete')], nextCursor: null }
        : { items: [buildRejection('Unreadable')], nextCursor: 'next' },
    ]);
  const { user } = await renderScreen(SubmissionNotices, { services });

  await pressButton(user, 'Show more');

  expect(await screen.findByText(/Incomplete/)).toBeVisible();
});

it('resumes the draft', async () => {
  await addDraftFile(services);
  const { user, getCurrentRoute } = await renderScreen(SubmissionNotices, { services });

  await pressButton(user, 'Resume draft');

  expect(getCurrentRoute().name).toBe('SubmitReview');
});
