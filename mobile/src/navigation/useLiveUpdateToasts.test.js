import { act, screen } from '@testing-library/react-native';

import { buildStatement } from '../../test/factories/mailbox';
import { buildSubmission, serveSubmissions } from '../../test/factories/submissions';
import { renderMailboxApp } from '../../test/renderMailbox';

const ITEM_ID = '0b0e7f0c-5d0a-4c53-8f5e-3a1d2c4b6e01';

it.each([
  ['statementPosted', /A new statement has arrived/, '/statements'],
  ['doctorReady', /Your doctor is ready/, '/visits'],
  ['visitEnded', /Your visit has ended/, '/visits'],
  ['prescriptionIssued', /You have a new prescription/, '/prescriptions'],
  ['prescriptionUpdated', /A prescription has a new status/, '/prescriptions'],
])('opens the item of a %s event from its toast', async (type, toastTitle, listUrl) => {
  const { services, emitEvent, pressButton } = await renderMailboxApp({ tabName: 'Home' });
  await emitEvent({ type, id: ITEM_ID });

  await pressButton(toastTitle);

  const requestedUrls = services.adapters.server.history.get.map(({ url }) => url);
  expect(requestedUrls).toContain(`${listUrl}/${ITEM_ID}`);
});

it('opens a changed submission from its toast', async () => {
  const { services, emitEvent, pressButton } = await renderMailboxApp({ tabName: 'Home' });
  await act(() => serveSubmissions(services, [buildSubmission({ id: ITEM_ID })]));
  await emitEvent({ type: 'submissionUpdated', id: ITEM_ID });

  await pressButton(/A submission has a new status/);

  expect(await screen.findByText(/S-27-004183/)).toBeVisible();
});

it('shows no toast for the item that is already open', async () => {
  const { emitEvent, pressButton } = await renderMailboxApp({
    statements: [buildStatement({ id: ITEM_ID })],
  });
  await pressButton(/Benefit statement 1/);

  await emitEvent({ type: 'statementPosted', id: ITEM_ID });

  expect(screen.queryByText('A new statement has arrived')).toBeNull();
});

it.each([
  ['received', 'Your insurer received a submission'],
  ['rejected', 'A submission was rejected'],
])('names the status of a %s submission', async (status, expectedTitle) => {
  const { services, emitEvent } = await renderMailboxApp({ tabName: 'Home' });
  const submission = buildSubmission({ id: ITEM_ID });
  await act(() => serveSubmissions(services, [submission]));
  submission.status = status;

  await emitEvent({ type: 'submissionUpdated', id: ITEM_ID });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('shows no toast for a new prescription while a visit is open', async () => {
  const { emitEvent, pressButton } = await renderMailboxApp({ tabName: 'Home' });
  await emitEvent({ type: 'visitEnded', id: ITEM_ID });
  await pressButton(/Your visit has ended/);

  await emitEvent({ type: 'prescriptionIssued', id: 'prescription-id' });

  expect(screen.queryByText('You have a new prescription')).toBeNull();
});
