import './global.css';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toaster } from './src/components/ui';
import { resources, selectLocale } from './src/config/i18n';
import { RuntimeContext } from './src/context/RuntimeContext';
import { useRuntimeStartup } from './src/hooks/session/useRuntimeStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { defineBackgroundSync } from './src/services/opening/backgroundSync';
import type { AppDependencies } from './src/services/runtime';
import { fontSources } from './src/theme/fontSources';
import { logError } from './src/utils/logError';

interface AppProps {
  dependencies: AppDependencies;
  /** Rendered above every screen. */
  overlay?: ReactNode;
}

function AppContent({ dependencies, overlay }: AppProps) {
  const runtime = useRuntimeStartup(dependencies);
  // If a font fails to load, the system font is used.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!runtime || !(areFontsLoaded || fontError)) return null;

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <RootNavigator onReady={hideSplashScreen} />
        <Toaster />
        {overlay}
      </I18nextProvider>
    </RuntimeContext>
  );
}

export function App({ dependencies, overlay }: AppProps) {
  const systemLocale = selectLocale(dependencies.gateways.system.getLanguageTags());
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary texts={resources[systemLocale].common.crash} onError={hideSplashScreen}>
          <AppContent dependencies={dependencies} overlay={overlay} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Each entry point calls this once, outside React: a background launch renders nothing. */
export function registerApp(dependencies: AppDependencies, overlay?: ReactNode): void {
  preventAutoHideAsync().catch(logError);
  defineBackgroundSync(dependencies);
  registerRootComponent(() => <App dependencies={dependencies} overlay={overlay} />);
}
