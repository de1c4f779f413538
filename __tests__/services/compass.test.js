import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { magneticField } from 'magvar';
import { Dimensions, Platform } from 'react-native';
import { compass } from '../../services/compass';
import { scaleVector } from '../../utils/prayer/heading';
import { getDeclination, getQiblaBearing, getTrueHeading } from '../../utils/prayer/qibla';
import { getPoseVectors } from '../support/phonePose';
import { flushPromises } from '../support/testServices';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
// The library's own DeviceSensor class, over an emitter in place of each native module.
jest.mock('expo-sensors', () => {
  const { DeviceSensor } = jest.requireActual('expo-sensors');
  const { EventEmitter } = jest.requireActual('expo');

  function createSensor(eventName) {
    const nativeModule = Object.assign(new EventEmitter(), { setUpdateInterval() {} });
    return Object.assign(new DeviceSensor(nativeModule, eventName), {
      isAvailableAsync: jest.fn(),
      emitReading: (reading) => nativeModule.emit(eventName, reading),
    });
  }
  return {
    Accelerometer: createSensor('accelerometerDidUpdate'),
    DeviceMotion: createSensor('deviceMotionDidUpdate'),
    Magnetometer: createSensor('magnetometerDidUpdate'),
  };
});

const DELHI = { lat: 28.61, lon: 77.21 };
const PHONE_SCREEN = { width: 390, height: 844 };
const TABLET_SCREEN = { width: 1280, height: 800 };
const NOW = Date.UTC(2027, 0, 7);

const watcher = { onSample: jest.fn(), onUnavailable: jest.fn() };
const headingSubscription = { remove: jest.fn() };
let stopWatching;

async function startWatching({ granted }) {
  getForegroundPermissionsAsync.mockResolvedValue({ granted });
  stopWatching = compass.watchHeading(watcher);
  await flushPromises();
}

const getLastSample = () => watcher.onSample.mock.lastCall[0];
const countSensorListeners = () => Accelerometer.getListenerCount() + Magnetometer.getListenerCount();

async function readSystemHeading(heading) {
  await startWatching({ granted: true });
  const [onHeading] = watchHeadingAsync.mock.lastCall;
  onHeading({ trueHeading: 140, magHeading: 135, accuracy: 3, ...heading });
  return getLastSample();
}

/** Earth's field at `location` in microtesla. The model gives nanotesla towards north (x), east (y) and down (z). */
function getEarthField({ lat, lon }) {
  const { x, y, z } = magneticField(lat, lon, 0, new Date(NOW));
  return { east: y / 1000, north: x / 1000, up: -z / 1000 };
}

beforeEach(() => {
  Dimensions.set({ screen: PHONE_SCREEN });
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
  watchHeadingAsync.mockResolvedValue(headingSubscription);
});
afterEach(() => stopWatching());

describe('with the location permission', () => {
  test("reports the system's heading", async () => {
    expect(await readSystemHeading()).toEqual({ trueHeading: 140, magneticHeading: 135, isAccurate: true });
  });

  test('leaves the raw sensors off', async () => {
    await startWatching({ granted: true });
    expect(countSensorListeners()).toBe(0);
  });

  test('reports no true heading while the system has no position fix', async () => {
    expect(await readSystemHeading({ trueHeading: -1 })).toMatchObject({
      trueHeading: null,
      magneticHeading: 135,
    });
  });

  test("keeps Android's negative true heading under a western declination", async () => {
    expect(await readSystemHeading({ trueHeading: -7, magHeading: 5 })).toMatchObject({ trueHeading: -7 });
  });

  test("discards iOS's invalid magnetic heading", async () => {
    expect(await readSystemHeading({ magHeading: -1 })).toMatchObject({ magneticHeading: null });
  });

  test.each([
    [0, false],
    [1, false],
    [2, true],
  ])('accuracy level %d gives isAccurate %s', async (accuracy, isAccurate) => {
    expect(await readSystemHeading({ accuracy })).toMatchObject({ isAccurate });
  });

  test('falls back to the raw sensors if the watch is rejected', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('Location services are disabled'));
    await startWatching({ granted: true });
    expect(countSensorListeners()).toBe(2);
  });

  test("falls back to the raw sensors if iOS's heading stream fails", async () => {
    await startWatching({ granted: true });
    const [, onError] = watchHeadingAsync.mock.lastCall;
    onError('Heading updates not available');
    expect(countSensorListeners()).toBe(2);
  });

  test('stopping removes the watch', async () => {
    await startWatching({ granted: true });
    stopWatching();
    expect(headingSubscription.remove).toHaveBeenCalledTimes(1);
  });

  test('a watch that resolves after stopping is removed', async () => {
    watchHeadingAsync.mockImplementation(async () => {
      stopWatching();
      return headingSubscription;
    });
    await startWatching({ granted: true });
    expect(headingSubscription.remove).toHaveBeenCalledTimes(1);
  });
});

