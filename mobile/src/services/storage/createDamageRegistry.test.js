import { base64 } from '@scure/base';

import { createStorage } from './createStorage';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { damageRow } from '../../../test/flipBit';
import { SECRET_NAMES } from '../../constants/secretNames';

const ROW = { collection: 'notes', id: 'first' };
const REGISTRY_KEY = 'damagedRows/["notes","first"]';
const CACHES = [{ collection: 'cache', isRetained: () => true }];

let adapters;
let storage;
let file;

async function openStorage(migrations = []) {
  const openedStorage = createStorage({ ...adapters, migrations, caches: CACHES });
  await openedStorage.open();
  return openedStorage;
}

const getRows = (openedStorage) => openedStorage.damageStore.getState().rows;

beforeEach(async () => {
  adapters = createFakeAdapters();
  storage = await openStorage();
  file = await storage.writeFile(new Uint8Array([1, 2, 3]));
  await storage.commit({
    puts: [
      { ...ROW, value: file, fileIds: [file.id] },
      { ...ROW, id: 'second', value: 'intact' },
      { collection: 'cache', id: 'query', value: true },
    ],
  });
});

describe('a damaged row', () => {
  let payload;

  beforeEach(() => {
    damageRow(adapters, 'notes/first');
    ({ payload } = adapters.database.rows.get('notes/first'));
  });

  it('is absent for readRow', async () => {
    expect(await storage.readRow('notes', 'first')).toBeNull();
    expect(getRows(storage)).toEqual([{ ...ROW, isChecked: false }]);
  });

  it('is omitted by readRows', async () => {
    expect(await storage.readRows('notes')).toEqual(['intact']);
    expect(getRows(storage)).toEqual([{ ...ROW, isChecked: false }]);
  });

  it('is omitted from the rows of a migration', async () => {
    let rows;
    async function buildChanges({ readRows }) {
      rows = await readRows('notes');
      return {};
    }

    const migratedStorage = await openStorage([{ version: 2, buildChanges }]);

    expect(rows.map((row) => row.id)).toEqual(['second']);
    expect(getRows(migratedStorage)).toEqual([{ ...ROW, isChecked: false }]);
  });

  it('is reported once, with a fixed code', async () => {
    await storage.readRows('notes');

    await (await openStorage()).readRows('notes');

    expect(adapters.crashReporter.recordError.mock.calls).toEqual([
      ['storage_row_damaged', expect.any(Error)],
    ]);
  });

  it('keeps its payload, once for concurrent reads', async () => {
    await Promise.all([storage.readRows('notes'), storage.readRow('notes', 'first')]);

    expect(await storage.readRows('damagedRows')).toMatchObject([
      { payloads: [base64.encode(payload)] },
    ]);
  });

  it('does not displace a write that overtakes the read', async () => {
    await Promise.all([
      storage.readRows('notes'),
      storage.commit({ puts: [{ ...ROW, value: 'new' }] }),
    ]);

    expect(await storage.readRow('notes', 'first')).toBe('new');
  });
});

describe('a row that was set aside', () => {
  beforeEach(async () => {
    damageRow(adapters, 'notes/first');
    await storage.readRows('notes');
  });

  it('is listed after a restart', async () => {
    expect(getRows(await openStorage())).toEqual([{ ...ROW, isChecked: false }]);
  });

  it('is listed after damage to its registry row', async () => {
    damageRow(adapters, REGISTRY_KEY);

    expect(getRows(await openStorage())).toEqual([{ ...ROW, isChecked: false }]);
  });

  it('keeps its files when it is checked and dismissed', async () => {
    await storage.checkDamagedRows([ROW]);
    await storage.dismissDamagedRows([ROW]);

    expect(await (await openStorage()).listFileIds()).toEqual([file.id]);
  });

  it('stays checked after a restart', async () => {
    await storage.checkDamagedRows([ROW], { repairedRows: [] });

    expect(getRows(await openStorage())).toEqual([{ ...ROW, isChecked: true }]);
  });

  it('is forgotten once it is repaired', async () => {
    await storage.checkDamagedRows([ROW], { repairedRows: [ROW] });

    expect([...getRows(storage), ...getRows(await openStorage())]).toEqual([]);
  });

  it('stays unchecked when it is dismissed', async () => {
    await storage.dismissDamagedRows([ROW]);

    expect((await openStorage()).damageStore.getState()).toEqual({
      rows: [{ ...ROW, isChecked: false }],
      undismissedRows: [],
    });
  });

  it('is reported again when the check after a dismissal does not repair it', async () => {
    await storage.dismissDamagedRows([ROW]);

    await storage.checkDamagedRows([ROW]);

    expect(storage.damageStore.getState().undismissedRows).toEqual([{ ...ROW, isChecked: true }]);
  });
});

it('deletes a damaged row of a cache without listing it', async () => {
  damageRow(adapters, 'cache/query');

  await storage.readRow('cache', 'query');

  expect([...(await storage.listRowIds('cache')), ...getRows(storage)]).toEqual([]);
});

describe.each([
  ['damaged', () => damageRow(adapters, 'storage/format')],
  ['missing', () => adapters.database.rows.delete('storage/format')],
])('a %s format row', (_, damageFormatRow) => {
  it('leaves the other rows readable', async () => {
    damageFormatRow();

    expect(await (await openStorage()).readRow('notes', 'second')).toBe('intact');
  });

  it('repeats the migrations once', async () => {
    const migrations = [{ version: 2, buildChanges: jest.fn(async () => ({})) }];
    await openStorage(migrations);
    damageFormatRow();

    await openStorage(migrations);
    await openStorage(migrations);

    expect(migrations[0].buildChanges).toHaveBeenCalledTimes(2);
  });
});

it('refuses a wrong device key and changes no row', async () => {
  const previousRows = new Map(adapters.database.rows);
  await adapters.secureStore.setItem(SECRET_NAMES.deviceKey, base64.encode(new Uint8Array(32)));

  await expect(openStorage()).rejects.toMatchObject({ code: 'storage_unreadable' });

  expect(adapters.database.rows).toEqual(previousRows);
});
