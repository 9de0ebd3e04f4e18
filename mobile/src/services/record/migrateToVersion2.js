import {
  buildEntryRow,
  buildPartitionRow,
  buildSupersededIdRows,
  createPartitionState,
} from './recordRows';
import { upgradeVersions } from '../../domain/record/formatVersion1';
import { ENTRIES_PARTITION, getPartition } from '../../domain/record/partitions';
import { splitPlanDraft } from '../../domain/record/planDraftVersion1';
import { getSourceId, toVersionId } from '../../domain/record/versionIds';
import { groupByEntryId } from '../../domain/record/versions';

// A damaged format row makes the migration run again, so it leaves converted rows as they are.
const isUpgraded = (versions) => 'deviceName' in versions[0];

/** A draft holds the versions that its editor opened, in place of their ids. */
function upgradeDraft(row, versions) {
  const { openedVersionIds, ...draft } = row.value;
  const openedIds = openedVersionIds.map(toVersionId);
  const openedVersions = versions.filter(
    ({ id, kind }) => kind !== 'schedule' && openedIds.includes(getSourceId(id)),
  );
  const value = { ...draft, openedVersions };
  if (draft.section !== 'plan') return { ...row, value };
  const [planDraft, ...scheduleDrafts] = splitPlanDraft(value, versions);
  return [
    { ...row, value: planDraft },
    ...scheduleDrafts.map((item) => ({ collection: row.collection, id: item.id, value: item })),
  ];
}

/** Without a revision, the next sync merges the cloud copy, whichever format that has. */
function upgradeSyncState(row) {
  const { isEnabled, lastSyncAt, canReplaceBlob } = row.value;
  return { ...row, value: { isEnabled, lastSyncAt, canReplaceBlob, logKeys: [] } };
}

/** Converts the record's versions and splits them into partitions. */
export async function migrateToVersion2({ readRows }) {
  const entryRows = [
    ...(await readRows('recordSchedule')),
    ...(await readRows('recordEntries')),
    ...(await readRows('recordLog')),
  ].filter(({ value }) => !isUpgraded(value));
  const supersededIdRows = await readRows('recordSupersededIds');
  const headerRows = await readRows('record');
  const draftRows = (await readRows('recordDrafts')).filter(({ value }) => value.openedVersionIds);
  const syncRows = (await readRows('sync')).filter(({ value }) => 'syncedEditCount' in value);

  const versions = upgradeVersions(entryRows.flatMap(({ value }) => value));
  const supersededIds = supersededIdRows.flatMap(({ value }) => value).map(toVersionId);
  const unsentEditCount =
    (headerRows[0]?.value.editCount ?? 0) - (syncRows[0]?.value.syncedEditCount ?? 0);
  const partitionStates = [...new Set(entryRows.map(({ id }) => getPartition(id)))].map((name) => ({
    ...createPartitionState(name),
    editCount: name === ENTRIES_PARTITION ? Math.max(0, unsentEditCount) : 0,
  }));

  return {
    puts: [
      ...[...groupByEntryId(versions).values()].map(buildEntryRow),
      ...buildSupersededIdRows(ENTRIES_PARTITION, supersededIds),
      ...partitionStates.map(buildPartitionRow),
      ...draftRows.flatMap((row) => upgradeDraft(row, versions)),
      ...syncRows.map(upgradeSyncState),
    ],
    deletes: [...entryRows, ...supersededIdRows, ...headerRows].map(({ collection, id }) => ({
      collection,
      id,
    })),
  };
}
