import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACE } from '../../constants/scales';
import { WEB_LIVE_REGION } from '../../hooks/useAccessibility';
import { translate } from '../../locales/translate';
import Star from '../ornaments/Star';
import AppText from '../text/AppText';
import BeadRing from './BeadRing';

const MIN_SIZE = 150;
const MAX_SIZE = 340;
const PRESSED_SCALE = 0.94;

/** The star in its ring of beads. It fills the free space, all of which counts a tap. */
export default function CounterDial({ count, target, onCount }) {
  const [size, setSize] = useState(MIN_SIZE);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const countStyle = { fontSize: size * 0.18, lineHeight: size * 0.26 };

  function fitToLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0)
      setSize(Math.floor(Math.min(MAX_SIZE, layout.width - 2 * SPACE.lg, layout.height)));
  }

  // Touches count as they end, because onPress fires only once for two thumbs whose touches overlap.
  function countTouch(event) {
    // Stops a browser from following the touch with a click.
    event.preventDefault();
    onCount();
  }

  /** Counts an activation by mouse, keyboard or screen reader. */
  function countPress(event) {
    if (!event.nativeEvent.changedTouches) onCount();
  }

  return (
    <Pressable
      testID="counter-tap"
      role="button"
      aria-label={translate('counter.tapLabel', { count, target })}
      onLayout={fitToLayout}
      onTouchEnd={countTouch}
      onPress={countPress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 60 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 120 }))}
      style={styles.area}
    >
      <View style={[styles.ring, { width: size, height: size }]}>
        <BeadRing size={size} count={count} target={target} />
        <Animated.View style={scaleStyle}>
          <Star size={size * 0.78}>
            <AppText
              testID="counter-count"
              variant="display"
              color="onBrand"
              allowFontScaling={false}
              style={countStyle}
              {...WEB_LIVE_REGION}
            >
              {count}
            </AppText>
            <AppText color="onBrand" allowFontScaling={false}>
              {translate('counter.target', { target })}
            </AppText>
          </Star>
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    touchAction: 'none',
  },
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
