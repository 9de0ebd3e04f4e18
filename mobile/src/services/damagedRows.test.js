import fc from 'fast-check';

import { openMemoryConnection } from '../../test/fakes/sqliteConnection';
import { flipBit } from '../../test/flipBit';
import { createFrozenAdapters, freezeDate, readFrozenDatabaseBytes } from '../../test/frozenPhones';
import { launchServices } from '../../test/launchServices';
import { stopTestServices } from '../../test/runningServices';
import { unlockTestDevice } from '../../test/signInTestAccount';

const SEED = 2027;
const TIMEOUT_MS = 120_000;
const HEADER_COLUMNS = ['collection', 'id', 'file_ids'];

/** Launches the phone `name` on `fileBytes`, with `flip` applied, and describes what opens. */
async function launchPhone(name, fileBytes, flip) {
  const connection = await openMemoryConnection({ fileBytes: fileBytes.slice() });
  if (flip) await flipBit(connection, flip);
  const phone = await launchServices(await createFrozenAdapters(name, { connection }));
  const { error } = phone.lifecycle.store.getState();
  if (error) throw new Error(`The launch failed at ${JSON.stringify(flip)}`, { cause: error });
  await unlockTestDevice(phone);
  await phone.record.waitUntilLoaded();
  const contents = {
    itemIds: listItemIds(phone),
    planItemIds: mapPlanItemIds(phone),
    fileIds: await phone.storage.listFileIds(),
  };
  stopTestServices();
  return { ...contents, fileBytes: await connection.serializeAsync() };
}

/** Lists what the user sees, with one item for each row. */
function listItemIds({ record, recordDrafts, session, submissionDraft, uploadQueue }) {
  const getState = (service) => service.store.getState();
  return [
    ...Object.values(getState(record).entries).flatMap((entriesById) => [...entriesById.keys()]),
    ...getState(recordDrafts).drafts.map(({ id }) => `draft/${id}`),
    ...getState(uploadQueue).submissions.map(({ id }) => id),
    getState(submissionDraft).files[0]?.id,
    getState(session).account?.userId,
  ].filter(Boolean);
}

/** In release 1.0.0, the row of a plan or of its draft also held its items. Maps each to that row. */
function mapPlanItemIds({ record, recordDrafts }) {
  const schedules = [...record.store.getState().entries.schedule.values()];
  const { drafts } = recordDrafts.store.getState();
  const findPlanDraft = ({ planId }) =>
    drafts.find(({ id, route }) => (route.params.entryId ?? id) === planId);
  return new Map([
    ...schedules.filter(({ value }) => value.planId).map(({ id, value }) => [id, value.planId]),
    ...drafts
      .filter(({ values }) => values.planId)
      .map(({ id, values }) => [`draft/${id}`, `draft/${findPlanDraft(values)?.id}`]),
  ]);
}

/** Flips a seeded bit in each row in turn, and returns what each launch lacks. */
async function listLosses(name, fileBytes, columns) {
  const expected = await launchPhone(name, fileBytes);
  const connection = await openMemoryConnection({ fileBytes: fileBytes.slice() });
  // The file of a cached download goes with its row.
  const rows = await connection.getAllAsync(
    "SELECT collection, id, collection = 'downloads' AS isDownload FROM encrypted_rows",
  );
  const positions = fc.sample(
    fc.record({ column: fc.constantFrom(...columns), bitIndex: fc.nat() }),
    { seed: SEED, numRuns: rows.length, unbiased: true },
  );
  const losses = [];
  for (const [index, row] of rows.entries()) {
    const flip = { ...row, ...positions[index] };
    const { itemIds, fileIds } = await launchPhone(name, fileBytes, flip);
    const lostIds = expected.itemIds.filter((id) => !itemIds.includes(id));
    losses.push({
      ...flip,
      itemCount: lostIds.length,
      releasedItemCount: new Set(lostIds.map((id) => expected.planItemIds.get(id) ?? id)).size,
      fileCount: row.isDownload ? 0 : expected.fileIds.filter((id) => !fileIds.includes(id)).length,
    });
  }
  return losses;
}

const listExcessLosses = (losses, maxItemCount) =>
  losses.filter(({ itemCount, fileCount }) => itemCount > maxItemCount || fileCount > 0);

beforeEach(freezeDate);

afterEach(() => jest.useRealTimers());

describe.each(['phoneA', 'phoneB'])('a flipped bit in any row of %s', (name) => {
  const releasedBytes = readFrozenDatabaseBytes(name);

  it(
    'before the update costs at most that row, and no file',
    async () => {
      const losses = await listLosses(name, releasedBytes, ['payload', ...HEADER_COLUMNS]);

      expect(losses.filter((loss) => loss.releasedItemCount > 1 || loss.fileCount > 0)).toEqual([]);
    },
    TIMEOUT_MS,
  );

  it(
    'after the update costs at most that row if it is in the payload',
    async () => {
      const { fileBytes } = await launchPhone(name, releasedBytes);

      expect(listExcessLosses(await listLosses(name, fileBytes, ['payload']), 1)).toEqual([]);
    },
    TIMEOUT_MS,
  );

  it(
    'after the update costs nothing if it is in another column',
    async () => {
      const { fileBytes } = await launchPhone(name, releasedBytes);

      expect(listExcessLosses(await listLosses(name, fileBytes, HEADER_COLUMNS), 0)).toEqual([]);
    },
    TIMEOUT_MS,
  );
});
