import { zDuplicate, zSubmissionDetail, zSubmissionListPage } from '../../api/generated/schemas';

export const getSubmissionFileUrl = (id, index) => `/submissions/${id}/files/${index}`;

export function createSubmissionApi({ api }) {
  const listSubmissions = (params) =>
    api.requestJson(zSubmissionListPage, { url: '/submissions', params });

  async function getSubmission(id) {
    const submission = await api.requestJson(zSubmissionDetail, { url: `/submissions/${id}` });
    const files = submission.files.map((file) => ({
      ...file,
      url: getSubmissionFileUrl(id, file.index),
    }));
    return { ...submission, files };
  }

  const updateSubmission = (id, changes) =>
    api.request({ method: 'patch', url: `/submissions/${id}`, data: changes });

  const findDuplicate = (sha256) =>
    api.requestJson(zDuplicate, {
      method: 'post',
      url: '/submissions/duplicates',
      data: { sha256 },
    });

  return { listSubmissions, getSubmission, updateSubmission, findDuplicate };
}
