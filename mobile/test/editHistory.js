// An oracle that knows what users saw and did, and nothing of versions. A fact is one value of one
// field, written as `entryId|fieldName|value`.

function listValueFacts({ id, kind }, { attachments = [], ...fields }) {
  if (kind === 'intake') return [`${id}|mark|`];
  return [
    ...Object.entries(fields).map(([name, content]) => `${id}|${name}|${content}`),
    ...attachments.map(({ name }) => `${id}|attachments/${name}|`),
  ];
}

/** Returns the facts that the app shows for `entry`, those of its disputes included. */
export function listFacts(entry) {
  const options = entry.disputes.flatMap((dispute) => dispute.options);
  return [...new Set([entry, ...options].flatMap(({ value }) => listValueFacts(entry, value)))];
}

const getFieldKey = (fact) => fact.slice(0, fact.lastIndexOf('|'));

/**
 * An action has the facts that a user has `written`, `replaced` or `chosen` in the entry `entryId`.
 * A mark's `ownerId` is the person whose deletion removes it.
 */
export function createHistory() {
  const actions = [];
  const collectFacts = (name, selectedActions) =>
    selectedActions.flatMap((action) => action[name] ?? []);
  const listUnsentActions = (phone) =>
    actions.filter((action) => action.phone === phone && !action.isSent);
  const wasDeleted = (id) =>
    actions.some(({ entryId, isDeletion }) => isDeletion && entryId === id);

  /** What existed only in the damaged row `rowKey` may or may not take effect. */
  function discardUnsentActions(phone, rowKey) {
    for (const action of listUnsentActions(phone)) {
      if (rowKey.endsWith(action.entryId)) action.isRowLost = true;
      if (rowKey.startsWith('recordSupersededIds')) action.areIdsLost = true;
    }
  }

  /** Returns the facts missing from `facts` that no user replaced or deleted. */
  function listLostFacts(facts) {
    const replacedFacts = collectFacts('replaced', actions);
    const keptActions = actions.filter(
      ({ isRowLost, ownerId }) => !isRowLost && !wasDeleted(ownerId),
    );
    return collectFacts('written', keptActions).filter(
      (fact) => !facts.includes(fact) && !replacedFacts.includes(fact),
    );
  }

  /**
   * Returns the replaced facts that are their field's only value in `facts`. A deleted entry is
   * exempt, because it returns as the phone that kept it knew it.
   */
  function listRevivedFacts(facts) {
    const chosenFacts = collectFacts('chosen', actions);
    const keptActions = actions.filter(
      ({ entryId, isRowLost, areIdsLost }) =>
        !isRowLost && !wasDeleted(entryId) && !(areIdsLost && entryId.includes('/')),
    );
    const isOnlyValue = (fact) =>
      facts.filter((other) => getFieldKey(other) === getFieldKey(fact)).length === 1;
    return collectFacts('replaced', keptActions).filter(
      (fact) => facts.includes(fact) && isOnlyValue(fact) && !chosenFacts.includes(fact),
    );
  }

  return {
    addActions: (phone, newActions) =>
      actions.push(...newActions.map((action) => ({ ...action, phone }))),
    confirmUpload: (phone) => listUnsentActions(phone).forEach((action) => (action.isSent = true)),
    discardUnsentActions,
    wasRowLost: (id) => actions.some(({ entryId, isRowLost }) => isRowLost && entryId === id),
    listLostFacts,
    listRevivedFacts,
  };
}
