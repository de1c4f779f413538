import { Platform } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** Faint enough for a verse marker to keep a contrast of 4.5 on it. */
const getTintAlpha = (palette) => (palette.isDark ? '26' : '17');

export const useVerseStyles = createThemedStyles((palette) => ({
  // A browser's inline box is shorter than its line, and a press between two lines would miss the verse.
  verse: Platform.select({ web: { paddingVertical: '0.21em' }, default: {} }),
  marker: { color: palette.accent },
  bookmarkedMarker: { color: palette.done, backgroundColor: `${palette.done}${getTintAlpha(palette)}` },
  highlight: { backgroundColor: `${palette.accent}${getTintAlpha(palette)}` },
}));
