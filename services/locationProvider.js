import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

const TIMEOUT_MS = 10_000;
/** GeolocationPositionError.PERMISSION_DENIED */
const WEB_PERMISSION_DENIED = 1;

async function readPosition() {
  // Without maximumAge, the web implementation accepts a cached position of any age.
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0 });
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
