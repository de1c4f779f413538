import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

const TIMEOUT_MS = 10_000;
/** GPS without a network often outlasts the timeout. A retry accepts the fix that arrived in between. */
const MAX_FIX_AGE_MS = 120_000;
/** GeolocationPositionError.PERMISSION_DENIED */
const WEB_PERMISSION_DENIED = 1;

const OPTIONS_BY_PLATFORM = {
  // Below High, Android leaves GPS off and finds no position offline. The settings dialog asks for network
  // location, and declining it fails a request that GPS could answer. For a single request, `timeInterval` is
  // the maximum age of a cached fix.
  android: { accuracy: Accuracy.High, mayShowUserSettingsDialog: false, timeInterval: MAX_FIX_AGE_MS },
  // iOS waits until it reaches the requested accuracy. Balanced is 100 m; High, 10 m, is slow indoors.
  ios: { accuracy: Accuracy.Balanced },
  // The default accepts a cached position of any age.
  web: { maximumAge: 0 },
};

async function readPosition() {
  const { coords } = await getCurrentPositionAsync(OPTIONS_BY_PLATFORM[Platform.OS]);
  return { lat: coords.latitude, lon: coords.longitude };
}

/** LocationProvider */
export const locationProvider = {
  /** Resolves to `{ lat, lon }`, or to `{ refusal }` with "denied", "unavailable" or "timeout". */
  async getPosition() {
    let timer;
    try {
      // A browser asks for permission as part of the position request.
      if (Platform.OS !== 'web' && !(await requestForegroundPermissionsAsync()).granted) {
        return { refusal: 'denied' };
      }
      // Shows Android's "turn on location" dialog, and rejects if the user declines.
      if (Platform.OS === 'android' && !(await hasServicesEnabledAsync())) await enableNetworkProviderAsync();

      const timeout = new Promise((resolve) => {
        timer = setTimeout(() => resolve({ refusal: 'timeout' }), TIMEOUT_MS);
      });
      return await Promise.race([readPosition(), timeout]);
    } catch (error) {
      return { refusal: error.code === WEB_PERMISSION_DENIED ? 'denied' : 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  },
};
