import { Directory, File, Paths } from 'expo-file-system';

import { createFiles } from './files';

jest.mock('expo-crypto', () => require('node:crypto'));

const BYTES = new Uint8Array([1, 2, 3]);
const files = createFiles();

afterEach(() => jest.restoreAllMocks());

it('reads a stored file by its id', async () => {
  await files.writeStoredFile('first', BYTES);

  expect(await files.readStoredFile('first')).toEqual(BYTES);
});

it('gives an interrupted write no file under its id', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Interrupted'));

  await expect(files.writeStoredFile('second', BYTES)).rejects.toThrow('Interrupted');

  expect(await files.listStoredFileIds()).not.toContain('second');
});

it('keeps stored files when the temporary ones are cleared', async () => {
  await files.writeStoredFile('third', BYTES);

  await files.clearTemporaryFiles();

  expect(await files.listStoredFileIds()).toContain('third');
});

it("clears its own plaintext copies and the camera's", async () => {
  const uri = await files.writeTemporaryFile({ name: 'page.jpg', bytes: BYTES });
  const cameraDirectory = new Directory(Paths.cache, 'Camera');
  cameraDirectory.create();

  await files.clearTemporaryFiles();

  expect([new File(uri).exists, cameraDirectory.exists]).toEqual([false, false]);
});

it('gives a form part the type that Android requires', async () => {
  const uri = await files.writeTemporaryFile({ name: 'page.jpg', bytes: BYTES });

  expect(
    await files.createFormDataPart({ uri, name: 'page-1.jpg', mediaType: 'image/jpeg' }),
  ).toEqual({ uri, name: 'page-1.jpg', type: 'image/jpeg' });
});

it('refuses a form part for a missing file', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(files.createFormDataPart({ uri, name: 'page-1.jpg' })).rejects.toThrow(
    'does not exist',
  );
});
