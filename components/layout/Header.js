import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, SPACE } from '../../constants/scales';
import { translate } from '../../locales/translate';
import IconButton from '../controls/IconButton';
import BrandSurface from '../ornaments/BrandSurface';
import AppText from '../text/AppText';

function HeaderActions({ actions, style }) {
  return (
    <View style={[styles.side, { minWidth: actions.length * MIN_TOUCH_SIZE }, style]}>
      {actions.map((action) => (
        <IconButton key={action.icon} color="onBrand" {...action} />
      ))}
    </View>
  );
}

/** `startAction` and each of `actions` are IconButton props. `onBack` replaces `startAction` with the back arrow. */
export default function Header({ title, subtitle, onBack, startAction, actions = [] }) {
  const paddingTop = useSafeAreaInsets().top;
  const backAction = onBack && { icon: 'arrow-right', label: translate('common.back'), onPress: onBack };
  const firstAction = backAction ?? startAction;

  return (
    <BrandSurface style={{ paddingTop }}>
      <View style={styles.bar}>
        <HeaderActions actions={firstAction ? [firstAction] : []} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="largeBold"
            color="onBrand"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle && (
            <AppText
              variant="caption"
              color="onBrand"
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <HeaderActions actions={actions} style={styles.endSide} />
      </View>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  side: { flex: 1, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
