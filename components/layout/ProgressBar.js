import { View } from 'react-native';
import { RADIUS } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';

export default function ProgressBar({ value, max, label, style }) {
  const styles = useStyles();
  const width = `${max > 0 ? (100 * value) / max : 0}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: palette.line },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: palette.accent },
}));
