import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { MainTabs } from './MainTabs';
import { LOCAL_ROUTES, SERVER_ROUTES } from './routes';
import { RouteStack } from './RouteStack';
import { useAccountDeletionCheck } from '../hooks/account/useAccountDeletion';
import { useSession } from '../hooks/useSession';
import { FORGOTTEN_PIN_ROUTE, SIGN_IN_ROUTES } from '../screens/access/routes';
import { HELP_ROUTES } from '../screens/help/routes';
import { ACCOUNT_ROUTES, SETTINGS_ROUTES } from '../screens/profile/routes';

/** Opens the sign-in above the local screens at the moment the server refuses the session. */
function useSignInOnRefusal(status) {
  const navigation = useNavigation();
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status === 'refused' && previousStatus.current === 'signedIn')
      navigation.navigate('SignIn');
    previousStatus.current = status;
  }, [navigation, status]);
}

export function RootNavigator() {
  const { status, isSignedIn, isRooted, signInCount } = useSession();
  useSignInOnRefusal(status);
  useAccountDeletionCheck();
  // A new navigationKey removes the screens of a finished sign-in from the stack.
  const signInRoutes = SIGN_IN_ROUTES.map((route) => ({
    ...route,
    navigationKey: String(signInCount),
  }));

  return (
    <RouteStack
      routes={[
        { name: 'Tabs', component: MainTabs },
        ...LOCAL_ROUTES,
        ...SETTINGS_ROUTES,
        FORGOTTEN_PIN_ROUTE,
        ...HELP_ROUTES,
        ...(isRooted ? [] : signInRoutes),
        ...(isSignedIn ? [...SERVER_ROUTES, ...ACCOUNT_ROUTES] : []),
      ]}
    />
  );
}
