import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { HyphenationProvider } from './HyphenationProvider';
import { ServerStateProvider } from './ServerStateProvider';
import { ThemeProvider } from './ThemeProvider';
import { RecordViewsContext } from '../hooks/record/useRecordViews';
import { ServicesContext } from '../hooks/useServices';
import { RECORD_VIEWS } from '../navigation/recordViews';

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.localization.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ServerStateProvider>
                  <HyphenationProvider>
                    <RecordViewsContext value={RECORD_VIEWS}>{children}</RecordViewsContext>
                  </HyphenationProvider>
                </ServerStateProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
