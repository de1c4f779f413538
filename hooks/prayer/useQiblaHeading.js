import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { playHaptic } from '../../redux/settingsSlice';
import { getAngleDelta } from '../../utils/prayer/geometry';
import {
  getDeclination,
  getQiblaBearing,
  getTrueHeading,
  INITIAL_GUIDANCE,
  updateGuidance,
} from '../../utils/prayer/qibla';
import { useServices } from '../useServices';

/** Critically damped. A spring keeps its velocity when a sample moves its target, so 5 Hz input looks continuous. */
const DIAL_SPRING = { mass: 1, stiffness: 100, damping: 20 };

/** Runs `startTask`, which returns its stop function, while the app is in the foreground. Returns the cleanup. */
function runInForeground(appLifecycle, startTask) {
  let stopTask = startTask();
  const unsubscribe = appLifecycle.subscribe((isActive) => {
    stopTask?.();
    stopTask = isActive ? startTask() : null;
  });
  return () => {
    unsubscribe();
    stopTask?.();
  };
}

/**
 * Follows the compass while the screen is focused. `heading` is a shared value, in degrees from true north and not
 * limited to 0–360, so a sample moves the dial without a render. `status` is "waiting", "unavailable" or a sector
 * of utils/prayer/qibla.
 */
export function useQiblaHeading(location) {
  const dispatch = useDispatch();
  const { appLifecycle, clock, compass } = useServices();
  const heading = useSharedValue(0);
  const [status, setStatus] = useState('waiting');
  const [isAccurate, setIsAccurate] = useState(true);
  const bearing = getQiblaBearing(location);

  const followCompass = useCallback(() => {
    const declination = getDeclination(location, clock.now());
    let guidance = INITIAL_GUIDANCE;
    let targetHeading = heading.get();

    function rotateDial(trueHeading) {
      targetHeading += getAngleDelta(targetHeading, trueHeading);
      heading.set(withSpring(targetHeading, DIAL_SPRING));
    }

    function onSample(sample) {
      setIsAccurate(sample.isAccurate);
      const trueHeading = getTrueHeading(sample, declination);
      if (trueHeading === null) {
        setStatus('waiting');
        return;
      }
      rotateDial(trueHeading);
      guidance = updateGuidance(guidance, trueHeading, bearing);
      setStatus(guidance.sector);
      if (guidance.shouldVibrate) dispatch(playHaptic('aligned'));
    }

    function onUnavailable() {
      rotateDial(0);
      setIsAccurate(true);
      setStatus('unavailable');
    }

    return runInForeground(appLifecycle, () => {
      setStatus('waiting');
      return compass.watchHeading({ onSample, onUnavailable });
    });
  }, [appLifecycle, bearing, clock, compass, dispatch, heading, location]);
  useFocusEffect(followCompass);

  return { bearing, heading, status, isAccurate };
}
