import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './database';
import { openMemoryConnection } from '../../test/fakes/sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const ROW = { collection: 'notes', id: 'first', fileIds: [], payload: new Uint8Array([0, 1, 255]) };

let database;

beforeEach(async () => {
  openDatabaseAsync.mockImplementation(openMemoryConnection);
  database = createDatabase();
  await database.writeRows({
    puts: [ROW, { ...ROW, collection: 'drafts', fileIds: ['file-1'] }],
    deletes: [],
  });
});

it("reads a collection's ids and payloads", async () => {
  expect(await database.readRows('notes')).toEqual([{ id: 'first', payload: ROW.payload }]);
});

it('reads the payloads of every collection', async () => {
  expect(await database.readAllPayloads()).toEqual([ROW.payload, ROW.payload]);
});

it('opens a connection of its own after a failed attempt', async () => {
  openDatabaseAsync.mockResolvedValueOnce({ execAsync: () => Promise.reject(new Error('Full')) });
  const retriedDatabase = createDatabase();
  await expect(retriedDatabase.readRows('notes')).rejects.toThrow('Full');

  expect(await retriedDatabase.readRows('notes')).toEqual([]);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('tilia.db', { useNewConnection: true });
});

it('returns null for a missing row', async () => {
  expect(await database.readRow('notes', 'second')).toBeNull();
});

it('replaces a row with the same collection and id', async () => {
  await database.writeRows({ puts: [{ ...ROW, payload: new Uint8Array([7]) }], deletes: [] });

  expect(await database.readRow('notes', 'first')).toEqual(new Uint8Array([7]));
});

it('lists only the rows that refer to files', async () => {
  expect(await database.readFileReferences()).toEqual([
    { collection: 'drafts', id: 'first', fileIds: ['file-1'] },
  ]);
});

it('never shows the changes of a failing transaction', async () => {
  const failingWrite = database.writeRows({
    deletes: [ROW],
    puts: [
      { ...ROW, id: 'second' },
      { ...ROW, id: 'third', payload: null },
    ],
  });
  const concurrentRead = database.listRowIds('notes');

  await expect(failingWrite).rejects.toThrow('NOT NULL');

  expect(await concurrentRead).toEqual(['first']);
});

it('deletes the rows of every collection', async () => {
  await database.deleteAllRows();

  expect([...(await database.readRows('notes')), ...(await database.readRows('drafts'))]).toEqual(
    [],
  );
});

describe('a flipped bit in the database file', () => {
  const DRAFT = { collection: 'drafts', id: 'first', fileIds: ['file-1'] };

  /** Opens a copy of the file, with a flipped bit at `offset` in a match of `pattern`. */
  async function openDamagedDatabase(pattern, matchIndex, offset) {
    const connection = await openDatabaseAsync.mock.results.at(-1).value;
    const fileBytes = Buffer.from(await connection.serializeAsync());
    const match = [...fileBytes.toString('latin1').matchAll(pattern)][matchIndex];
    fileBytes[match.index + offset] ^= 1;
    openDatabaseAsync.mockResolvedValueOnce(await openMemoryConnection({ fileBytes }));
    return createDatabase();
  }

  it.each([
    ['collection', /draftsfirst\["file-1"\]/g, 0, 0],
    ['id', /draftsfirst\["file-1"\]/g, 0, 6],
    ['file_ids', /draftsfirst\["file-1"\]/g, 0, 11],
    ['header_copy_1', /\["drafts"/g, 0, 2],
    ['header_copy_2', /\["drafts"/g, 1, 2],
  ])('is repaired in the column %s', async (_column, ...position) => {
    const damagedDatabase = await openDamagedDatabase(...position);

    expect(await damagedDatabase.readFileReferences()).toEqual([DRAFT]);
    expect(await damagedDatabase.readRow('drafts', 'first')).toEqual(ROW.payload);
  });
});
