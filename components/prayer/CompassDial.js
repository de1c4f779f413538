import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACE } from '../../constants/scales';
import { translate } from '../../locales/translate';
import { clampNumber } from '../../utils/numbers';
import AppText from '../text/AppText';
import { CompassFace, CompassNeedle, CompassPointer } from './CompassArtwork';

const SIZE = { min: 200, max: 400, widthRatio: 0.8, heightRatio: 0.37 };
const CARDINAL_BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
/** Distance of a cardinal label from the centre, as a fraction of the dial's diameter. */
const LABEL_OFFSET_RATIO = 0.305;
const LABEL_FONT_RATIO = 0.046;
const MIN_LABEL_FONT_SIZE = 12;

// Everything is placed by transforms, which a right-to-left layout does not mirror.

/** Turns the top of `children` towards `bearing`. */
function RotatingLayer({ bearing, heading, testID, children }) {
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${bearing - heading.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[styles.layer, rotation]}>
      {children}
    </Animated.View>
  );
}

/** Circles the centre with the face, and stays upright. */
function CardinalLabel({ name, bearing, heading, dialSize }) {
  const offset = dialSize * LABEL_OFFSET_RATIO;
  const fontSize = Math.max(MIN_LABEL_FONT_SIZE, Math.round(dialSize * LABEL_FONT_RATIO));
  const position = useAnimatedStyle(() => {
    const degrees = bearing - heading.get();
    return {
      transform: [{ rotate: `${degrees}deg` }, { translateY: -offset }, { rotate: `${-degrees}deg` }],
    };
  });
  const emphasis = name === 'north' ? { variant: 'smallBold' } : { variant: 'small', color: 'muted' };

  return (
    <Animated.View style={[styles.layer, position]}>
      <AppText allowFontScaling={false} style={{ fontSize }} {...emphasis}>
        {translate(`qibla.cardinals.${name}`)}
      </AppText>
    </Animated.View>
  );
}

/** `heading` is a shared value. It and `bearing` are degrees clockwise from true north. */
export default memo(function CompassDial({ bearing, heading, isAligned }) {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width * SIZE.widthRatio, height * SIZE.heightRatio);
  const size = Math.round(clampNumber(availableSize, SIZE.min, SIZE.max));

  return (
    <View aria-hidden style={styles.container}>
      <CompassPointer color={isAligned ? 'done' : 'muted'} />
      <View style={[styles.dial, { width: size, height: size }]}>
        <RotatingLayer bearing={0} heading={heading}>
          <CompassFace size={size} isAligned={isAligned} />
        </RotatingLayer>
        <RotatingLayer testID="qibla-needle" bearing={bearing} heading={heading}>
          <CompassNeedle size={size} />
        </RotatingLayer>
        {Object.entries(CARDINAL_BEARINGS).map(([name, cardinalBearing]) => (
          <CardinalLabel key={name} name={name} bearing={cardinalBearing} heading={heading} dialSize={size} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.xs },
  // The corners of a rotated layer would otherwise enlarge a browser's scroll area.
  dial: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute' },
});
