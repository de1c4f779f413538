import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { locationProvider } from '../../services/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const LOCATION_OBJECT = { coords: { latitude: 30.04, longitude: 31.24, accuracy: 20 }, timestamp: 0 };
const POSITION = { lat: 30.04, lon: 31.24 };

const createCodedError = (code) => Object.assign(new Error(`Injected failure ${code}`), { code });
const resolveAfter = (delayMs, value) => () => new Promise((resolve) => setTimeout(resolve, delayMs, value));

async function getPositionAfterTimers() {
  const request = locationProvider.getPosition();
  await jest.runAllTimersAsync();
  return request;
}

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  hasServicesEnabledAsync.mockResolvedValue(true);
  enableNetworkProviderAsync.mockResolvedValue();
  getCurrentPositionAsync.mockResolvedValue(LOCATION_OBJECT);
});

describe.each(['android', 'ios', 'web'])('a position request on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('returns a fix that arrives just within ten seconds', async () => {
    getCurrentPositionAsync.mockImplementation(resolveAfter(9999, LOCATION_OBJECT));
    expect(await getPositionAfterTimers()).toEqual(POSITION);
  });

  test('times out after ten seconds', async () => {
    getCurrentPositionAsync.mockImplementation(resolveAfter(10_001, LOCATION_OBJECT));
    expect(await getPositionAfterTimers()).toEqual({ refusal: 'timeout' });
  });

  test('leaves no timer behind', async () => {
    await locationProvider.getPosition();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reports a rejection as unavailable', async () => {
    getCurrentPositionAsync.mockRejectedValue(createCodedError('ERR_LOCATION_UNAVAILABLE'));
    expect(await locationProvider.getPosition()).toEqual({ refusal: 'unavailable' });
  });
});

describe.each(['android', 'ios'])('the permission prompt on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('ends the request when it is refused', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await locationProvider.getPosition()).toEqual({ refusal: 'denied' });
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('does not count towards the timeout', async () => {
    requestForegroundPermissionsAsync.mockImplementation(resolveAfter(60_000, { granted: true }));
    expect(await getPositionAfterTimers()).toEqual(POSITION);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('the request needs no network, and accepts a fix up to two minutes old', async () => {
    await locationProvider.getPosition();
    expect(getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
      timeInterval: 120_000,
    });
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with location services enabled: %s, the system dialog opens %d times', async (isEnabled, callCount) => {
    hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    await locationProvider.getPosition();
    expect(enableNetworkProviderAsync).toHaveBeenCalledTimes(callCount);
  });

  test('declining the system dialog is reported as unavailable', async () => {
    hasServicesEnabledAsync.mockResolvedValue(false);
    enableNetworkProviderAsync.mockRejectedValue(createCodedError('ERR_LOCATION_SETTINGS_UNSATISFIED'));
    expect(await locationProvider.getPosition()).toEqual({ refusal: 'unavailable' });
  });
});

describe('in a browser', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'web');
  });

  test('a cached position is not accepted', async () => {
    await locationProvider.getPosition();
    expect(getCurrentPositionAsync).toHaveBeenCalledWith({ maximumAge: 0 });
  });

  test('PERMISSION_DENIED is reported as denied', async () => {
    getCurrentPositionAsync.mockRejectedValue(createCodedError(1));
    expect(await locationProvider.getPosition()).toEqual({ refusal: 'denied' });
  });
});
