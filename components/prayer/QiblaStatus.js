import { MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/scales';
import { useHeadingDebounce } from '../../hooks/prayer/useHeadingDebounce';
import { useAnnouncement, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { createThemedStyles } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import Row from '../layout/Row';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';

const ICONS = {
  waiting: 'compass',
  unavailable: 'slash',
  aligned: 'check',
  slightRight: 'arrow-up-right',
  slightLeft: 'arrow-up-left',
  right: 'corner-up-right',
  left: 'corner-up-left',
  behind: 'rotate-cw',
};

/** Shows which way to turn, and speaks it unless the user is only passing through that sector. */
export default function QiblaStatus({ status }) {
  const styles = useStyles();
  const text = translate(`qibla.status.${status}`);
  const isAligned = status === 'aligned';
  useAnnouncement(useHeadingDebounce(text));

  return (
    <Row style={[styles.pill, isAligned && styles.alignedPill]} {...WEB_LIVE_REGION}>
      <Icon name={ICONS[status]} size={20} color={isAligned ? 'onBrand' : 'accent'} />
      <AppText
        testID="qibla-status"
        variant="bodyBold"
        color={isAligned ? 'onBrand' : 'ink'}
        align="center"
        // A pill that wrapped for some statuses would move the dial while the user turns.
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  alignedPill: { borderColor: palette.brand, backgroundColor: palette.brand },
  text: { flexShrink: 1 },
}));
