import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';
import { filterReading, getMagneticHeading, isFieldPlausible, scaleVector } from '../utils/prayer/heading';

const SENSOR_INTERVAL_MS = 50;
const ROTATION_INTERVAL_MS = 250;
/** The smallest width, in dp, that Android treats as a large screen. */
const LARGE_SCREEN_WIDTH = 600;
/** expo-location's `trueHeading` without a position fix. Other negative values are valid on Android. */
const NO_TRUE_HEADING = -1;
/** expo-location's accuracy levels are 0 (none), 1 (low), 2 (medium) and 3 (high). */
const MEDIUM_ACCURACY = 2;

function toSample({ trueHeading, magHeading, accuracy }) {
  return {
    trueHeading: trueHeading === NO_TRUE_HEADING ? null : trueHeading,
    // iOS marks an invalid magnetic heading with a negative value.
    magneticHeading: magHeading < 0 ? null : magHeading,
    isAccurate: accuracy >= MEDIUM_ACCURACY,
  };
}

/** Derives samples from the raw sensors, which need no permission. Returns a subscription. */
function watchRawSensors(onSample) {
  // At rest, Android reports the force that supports the phone and iOS reports gravity.
  const upSign = Platform.OS === 'ios' ? -1 : 1;
  let acceleration = null;
  let field = null;

  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener((reading) => {
      acceleration = filterReading(acceleration, reading);
    }),
    Magnetometer.addListener((reading) => {
      field = filterReading(field, reading);
      if (!acceleration) return;
      onSample({
        trueHeading: null,
        magneticHeading: getMagneticHeading(field, scaleVector(acceleration, upSign)),
        isAccurate: isFieldPlausible(field),
      });
    }),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

/** Android rotates the screen of a tablet or an open foldable away from the sensors' axes, even in portrait. */
function canScreenRotate() {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) >= LARGE_SCREEN_WIDTH;
}

/** Calls `onRotation(degrees)` with the clockwise angle from the device's top edge to the top of the screen. */
function watchScreenRotation(onRotation) {
  DeviceMotion.setUpdateInterval(ROTATION_INTERVAL_MS);
  return DeviceMotion.addListener(({ orientation }) => onRotation(orientation));
}

function rotateSample({ trueHeading, magneticHeading, isAccurate }, degrees) {
  const rotateHeading = (heading) => (heading === null ? null : heading + degrees);
  return {
    trueHeading: rotateHeading(trueHeading),
    magneticHeading: rotateHeading(magneticHeading),
    isAccurate,
  };
}

async function hasSensors() {
  return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
}

export const compass = {
  /**
   * Calls `onSample({ trueHeading, magneticHeading, isAccurate })` as the phone turns, or `onUnavailable()` if it
   * has no compass. A heading is that of the top of the screen in degrees clockwise, or null if unknown.
   * Never asks for a permission. Returns the function that stops the sensors.
   */
  watchHeading({ onSample, onUnavailable }) {
    const subscriptions = [];
    let isStopped = false;
    let deviceSample = null;
    let screenRotation = 0;

    function handleSample(sample) {
      deviceSample = sample;
      onSample(rotateSample(sample, screenRotation));
    }

    function handleRotation(degrees) {
      screenRotation = degrees;
      if (deviceSample) handleSample(deviceSample);
    }

    function startRawSensors() {
      if (!isStopped) subscriptions.push(watchRawSensors(handleSample));
    }

    async function startSystemHeading() {
      const subscription = await watchHeadingAsync(
        (heading) => handleSample(toSample(heading)),
        startRawSensors,
      );
      if (isStopped) subscription.remove();
      else subscriptions.push(subscription);
    }

    async function startBestSource() {
      // Without the permission, the system heading rejects on iOS and stays silent on Android.
      const { granted } = await getForegroundPermissionsAsync();
      if (isStopped) return;
      if (canScreenRotate()) subscriptions.push(watchScreenRotation(handleRotation));
      if (granted) await startSystemHeading();
      else startRawSensors();
    }

    async function startCompass() {
      // Android's system heading also stays silent on a phone that lacks the sensors.
      if (await hasSensors().catch(() => false)) await startBestSource().catch(startRawSensors);
      else if (!isStopped) onUnavailable();
    }

    startCompass();
    return () => {
      isStopped = true;
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
    };
  },
};
