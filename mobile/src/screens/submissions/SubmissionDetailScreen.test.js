import { screen, waitFor } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { pressButton } from '../../../test/accessActions';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';

let services;

const getLocalSubmissions = () => services.uploadQueue.store.getState().submissions;

async function renderDetail({ id }) {
  const view = await renderScreen(SubmissionDetailScreen, { services, params: { id } });
  await screen.findByText('History');
  return view;
}

function renderServerSubmission(overrides) {
  const submission = buildSubmission(overrides);
  serveSubmissions(services, [submission]);
  return renderDetail(submission);
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shows what was reimbursed', async () => {
  const { id: statementId, sentAt: postedAt } = buildSubmission();

  await renderServerSubmission({
    status: 'received',
    reimbursement: {
      invoicedCents: 18550,
      reimbursedCents: 14840,
      statementId,
      postedAt,
      items: [],
    },
  });

  expect(screen.getByText('€148.40')).toBeVisible();
  expect(screen.getByText('of €185.50')).toBeVisible();
});

it('opens the pages of a rejected submission as a draft', async () => {
  const { user, getCurrentRoute } = await renderServerSubmission({
    status: 'rejected',
    rejectReason: 'Page 2 is unreadable',
  });

  await pressButton(user, 'Fix and resend');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SubmitReview'));
  expect(services.submissionDraft.store.getState().files).toHaveLength(1);
});

it('deletes a queued submission after confirmation', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);
  const { user, getCurrentRoute } = await renderDetail(getLocalSubmissions()[0]);

  await pressButton(user, 'Delete submission');
  await pressButton(user, 'Delete');

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(getLocalSubmissions()).toEqual([]);
});
