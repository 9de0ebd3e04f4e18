import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/accessActions';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

let services;

const buildRejection = (rejectReason) =>
  buildSubmission({ status: 'rejected', needsAttention: true, rejectReason });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shows a submission that is not sent yet', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);

  await renderApp(services);

  expect(screen.getByText('1 submission isn’t sent yet')).toBeVisible();
});

it('explains that the upload limit delays a submission', async () => {
  services.adapters.server
    .onPost('/submissions')
    .reply(429, { code: 'upload_limit_exceeded' }, { 'retry-after': '600' });
  await queueSubmission(services);

  await renderApp(services);

  expect(await screen.findByText(/daily upload limit.* from \d+ \w+.* at \d\d:\d\d/)).toBeVisible();
});

it('shows why the server refused an upload', async () => {
  services.adapters.server.onPost('/submissions').reply(422, { code: 'pdf_damaged' });
  await queueSubmission(services);

  await renderApp(services);

  expect(await screen.findByText(/This PDF is damaged/)).toBeVisible();
});

it('hides a rejection whose replacement is queued', async () => {
  const rejection = buildRejection('Unreadable');
  serveSubmissions(services, [rejection, buildRejection('Incomplete')]);
  services.adapters.server.onPost('/submissions').reply(503);
  await services.submissionDraft.copySubmission({ ...rejection, files: [] });
  await queueSubmission(services);

  await renderApp(services);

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

  await pressButton(await renderApp(services), 'Show more');

  expect(await screen.findByText(/Incomplete/)).toBeVisible();
});
