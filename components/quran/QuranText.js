import { Platform, StyleSheet } from 'react-native';
import ReadingText from '../text/ReadingText';

/**
 * Sized by the app's font setting alone. Multiplied by the system's too, a long word would split across
 * lines, and a page would outgrow the bitmap into which iOS draws a Text.
 */
export default function QuranText(textProps) {
  return <ReadingText isQuran allowFontScaling={false} style={styles.text} {...textProps} />;
}

const styles = StyleSheet.create({
  // Yoga subtracts two 32-bit offsets to get a height. Far down a list the result can fall just short of the
  // text's, and iOS then drops the last line. A fractional height makes Yoga round up by a pixel instead.
  text: Platform.select({ ios: { paddingBottom: 0.05 }, default: {} }),
});
