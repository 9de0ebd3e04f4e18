import { launchSignedInServices, restartServices } from '../../../test/launchServices';

const FILE = { url: '/statements/1/file', mediaType: 'application/pdf' };
const BYTES = new Uint8Array([1, 2, 3]);

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
  services.adapters.server.onGet(FILE.url).reply(200, BYTES.buffer);
});

afterEach(() => jest.useRealTimers());

it('opens a downloaded file offline after a restart', async () => {
  await services.media.readBytes(FILE);
  services.adapters.server.onGet(FILE.url).networkError();

  const { media } = await restartServices(services);

  expect(await media.readBytes(FILE)).toEqual(BYTES);
});

it('opens a download that a full disk cannot cache', async () => {
  jest.spyOn(services.adapters.files, 'writeStoredFile').mockRejectedValue(new Error('ENOSPC'));

  expect(await services.media.readBytes(FILE)).toEqual(BYTES);
});

it('deletes a shared copy a minute after the share sheet closes', async () => {
  jest.useFakeTimers();
  await services.media.shareFile(FILE, 'statement');
  const [{ uri }] = services.adapters.sharing.shareFile.mock.lastCall;
  expect(services.adapters.files.temporaryFiles.has(uri)).toBe(true);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.adapters.files.temporaryFiles.has(uri)).toBe(false);
});
