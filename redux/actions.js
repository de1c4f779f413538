import { createAction } from '@reduxjs/toolkit';

// Actions that more than one slice handles.

/** `{ category, progress, streak, newBadges }`: progress, log, streak and badges change and are saved together. */
export const setCompleted = createAction('setCompleted');

/** `{ phrases, date, tappedAt }` */
export const beadCounted = createAction('beadCounted');

/** `{ phrases, date }` */
export const beadUndone = createAction('beadUndone');

/** The payload is the new state of every persisted slice. */
export const backupRestored = createAction('backupRestored');

// A position payload is `{ scopeId, reference, date, updatedAt }`. `scopeId` is null for a look-up.

/** A position reached by scrolling, plus `nextPage` for the reading plan. */
export const readingSaved = createAction('readingSaved');

/** A position that the user chose for the whole-Quran scope. */
export const scopeRelocated = createAction('scopeRelocated');

/** The position is the scope's first verse. */
export const scopeCompleted = createAction('scopeCompleted');

/** `{ date, ranges, addedCount }`: the day's verse ranges and its log change and are saved together. */
export const versesPassed = createAction('versesPassed');
