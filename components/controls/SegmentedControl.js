import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/** `options` is a list of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'onBrand' : 'ink'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
  segment: { flex: 1, justifyContent: 'center', padding: SPACE.xs },
  selectedSegment: { backgroundColor: palette.brand },
}));
