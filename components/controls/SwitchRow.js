import { View } from 'react-native';
import { RADIUS } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import ListRow from '../layout/ListRow';
import Icon from '../ornaments/Icon';

/** A ListRow that is a switch as a whole. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={[styles.thumb, value && styles.activeThumb]}>
          {value && <Icon name="check" size={14} color="brandDeep" />}
        </View>
      </View>
    </ListRow>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { width: 50, padding: 4, borderRadius: RADIUS.full, borderWidth: 1, borderColor: palette.muted },
  activeTrack: { alignItems: 'flex-end', borderColor: palette.ornament, backgroundColor: palette.brand },
  thumb: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.muted,
  },
  activeThumb: { backgroundColor: palette.onBrand },
}));
