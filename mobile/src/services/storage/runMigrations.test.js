import { createStorage } from './createStorage';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';

const NOTE_ROW = { collection: 'notes', id: 'first' };
const FILE_BYTES = new Uint8Array([1, 2, 3]);
const CACHES = [{ collection: 'cache', isRetained: (id) => id === 'retained' }];

let adapters;
let file;

/** Appends `version` to each note, so that a note lists the migrations that ran on it. */
const buildMigration = (version) => ({
  version,
  async buildChanges({ readRows }) {
    const rows = await readRows('notes');
    return { puts: rows.map((row) => ({ ...row, value: [...row.value, version] })) };
  },
});

const MIGRATIONS = [buildMigration(2), buildMigration(3)];

async function openStorage(migrations) {
  const storage = createStorage({ ...adapters, migrations, caches: CACHES });
  await storage.open();
  return storage;
}

/** Lets `transactionCount` transactions commit, and fails the next one. */
function failTransactionAfter(transactionCount) {
  const { writeRows } = adapters.database;
  const spy = jest.spyOn(adapters.database, 'writeRows');
  for (let index = 0; index < transactionCount; index += 1) spy.mockImplementationOnce(writeRows);
  spy.mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  const storage = await openStorage([]);
  file = await storage.writeFile(FILE_BYTES);
  await storage.commit({
    puts: [
      { ...NOTE_ROW, value: [1], fileIds: [file.id] },
      { collection: 'cache', id: 'dropped', value: true },
      { collection: 'cache', id: 'retained', value: true },
    ],
  });
});

it('runs the migrations in order', async () => {
  const storage = await openStorage(MIGRATIONS);

  expect(await storage.readRows('notes')).toEqual([[1, 2, 3]]);
});

it('runs only the migrations that are newer than the stored version', async () => {
  await openStorage(MIGRATIONS.slice(0, 1));

  const storage = await openStorage(MIGRATIONS);

  expect(await storage.readRows('notes')).toEqual([[1, 2, 3]]);
});

it('starts a new install at the latest version', async () => {
  adapters = createFakeAdapters();
  await (await openStorage(MIGRATIONS)).commit({ puts: [{ ...NOTE_ROW, value: [3] }] });

  const storage = await openStorage(MIGRATIONS);

  expect(await storage.readRows('notes')).toEqual([[3]]);
});

it('refuses a stored version that is newer than the last migration', async () => {
  await openStorage(MIGRATIONS);

  await expect(openStorage(MIGRATIONS.slice(0, 1))).rejects.toMatchObject({
    code: 'storage_format_newer',
  });
});

it('gives a migration each row with its id and its file ids', async () => {
  let rows;
  async function buildChanges({ readRows }) {
    rows = await readRows('notes');
    return {};
  }

  await openStorage([{ version: 2, buildChanges }]);

  expect(rows).toEqual([{ ...NOTE_ROW, value: [1], fileIds: [file.id] }]);
});

describe('files', () => {
  it('stay when their row moves to another collection', async () => {
    async function buildChanges({ readRows }) {
      const rows = await readRows('notes');
      return { puts: rows.map((row) => ({ ...row, collection: 'letters' })), deletes: rows };
    }

    const storage = await openStorage([{ version: 2, buildChanges }]);

    expect(await storage.readFile(file)).toEqual(FILE_BYTES);
  });

  it('are deleted with their row', async () => {
    const buildChanges = async () => ({ deletes: [NOTE_ROW] });

    const storage = await openStorage([{ version: 2, buildChanges }]);

    expect(await storage.listFileIds()).toEqual([]);
  });
});

describe('caches', () => {
  it('lose all but their retained rows in a migration', async () => {
    const storage = await openStorage(MIGRATIONS);

    expect(await storage.listRowIds('cache')).toEqual(['retained']);
  });

  it('stay when no migration runs', async () => {
    const storage = await openStorage([]);

    expect(await storage.listRowIds('cache')).toEqual(['dropped', 'retained']);
  });
});

describe('an interruption', () => {
  it.each([0, 1])('after %i transactions is resumed by the next open', async (transactionCount) => {
    failTransactionAfter(transactionCount);
    await expect(openStorage(MIGRATIONS)).rejects.toMatchObject({ code: 'storage_write_failed' });

    const storage = await openStorage(MIGRATIONS);

    expect(await storage.readRows('notes')).toEqual([[1, 2, 3]]);
  });

  it('directly after a commit does not repeat that migration', async () => {
    const { writeRows } = adapters.database;
    jest.spyOn(adapters.database, 'writeRows').mockImplementationOnce(async (changes) => {
      await writeRows(changes);
      throw new Error('Killed');
    });
    await expect(openStorage(MIGRATIONS)).rejects.toMatchObject({ code: 'storage_write_failed' });

    const storage = await openStorage(MIGRATIONS);

    expect(await storage.readRows('notes')).toEqual([[1, 2, 3]]);
  });

  it('inside a migration changes no row', async () => {
    const previousRows = new Map(adapters.database.rows);
    const buildChanges = () => Promise.reject(new Error('Unexpected value'));

    await expect(openStorage([{ version: 2, buildChanges }])).rejects.toThrow('Unexpected value');

    expect(adapters.database.rows).toEqual(previousRows);
  });
});
