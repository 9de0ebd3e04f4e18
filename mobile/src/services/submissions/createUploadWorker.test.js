import { acceptUpload, addDraftFile, queueSubmission } from '../../../test/factories/submissions';
import {
  launchServices,
  launchSignedInServices,
  restartServices,
} from '../../../test/launchServices';

const MINUTE_MS = 60_000;

let services;
let adapters;

const mockUpload = () => adapters.server.onPost('/submissions');
const hangUntilAborted = ({ signal }) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
const listUploads = () =>
  adapters.server.history.post.filter(({ url }) => url === '/submissions').map(({ data }) => data);
const getQueue = () => services.uploadQueue.store.getState().submissions;
const listStatuses = () => getQueue().map(({ status }) => status);
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  services = await launchSignedInServices();
  ({ adapters } = services);
});

afterEach(() => jest.useRealTimers());

it('takes the reference from the response', async () => {
  mockUpload().reply(acceptUpload);

  await queueSubmission(services);
  await advanceTime();

  expect(getQueue()).toMatchObject([{ status: 'sent', reference: 'S-27-004183' }]);
});

it('is uploading, not sent, until the server responds', async () => {
  mockUpload().reply(hangUntilAborted);

  await queueSubmission(services);
  await advanceTime();

  expect(listStatuses()).toEqual(['uploading']);
});

it('leaves no plaintext copy after an upload', async () => {
  mockUpload().reply(acceptUpload);

  await queueSubmission(services);
  await advanceTime();

  expect(adapters.files.temporaryFiles.size).toBe(0);
});

it.each([401, 408, 429, 500, 503])(
  'requeues the submission after a %i response',
  async (status) => {
    mockUpload().reply(status);

    await queueSubmission(services);
    await advanceTime();

    expect(listStatuses()).toEqual(['queued']);
  },
);

it('rejects the submission with the code of a 422 response', async () => {
  mockUpload().reply(422, { code: 'pdf_damaged', detail: 'index=0' });

  await queueSubmission(services);
  await advanceTime(5 * MINUTE_MS);

  expect(getQueue()).toMatchObject([{ status: 'rejected', rejectCode: 'pdf_damaged' }]);
});

it('keeps the pages of a rejected submission', async () => {
  mockUpload().reply(422, { code: 'pdf_damaged', detail: 'index=0' });

  await queueSubmission(services);
  await advanceTime(5 * MINUTE_MS);

  expect(await services.storage.listFileIds()).toHaveLength(1);
});

it('retries with the same id after a lost response', async () => {
  mockUpload().timeoutOnce();
  mockUpload().replyOnce(acceptUpload);

  await queueSubmission(services);
  await advanceTime(MINUTE_MS);

  const [{ id }] = getQueue();
  expect(listUploads().map((formData) => formData.get('id'))).toEqual([id, id]);
});

it('backs off while the server fails', async () => {
  mockUpload().reply(503);

  await queueSubmission(services);
  await advanceTime(MINUTE_MS);

  expect([6, 7]).toContain(listUploads().length);
});

it('waits for Retry-After', async () => {
  mockUpload().reply(429, {}, { 'retry-after': '120' });

  await queueSubmission(services);
  await advanceTime(MINUTE_MS);

  expect(listUploads()).toHaveLength(1);
});

describe('at the upload limit', () => {
  beforeEach(async () => {
    mockUpload().replyOnce(429, { code: 'upload_limit_exceeded' }, { 'retry-after': '600' });
    mockUpload().reply(acceptUpload);
    await queueSubmission(services);
    await advanceTime();
  });

  it('keeps all submissions queued, also after a return to the foreground', async () => {
    await queueSubmission(services);
    adapters.appState.emit(false);
    adapters.appState.emit(true);
    await advanceTime(9 * MINUTE_MS);

    expect(listStatuses()).toEqual(['queued', 'queued']);
  });

  it('sends the submission after Retry-After', async () => {
    await advanceTime(11 * MINUTE_MS);

    expect(listStatuses()).toEqual(['sent']);
  });

  it('sends the submission when the limit ended in the background', async () => {
    adapters.appState.emit(false);
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
    adapters.appState.emit(true);
    await advanceTime();

    expect(listStatuses()).toEqual(['sent']);
  });
});

it.each(['network', 'appState'])(
  'retries at once when %s becomes available again',
  async (adapterName) => {
    mockUpload().replyOnce(429, {}, { 'retry-after': '600' });
    mockUpload().replyOnce(acceptUpload);
    await queueSubmission(services);
    await advanceTime();

    adapters[adapterName].emit(false);
    await advanceTime();
    adapters[adapterName].emit(true);
    await advanceTime();

    expect(listStatuses()).toEqual(['sent']);
  },
);

