import { signIn } from './support/app.mjs';
import { fillAddress, openChangeNotice } from './support/changeNotices.mjs';
import { pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getSubmissionRows } from './support/submissions.mjs';

test('a new address reaches the insurer as a contract document', async ({
  page,
  createPolicyholder,
}) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await openChangeNotice(page);
  await fillAddress(page);

  await pressButton(page, 'changeNotice.preview');
  await pressButton(page, 'submissions.review.send');

  await expect(getSubmissionRows(page, 'sent')).toBeVisible();
  expect(await policyholder.api.listItems('/submissions')).toMatchObject([
    { type: 'contractDoc', pageCount: 1 },
  ]);
});
