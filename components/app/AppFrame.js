import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { MAX_COLUMN_WIDTH } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import RtlView from '../layout/RtlView';
import SystemBars from './SystemBars';

/** The themed, right-to-left root: a centred column that replaces the splash screen. */
export default function AppFrame({ children }) {
  const styles = useStyles();

  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <RtlView style={styles.root}>
      <SystemBars />
      <View style={styles.column}>{children}</View>
    </RtlView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  root: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, overflow: 'hidden' },
}));
