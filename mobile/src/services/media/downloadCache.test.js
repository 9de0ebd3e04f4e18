import { MAX_CACHE_BYTE_COUNT } from './downloadCache';
import { acceptUpload, queueSubmission } from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { getSubmissionFileUrl } from '../submissions/createSubmissionApi';

const BYTES = new Uint8Array([1, 2, 3]);
const HALF_BYTE_COUNT = MAX_CACHE_BYTE_COUNT / 2;

let services;

/** Returns a small stored file whose descriptor states `byteCount`. */
const writeFile = async (byteCount) => ({
  ...(await services.storage.writeFile(BYTES)),
  byteCount,
});

const cacheFile = async (url, byteCount = HALF_BYTE_COUNT) =>
  services.media.cacheDownload(url, await writeFile(byteCount));

async function writeRelease1Row(url, byteCount) {
  const value = await writeFile(byteCount);
  await services.storage.commit({
    puts: [{ collection: 'downloads', id: url, value, fileIds: [value.id] }],
  });
}

const listCachedUrls = async () => (await services.storage.listRowIds('downloads')).sort();
const getQueuedSubmission = () => services.uploadQueue.store.getState().submissions[0];
const readText = async (file) => new TextDecoder().decode(await services.media.readBytes(file));

async function sendSubmission() {
  services.adapters.server.onPost('/submissions').reply(acceptUpload);
  await queueSubmission(services);
  await jest.advanceTimersByTimeAsync(0);
  return getQueuedSubmission();
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  services = await launchSignedInServices();
  services.adapters.server.onGet('/download').reply(200, BYTES.buffer);
});

afterEach(() => jest.useRealTimers());

it('keeps files that fill the limit exactly', async () => {
  await cacheFile('/a');
  await cacheFile('/b');

  expect(await listCachedUrls()).toEqual(['/a', '/b']);
});

it('evicts the oldest file for a download that exceeds the limit', async () => {
  await cacheFile('/a');
  await cacheFile('/b');

  await services.media.readBytes({ url: '/download' });

  expect(await listCachedUrls()).toEqual(['/b', '/download']);
});

it('deletes an evicted file from the disk', async () => {
  await cacheFile('/a', MAX_CACHE_BYTE_COUNT);

  await cacheFile('/b');

  expect(await services.storage.listFileIds()).toHaveLength(1);
});

it('keeps the file that was read last, although the clock went back', async () => {
  await cacheFile('/a');
  await cacheFile('/b');
  jest.setSystemTime(new Date('2001-01-01'));
  await services.media.readBytes({ url: '/a' });

  await cacheFile('/c');

  expect(await listCachedUrls()).toEqual(['/a', '/c']);
});

it('keeps the order of use across a restart', async () => {
  await cacheFile('/b');
  await cacheFile('/a');
  await cacheFile('/b');
  services = await restartServices(services);

  await cacheFile('/c');

  expect(await listCachedUrls()).toEqual(['/b', '/c']);
});

it('stays within the limit for concurrent additions', async () => {
  await Promise.all(['/a', '/b', '/c', '/d'].map((url) => cacheFile(url)));

  expect(await listCachedUrls()).toHaveLength(2);
});

it('counts the rows of version 1.0.0 and evicts the unread one first', async () => {
  await writeRelease1Row('/a', HALF_BYTE_COUNT);
  await writeRelease1Row('/b', HALF_BYTE_COUNT);
  await services.media.readBytes({ url: '/b' });

  await services.media.readBytes({ url: '/download' });

  expect(await listCachedUrls()).toEqual(['/b', '/download']);
});

it('opens the pages of a sent submission without a download', async () => {
  const { id } = await sendSubmission();
  await services.uploadQueue.removeSubmission(id);

  expect(await readText({ url: getSubmissionFileUrl(id, 0) })).toBe('page');
});

it('counts the pages of a sent submission', async () => {
  await cacheFile('/a', MAX_CACHE_BYTE_COUNT);

  const { id } = await sendSubmission();

  expect(await listCachedUrls()).toEqual([getSubmissionFileUrl(id, 0)]);
});

it('keeps the pages of a sent submission that is still in the queue', async () => {
  const { files } = await sendSubmission();

  await cacheFile('/a', MAX_CACHE_BYTE_COUNT);

  expect(await readText(files[0])).toBe('page');
});

it('keeps the pages of a submission that the server has not confirmed', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);
  await jest.advanceTimersByTimeAsync(0);

  await cacheFile('/a', MAX_CACHE_BYTE_COUNT);

  expect(await readText(getQueuedSubmission().files[0])).toBe('page');
});
