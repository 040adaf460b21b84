import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { useAppStateListener } from '../hooks/useAppStateListener';
import { usePreferences } from '../hooks/usePreferences';
import { baseApi } from '../store/api/baseApi';
import { createAppStore } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';
import type { AppServices } from '../types/services';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';
import { ServicesContext, useServices } from './ServicesContext';

interface PreferenceProvidersProps {
  children: ReactNode;
}

function PreferenceProviders({ children }: PreferenceProvidersProps) {
  const { appearance, language } = usePreferences();
  const isRestoring = useAppSelector(
    (state) => state.session.status === 'restoring',
  );
  const { nativeAppearance } = useServices();

  useEffect(
    () => nativeAppearance.setAppearance(appearance),
    [nativeAppearance, appearance],
  );

  if (isRestoring) {
    return null;
  }
  return (
    <AppThemeProvider appearance={appearance}>
      <LocaleProvider language={language}>{children}</LocaleProvider>
    </AppThemeProvider>
  );
}

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders children once the persisted state and the stored session are loaded. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [{ store, persistor }] = useState(() => createAppStore(services));

  // Writes are throttled, and the system may end a background app at any time.
  useAppStateListener((state) => {
    if (state === 'background') {
      void persistor.flush();
    }
  });

  // Android can mount the app again in the same process, and the old store must then stop writing.
  useEffect(() => {
    persistor.persist();
    return () => {
      persistor.pause();
      // The reset cancels the cache's timers.
      void persistor
        .flush()
        .then(() => store.dispatch(baseApi.util.resetApiState()));
    };
  }, [persistor, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PreferenceProviders>{children}</PreferenceProviders>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
