import { useDispatch } from 'react-redux';
import { FONT_SCALE } from '../constants/scales';
import { translate } from '../locales/translate';
import { fontScaleStepped } from '../redux/settingsSlice';
import { useSetting } from './useSetting';

/** Returns the Stepper props for the reading font size. */
export function useFontScaleStepper() {
  const dispatch = useDispatch();
  const fontScale = useSetting('fontScale');
  return {
    label: translate('settings.fontSize'),
    valueText: `${Math.round(fontScale * 100)}%`,
    canDecrease: fontScale > FONT_SCALE.min,
    canIncrease: fontScale < FONT_SCALE.max,
    onStep: (direction) => dispatch(fontScaleStepped(direction)),
  };
}

/** Returns the − and + Header actions for the reading font size. */
export function useFontScaleActions() {
  const { canDecrease, canIncrease, onStep } = useFontScaleStepper();
  return [
    {
      icon: 'minus',
      label: translate('settings.smallerFont'),
      disabled: !canDecrease,
      onPress: () => onStep(-1),
    },
    {
      icon: 'plus',
      label: translate('settings.largerFont'),
      disabled: !canIncrease,
      onPress: () => onStep(1),
    },
  ];
}
