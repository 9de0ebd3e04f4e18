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

it.each([
  ['keeps', 59, true],
  ['deletes', 60, false],
])('%s a shared copy %i seconds after the share sheet closes', async (_action, seconds, isKept) => {
  jest.useFakeTimers();
  await services.media.shareFile(FILE, 'statement');
  const [{ uri }] = services.adapters.sharing.shareFile.mock.lastCall;

  await jest.advanceTimersByTimeAsync(seconds * 1000);

  expect(services.adapters.files.temporaryFiles.has(uri)).toBe(isKept);
});

describe('createDisplayCopy', () => {
  async function displayPhoto(size) {
    Object.assign(services.adapters.imageEditor.source, size);
    const storedFile = await services.storage.writeFile(BYTES);
    return services.media.createDisplayCopy({ ...storedFile, mediaType: 'image/jpeg' });
  }

  it('does not re-encode a photo of 16 megapixels', async () => {
    await displayPhoto({ width: 4624, height: 3468 });

    expect(services.adapters.imageEditor.withImage).not.toHaveBeenCalled();
  });

  it('limits a photo of 108 megapixels to 25', async () => {
    await displayPhoto({ width: 12_000, height: 9000 });

    expect(services.adapters.imageEditor.encodeImage).toHaveBeenCalledWith(
      expect.objectContaining({ pixelCount: 25_000_000 }),
    );
  });

  it('keeps only the downscaled copy', async () => {
    const uri = await displayPhoto({ width: 12_000, height: 9000 });

    expect([...services.adapters.files.temporaryFiles.keys()]).toEqual([uri]);
  });
});
