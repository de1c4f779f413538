import { combineReducers, configureStore, isAnyOf } from '@reduxjs/toolkit';
import { backupRestored, scopeCompleted, scopeRelocated, setCompleted, versesPassed } from './actions';
import customAdhkar from './adhkar/customAdhkarSlice';
import favourites from './adhkar/favouritesSlice';
import progress from './adhkar/progressSlice';
import alerts from './alerts/alertsSlice';
import { syncClock } from './clockSync';
import counter, { repairCounter } from './counter/counterSlice';
import sequences from './counter/sequencesSlice';
import { createPersistence } from './persistence';
import location from './prayer/locationSlice';
import bookmarks from './quran/bookmarksSlice';
import lastRead from './quran/lastReadSlice';
import passedVerses from './quran/passedVersesSlice';
import readingPlan from './quran/readingPlanSlice';
import scope from './quran/scopeSlice';
import { createStateFromRecords, findChangedRecords, FORMAT_VERSION, STARTUP_RECORD_NAMES } from './records';
import session, { saveFailingChanged } from './sessionSlice';
import settings from './settingsSlice';
import badges from './streak/badgesSlice';
import log, { logsLoaded } from './streak/logSlice';
import streak from './streak/streakSlice';

const reduceSlices = combineReducers({
  session,
  settings,
  alerts,
  location,
  progress,
  favourites,
  customAdhkar,
  counter,
  sequences,
  log,
  streak,
  badges,
  scope,
  lastRead,
  bookmarks,
  passedVerses,
  readingPlan,
});

const isAlreadyStored = isAnyOf(logsLoaded, backupRestored);
const needsAtomicWrite = isAnyOf(setCompleted, scopeCompleted, scopeRelocated, versesPassed);

/** Resolves references between records, which a single record's schema cannot check. */
function repairState(state) {
  return { ...state, counter: repairCounter(state) };
}

function reduceState(state, action) {
  return backupRestored.match(action)
    ? repairState({ ...state, ...action.payload })
    : reduceSlices(state, action);
}

const createPersistenceMiddleware = (persistence) => (store) => (next) => (action) => {
  const previousState = store.getState();
  const result = next(action);
  const changes = isAlreadyStored(action) ? {} : findChangedRecords(previousState, store.getState());
  if (Object.keys(changes).length > 0)
    persistence.writeRecords(changes, { isAtomic: needsAtomicWrite(action) });
  return result;
};

/**
 * Loads the start-up records and builds the store. Thunks receive `services` plus `persistence`.
 * Rejects, without overwriting anything, when storage cannot be read.
 */
export async function openStore(services) {
  const persistence = createPersistence(services.storage, (isFailing) =>
    store.dispatch(saveFailingChanged(isFailing)),
  );
  const values = await persistence.openRecords(['format', ...STARTUP_RECORD_NAMES]);

  const store = configureStore({
    reducer: reduceState,
    preloadedState: repairState(createStateFromRecords(STARTUP_RECORD_NAMES, values)),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { ...services, persistence } } }).concat(
        createPersistenceMiddleware(persistence),
      ),
  });
  await store.dispatch(syncClock());

  if (!(values.format >= FORMAT_VERSION)) persistence.writeRecords({ format: FORMAT_VERSION });
  return { ...store, close: persistence.cancelRetry };
}
