import { MAILBOX_EVENT_HANDLERS } from '../screens/mailbox/liveEventHandlers';
import { SUBMISSION_EVENT_HANDLERS } from '../screens/submissions/liveEventHandlers';
import { VISIT_EVENT_HANDLERS } from '../screens/visits/liveEventHandlers';

/**
 * @typedef {object} LiveEventHandler An area's reaction to one type of the server's events.
 * @property {string[][]} staleQueryKeys
 * @property {object} [toast] Absent for events that echo the user's own action or repeat often.
 * @property {string} toast.routeName The route that opens the item with the event's `id`.
 * @property {string} [toast.suppressedOnRouteName] Another route that already shows the change.
 * @property {(services: object, id: string) => Promise<string | undefined>} [toast.fetchTextContext]
 *   Resolves to the i18next `context` of the toast's text.
 */

const AREA_EVENT_HANDLERS = [
  MAILBOX_EVENT_HANDLERS,
  SUBMISSION_EVENT_HANDLERS,
  VISIT_EVENT_HANDLERS,
];

/** @returns {LiveEventHandler[]} Empty for an unknown `type`. */
export function listLiveEventHandlers(type) {
  return AREA_EVENT_HANDLERS.flatMap((handlers) => handlers[type] ?? []);
}
