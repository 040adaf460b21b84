import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { usePreferences } from '../hooks/usePreferences';
import { createAppStore } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';
import type { AppServices } from '../types/services';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';
import { ServicesContext } from './ServicesContext';

interface PreferenceProvidersProps {
  children: ReactNode;
}

function PreferenceProviders({ children }: PreferenceProvidersProps) {
  const { appearance, language } = usePreferences();
  const isRestoring = useAppSelector(
    (state) => state.session.status === 'restoring',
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
  const [store] = useState(() => createAppStore(services));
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
