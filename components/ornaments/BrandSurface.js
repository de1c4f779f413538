import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';
import { createStarPath } from '../../utils/shapes';

const TILE_SIZE = 40;
const TILE_PATH = `${createStarPath(14, { x: 20, y: 20 })}M20 0v6M20 34v6M0 20h6M34 20h6`;

const Backdrop = memo(function Backdrop() {
  const palette = usePalette();
  const patternId = useId();
  return (
    <LinearGradient colors={[palette.brand, palette.brandDeep]} style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={TILE_PATH} fill="none" stroke={palette.onBrand} strokeOpacity={0.09} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </LinearGradient>
  );
});

/** The green gradient under a faint star lattice. */
export default function BrandSurface({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]}>
      <Backdrop />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  surface: { overflow: 'hidden', backgroundColor: palette.brand },
}));
