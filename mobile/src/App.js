import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { TapGuard } from './components/TapGuard';
import { FONT_SOURCES } from './constants/fonts';
import { AppNavigation } from './navigation/AppNavigation';
import { AppProviders } from './providers/AppProviders';
import { CrashScreen } from './screens/system/CrashScreen';
import { LaunchErrorScreen } from './screens/system/LaunchErrorScreen';
import { createServices } from './services/createServices';

SplashScreen.preventAutoHideAsync();

function AppInstance({ adapters, pendingSignIn, onRestart, children }) {
  const [services] = useState(() => createServices(adapters, { pendingSignIn }));
  const { status, error } = useStore(services.lifecycle.store);

  useEffect(() => {
    services.lifecycle.launch();
    return services.lifecycle.stop;
  }, [services]);

  useEffect(() => {
    if (status === 'erased') onRestart(services.lifecycle.store.getState().pendingSignIn);
    if (status !== 'loading') SplashScreen.hide();
  }, [services, status, onRestart]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(renderError) => adapters.crashReporter.recordError('render', renderError)}
      >
        {status === 'ready' && <AppNavigation />}
        {status === 'ready' && children}
        {status === 'failed' && <LaunchErrorScreen error={error} onRetry={onRestart} />}
      </ErrorBoundary>
    </AppProviders>
  );
}

/** `children` render beside the screens, with access to the services. */
export function App({ adapters, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [instance, setInstance] = useState({ key: 0 });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <TapGuard>
      <AppInstance
        key={instance.key}
        adapters={adapters}
        pendingSignIn={instance.pendingSignIn}
        onRestart={(pendingSignIn) => setInstance({ key: instance.key + 1, pendingSignIn })}
      >
        {children}
      </AppInstance>
    </TapGuard>
  );
}
