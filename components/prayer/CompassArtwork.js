import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import PALETTES from '../../constants/palettes.json';
import { usePalette } from '../../hooks/useTheme';
import { createRange } from '../../utils/numbers';
import { createStarPath, getPointOnCircle } from '../../utils/shapes';

const VIEW_BOX = '-100 -100 200 200';
const STAR_PATH = createStarPath(14);
/** The Kaaba is black with a gold band in both themes. */
const KAABA_COLORS = { cloth: PALETTES.night.page, band: PALETTES.night.onBrand };

function createTickPath(degrees) {
  const outer = getPointOnCircle(94, degrees);
  const inner = getPointOnCircle(degrees % 30 === 0 ? 86 : 90, degrees);
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}

const TICKS_PATH = createRange(36)
  .map((index) => createTickPath(index * 10))
  .join('');

/** The graduated face, with north at the top. */
export const CompassFace = memo(function CompassFace({ size, isAligned }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={98} fill={palette.card} stroke={isAligned ? palette.done : palette.line} strokeWidth={2.5} />
      <Path d={TICKS_PATH} stroke={palette.accent} strokeWidth={1} />
      <Path d="M0-95l5 13h-10z" fill={palette.danger} />
    </Svg>
  );
});

/** The needle and the Kaaba, pointing to the top. */
export const CompassNeedle = memo(function CompassNeedle({ size }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path d="M0-51L8 0H-8z" fill={palette.accent} />
      <Path d={STAR_PATH} fill={palette.accent} />
      <Rect x={-10} y={-94} width={20} height={20} rx={2} fill={KAABA_COLORS.cloth} stroke={palette.accent} />
      <Rect x={-10} y={-89} width={20} height={3} fill={KAABA_COLORS.band} />
    </Svg>
  );
});

/** The fixed mark above the dial, which stands for the direction that the user faces. */
export function CompassPointer({ color }) {
  return (
    <Svg width={20} height={16}>
      <Path d="M0 0h20L10 16z" fill={usePalette()[color]} />
    </Svg>
  );
}
