import * as z from 'zod';

import { zDuplicate, zSubmissionChangePage, zSubmissionDetail } from '../../api/generated/schemas';
import { isUpdateRequired, parseResponse } from '../../api/parseResponse';

const CHANGE_PAGE_SIZE = 100;

const changePageSchema = zSubmissionChangePage.extend({
  items: z.array(zSubmissionDetail.pick({ id: true }).loose()),
});

export const getSubmissionFileUrl = (id, index) => `/submissions/${id}/files/${index}`;

const addFileUrls = (submission) => ({
  ...submission,
  files: submission.files.map((file) => ({
    ...file,
    url: getSubmissionFileUrl(submission.id, file.index),
  })),
});

export function createSubmissionApi({ api }) {
  /** `unsupportedIds` are those of the changed submissions that only a newer app can read. */
  async function listChanges(cursor) {
    const page = await api.requestJson(changePageSchema, {
      url: '/submissions/changes',
      params: { cursor, limit: CHANGE_PAGE_SIZE },
    });
    const items = [];
    const unsupportedIds = [];
    for (const item of page.items) {
      try {
        items.push(addFileUrls(parseResponse(zSubmissionDetail, item)));
      } catch (error) {
        if (!isUpdateRequired(error)) throw error;
        unsupportedIds.push(item.id);
      }
    }
    return { ...page, items, unsupportedIds };
  }

  const updateSubmission = (id, changes) =>
    api.request({ method: 'patch', url: `/submissions/${id}`, data: changes });

  const findDuplicate = (sha256, { timeout }) =>
    api.requestJson(zDuplicate, {
      method: 'post',
      url: '/submissions/duplicates',
      data: { sha256 },
      timeout,
    });

  return { listChanges, updateSubmission, findDuplicate };
}
