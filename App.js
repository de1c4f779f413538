import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import AppFrame from './components/app/AppFrame';
import ErrorBoundary from './components/app/ErrorBoundary';
import NoticeToast from './components/app/NoticeToast';
import SaveFailureBanner from './components/app/SaveFailureBanner';
import EmptyState from './components/layout/EmptyState';
import { loadInterfaceFonts } from './constants/fonts';
import { useNotificationSync } from './hooks/alerts/useNotificationSync';
import { useClockSync } from './hooks/useClock';
import { ServicesContext } from './hooks/useServices';
import { useSetting } from './hooks/useSetting';
import { ThemeProvider } from './hooks/useTheme';
import { translate } from './locales/translate';
import RootNavigator from './navigation/RootNavigator';
import { selectIsSaveFailing } from './redux/sessionSlice';
import { openStore } from './redux/store';

preventAutoHideAsync();

function useStartup(services) {
  const [startup, setStartup] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    // The fonts are requested first, so that they load while the store's modules are evaluated.
    Promise.all([loadInterfaceFonts(), openStore(services)]).then(
      ([, store]) => setStartup({ store }),
      () => setStartup({ hasFailed: true }),
    );
  }, [services, attemptCount]);
  useEffect(() => startup.store?.close, [startup.store]);

  return { ...startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}

/** A separate component, so that the state these hooks select does not re-render the app. */
function BackgroundSync() {
  useClockSync();
  useNotificationSync();
  return null;
}

function LoadedApp() {
  const themeName = useSetting('theme');
  const isSaveFailing = useSelector(selectIsSaveFailing);

  return (
    <ThemeProvider themeName={themeName}>
      <AppFrame>
        <ErrorBoundary>
          <BackgroundSync />
          <RootNavigator />
        </ErrorBoundary>
        {isSaveFailing && <SaveFailureBanner />}
        <NoticeToast />
      </AppFrame>
    </ThemeProvider>
  );
}

function StartupFailure({ onRetry }) {
  return (
    <ThemeProvider themeName="system">
      <AppFrame>
        <EmptyState
          icon="alert-triangle"
          title={translate('errors.startupTitle')}
          message={translate('errors.startupMessage')}
          action={{ label: translate('common.retry'), onPress: onRetry }}
        />
      </AppFrame>
    </ThemeProvider>
  );
}

export default function App({ services }) {
  const { store, hasFailed, retryStartup } = useStartup(services);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {hasFailed && <StartupFailure onRetry={retryStartup} />}
        {store && (
          <Provider store={store}>
            <LoadedApp />
          </Provider>
        )}
      </SafeAreaProvider>
    </ServicesContext>
  );
}
