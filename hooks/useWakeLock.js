import { useFocusEffect } from '@react-navigation/native';
import { useServices } from './useServices';

/** Keeps the screen on while the calling screen is focused. */
export function useWakeLock() {
  useFocusEffect(useServices().wakeLock.acquire);
}
