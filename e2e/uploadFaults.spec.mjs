import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';

import { startFaultProxy } from './support/faultProxy.mjs';
import { expect, test } from './support/fixtures.mjs';

// The app's sources load only through Playwright's CommonJS transform.
const require = createRequire(import.meta.url);
const { createHeadlessDevice, launchHeadlessApp } = require('./support/headlessApp');

const SUBMISSION_COUNT = 200;
const SEED = 'upload-faults';
const FAULTS = ['dropRequest', 'dropResponse', 'errorBeforeServer', 'errorAfterServer', 'restart'];

/** Gives 5 in 16 requests a fault. */
const getSeededFault = (requestIndex) =>
  FAULTS[createHash('sha256').update(`${SEED}${requestIndex}`).digest()[0] % 16];

test('200 submissions arrive once each despite connection faults, 5xx responses and restarts', async ({
  endpoints,
  createPolicyholder,
  files,
}) => {
  const { api, userId, password } = await createPolicyholder();
  const { buffer: pdfBytes } = await files.createInvoicePdf();
  const device = createHeadlessDevice();
  const injectedFaults = [];
  let pendingApp;

  const proxy = await startFaultProxy(endpoints.apiUrl, () => {
    const fault = getSeededFault(injectedFaults.length);
    injectedFaults.push(fault);
    if (fault === 'restart') {
      pendingApp = pendingApp.then((app) => {
        app.kill();
        return launchHeadlessApp(device, proxy.url);
      });
    }
    return fault;
  });

  const notes = Array.from({ length: SUBMISSION_COUNT }, (_, index) => `Invoice ${index}`);
  pendingApp = launchHeadlessApp(device, proxy.url).then(async (app) => {
    await app.api.setTokens(await api.post('/login', { userId, password }));
    for (const note of notes) {
      const storedFile = await app.storage.writeFile(pdfBytes);
      await app.submissionDraft.addFile({
        ...storedFile,
        mediaType: 'application/pdf',
        pageCount: 1,
      });
      await app.submissionDraft.sendDraft({ note });
    }
    return app;
  });

  const countSentSubmissions = async () =>
    (await pendingApp).uploadQueue.store
      .getState()
      .submissions.filter(({ status }) => status === 'sent').length;
  try {
    await expect.poll(countSentSubmissions, { timeout: 200_000 }).toBe(SUBMISSION_COUNT);
  } finally {
    (await pendingApp).kill();
    proxy.stop();
  }

  const receivedNotes = [];
  for (const { id } of await api.listItems('/submissions')) {
    receivedNotes.push((await api.get(`/submissions/${id}`)).note);
    expect((await api.get(`/submissions/${id}/files/0`)).equals(pdfBytes)).toBe(true);
  }
  expect(receivedNotes.sort()).toEqual(notes.sort());
  expect(injectedFaults).toEqual(expect.arrayContaining(FAULTS));
});
