import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { getAttachmentFileIds } from '../../domain/media/attachments';
import { getRedirectedIds, redirectDraft, replaceFormerIds } from '../../domain/record/formerIds';

const COLLECTION = 'recordDrafts';

/**
 * The unsaved input of the editor at `route`. An unchanged draft exists only to keep the entry's
 * files while its editor is open, even if a merge deletes the entry meanwhile.
 *
 * @typedef {{
 *   id: string,
 *   route: { name: string, params: object },
 *   section: string,
 *   values: object,
 *   openedVersions: import('../../domain/record/versions').Version[],
 *   isChanged: boolean,
 * }} Draft
 */

// A stored route has lost its undefined parameters.
const isSameRoute = (left, right) =>
  left.name === right.name &&
  Object.keys({ ...left.params, ...right.params }).every((name) =>
    isEqual(left.params[name], right.params[name]),
  );

const buildRowDeletion = (draftIds) => ({
  deletes: draftIds.map((id) => ({ collection: COLLECTION, id })),
});

/** Keeps the editors' input in encrypted rows, so that it survives a kill. */
export function createRecordDrafts({ crashReporter, record, storage }) {
  const store = createStore(() => ({ /** @type {Draft[]} */ drafts: [] }));
  const listDrafts = () => store.getState().drafts;
  const listDraftIds = (predicate) =>
    listDrafts()
      .filter(predicate)
      .map(({ id }) => id);
  const omitDrafts = (draftIds) => listDrafts().filter(({ id }) => !draftIds.includes(id));

  // A draft is only a precaution: its failure blocks neither the launch nor the editor.
  const reportFailure = (error) => crashReporter.recordError('record_draft', error);

  async function deleteDrafts(draftIds) {
    if (draftIds.length === 0) return;
    store.setState({ drafts: omitDrafts(draftIds) });
    await storage.commit(buildRowDeletion(draftIds)).catch(reportFailure);
  }

  async function load() {
    const drafts = await storage.readRows(COLLECTION).catch(reportFailure);
    store.setState({ drafts: drafts ?? [] });
    await deleteDrafts(listDraftIds((draft) => !draft.isChanged));
  }

  // The rows keep their ids, so each launch redirects the drafts again.
  function redirectDrafts({ isLoaded }) {
    if (!isLoaded) return;
    const successorIds = getRedirectedIds(record.store.getState().entries);
    const drafts = listDrafts().map((draft) => redirectDraft(draft, successorIds));
    if (!isEqual(drafts, listDrafts())) store.setState({ drafts });
  }

  /** @param {Draft} draft */
  async function saveDraft(draft) {
    store.setState({ drafts: [...omitDrafts([draft.id]), draft] });
    const fileIds = getAttachmentFileIds(draft.values.attachments ?? []);
    const row = { collection: COLLECTION, id: draft.id, value: draft, fileIds };
    await storage.commit({ puts: [row] }).catch(reportFailure);
  }

  /** Saves the entries and deletes the draft in one transaction. Returns the first entry's id. */
  async function submitDraft(draftId, ...entryInputs) {
    const successorIds = getRedirectedIds(record.store.getState().entries);
    const [entryId] = await record.saveEntries(
      entryInputs.map((input) => ({
        ...input,
        value: replaceFormerIds(input.value, successorIds),
      })),
      buildRowDeletion([draftId]),
    );
    store.setState({ drafts: omitDrafts([draftId]) });
    return entryId;
  }

  async function deleteEntryWithDrafts({ kind, id }) {
    const draftIds = listDraftIds(({ route, values }) =>
      [route.params.entryId, values.personId, values.medicineId].includes(id),
    );
    await record.deleteEntries(kind, [id], buildRowDeletion(draftIds));
    store.setState({ drafts: omitDrafts(draftIds) });
  }

  return {
    store,
    load,
    start: () => [record.store.subscribe(redirectDrafts)],
    findDraft: (route) =>
      listDrafts().find((draft) => draft.isChanged && isSameRoute(draft.route, route)),
    saveDraft,
    submitDraft,
    deleteDraft: (draftId) => deleteDrafts([draftId]),
    deleteDraftIfUnchanged: (draftId) =>
      deleteDrafts(listDraftIds(({ id, isChanged }) => id === draftId && !isChanged)),
    deleteEntryWithDrafts,
  };
}
