import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFiles } from './files';

jest.mock('expo-crypto', () => require('node:crypto'));

const BYTES = new Uint8Array([1, 2, 3]);
const files = createFiles();

const writeTemporaryFile = () => files.writeTemporaryFile({ name: 'page.jpg', bytes: BYTES });

function writeLibraryFile(directoryName, fileName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(BYTES);
  return file;
}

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

it('appends to a temporary file', async () => {
  const uri = await writeTemporaryFile();

  await files.appendToTemporaryFile(uri, new Uint8Array([4, 5]));

  expect(await files.readTemporaryFile(uri)).toEqual(new Uint8Array([1, 2, 3, 4, 5]));
});

it('clears its own plaintext copies', async () => {
  const uri = await writeTemporaryFile();

  await files.clearTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

it.each(['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])(
  'clears the plaintext in the cache directory %s',
  async (directoryName) => {
    const file = writeLibraryFile(directoryName, 'page.jpg');

    await files.clearTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it.each([
  ['clears the inbox of the iOS document picker', 'de.tilia.app-Inbox', false],
  ["keeps the other files in iOS's temporary directory", 'WebKit', true],
])('%s', async (_name, directoryName, expectedExists) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const directory = new Directory(Paths.document.parentDirectory, 'tmp', directoryName);
  directory.create({ intermediates: true });
  const file = new File(directory, 'invoice.pdf');
  file.write(BYTES);

  await files.clearTemporaryFiles();

  expect(file.exists).toBe(expectedExists);
});

it.each([
  ['android', true],
  ['ios', false],
])('on %s, gives the document picker copyToCacheDirectory=%s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createFiles().documentPickerOptions).toEqual({ copyToCacheDirectory: expected });
});

it('deletes a plaintext copy together with its directory', async () => {
  const uri = await writeTemporaryFile();

  await files.deleteTemporaryFile(uri);

  expect(new File(uri).parentDirectory.exists).toBe(false);
});

it("deletes only the given one of a picker's files", async () => {
  const pickedFiles = ['a.jpg', 'b.jpg'].map((name) => writeLibraryFile('ImagePicker', name));

  await files.deleteTemporaryFile(pickedFiles[0].uri);

  expect(pickedFiles.map((file) => file.exists)).toEqual([false, true]);
});

it('gives a form part the type that Android requires', async () => {
  const uri = await writeTemporaryFile();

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
