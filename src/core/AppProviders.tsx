import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { navigationTheme } from '@/shared/theme/navigationTheme';
import { HEADLINE_FONT_FAMILY } from '@/shared/theme/tokens';

import { queryClient } from './api/queryClient';
import { createPersistOptions } from './api/queryPersistence';
import { LocalizerProvider } from './i18n/LocalizerProvider';
import { startConnectivityTracking } from './network/connectivity';
import { hydratePersistedStores } from './storage/persistedStores';

void SplashScreen.preventAutoHideAsync();

type Props = { children: ReactNode };

/** Keeps the splash screen up until fonts and stored state are loaded, then renders `children`. */
export function AppProviders({ children }: Props) {
  const [isFontLoaded, fontError] = useFonts({ [HEADLINE_FONT_FAMILY]: Fraunces_700Bold });
  const [isHydrated, setIsHydrated] = useState(false);
  const [persistOptions] = useState(createPersistOptions);
  const isReady = isHydrated && (isFontLoaded || fontError !== null);

  useEffect(() => startConnectivityTracking(), []);

  useEffect(() => {
    void hydratePersistedStores().then(() => setIsHydrated(true));
  }, []);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider value={navigationTheme}>
            {isReady && <LocalizerProvider>{children}</LocalizerProvider>}
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </PersistQueryClientProvider>
  );
}
