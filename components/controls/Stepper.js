import { View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, RADIUS } from '../../constants/scales';
import { useAnnouncementAfterInput, WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { createThemedStyles } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import AppText from '../text/AppText';
import IconButton from './IconButton';

function StepButton({ onStep, ...buttonProps }) {
  return <IconButton {...buttonProps} {...useRepeatingPress(onStep, !buttonProps.disabled)} />;
}

/** − and + around `valueText`. `onStep` receives -1 or 1, repeatedly while a button is held. */
export default function Stepper({
  label,
  valueText,
  onStep,
  canDecrease = true,
  canIncrease = true,
  testID,
}) {
  const styles = useStyles();
  const startAnnouncing = useAnnouncementAfterInput(valueText);

  function handleStep(direction) {
    startAnnouncing();
    onStep(direction);
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <StepButton
        icon="minus"
        label={translate('common.decrease', { label })}
        disabled={!canDecrease}
        onStep={() => handleStep(-1)}
      />
      <AppText
        testID={testID}
        variant="bodyBold"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.value}
        {...WEB_LIVE_REGION}
      >
        {valueText}
      </AppText>
      <StepButton
        icon="plus"
        label={translate('common.increase', { label })}
        disabled={!canIncrease}
        onStep={() => handleStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
  value: { minWidth: 52 },
}));
