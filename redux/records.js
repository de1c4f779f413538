import { parse } from 'valibot';
import { CATEGORIES } from '../constants/adhkarCategories';
import { isValidDate } from '../utils/dates';
import { SCOPE_IDS } from '../utils/quran/scopes';
import * as quranSchemas from './quran/quranSchemas';
import * as schemas from './schemas';

// A record is one stored value. Its name is a slice's key in the state ("settings"), or that key and an id
// ("log:2027-01-08") for a slice that maps ids to records. docs/storage.md describes each one.

export const FORMAT_VERSION = 1;

const SINGLE_RECORDS = {
  settings: schemas.settingsSchema,
  alerts: schemas.alertsSchema,
  location: schemas.locationSchema,
  streak: schemas.streakSchema,
  badges: schemas.badgesSchema,
  counter: schemas.counterSchema,
  sequences: schemas.sequencesSchema,
  favourites: schemas.favouritesSchema,
  customAdhkar: schemas.customAdhkarSchema,
  lastRead: quranSchemas.lastReadSchema,
  bookmarks: quranSchemas.bookmarksSchema,
  passedVerses: quranSchemas.passedVersesSchema,
  readingPlan: quranSchemas.readingPlanSchema,
};

/** The records of `ids` load at start-up. Those accepted by `isValidId` load on demand. */
const KEYED_RECORDS = {
  progress: { ids: CATEGORIES, getSchema: () => schemas.progressSchema },
  scope: { ids: SCOPE_IDS, getSchema: quranSchemas.createScopeSchema },
  log: { ids: [], isValidId: isValidDate, getSchema: schemas.createLogSchema },
};

export const STARTUP_RECORD_NAMES = [
  ...Object.keys(SINGLE_RECORDS),
  ...Object.entries(KEYED_RECORDS).flatMap(([slice, { ids }]) => ids.map((id) => `${slice}:${id}`)),
];

export function isRecordName(name) {
  const [slice, ...idParts] = name.split(':');
  return STARTUP_RECORD_NAMES.includes(name) || Boolean(KEYED_RECORDS[slice]?.isValidId?.(idParts.join(':')));
}

/** Returns a valid record for any `value`. Missing and invalid fields take their defaults. */
export function parseRecord(name, value) {
  const [slice, id] = name.split(':');
  return parse(id ? KEYED_RECORDS[slice].getSchema(id) : SINGLE_RECORDS[slice], value);
}

/** Parses the records of `names` out of `valuesByName` into the shape of the Redux state. */
export function createStateFromRecords(names, valuesByName) {
  const state = Object.fromEntries(Object.keys(KEYED_RECORDS).map((slice) => [slice, {}]));
  for (const name of names) {
    const [slice, id] = name.split(':');
    const record = parseRecord(name, valuesByName[name]);
    if (id) state[slice][id] = record;
    else state[slice] = record;
  }
  return state;
}

/** Returns `{ [name]: value }` for the records that differ between two states. */
export function findChangedRecords(previousState, state) {
  const changes = {};
  for (const slice of Object.keys(SINGLE_RECORDS)) {
    if (state[slice] !== previousState[slice]) changes[slice] = state[slice];
  }
  for (const slice of Object.keys(KEYED_RECORDS)) {
    if (state[slice] === previousState[slice]) continue;
    for (const [id, record] of Object.entries(state[slice])) {
      if (record !== previousState[slice][id]) changes[`${slice}:${id}`] = record;
    }
  }
  return changes;
}
