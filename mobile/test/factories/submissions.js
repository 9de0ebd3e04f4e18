import { randomUUID } from 'node:crypto';

/** A submission as the server lists it, with the fields of its detail too. */
export function buildSubmission(overrides) {
  const sentAt = overrides?.createdAt ?? '2027-01-04T17:42:00Z';
  return {
    id: randomUUID(),
    reference: 'S-27-004183',
    type: 'invoice',
    foreign: false,
    pageCount: 1,
    status: 'sent',
    rejectReason: null,
    createdAt: sentAt,
    sentAt,
    replacesId: null,
    replacedById: null,
    originalPosted: false,
    needsAttention: false,
    note: null,
    files: [{ index: 0, name: null, mediaType: 'image/jpeg', pageCount: 1, byteCount: 3 }],
    history: [{ status: 'sent', occurredAt: sentAt }],
    reimbursement: null,
    postalStatementOn: null,
    ...overrides,
  };
}

/** A handler of `POST /submissions` that accepts the upload. */
export const acceptUpload = ({ data }) => [201, buildSubmission({ id: data.get('id') })];

/**
 * Returns a handler of `GET /submissions/changes` that notices changes to `submissions`. A removal
 * counts as the restore of a backup.
 */
function createChangeFeed(submissions) {
  const servedTexts = new Map();
  return ({ params: { cursor, limit } }) => {
    const servedBefore = servedTexts.get(cursor) ?? [];
    const ids = new Set(submissions.map(({ id }) => id));
    const isRestart = servedBefore.some((text) => !ids.has(JSON.parse(text).id));
    const knownTexts = isRestart ? [] : servedBefore;
    const changedItems = submissions.filter((item) => !knownTexts.includes(JSON.stringify(item)));
    const items = changedItems.slice(0, limit);
    const endCursor = items.length > 0 || isRestart ? randomUUID() : cursor;
    servedTexts.set(endCursor, [...knownTexts, ...items.map((item) => JSON.stringify(item))]);
    const hasMore = changedItems.length > limit;
    return [200, { items, endCursor, hasMore, isRestart }];
  };
}

/**
 * Makes the mock server serve `submissions`, which the test may change later, and their files.
 * Resolves once the index of launched services has them.
 */
export async function serveSubmissions({ adapters: { server }, submissionIndex }, submissions) {
  server.onGet('/submissions/changes').reply(createChangeFeed(submissions));
  server.onGet(/\/submissions\/.+\/files\/\d+/).reply(200, new Uint8Array([1, 2, 3]).buffer);
  await submissionIndex?.refresh();
}

/** Adds a photo, whose content is `text`, to the draft. `overrides` can make it a PDF. */
export async function addDraftFile({ storage, submissionDraft }, text = 'page', overrides = {}) {
  const storedFile = await storage.writeFile(new TextEncoder().encode(text));
  const file = {
    ...storedFile,
    mediaType: 'image/jpeg',
    name: null,
    pageCount: 1,
    sha256: null,
    thumbnail: null,
    ...overrides,
  };
  await submissionDraft.addFile(file);
  return file;
}

export async function queueSubmission(services, pageTexts = ['page']) {
  for (const text of pageTexts) await addDraftFile(services, text);
  await services.submissionDraft.sendDraft({ note: '' });
}
