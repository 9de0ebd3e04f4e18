import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { incomingFiles } from './incomingFiles';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
}));

const PDF_PAYLOAD = { value: 'content://mail/1', shareType: 'file' };

function shareOnAndroid() {
  getSharedPayloads.mockReturnValue([PDF_PAYLOAD]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([
    {
      contentUri: 'file:/cache/expo-sharing/1/Rechnung.pdf',
      originalName: 'Rechnung.pdf',
      contentMimeType: 'application/pdf',
    },
  ]);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
}

function shareOnIos() {
  const inbox = new Directory(Paths.document, 'Inbox');
  inbox.create({ idempotent: true });
  new File(inbox, 'Rechnung.pdf').write(new Uint8Array([1]));
}

const sharePdf = Platform.select({ android: shareOnAndroid, ios: shareOnIos });

async function consumeNames() {
  const names = [];
  await incomingFiles.consumeFiles(async (files) => names.push(...files.map(({ name }) => name)));
  return names;
}

afterEach(consumeNames);

it('passes on a shared file with its name', async () => {
  sharePdf();

  expect(await consumeNames()).toEqual(['Rechnung.pdf']);
});

it('passes on a shared file only once', async () => {
  sharePdf();
  await consumeNames();

  expect(await consumeNames()).toEqual([]);
});

it('keeps a shared file whose handler rejects', async () => {
  sharePdf();

  await incomingFiles.consumeFiles(() => Promise.reject(new Error('Failed'))).catch(() => {});

  expect(await consumeNames()).toEqual(['Rechnung.pdf']);
});

it('does not clear a share that arrives while another is handled', async () => {
  sharePdf();
  clearSharedPayloads.mockClear();

  await incomingFiles.consumeFiles(async () =>
    getSharedPayloads.mockReturnValue([{ ...PDF_PAYLOAD, value: 'content://mail/2' }]),
  );

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

it('does not resolve a shared link', async () => {
  getSharedPayloads.mockReturnValue([{ value: 'https://tilia.test', shareType: 'url' }]);
  getResolvedSharedPayloadsAsync.mockClear();

  await consumeNames();

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
