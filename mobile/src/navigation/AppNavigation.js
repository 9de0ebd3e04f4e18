import { useEffect } from 'react';

import { AccessOverlay } from './AccessOverlay';
import { ProtectedContent } from './ProtectedContent';
import { RootNavigator } from './RootNavigator';
import { PdfInspector } from '../components/media/PdfInspector';
import { SheetProvider } from '../components/SheetProvider';
import { ThemedNavigationContainer } from '../components/ThemedNavigationContainer';
import { ToastHost } from '../components/ToastHost';
import { useLock } from '../hooks/useLock';
import { useServices } from '../hooks/useServices';

export function AppNavigation() {
  const { crashReporter, screenPrivacy } = useServices().adapters;
  const { status, hasBeenUnlocked } = useLock();
  const isUnlocked = status === 'unlocked';

  useEffect(() => {
    screenPrivacy
      .hideAppSwitcherPreview()
      .catch((error) => crashReporter.recordError('screen_privacy', error));
  }, [crashReporter, screenPrivacy]);

  return (
    <>
      {hasBeenUnlocked && (
        <ProtectedContent isHidden={!isUnlocked}>
          <ThemedNavigationContainer>
            <PdfInspector />
            <ToastHost isSuspended={!isUnlocked}>
              <SheetProvider isSuspended={!isUnlocked}>
                <RootNavigator />
              </SheetProvider>
            </ToastHost>
          </ThemedNavigationContainer>
        </ProtectedContent>
      )}
      {!isUnlocked && <AccessOverlay key={status} lockStatus={status} />}
    </>
  );
}
