import { createSelector } from '@reduxjs/toolkit';
import { createPrayerConfig } from '../../utils/prayer/config';
import { findPrayerPeriod, getLocationDate } from '../../utils/prayer/timeline';
import { selectCurrentMinute } from '../sessionSlice';
import { selectSettings } from '../settingsSlice';
import { selectLocation } from './locationSlice';

// Every selector here returns null or undefined while no location is set.

/** Keeps its identity until one of its inputs changes, because calculated days are cached by it. */
export const selectPrayerConfig = createSelector(
  [
    selectLocation,
    (state) => selectSettings(state).method,
    (state) => selectSettings(state).asr,
    (state) => selectSettings(state).adjustments,
    (state) => selectSettings(state).ramadanIsha,
  ],
  (location, method, asr, adjustments, ramadanIsha) =>
    location && createPrayerConfig(location, { method, asr, adjustments, ramadanIsha }),
);

const selectPrayerPeriod = createSelector(
  [selectPrayerConfig, selectCurrentMinute],
  (config, now) => config && findPrayerPeriod(config, now),
);

export const selectCurrentPrayer = (state) => selectPrayerPeriod(state)?.current;
export const selectNextPrayer = (state) => selectPrayerPeriod(state)?.next;

/** The date at the chosen location, which may differ from the phone's. */
export const selectLocationDate = createSelector(
  [selectPrayerConfig, selectCurrentMinute],
  (config, now) => config && getLocationDate(config, now),
);
