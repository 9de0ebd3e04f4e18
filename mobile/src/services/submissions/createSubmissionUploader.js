import { getSubmissionFileUrl } from './createSubmissionApi';
import { zSubmission } from '../../api/generated/schemas';
import { FILE_EXTENSIONS } from '../../constants/mediaTypes';

// A limit on the whole request would fail large uploads on slow connections.
const STALL_TIMEOUT_MS = 90_000;

export function createSubmissionUploader({ api, files, media }) {
  async function buildFormData(submission, uris) {
    const formData = new FormData();
    formData.append('id', submission.id);
    formData.append('type', submission.type);
    formData.append('foreign', String(submission.foreign));
    if (submission.note) formData.append('note', submission.note);
    if (submission.replacesId) formData.append('replacesId', submission.replacesId);
    for (const [index, { name, mediaType }] of submission.files.entries()) {
      // React Native alters a part's file name, so the user's name for it is sent in `fileNames`.
      const partName = `page-${index + 1}.${FILE_EXTENSIONS[mediaType]}`;
      formData.append('fileNames', name ?? '');
      formData.append(
        'pages',
        await files.createFormDataPart({ uri: uris[index], name: partName, mediaType }),
      );
    }
    return formData;
  }

  async function postFormData(formData, { abortController, onProgress }) {
    const startStallTimer = () => setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
    let stallTimeoutId = startStallTimer();
    let isSettled = false;

    function handleProgress({ progress = 0 }) {
      // axios throttles progress events, so the last one can follow the response.
      if (isSettled) return;
      clearTimeout(stallTimeoutId);
      stallTimeoutId = startStallTimer();
      onProgress(progress);
    }

    try {
      return await api.requestJson(zSubmission, {
        method: 'post',
        url: '/submissions',
        data: formData,
        timeout: 0,
        signal: abortController.signal,
        onUploadProgress: handleProgress,
      });
    } finally {
      isSettled = true;
      clearTimeout(stallTimeoutId);
    }
  }

  /** Keeps the sent pages as cached downloads, so that they still open offline. */
  const cachePages = ({ id, files: pages }) =>
    Promise.all(
      pages.map((page, index) => media.cacheDownload(getSubmissionFileUrl(id, index), page)),
    );

  /** Sends a local submission. The server treats a repeated id as the same submission. */
  async function uploadSubmission(submission, options) {
    const uris = [];
    try {
      for (const file of submission.files) uris.push(await media.createPlaintextCopy(file));
      const response = await postFormData(await buildFormData(submission, uris), options);
      await cachePages(submission);
      return response;
    } finally {
      await Promise.all(uris.map(media.deletePlaintextCopy));
    }
  }

  return { uploadSubmission };
}
