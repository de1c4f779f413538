import { createSelector } from '@reduxjs/toolkit';
import { SET_SUMMARIES } from '../../constants/adhkarContent';
import { followsPrayer, summarizeProgress } from '../../utils/adhkar/progress';
import { selectCurrentPrayer } from '../prayer/prayerSelectors';
import { selectSettings } from '../settingsSlice';
import { selectBadges } from '../streak/badgesSlice';
import { selectProgress } from './progressSlice';

/** `(state, entries)`: applies the setting that leaves out weak entries. */
export const selectAllowedEntries = createSelector(
  [(state, entries) => entries, (state) => selectSettings(state).hideWeakAdhkar],
  (entries, hideWeakAdhkar) => entries.filter((entry) => !(hideWeakAdhkar && entry.isWeak)),
);

/**
 * `(state, entries, linkedId)`: like selectAllowedEntries, and also leaves out the entries that follow another
 * prayer than the current one, except `linkedId`, which a search result opens.
 */
export const selectSetEntries = createSelector(
  [selectAllowedEntries, (state) => selectCurrentPrayer(state)?.name, (state, entries, linkedId) => linkedId],
  (entries, prayerName, linkedId) =>
    entries.filter((entry) => followsPrayer(entry, prayerName) || entry.id === linkedId),
);

/** Returns a new `{ doneCount, totalCount, isComplete }` on each call; compare it shallowly. */
export function selectSetSummary(state, category, progress = selectProgress(state, category)) {
  return summarizeProgress(selectSetEntries(state, SET_SUMMARIES[category]), progress);
}

/** Returns the highest badge that the last tap in `category` earned, if any. */
export function selectBadgeEarnedBy(state, category) {
  const lastTapAt = selectProgress(state, category)?.lastTapAt;
  return selectBadges(state).findLast((badge) => badge.earnedAt === lastTapAt);
}
