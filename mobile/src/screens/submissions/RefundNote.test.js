import { screen, waitFor } from '@testing-library/react-native';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { SubmitReviewScreen } from './SubmitReviewScreen';
import { pressButton } from '../../../test/accessActions';
import { buildReimbursementFromItems as reimburse } from '../../../test/factories/shares';
import { addDraftFile } from '../../../test/factories/submissions';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

const WARNING = 'Sending can cost Jonas the €900 premium refund for 2027. It returns about €140.';

let family;

async function renderReview(details) {
  const { services } = family;
  await addDraftFile(services);
  await services.submissionDraft.setDetails(details);
  const result = await renderScreen(SubmitReviewScreen, { services });
  await screen.findByRole('button', { name: 'Send to insurer' });
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true });
  family = await launchInsuredFamily();
});

afterEach(() => jest.useRealTimers());

it('warns on the review screen', async () => {
  await renderReview({ personId: 'jonas', amountCents: 74_000 });

  expect(screen.getByText(WARNING)).toBeVisible();
});

it('adds no tap to sending', async () => {
  const { user } = await renderReview({ personId: 'jonas', amountCents: 74_000 });

  await pressButton(user, 'Send to insurer');

  await waitFor(() =>
    expect(family.services.uploadQueue.store.getState().submissions).toHaveLength(1),
  );
});

it('names the person at risk while none is chosen', async () => {
  await renderReview({});

  expect(screen.getByText(/^If this is for Jonas/)).toBeVisible();
});

it('names an insured person at risk who is not in the record', async () => {
  await family.services.record.deleteEntries('person', ['jonas']);

  await renderReview({});

  expect(screen.getByText(/^If this is for Jonas/)).toBeVisible();
});

it('offers to add the insured family while the record has only the policyholder', async () => {
  await family.services.record.deleteEntries('person', ['jonas', 'mila']);

  await renderReview({});

  expect(screen.getByRole('button', { name: 'Add your family' })).toBeVisible();
});

it('is absent for a person without a refund', async () => {
  await renderReview({ personId: 'mila' });

  expect(screen.queryByText(/refund/)).toBeNull();
});

it('is absent once the refund is gone', async () => {
  await family.addSent({ personId: 'jonas' }, { reimbursement: reimburse([70_000, 10_000]) });

  await renderReview({ personId: 'jonas' });

  expect(screen.queryByText(/refund/)).toBeNull();
});

it('warns on a kept invoice', async () => {
  const id = await family.addKept({ personId: 'jonas', amountCents: 74_000 });

  await renderScreen(SubmissionDetailScreen, { services: family.services, params: { id } });

  expect(await screen.findByText(WARNING)).toBeVisible();
});
