import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/scales';
import { useAnnouncement, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { useNoticeText } from '../../hooks/useNotice';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../text/AppText';

const TAB_BAR_CLEARANCE = 85;

export default function NoticeToast() {
  const styles = useStyles();
  const text = useNoticeText();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  useAnnouncement(text);

  return (
    <View style={[styles.anchor, { bottom }]} {...WEB_LIVE_REGION}>
      {text && (
        <View testID="notice" style={styles.toast}>
          <AppText variant="small" color="onBrand" align="center">
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  anchor: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.brandDeep,
  },
}));
