import ReadingText from '../text/ReadingText';

/**
 * Sized by the app's font setting alone. Multiplied by the system's too, a long word would split across
 * lines, and a page would outgrow the bitmap into which iOS draws a Text.
 */
export default function QuranText(textProps) {
  return <ReadingText isQuran allowFontScaling={false} {...textProps} />;
}
