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
