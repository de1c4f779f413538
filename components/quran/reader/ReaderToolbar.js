import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../../constants/scales';
import { createThemedStyles } from '../../../hooks/useTheme';
import { translate } from '../../../locales/translate';
import { SCROLL_SPEED } from '../../../utils/quran/pacing';
import Stepper from '../../controls/Stepper';
import Touchable from '../../controls/Touchable';
import Row from '../../layout/Row';
import Icon from '../../ornaments/Icon';
import AppText from '../../text/AppText';

/** The auto-scroll toggle and speed, under `children`. */
export default function ReaderToolbar({ autoScroll, minutesLeft, children }) {
  const styles = useStyles();
  const { isActive, speed, toggleScroll, stepSpeed } = autoScroll;
  const toggleLabel = translate(isActive ? 'quran.reader.stopScroll' : 'quran.reader.startScroll');

  return (
    <View style={styles.toolbar}>
      {children}
      <Row isSpread style={children && styles.belowChildren}>
        <Touchable aria-label={toggleLabel} onPress={toggleScroll} style={styles.toggle}>
          <Icon name={isActive ? 'pause' : 'chevrons-down'} size={18} color="onBrand" />
          <AppText
            variant="smallBold"
            color="onBrand"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            style={styles.toggleLabel}
          >
            {toggleLabel}
          </AppText>
        </Touchable>
        <Stepper
          label={translate('quran.reader.speed')}
          valueText={translate('quran.reader.speedValue', { speed })}
          canDecrease={speed > SCROLL_SPEED.min}
          canIncrease={speed < SCROLL_SPEED.max}
          onStep={stepSpeed}
        />
      </Row>
      <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {translate('quran.reader.timeLeft', { minutes: translate('units.minutes', { count: minutesLeft }) })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
  belowChildren: { marginTop: SPACE.xs },
  toggle: {
    flex: 1,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: palette.brand,
  },
  toggleLabel: { flexShrink: 1 },
}));
