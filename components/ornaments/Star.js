import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { createStarPath } from '../../utils/shapes';

const STAR_PATH = createStarPath(48);

const StarShape = memo(function StarShape({ size, color, isOutlined }) {
  const paint = usePalette()[color];
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill} aria-hidden>
      <Path
        d={STAR_PATH}
        fill={isOutlined ? 'none' : paint}
        stroke={paint}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The eight-point star, with `children` centred on it. */
export default function Star({ size, color = 'brand', isOutlined = false, children }) {
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <StarShape size={size} color={color} isOutlined={isOutlined} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
