import { createThemedStyles } from '../../hooks/useTheme';

/** Faint enough for a verse marker to keep a contrast of 4.5 on it. */
const getTintAlpha = (palette) => (palette.isDark ? '26' : '17');

export const useVerseStyles = createThemedStyles((palette) => ({
  marker: { color: palette.accent },
  bookmarkedMarker: { color: palette.done, backgroundColor: `${palette.done}${getTintAlpha(palette)}` },
  highlight: { backgroundColor: `${palette.accent}${getTintAlpha(palette)}` },
}));
