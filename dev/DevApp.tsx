import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { AppThemeProvider } from '../src/context/AppThemeProvider';
import type { AppServices } from '../src/types/services';
import {
  fakeAuthentication,
  FakeAuthenticationPrompt,
} from './fakes/fakeAuthentication';
import { FakeSnackbarMessage } from './fakes/fakeSnackbar';

interface DevAppProps {
  services: AppServices;
}

/** The app, with the views of the fake services above it. */
export function DevApp({ services }: DevAppProps) {
  return (
    <SafeAreaProvider>
      {/* The app draws its own focus indicator around each field. */}
      {Platform.OS === 'web' && (
        <style>{'input, textarea { outline: none }'}</style>
      )}
      <App services={services} />
      <FakeSnackbarMessage />
      {services.localAuthentication === fakeAuthentication && (
        <AppThemeProvider appearance="system">
          <FakeAuthenticationPrompt />
        </AppThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
