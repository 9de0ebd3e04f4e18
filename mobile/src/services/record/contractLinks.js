import {
  buildLinkReversal,
  buildLinks,
  buildUnlink,
  buildUnlinkOfAll,
} from '../../domain/record/contractLinks';
import { SELF_PERSON_ID } from '../../domain/record/entries';

/** An added person's id is not known before the edit, so the policyholder's stands in for it. */
const editPeople = (record, buildEdit) => record.applyEdit([SELF_PERSON_ID], buildEdit);

/**
 * Links or adds all in one transaction.
 *
 * @param {import('../../domain/record/contractLinks').LinkRequest[]} requests
 * @returns {Promise<{ personIds: string[], undo: () => Promise<void> }>}
 */
export async function linkCoInsuredPersons(record, requests) {
  let edit;
  await editPeople(record, (entries, author) => {
    edit = buildLinks(entries, requests, author);
    return edit;
  });
  return {
    personIds: edit.newVersions.map(({ entryId }) => entryId),
    undo: () => editPeople(record, (entries, author) => buildLinkReversal(entries, edit, author)),
  };
}

export const unlinkCoInsuredPerson = (record, coInsuredId) =>
  editPeople(record, (entries, author) => buildUnlink(entries, coInsuredId, author));

export const unlinkAllPeople = (record) => editPeople(record, buildUnlinkOfAll);
