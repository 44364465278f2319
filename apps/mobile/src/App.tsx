import '../global.css';

import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorFallback, SnackbarProvider } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { useLanguagePreference } from './navigation/useLanguagePreference';
import type { Services } from './services';
import type { Runtime } from './store/createRuntime';
import { DependenciesContext } from './store/hooks';
import { startRuntime } from './store/startRuntime';
import { ThemeProvider } from './theme';

interface AppProps {
  services: Services;
}

/** The screens, on a runtime that has already loaded the stored data. */
export function AppScreens({ runtime }: { runtime: Runtime }): ReactElement | null {
  const isLanguageApplied = useLanguagePreference(runtime);
  if (!isLanguageApplied) return null;

  return (
    <Provider store={runtime.store}>
      <DependenciesContext value={runtime.dependencies}>
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          <SnackbarProvider>
            <RootNavigator />
          </SnackbarProvider>
        </ErrorBoundary>
      </DependenciesContext>
    </Provider>
  );
}

function RuntimeLoader({ services }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startRuntime(services);
    startup.then(setRuntime, showBoundary).finally(() => services.system.hideSplash());
    return () => {
      startup.then(({ stop }) => stop(), showBoundary);
    };
  }, [services, showBoundary]);

  return runtime && <AppScreens runtime={runtime} />;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={ErrorFallback}>
            <RuntimeLoader services={services} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
