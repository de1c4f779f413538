import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { syncClock } from '../redux/clockSync';
import { useServices } from './useServices';

const skipSubscription = () => () => {};

/** Returns `selectValue(clock)`, a primitive. While `isLive`, re-renders on the ticks that change it. */
export function useClockValue(selectValue, isLive = true) {
  const { clock } = useServices();
  return useSyncExternalStore(isLive ? clock.subscribe : skipSubscription, () => selectValue(clock));
}

/** Keeps the store's date and minute current, while the app is open and when it wakes. */
export function useClockSync() {
  const dispatch = useDispatch();
  const { appLifecycle, clock } = useServices();

  useEffect(() => {
    // A sync that fails to read storage changes nothing, and the next tick repeats it.
    const runSync = () => dispatch(syncClock()).catch(() => {});
    const unsubscribeFromClock = clock.subscribe(runSync);
    const unsubscribeFromLifecycle = appLifecycle.subscribe(runSync);
    return () => {
      unsubscribeFromClock();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, clock, dispatch]);
}
