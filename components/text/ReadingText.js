import { FONTS } from '../../constants/fonts';
import { LINE_HEIGHT_RATIOS, MAX_FIXED_TEXT_SCALE, READING_FONT_SIZE } from '../../constants/scales';
import { useSetting } from '../../hooks/useSetting';
import AppText from './AppText';

/** Quran, adhkar and hadith at the user's font size. `sizeRatio` scales that size further. */
export default function ReadingText({ isQuran = false, sizeRatio = 1, style, ...textProps }) {
  const fontSize = Math.round(READING_FONT_SIZE * useSetting('fontScale') * sizeRatio);
  const readingStyle = {
    fontFamily: FONTS.reading,
    fontSize,
    lineHeight: Math.round(fontSize * (isQuran ? LINE_HEIGHT_RATIOS.quran : LINE_HEIGHT_RATIOS.prose)),
    // Android 15 clips the first letter of a line unless the Text itself has padding.
    paddingHorizontal: Math.ceil(fontSize / 4),
  };
  return (
    <AppText maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} style={[readingStyle, style]} {...textProps} />
  );
}
