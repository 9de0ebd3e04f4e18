import { getFileLocation } from './fileLocation';

it.each([
  ['synced', 'listed', false, 'downloading'],
  ['syncing', 'listed', true, 'refetching'],
  ['offline', 'listed', false, 'inCloud'],
  ['signedOut', 'listed', false, 'inCloud'],
  ['keyChanged', 'listed', true, 'inCloud'],
  ['failed', 'unreadable', false, 'unreadable'],
  ['waitingForFiles', 'unreadable', true, 'lost'],
  ['waitingForFiles', undefined, false, 'awaitingUpload'],
  ['waitingForFiles', undefined, true, 'lost'],
  ['off', undefined, false, 'otherPhone'],
  ['signedOut', undefined, false, 'otherPhone'],
  ['blobMissing', undefined, false, 'otherPhone'],
  ['off', undefined, true, 'damaged'],
])(
  'maps status=%s, remoteState=%s, isDamaged=%s to %s',
  (status, remoteState, isDamaged, expectedLocation) => {
    const sync = { status, remoteFiles: { file: remoteState }, isFileCheckCurrent: true };

    expect(getFileLocation({ id: 'file', isDamaged }, sync)).toBe(expectedLocation);
  },
);
