import Svg, { Path } from 'react-native-svg';
import { createRange } from '../../utils/numbers';
import { createCirclePath, getPointOnCircle } from '../../utils/shapes';

const BEADS_PATH = createRange(8)
  .map((index) => createCirclePath(getPointOnCircle(7, index * 45), 1.6))
  .join('');

export default function BeadsIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="-12 -10 24 24" aria-hidden>
      <Path d={BEADS_PATH} fill={color} />
      <Path d="M0 8v5" stroke={color} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
