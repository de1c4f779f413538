import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';

/** Colours the status bar, Android's navigation bar and the window behind them. */
export default function SystemBars() {
  const styles = useStyles();
  const palette = usePalette();
  const height = useSafeAreaInsets().top;

  useEffect(() => {
    setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <>
      <StatusBar style="light" />
      <NavigationBar style="auto" />
      {/* Keeps the light icons legible where no header is behind them, as beside a tablet's column. */}
      <View style={[styles.statusBarBackground, { height }]} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: palette.brand },
}));
