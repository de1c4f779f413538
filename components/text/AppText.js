import { Platform, StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { createThemedStyles } from '../../hooks/useTheme';

const TEXT_COLORS = ['ink', 'muted', 'accent', 'done', 'danger', 'onBrand', 'brandDeep'];
// In a right-to-left layout, React Native swaps "left" and "right"; a browser does not.
const START_ALIGNMENT = Platform.OS === 'web' ? 'right' : 'left';
// Yoga subtracts two 32-bit offsets to get a height. Far down a list the result can fall just short of the
// text's, and iOS then drops the last line. A fractional height makes Yoga round up by a pixel instead.
const ROUNDING_PADDING = Platform.select({ ios: { paddingBottom: 0.05 } });

/** All text goes through this component, which settles its font, colour, direction and alignment. */
export default function AppText({ variant = 'body', color = 'ink', align = 'start', style, ...textProps }) {
  const colorStyles = useColorStyles();
  return <Text style={[variants[variant], alignments[align], colorStyles[color], style]} {...textProps} />;
}

const createVariant = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.75),
  writingDirection: 'rtl',
  ...ROUNDING_PADDING,
});

const variants = StyleSheet.create({
  caption: createVariant(FONTS.regular, 12),
  captionBold: createVariant(FONTS.bold, 12),
  small: createVariant(FONTS.regular, 14),
  smallBold: createVariant(FONTS.bold, 14),
  body: createVariant(FONTS.regular, 16),
  bodyBold: createVariant(FONTS.bold, 16),
  large: createVariant(FONTS.regular, 18),
  largeBold: createVariant(FONTS.bold, 18),
  title: createVariant(FONTS.bold, 20),
  headline: createVariant(FONTS.bold, 24),
  display: createVariant(FONTS.bold, 32),
});

const alignments = StyleSheet.create({
  start: { textAlign: START_ALIGNMENT },
  center: { textAlign: 'center' },
  justify: { textAlign: 'justify' },
});

const useColorStyles = createThemedStyles((palette) =>
  Object.fromEntries(TEXT_COLORS.map((role) => [role, { color: palette[role] }])),
);
