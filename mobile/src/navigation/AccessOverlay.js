import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { RouteStack } from './RouteStack';
import { SheetProvider } from '../components/SheetProvider';
import { ThemedNavigationContainer } from '../components/ThemedNavigationContainer';
import { useSession } from '../hooks/useSession';
import {
  FORGOTTEN_PIN_ROUTE,
  PIN_SETUP_ROUTES,
  ROOTED_WARNING_ROUTE,
  SIGN_IN_ROUTES,
  UNLOCK_ROUTE,
  WELCOME_ROUTE,
} from '../screens/access/routes';
import { HELP_ROUTES } from '../screens/help/routes';

const SIGN_IN_STATE = { index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

function getRoutes({ lockStatus, isRooted }) {
  if (lockStatus === 'pinSetup') return PIN_SETUP_ROUTES;
  const entryRoute = isRooted ? ROOTED_WARNING_ROUTE : WELCOME_ROUTE;
  return [
    lockStatus === 'locked' ? UNLOCK_ROUTE : entryRoute,
    FORGOTTEN_PIN_ROUTE,
    ...(isRooted ? [] : SIGN_IN_ROUTES),
    ...HELP_ROUTES,
  ];
}

/**
 * Back handlers run from the newest to the oldest. Mounted before the overlay's navigator, this
 * one consumes the presses that the navigator does not handle, before the screens below.
 */
function BackPressBarrier() {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}

/** Every screen that precedes the unlocked app, in a navigator of its own above that app. */
export function AccessOverlay({ lockStatus }) {
  const { t } = useTranslation();
  const { status: sessionStatus, isRooted } = useSession();
  const startsAtSignIn =
    lockStatus === 'signInRequired' && ['signedIn', 'refused'].includes(sessionStatus);

  return (
    <View role="dialog" aria-modal aria-label={t('auth.appName')} style={StyleSheet.absoluteFill}>
      <BackPressBarrier />
      <ThemedNavigationContainer initialState={startsAtSignIn ? SIGN_IN_STATE : undefined}>
        <SheetProvider>
          <RouteStack routes={getRoutes({ lockStatus, isRooted })} />
        </SheetProvider>
      </ThemedNavigationContainer>
    </View>
  );
}