// Lying face up, the accelerometer's z is +1 g on Android and −1 g on iOS.
describe.each([
  ['android', 1],
  ['ios', -1],
])('without the location permission on %s', (platform, accelerationSign) => {
  function emitPose(pose, { earthField = getEarthField(DELHI), timestamp = 0 } = {}) {
    const { field, up } = getPoseVectors(pose, earthField);
    Accelerometer.emitReading({ ...scaleVector(up, accelerationSign), timestamp });
    Magnetometer.emitReading({ ...field, timestamp });
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    await startWatching({ granted: false });
  });

  test('does not watch the system heading', () => {
    expect(watchHeadingAsync).not.toHaveBeenCalled();
  });

  test.each(['pitch', 'roll'])('a phone facing the qibla in Delhi holds it through 40° of %s', (axis) => {
    for (const degrees of [0, 10, 20, 30, 40]) {
      emitPose({ heading: 266.6, [axis]: degrees }, { timestamp: degrees / 50 });
      const heading = getTrueHeading(getLastSample(), getDeclination(DELHI, NOW));
      expect(heading).toBeCloseTo(getQiblaBearing(DELHI), 0);
    }
  });

  test('damps a single noisy reading', () => {
    const earthField = { east: 0, north: 30, up: -35 };
    emitPose({ heading: 90 }, { earthField });
    emitPose({ heading: 100 }, { earthField, timestamp: 0.05 });
    expect(getLastSample().magneticHeading).toBeLessThan(93);
  });

  test('reports low accuracy beside a magnet', () => {
    emitPose({ heading: 0 }, { earthField: { east: 120, north: 30, up: -35 } });
    expect(getLastSample().isAccurate).toBe(false);
  });

  test('reports no heading for the zero field of an uncalibrated sensor', () => {
    emitPose({ heading: 0 }, { earthField: { east: 0, north: 0, up: 0 } });
    expect(getLastSample()).toEqual({ trueHeading: null, magneticHeading: null, isAccurate: false });
  });

  test('waits for the first acceleration', () => {
    Magnetometer.emitReading({ x: 0, y: 30, z: -35, timestamp: 0 });
    expect(watcher.onSample).not.toHaveBeenCalled();
  });

  test('stopping removes both sensor listeners', () => {
    stopWatching();
    expect(countSensorListeners()).toBe(0);
  });
});

describe('screen rotation on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test("is added to a tablet's heading", async () => {
    Dimensions.set({ screen: TABLET_SCREEN });
    await readSystemHeading();
    DeviceMotion.emitReading({ orientation: 90 });
    expect(getLastSample()).toMatchObject({ trueHeading: 230, magneticHeading: 225 });
  });

  test('is no longer watched after stopping', async () => {
    Dimensions.set({ screen: TABLET_SCREEN });
    await startWatching({ granted: false });
    stopWatching();
    expect(DeviceMotion.getListenerCount()).toBe(0);
  });

  test('is not watched on a phone, which is locked to portrait', async () => {
    await startWatching({ granted: false });
    expect(DeviceMotion.getListenerCount()).toBe(0);
  });
});

test.each([
  ['magnetometer', Magnetometer],
  ['accelerometer', Accelerometer],
])('is unavailable with no %s, even with the location permission', async (name, sensor) => {
  sensor.isAvailableAsync.mockResolvedValue(false);
  await startWatching({ granted: true });
  expect(watcher.onUnavailable).toHaveBeenCalledTimes(1);
  expect(watchHeadingAsync).not.toHaveBeenCalled();
});

test.each([true, false])('stopping at once starts no source (permission: %s)', async (granted) => {
  const start = startWatching({ granted });
  stopWatching();
  await start;
  expect(watchHeadingAsync).not.toHaveBeenCalled();
  expect(countSensorListeners()).toBe(0);
});
