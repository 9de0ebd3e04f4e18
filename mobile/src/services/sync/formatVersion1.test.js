import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeSyncServer } from '../../../test/fakes/syncServer';
import { launchSyncedDevice, listFieldValues, readDocument } from '../../../test/syncDevices';

const FILE_ID = '0b6f1d52-6f0c-4d0e-9a51-3c7e5a1d2f40';

// Users' cloud copies have this format, so these fixtures must never be regenerated.
const readFixture = (name) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../../test/fixtures', name)));

it('restores a cloud copy of format version 1', async () => {
  const syncServer = createFakeSyncServer();
  syncServer.setBlob(readFixture('syncBlobVersion1.bin'));
  syncServer.attachments.set(FILE_ID, readFixture('syncFileVersion1.bin'));

  const device = await launchSyncedDevice(syncServer);

  const { versions, supersededIds } = await device.record.getSnapshot();
  const kinds = versions.map(({ kind }) => kind).sort();
  expect(kinds).toEqual([
    'document',
    'medicine',
    'person',
    'plan',
    'schedule',
    'schedule',
    'vaccination',
  ]);
  expect(supersededIds).toHaveLength(1);
  expect(listFieldValues(device, 'medicine', 'strength')).toEqual(['200 µg']);
  const document = versions.find(({ kind }) => kind === 'document');
  expect(await readDocument(device, document)).toBe('Findings');
});
