import { MINUTE_MS } from '../dates';

// A category's progress is `{ date, remaining, skipped, lastTapAt, completedOn }`, or null before its first tap.
// `date` is the day on which the reading began, and the day for which it counts. `remaining` maps a dhikr id
// to its count; `skipped` maps it to the count that the finish button cleared, which an undo puts back.

const CARRY_OVER_MS = 30 * MINUTE_MS;

export function isCountable(entry) {
  return entry.kind !== 'note';
}

export function getRemainingCount(entry, progress) {
  return Math.min(entry.repeat, progress?.remaining[entry.id] ?? entry.repeat);
}

export function createProgress(date) {
  return { date, remaining: {}, skipped: {}, lastTapAt: null, completedOn: null };
}

export function resetEntries(progress, entries) {
  const remaining = { ...progress.remaining };
  const skipped = { ...progress.skipped };
  for (const { id } of entries) {
    delete remaining[id];
    delete skipped[id];
  }
  return { ...progress, remaining, skipped };
}

function setRemainingCount(progress, entry, count) {
  const clearedProgress = resetEntries(progress, [entry]);
  return { ...clearedProgress, remaining: { ...clearedProgress.remaining, [entry.id]: count } };
}

export function decrementEntry(progress, entry) {
  return setRemainingCount(progress, entry, getRemainingCount(entry, progress) - 1);
}

export function finishEntry(progress, entry) {
  const skipped = { ...progress.skipped, [entry.id]: getRemainingCount(entry, progress) };
  return { ...setRemainingCount(progress, entry, 0), skipped };
}

export function undoEntry(progress, entry) {
  const count = progress.skipped[entry.id] ?? getRemainingCount(entry, progress) + 1;
  return setRemainingCount(progress, entry, Math.min(entry.repeat, count));
}

function isUnfinished(entry, progress) {
  return isCountable(entry) && getRemainingCount(entry, progress) > 0;
}

export function summarizeProgress(entries, progress) {
  const totalCount = entries.filter(isCountable).length;
  const doneCount = totalCount - entries.filter((entry) => isUnfinished(entry, progress)).length;
  return { doneCount, totalCount, isComplete: totalCount > 0 && doneCount === totalCount };
}

/** Returns the first unfinished index from `startIndex` on, wrapping to the top, or -1 if there is none. */
export function findUnfinishedIndex(entries, progress, startIndex = 0) {
  const indexes = entries.flatMap((entry, index) => (isUnfinished(entry, progress) ? [index] : []));
  return indexes.find((index) => index >= startIndex) ?? indexes[0] ?? -1;
}

/** Progress of another day survives only while a set that was unfinished at midnight is being read. */
export function isProgressExpired({ date, lastTapAt, completedOn }, today, now) {
  if (date === today) return false;
  const isBeingRead = Math.abs(now - Date.parse(lastTapAt)) < CARRY_OVER_MS;
  return !isBeingRead || completedOn === date;
}

/** With no `prayerName` (no location is set), every entry qualifies. */
export function followsPrayer(entry, prayerName) {
  return !entry.prayers || !prayerName || entry.prayers.includes(prayerName);
}
