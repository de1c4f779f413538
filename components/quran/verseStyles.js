import { createThemedStyles } from '../../hooks/useTheme';

/** The strongest tint on which a verse marker keeps a contrast of 4.5. */
const getTintAlpha = (palette) => (palette.isDark ? '2B' : '1F');

export const useVerseStyles = createThemedStyles((palette) => ({
  marker: { color: palette.accent },
  bookmarkedMarker: { color: palette.done, backgroundColor: `${palette.done}${getTintAlpha(palette)}` },
  highlight: { backgroundColor: `${palette.accent}${getTintAlpha(palette)}` },
}));