it('aborts and retries a stalled upload', async () => {
  mockUpload().replyOnce(hangUntilAborted);
  mockUpload().replyOnce(acceptUpload);

  await queueSubmission(services);
  await advanceTime(2 * MINUTE_MS);

  expect(listStatuses()).toEqual(['sent']);
});

it('sends later submissions while an earlier one keeps failing', async () => {
  mockUpload().reply((request) =>
    request.data.getAll('pages').length === 2 ? [500] : acceptUpload(request),
  );

  await queueSubmission(services, ['first', 'second']);
  await queueSubmission(services);
  await advanceTime();

  expect(listStatuses()).toEqual(['queued', 'sent']);
});

it('sends after 20 offline minutes with an expired access token', async () => {
  mockUpload().replyOnce(401);
  mockUpload().replyOnce(acceptUpload);
  adapters.network.emit(false);
  await queueSubmission(services);
  await advanceTime(20 * MINUTE_MS);

  adapters.network.emit(true);
  await advanceTime();

  expect(listStatuses()).toEqual(['sent']);
});

it('uploads the pages in order after the cache directory was cleared and the app restarted', async () => {
  mockUpload().reply(acceptUpload);
  adapters.network.emit(false);
  await queueSubmission(services, ['first', 'second', 'third']);
  adapters.files.temporaryFiles.clear();

  services = await restartServices(services);
  await advanceTime();
  adapters.network.emit(true);
  await advanceTime();

  const pages = listUploads()[0].getAll('pages');
  expect(await Promise.all(pages.map((page) => page.text()))).toEqual(['first', 'second', 'third']);
});

it('resumes an upload of 20 pages of 2 MB after a kill, before the unlock', async () => {
  mockUpload().replyOnce(() => new Promise(() => {}));
  mockUpload().replyOnce(acceptUpload);
  await queueSubmission(services, Array(20).fill('x'.repeat(2_000_000)));
  await advanceTime();
  const [{ id }] = getQueue();

  services.lifecycle.stop();
  services = await launchServices(adapters);
  await advanceTime();

  expect(getQueue()).toMatchObject([{ id, status: 'sent' }]);
  expect(
    listUploads().map((formData) => [formData.get('id'), formData.getAll('pages').length]),
  ).toEqual([
    [id, 20],
    [id, 20],
  ]);
});

describe("a PDF's name", () => {
  const NAME = 'Dr. Weiß 03/2027.PDF';
  let writeTemporaryFile;

  beforeEach(async () => {
    writeTemporaryFile = jest.spyOn(adapters.files, 'writeTemporaryFile');
    mockUpload().reply(acceptUpload);
    await addDraftFile(services, 'pdf', { mediaType: 'application/pdf', name: NAME });
    await queueSubmission(services, []);
    await advanceTime();
  });

  it('is sent as a text field', () => {
    expect(listUploads()[0].get('fileNames')).toBe(NAME);
  });

  it('is not the file name of its part', () => {
    expect(listUploads()[0].get('pages').name).toBe('page-1.pdf');
  });

  it('is not the name of its temporary file', () => {
    expect(writeTemporaryFile.mock.calls.map(([{ name }]) => name)).toEqual(['document.pdf']);
  });
});

it('refuses to cancel a submission that is uploading', async () => {
  mockUpload().reply(hangUntilAborted);
  await queueSubmission(services);
  await advanceTime();

  await expect(services.uploadQueue.cancelSubmission(getQueue()[0].id)).rejects.toMatchObject({
    code: 'submission_in_transit',
  });
});

describe('a queued submission that is being cancelled', () => {
  beforeEach(async () => {
    mockUpload().reply(acceptUpload);
    adapters.network.emit(false);
    await queueSubmission(services);
  });

  it('is not uploaded when the phone reconnects meanwhile', async () => {
    const cancellation = services.uploadQueue.cancelSubmission(getQueue()[0].id);

    adapters.network.emit(true);
    await cancellation;
    await advanceTime();

    expect(listUploads()).toEqual([]);
  });

  it('stays queued when its row cannot be deleted', async () => {
    jest.spyOn(adapters.database, 'writeRows').mockRejectedValue(new Error('SQLITE_FULL'));

    await Promise.allSettled([services.uploadQueue.cancelSubmission(getQueue()[0].id)]);

    expect(listStatuses()).toEqual(['queued']);
  });
});
