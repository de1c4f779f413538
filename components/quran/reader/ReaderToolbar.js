import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, SPACE } from '../../../constants/scales';
import { translate } from '../../../locales/translate';
import AppText from '../../text/AppText';
import AutoScrollControls from './AutoScrollControls';

/** The auto-scroll controls and the time left in the surah, under `children`. */
export default function ReaderToolbar({ autoScroll, minutesLeft, children }) {
  return (
    <View style={styles.toolbar}>
      {children && <View style={styles.children}>{children}</View>}
      <AutoScrollControls autoScroll={autoScroll} />
      <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {translate('quran.reader.timeLeft', { minutes: translate('units.minutes', { count: minutesLeft }) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
  children: { marginBottom: SPACE.xs },
});
