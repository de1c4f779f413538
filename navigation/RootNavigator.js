import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { HasRecoveredContext } from '../components/app/ErrorBoundary';
import { useIsMotionReduced } from '../hooks/useAccessibility';
import { useSetting } from '../hooks/useSetting';
import { usePalette } from '../hooks/useTheme';
import { createDeferredScreen, preloadDailySets } from './deferredScreens';
import { getStateForPath, linking } from './linking';
import NotificationRouter from './NotificationRouter';
import { STACK_ROUTES, TABS_ROUTE_NAME } from './routes';
import TabNavigator from './TabNavigator';

/** Long enough for the first screen to have been drawn. */
const PRELOAD_DELAY_MS = 300;

const Stack = createStackNavigator();
const OnboardingScreen = createDeferredScreen('Onboarding');

const stackScreens = Object.keys(STACK_ROUTES).map((name) => (
  <Stack.Screen key={name} name={name} component={createDeferredScreen(name)} />
));

function createNavigationTheme({ isDark, page, card, ink, line, accent }) {
  const colors = { background: page, card, text: ink, border: line, primary: accent, notification: accent };
  return { ...DefaultTheme, dark: isDark, colors };
}

function MainNavigator() {
  const navigationRef = useNavigationContainerRef();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const motionOptions = useIsMotionReduced() ? { animation: 'none' } : {};
  // An initial state takes precedence over the link, which may be the one that caused the error.
  const hasRecovered = useContext(HasRecoveredContext);
  const [initialState] = useState(() => (hasRecovered ? getStateForPath('/') : undefined));

  useEffect(() => {
    // A screen repeats a load that failed here, and reports the failure itself.
    const timer = setTimeout(() => preloadDailySets().catch(() => {}), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, ...motionOptions }}>
        <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        {stackScreens}
      </Stack.Navigator>
      <NotificationRouter navigationRef={navigationRef} />
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  return useSetting('onboarded') ? <MainNavigator /> : <OnboardingScreen />;
}

const styles = StyleSheet.create({
  // Without it a card on the web grows with its content instead of scrolling it.
  card: { flex: 1 },
});
