import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, variant? })`, which
 * asks in a bottom sheet and resolves to the user's answer. `variant` defaults to 'danger'.
 * With `requiresAcknowledgement`, the user must tick a checkbox before confirming.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
