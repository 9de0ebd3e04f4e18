import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLock } from '../hooks/useLock';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

/** Shows files that another app has shared as soon as the app is unlocked and signed in. */
export function useSharedFileRouting() {
  const navigation = useNavigation();
  const { sharedFiles } = useServices();
  const { isSignedIn } = useSession();
  const isUnlocked = useLock().status === 'unlocked';
  const hasUnseenFiles = useStore(sharedFiles.store, (state) => state.hasUnseenFiles);

  useEffect(() => {
    if (!hasUnseenFiles || !isUnlocked || !isSignedIn) return;
    sharedFiles.markFilesSeen();
    navigation.navigate('SharedFiles');
  }, [hasUnseenFiles, isSignedIn, isUnlocked, navigation, sharedFiles]);
}
