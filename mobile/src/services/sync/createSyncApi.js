import { zSyncAttachmentList } from '../../api/generated/schemas';

const BLOB_URL = '/sync/blob';
const ATTACHMENTS_URL = '/sync/attachments';
const BLOB_TIMEOUT_MS = 120_000;
const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

const buildConditionalRequest = (url, etag) => ({
  url,
  headers: etag ? { 'If-None-Match': etag } : {},
  validateStatus: (status) => status === 200 || status === 304,
});

function ignoreNotFound(error) {
  if (error.status !== 404) throw error;
  return null;
}

/** The `/sync` routes. A `revision` is the blob's ETag. */
export function createSyncApi({ api }) {
  let attachmentList = { etag: null, ids: [] };

  async function hasBlob() {
    return (await api.request({ method: 'head', url: BLOB_URL }).catch(ignoreNotFound)) !== null;
  }

  /** Returns null if there is no blob. `bytes` is null if it still has `knownRevision`. */
  async function downloadBlob(knownRevision) {
    const response = await api
      .requestBinary({
        ...buildConditionalRequest(BLOB_URL, knownRevision),
        timeout: BLOB_TIMEOUT_MS,
      })
      .catch(ignoreNotFound);
    if (!response) return null;
    if (response.status === 304) return { revision: knownRevision, bytes: null };
    return { revision: response.headers.etag, bytes: new Uint8Array(response.data) };
  }

  /** Replaces `expectedRevision`, or creates the blob if that is null. Returns the new revision. */
  async function uploadBlob(bytes, expectedRevision) {
    const condition = expectedRevision
      ? { 'If-Match': expectedRevision }
      : { 'If-None-Match': '*' };
    const response = await api.requestBinary({
      method: 'put',
      url: BLOB_URL,
      headers: { ...BINARY_HEADERS, ...condition },
      data: bytes,
      timeout: BLOB_TIMEOUT_MS,
    });
    return response.headers.etag;
  }

  async function listAttachmentIds() {
    const response = await api.request(
      buildConditionalRequest(ATTACHMENTS_URL, attachmentList.etag),
    );
    if (response.status === 200) {
      attachmentList = { etag: response.headers.etag, ...zSyncAttachmentList.parse(response.data) };
    }
    return attachmentList.ids;
  }

  return {
    hasBlob,
    downloadBlob,
    uploadBlob,
    deleteBlob: () => api.request({ method: 'delete', url: BLOB_URL }),
    listAttachmentIds,
    /** Returns null if the server has no such attachment. */
    downloadAttachment: (id) => api.downloadBytes(`${ATTACHMENTS_URL}/${id}`).catch(ignoreNotFound),
    uploadAttachment: (id, bytes) =>
      api.requestBinary({
        method: 'put',
        url: `${ATTACHMENTS_URL}/${id}`,
        headers: BINARY_HEADERS,
        data: bytes,
      }),
    deleteAttachment: (id) => api.request({ method: 'delete', url: `${ATTACHMENTS_URL}/${id}` }),
  };
}
