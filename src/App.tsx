import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppStoreContext, useServices, useSetting } from './hooks/useAppStore';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './shell/ErrorScreen';
import { Lifecycle } from './shell/Lifecycle';
import type { AppStore } from './store/appStore';
import { ThemeProvider } from './theme/ThemeProvider';

function ChosenTheme({ children }: PropsWithChildren) {
  return (
    <ThemeProvider
      mode={useSetting('themeMode')}
      accent={useSetting('accent')}
      statusColors={useSetting('statusColors')}
      device={useServices().device}
    >
      {children}
    </ThemeProvider>
  );
}

/** The whole app. Its entry point supplies the store and the safe area. */
export function App({ store }: { store: AppStore }) {
  const ready = useStore(store.state, (state) => state.ready);
  // The splash stays up until the theme is known, so a dark start never flashes light.
  if (!ready) return null;

  return (
    <AppStoreContext value={store}>
      <GestureHandlerRootView>
        <ChosenTheme>
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </ChosenTheme>
      </GestureHandlerRootView>
      <Lifecycle />
    </AppStoreContext>
  );
}
