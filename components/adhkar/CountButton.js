import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { translate } from '../../locales/translate';
import { createStarPath } from '../../utils/shapes';
import Touchable from '../controls/Touchable';
import Icon from '../ornaments/Icon';
import AppText from '../text/AppText';

const SIZE = 84;
const RING_RADIUS = 47;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const STAR_PATH = createStarPath(33);

export default function CountButton({ remainingCount, repeat, ...touchableProps }) {
  const palette = usePalette();
  const isDone = remainingCount === 0;
  const label = isDone
    ? translate('adhkar.doneLabel')
    : translate('adhkar.countLabel', { remainingCount, repeat });

  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill} aria-hidden>
        <Circle r={RING_RADIUS} fill="none" stroke={palette.line} strokeWidth={5} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={isDone ? palette.done : palette.accent}
          strokeWidth={5}
          strokeDasharray={`${RING_LENGTH * (1 - remainingCount / repeat)} ${RING_LENGTH}`}
          transform="rotate(-90)"
        />
        <Circle r={40} fill={palette.brand} />
        <Path d={STAR_PATH} fill={isDone ? palette.brand : palette.onBrand} />
      </Svg>
      {isDone ? (
        <Icon name="check" size={30} color="onBrand" />
      ) : (
        <AppText variant="largeBold" color="brandDeep" allowFontScaling={false}>
          {remainingCount}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
});
