import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import { LOCAL_ROUTES, SERVER_ROUTES } from './routes';
import { useSession } from '../hooks/useSession';
import { SignInScreen } from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

const renderRoutes = (routes) =>
  routes.map((route) => <Stack.Screen key={route.name} {...route} />);

export function RootNavigator() {
  const { isSignedIn } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {renderRoutes([...LOCAL_ROUTES, ...SERVER_ROUTES])}
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
