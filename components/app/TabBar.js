import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import Touchable from '../controls/Touchable';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';

// iOS has no accessibility trait for "tab", so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ tabs }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map(({ testID, label, icon, isSelected, onPress }) => (
        <Touchable
          key={testID}
          testID={testID}
          role={TAB_ROLE}
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, isSelected && styles.selectedPill]}>
            <Icon name={icon} size={20} color={isSelected ? 'onBrand' : 'muted'} />
          </View>
          <AppText
            variant={isSelected ? 'captionBold' : 'caption'}
            color={isSelected ? 'ink' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  tab: { flex: 1, alignItems: 'center', paddingTop: 8, paddingBottom: SPACE.xs },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: palette.card,
  },
  selectedPill: { backgroundColor: palette.brand },
}));
