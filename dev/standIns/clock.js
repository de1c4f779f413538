import { getZone } from '../../utils/timeZones';

/** `baseClock` with a movable time and zone. Moving either one notifies the subscribers at once. */
export function createClockStandIn(baseClock) {
  const listeners = new Set();
  let offsetMs = 0;
  let timeZone = null;

  const notifyListeners = () => [...listeners].forEach((listener) => listener());

  return {
    now: () => baseClock.now() + offsetMs,
    getUtcOffset: (timestamp) => (timeZone ? getZone(timeZone) : baseClock).getUtcOffset(timestamp),
    getTimeZone: () => timeZone ?? baseClock.getTimeZone(),
    subscribe(listener) {
      const unsubscribeFromBase = baseClock.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribeFromBase();
        listeners.delete(listener);
      };
    },

    setTime(timestamp) {
      offsetMs = timestamp - baseClock.now();
      notifyListeners();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      notifyListeners();
    },
    setTimeZone(name) {
      timeZone = name;
      notifyListeners();
    },
  };
}
