import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { announceToasts } from '@/components/ui/toast';
import { ServicesContext } from '@/hooks/use-services';
import { NotationFontsProvider } from '@/player/notation/notation-fonts';
import type { Services } from '@/services/services';

import { ErrorScreen } from './error-screen';
import { startApp } from './start-app';
import { ThemeProvider } from './theme-provider';

type StartState = { status: 'starting' | 'started' } | { status: 'failed'; error: unknown };

type AppProvidersProps = { services: Services; children: ReactNode };

/** Starts the app behind the splash screen, then renders `children` with the services and the theme. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [startState, setStartState] = useState<StartState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => announceToasts(), []);

  useEffect(() => {
    const started = startApp(services).then(
      (stopApp) => {
        setStartState({ status: 'started' });
        return stopApp;
      },
      (error: unknown) => setStartState({ status: 'failed', error }),
    );
    return () => void started.then((stopApp) => stopApp?.());
  }, [services, attemptCount]);

  if (startState.status === 'starting') return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {startState.status === 'failed' ? (
              <ErrorScreen source="start" error={startState.error} retry={() => setAttemptCount(attemptCount + 1)} />
            ) : (
              <NotationFontsProvider>{children}</NotationFontsProvider>
            )}
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
