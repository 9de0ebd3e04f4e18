import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { INVOICE_TAP_HANDLERS } from '../screens/invoices/notificationTapHandlers';
import { REMINDER_TAP_HANDLERS } from '../screens/reminders/notificationTapHandlers';
import { SUBMISSION_TAP_HANDLERS } from '../screens/submissions/notificationTapHandlers';
import { VISIT_TAP_HANDLERS } from '../screens/visits/notificationTapHandlers';

/**
 * @typedef {Record<string, (tap: { navigation: object, data: object, isSignedIn: boolean }) => void>} NotificationTapHandlers
 *   Functions that open the screen of a notification, by its `data.topic`.
 */

const TAP_HANDLERS = {
  ...REMINDER_TAP_HANDLERS,
  ...INVOICE_TAP_HANDLERS,
  ...SUBMISSION_TAP_HANDLERS,
  ...VISIT_TAP_HANDLERS,
};

/** Opens the screen of a tapped notification as soon as the app is unlocked. */
export function useNotificationRouting() {
  const navigation = useNavigation();
  const { lock, notificationTaps } = useServices();
  const { isSignedIn } = useSession();
  const isUnlocked = useStore(lock.store, (state) => state.status === 'unlocked');
  const { pendingTap } = useStore(notificationTaps.store);

  useEffect(() => {
    if (!pendingTap || !isUnlocked) return;
    notificationTaps.clearPendingTap();
    TAP_HANDLERS[pendingTap.topic]?.({ navigation, data: pendingTap, isSignedIn });
  }, [isSignedIn, isUnlocked, navigation, notificationTaps, pendingTap]);
}
