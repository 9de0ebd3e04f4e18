import {
  zDuplicate,
  zSubmissionChangePage,
  zSubmissionDetail,
  zSubmissionListPage,
} from '../../api/generated/schemas';

const CHANGE_PAGE_SIZE = 100;

export const getSubmissionFileUrl = (id, index) => `/submissions/${id}/files/${index}`;

const addFileUrls = (submission) => ({
  ...submission,
  files: submission.files.map((file) => ({
    ...file,
    url: getSubmissionFileUrl(submission.id, file.index),
  })),
});

export function createSubmissionApi({ api }) {
  const listSubmissions = (params) =>
    api.requestJson(zSubmissionListPage, { url: '/submissions', params });

  async function listChanges(cursor) {
    const page = await api.requestJson(zSubmissionChangePage, {
      url: '/submissions/changes',
      params: { cursor, limit: CHANGE_PAGE_SIZE },
    });
    return { ...page, items: page.items.map(addFileUrls) };
  }

  const getSubmission = async (id) =>
    addFileUrls(await api.requestJson(zSubmissionDetail, { url: `/submissions/${id}` }));

  const updateSubmission = (id, changes) =>
    api.request({ method: 'patch', url: `/submissions/${id}`, data: changes });

  const findDuplicate = (sha256, { timeout }) =>
    api.requestJson(zDuplicate, {
      method: 'post',
      url: '/submissions/duplicates',
      data: { sha256 },
      timeout,
    });

  return { listSubmissions, listChanges, getSubmission, updateSubmission, findDuplicate };
}
