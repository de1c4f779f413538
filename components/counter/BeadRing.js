import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { createRange } from '../../utils/numbers';
import { createCirclePath, getPointOnCircle } from '../../utils/shapes';

/** Above this target, one bead stands for several taps. */
const MAX_BEAD_COUNT = 34;

export default memo(function BeadRing({ size, count, target }) {
  const palette = usePalette();
  const beadCount = Math.min(target, MAX_BEAD_COUNT);
  const filledCount = Math.floor((count * beadCount) / target);
  const beadPaths = useMemo(
    () =>
      createRange(beadCount).map((index) =>
        createCirclePath(getPointOnCircle(47, (-360 * index) / beadCount), 2.8),
      ),
    [beadCount],
  );

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={beadPaths.slice(filledCount).join('')} fill={palette.line} />
      {filledCount > 0 && <Path d={beadPaths.slice(0, filledCount).join('')} fill={palette.accent} />}
    </Svg>
  );
});
