import { memo } from 'react';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../../constants/scales';
import { createThemedStyles } from '../../../hooks/useTheme';
import { translate } from '../../../locales/translate';
import { SCROLL_SPEED } from '../../../utils/quran/pacing';
import Stepper from '../../controls/Stepper';
import Touchable from '../../controls/Touchable';
import Row from '../../layout/Row';
import Icon from '../../ornaments/Icon';
import AppText from '../../text/AppText';

export default memo(function AutoScrollControls({ autoScroll }) {
  const styles = useStyles();
  const { isActive, speed, toggleScroll, stepSpeed } = autoScroll;
  const toggleLabel = translate(isActive ? 'quran.reader.stopScroll' : 'quran.reader.startScroll');

  return (
    <Row isSpread canWrap>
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
  );
});

const useStyles = createThemedStyles((palette) => ({
  toggle: {
    flexGrow: 1,
    flexBasis: 100,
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
