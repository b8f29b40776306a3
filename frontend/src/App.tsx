import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './adapters/adapters';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { ICON_FONT_ASSETS } from './components/ui/Icon';
import { useAppLocale, useSelectedColorScheme } from './hooks/deviceSettings';
import { AppServicesContext } from './hooks/services';
import { useToastLifecycle } from './hooks/toasts';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ColorSchemeContext } from './styles/theme';
import { FONT_ASSETS } from './styles/typography';
import { createAppServices } from './sync/appServices';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [services] = useState(() => createAppServices(adapters));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <InterfaceProviders>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </InterfaceProviders>
      </QueryClientProvider>
    </AppServicesContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useSelectedColorScheme();
  const { languageTag } = useAppLocale();
  useLayoutEffect(() => void i18n.changeLanguage(languageTag), [languageTag]);
  useToastLifecycle();

  return (
    <ColorSchemeContext value={colorScheme}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
      {/* Every header is dark in both color schemes. */}
      <StatusBar style="light" />
    </ColorSchemeContext>
  );
}
