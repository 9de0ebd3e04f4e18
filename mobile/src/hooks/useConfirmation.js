import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, variant? })`, which
 * asks in a bottom sheet and resolves to the user's answer. `variant` defaults to 'danger'.
 * With `requiresAcknowledgement`, the user must tick a checkbox before confirming. It resolves to
 * false if another question or screen, such as that of a notification, opens first.
 */
export function useConfirmation() {
  const navigation = useContext(NavigationContext);
  const { requestConfirmation, cancelConfirmation } = useContext(ConfirmationContext);
  useEffect(
    () => navigation?.addListener('blur', cancelConfirmation),
    [navigation, cancelConfirmation],
  );
  return requestConfirmation;
}
