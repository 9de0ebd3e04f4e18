import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

function openNotificationTarget(navigation, { topic, visitId }, isSignedIn) {
  switch (topic) {
    case 'dose':
    case 'appointment':
    case 'continuation':
      // Empty params return a list that is already open to today.
      navigation.navigate('Reminders', {});
      break;
    case 'visitSoon':
    case 'visitStart':
      if (isSignedIn) navigation.navigate('Visit', { id: visitId });
      break;
    case 'unsentSubmission':
      navigation.popTo('Tabs', { screen: isSignedIn ? 'Submissions' : 'Home' });
      break;
  }
}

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
    openNotificationTarget(navigation, pendingTap, isSignedIn);
  }, [isSignedIn, isUnlocked, navigation, notificationTaps, pendingTap]);
}
