/**
 * A photo or PDF in the encrypted storage.
 *
 * @typedef {import('../../services/storage/createStorage').StoredFile & {
 *   mediaType: string,
 *   name: string | null,
 *   pageCount: number,
 *   sha256: string | null,
 *   thumbnail: import('../../services/storage/createStorage').StoredFile | null,
 * }} Attachment
 */

/** Returns the `fileIds` of a row that holds `attachments`. */
export function getAttachmentFileIds(attachments) {
  return attachments.flatMap(({ id, thumbnail }) => (thumbnail ? [id, thumbnail.id] : [id]));
}
