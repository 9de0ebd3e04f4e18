import { zSyncAttachmentList, zSyncPartitionList } from '../../api/generated/schemas';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';

const BLOB_URL = '/sync/blob';
const PARTITIONS_URL = '/sync/partitions';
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

const getBlobUrl = (partition) =>
  partition === ENTRIES_PARTITION ? BLOB_URL : `${PARTITIONS_URL}/${partition}`;

// A compressing proxy marks an ETag as weak.
const readRevision = ({ headers }) => headers.etag.replace(/^W\//, '').replaceAll('"', '');

/** The `/sync` routes. */
export function createSyncApi({ api }) {
  const cachedLists = new Map();

  async function requestList(url, schema) {
    const response = await api.request(buildConditionalRequest(url, cachedLists.get(url)?.etag));
    if (response.status === 200)
      cachedLists.set(url, { etag: response.headers.etag, ...schema.parse(response.data) });
    return cachedLists.get(url);
  }

  async function hasBlob() {
    return (await api.request({ method: 'head', url: BLOB_URL }).catch(ignoreNotFound)) !== null;
  }

  /** Returns the revision of each partition that has a blob. */
  async function listRevisions() {
    const { items } = await requestList(PARTITIONS_URL, zSyncPartitionList);
    return new Map(items.map(({ name, revision }) => [name, revision]));
  }

  /** Returns null if the partition has no blob. */
  async function downloadBlob(partition) {
    const response = await api
      .requestBinary({ url: getBlobUrl(partition), timeout: BLOB_TIMEOUT_MS })
      .catch(ignoreNotFound);
    return response && { revision: readRevision(response), bytes: new Uint8Array(response.data) };
  }

  /**
   * Replaces `expectedRevision`, or creates the blob if that is null, and returns the new revision.
   * A month also needs the current `entriesRevision`.
   */
  async function uploadBlob(partition, bytes, { expectedRevision, entriesRevision }) {
    const condition = expectedRevision
      ? { 'If-Match': `"${expectedRevision}"` }
      : { 'If-None-Match': '*' };
    const response = await api.requestBinary({
      method: 'put',
      url: getBlobUrl(partition),
      params: { entriesRevision },
      headers: { ...BINARY_HEADERS, ...condition },
      data: bytes,
      timeout: BLOB_TIMEOUT_MS,
    });
    return readRevision(response);
  }

  return {
    hasBlob,
    listRevisions,
    downloadBlob,
    uploadBlob,
    deleteBlob: () => api.request({ method: 'delete', url: BLOB_URL }),
    listAttachmentIds: async () => (await requestList(ATTACHMENTS_URL, zSyncAttachmentList)).ids,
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
