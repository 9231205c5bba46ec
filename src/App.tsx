import './global.css';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppContent } from './AppContent';
import { i18n } from './i18n/i18n';
import { CrashScreen } from './screens/crash/CrashScreen';
import type { Services } from './services/services';
import { FONTS } from './ui/theme/fonts';
import { ThemeContext } from './ui/theme/ThemeContext';

type AppProps = { services: Services };

/** The entry point provides the safe-area insets and passes the services. */
export function App({ services }: AppProps): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeContext value={theme}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppContent services={services} />
          </ErrorBoundary>
        </I18nextProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
