import { getZonedDate, MINUTE_MS } from '../utils/dates';
import { clearExpiredProgress, selectProgressDates } from './adhkar/progressSlice';
import { clockAdvanced, selectCurrentMinute, selectToday } from './sessionSlice';
import { loadLogs } from './streak/logSlice';

/** Brings the state up to the clock's date and minute. Runs at start-up and on every clock tick. */
export const syncClock =
  () =>
  async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const today = getZonedDate(now, clock);
    const currentMinute = Math.floor(now / MINUTE_MS) * MINUTE_MS;

    // A log must be loaded before an action can change it, or that change would overwrite the stored log.
    await dispatch(loadLogs([today, ...selectProgressDates(getState())]));

    if (today !== selectToday(getState()) || currentMinute !== selectCurrentMinute(getState())) {
      dispatch(clockAdvanced({ today, currentMinute }));
    }
    dispatch(clearExpiredProgress(now));
  };
