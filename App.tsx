import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorBoundary } from './src/components/common';
import { AppProviders } from './src/context/AppProviders';
import { SessionGate } from './src/navigation/SessionGate';
import { fontAssets } from './src/styles/fonts';
import type { AppServices } from './src/types/services';

void SplashScreen.preventAutoHideAsync();

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    isReady && (
      <ErrorBoundary>
        <SessionGate />
      </ErrorBoundary>
    )
  );
}

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
