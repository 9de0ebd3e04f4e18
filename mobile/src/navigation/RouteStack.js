import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { blockSecondTap } from '../components/TapGuard';

const Stack = createNativeStackNavigator();

/** A stack of `routes`, each `{ name, component, options }`. The first one is the initial route. */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: blockSecondTap }}
    >
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
