import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { FONT_SOURCES } from './constants/fonts';
import { AppNavigation } from './navigation/AppNavigation';
import { AppProviders } from './providers/AppProviders';
import { CrashScreen } from './screens/system/CrashScreen';
import { LaunchErrorScreen } from './screens/system/LaunchErrorScreen';
import { createServices } from './services/createServices';

SplashScreen.preventAutoHideAsync();

function AppInstance({ adapters, onRestart }) {
  const [services] = useState(() => createServices(adapters));
  const { status, error } = useStore(services.lifecycle.store);

  useEffect(() => {
    services.lifecycle.launch();
    return services.lifecycle.stop;
  }, [services]);

  useEffect(() => {
    if (status === 'erased') onRestart();
    if (status !== 'loading') SplashScreen.hide();
  }, [status, onRestart]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(renderError) => adapters.crashReporter.recordError('render', renderError)}
      >
        {status === 'ready' && <AppNavigation />}
        {status === 'failed' && <LaunchErrorScreen error={error} onRetry={onRestart} />}
      </ErrorBoundary>
    </AppProviders>
  );
}

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [restartCount, setRestartCount] = useState(0);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppInstance
      key={restartCount}
      adapters={adapters}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
