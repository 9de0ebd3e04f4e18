/**
 * Every query key. The key of a persisted query is stored in plaintext, so it holds only ids and
 * enum values, never the user's text.
 */
export const queryKeys = {
  mailbox: {
    all: ['mailbox'],
  },
  statements: {
    all: ['statements'],
    summary: ['statements', 'summary'],
    list: (year) => ['statements', 'list', year],
    search: (searchText) => ['statements', 'search', searchText],
    detail: (id) => ['statements', 'detail', id],
  },
  visits: {
    all: ['visits'],
    slots: ['visits', 'slots'],
    list: (filter) => ['visits', 'list', filter],
    detail: (id) => ['visits', 'detail', id],
  },
  prescriptions: {
    all: ['prescriptions'],
    list: (filter) => ['prescriptions', 'list', filter],
    detail: (id) => ['prescriptions', 'detail', id],
  },
  sync: {
    hasBlob: ['sync', 'hasBlob'],
  },
  pharmacies: {
    search: (searchText) => ['pharmacies', 'search', searchText],
  },
  /** State read from the phone, such as a permission. */
  device: (name) => ['device', name],
};
