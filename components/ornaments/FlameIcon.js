import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

export default function FlameIcon({ size = 22 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M12.5 1c.4 4.2 7.5 7.3 7.5 14a8 8 0 0 1-16 0c0-2.6 1.2-4.7 3-6.2.2 1.7.9 2.8 2 3.4C8.7 7.6 9.9 3.8 12.5 1z"
        fill={usePalette().accent}
      />
    </Svg>
  );
}
