import { createStorage } from './createStorage';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { SECRET_NAMES } from '../../constants/secretNames';

const ROW = { collection: 'notes', id: 'first' };
const FILE_BYTES = new Uint8Array(Buffer.from('Fracture of the left wrist'));

let adapters;
let storage;

async function openStorage() {
  const openedStorage = createStorage(adapters);
  await openedStorage.open();
  return openedStorage;
}

async function commitFile(...rows) {
  const file = await storage.writeFile(FILE_BYTES);
  await storage.commit({ puts: rows.map((row) => ({ ...row, value: file, fileIds: [file.id] })) });
  return file;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  storage = await openStorage();
});

describe('rows', () => {
  it('survive a restart', async () => {
    await storage.commit({ puts: [{ ...ROW, value: { name: 'Größer 🌳' } }] });

    expect(await (await openStorage()).readRows('notes')).toEqual([{ name: 'Größer 🌳' }]);
  });

  it('are stored encrypted', async () => {
    await storage.commit({ puts: [{ ...ROW, value: 'Budesonide' }] });

    expect(
      Buffer.from(adapters.database.rows.get('notes/first').payload).includes('Budesonide'),
    ).toBe(false);
  });
});

describe('files', () => {
  it('survive a restart while a row refers to them', async () => {
    const file = await commitFile(ROW);

    expect(await (await openStorage()).readFile(file)).toEqual(FILE_BYTES);
  });

  it('are stored encrypted', async () => {
    const file = await commitFile(ROW);

    expect(Buffer.from(adapters.files.storedFiles.get(file.id)).includes('wrist')).toBe(false);
  });

  it('are deleted with their last row', async () => {
    await commitFile(ROW);

    await storage.commit({ deletes: [ROW] });

    expect(await storage.listFileIds()).toEqual([]);
  });

  it('stay while another row refers to them', async () => {
    const file = await commitFile(ROW, { ...ROW, id: 'second' });

    await storage.commit({ deletes: [ROW] });

    expect(await storage.listFileIds()).toEqual([file.id]);
  });

  it('stay when the deletion of their row fails', async () => {
    const file = await commitFile(ROW);
    jest.spyOn(adapters.database, 'writeRows').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(storage.commit({ deletes: [ROW] })).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(await storage.listFileIds()).toEqual([file.id]);
  });

  it.each([[null], [['damaged-id']]])(
    'stay when the fileIds of their row are damaged to %j',
    async (fileIds) => {
      const file = await commitFile(ROW);
      jest.spyOn(adapters.database, 'readFileReferences').mockResolvedValue([{ ...ROW, fileIds }]);

      expect(await (await openStorage()).listFileIds()).toEqual([file.id]);
    },
  );

  it('are deleted at the next start if their row was never committed', async () => {
    await storage.writeFile(FILE_BYTES);

    expect(await (await openStorage()).listFileIds()).toEqual([]);
  });
});

describe('open', () => {
  it('fails and deletes nothing when the keystore has lost the device key', async () => {
    const file = await commitFile(ROW);
    adapters.secureStore.items.clear();

    await expect(openStorage()).rejects.toMatchObject({ code: 'device_key_missing' });

    expect(await storage.listFileIds()).toEqual([file.id]);
  });

  it('moves the refresh token of version 1.0.0 to a new keystore item', async () => {
    await adapters.secureStore.setItem('tilia.refreshToken', 'token');

    await openStorage();

    expect(await storage.secrets.getItem(SECRET_NAMES.refreshToken)).toBe('token');
    expect(await storage.secrets.getItem('tilia.refreshToken')).toBeNull();
  });

  it('keeps the refresh token of version 1.0.0 when the new item cannot be written', async () => {
    await adapters.secureStore.setItem('tilia.refreshToken', 'token');
    jest.spyOn(adapters.secureStore, 'setItem').mockRejectedValueOnce(new Error('Full'));
    await expect(openStorage()).rejects.toThrow('Full');

    await openStorage();

    expect(await storage.secrets.getItem(SECRET_NAMES.refreshToken)).toBe('token');
  });

  it('discards the secrets of a previous install', async () => {
    await storage.secrets.setItem(SECRET_NAMES.refreshToken, 'token');
    adapters.database.rows.clear();

    expect(await (await openStorage()).secrets.getItem(SECRET_NAMES.refreshToken)).toBeNull();
  });
});

describe('erase', () => {
  it('deletes all rows, files and secrets', async () => {
    await commitFile(ROW);

    await storage.erase();

    expect([
      ...adapters.database.rows,
      ...adapters.files.storedFiles,
      ...adapters.secureStore.items,
    ]).toEqual([]);
  });

  it('refuses the writes of work that was still running', async () => {
    await storage.erase();

    await expect(storage.commit({ puts: [{ ...ROW, value: 1 }] })).rejects.toThrow('erased');
  });
});
