import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';

import { PdfInspector } from '../src/components/media/PdfInspector';
import { ScreenFrame } from '../src/components/ScreenFrame';
import { SheetProvider } from '../src/components/SheetProvider';
import { ThemedNavigationContainer } from '../src/components/ThemedNavigationContainer';
import { ToastHost } from '../src/components/ToastHost';
import { LOCAL_ROUTES, SERVER_ROUTES } from '../src/navigation/routes';
import { RouteStack } from '../src/navigation/RouteStack';
import { AppProviders } from '../src/providers/AppProviders';
import {
  FORGOTTEN_PIN_ROUTE,
  PIN_SETUP_ROUTES,
  SIGN_IN_ROUTES,
} from '../src/screens/access/routes';
import { HELP_ROUTES } from '../src/screens/help/routes';
import { ACCOUNT_ROUTES, SETTINGS_ROUTES } from '../src/screens/profile/routes';

/** The route below the rendered screen, which is the current route after `goBack`. */
export const PREVIOUS_ROUTE = { name: 'Previous' };

const TAB_NAMES = ['Tabs', 'Home', 'Submissions', 'Mailbox', 'Record', 'Profile'];
const STACK_NAMES = [
  ...LOCAL_ROUTES,
  ...SERVER_ROUTES,
  ...SETTINGS_ROUTES,
  ...ACCOUNT_ROUTES,
  ...HELP_ROUTES,
  ...SIGN_IN_ROUTES,
  ...PIN_SETUP_ROUTES,
  FORGOTTEN_PIN_ROUTE,
].map(({ name }) => name);

// The frame shows a toast that outlives the rendered screen.
const EmptyScreen = () => <ScreenFrame />;

/**
 * Renders `Component` as the route `name` with `params`, on launched `services`. Every other route
 * of the app is an empty screen. Returns the user-event instance `user`, the container's
 * `navigation`, and `getCurrentRoute()`, which returns the focused route's `{ name, params }`.
 */
export async function renderScreen(Component, { services, params, name = 'Subject' }) {
  const navigation = createNavigationContainerRef();
  const routeNames = new Set([PREVIOUS_ROUTE.name, name, ...TAB_NAMES, ...STACK_NAMES]);
  const routes = [...routeNames].map((routeName) => ({
    name: routeName,
    component: routeName === name ? Component : EmptyScreen,
  }));

  render(
    <AppProviders services={services}>
      <ThemedNavigationContainer
        ref={navigation}
        initialState={{ index: 1, routes: [PREVIOUS_ROUTE, { name, params }] }}
      >
        <PdfInspector />
        <ToastHost>
          <SheetProvider>
            <RouteStack routes={routes} />
          </SheetProvider>
        </ToastHost>
      </ThemedNavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});

  function getCurrentRoute() {
    const route = navigation.getCurrentRoute();
    return { name: route.name, params: route.params };
  }

  return { user: userEvent.setup(), navigation, getCurrentRoute };
}
