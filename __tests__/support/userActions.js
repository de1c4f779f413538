import * as fc from 'fast-check';
import { SET_CATEGORIES } from '../../constants/adhkarCategories';
import { SET_SUMMARIES } from '../../constants/adhkarContent';
import { METHOD_IDS, NO_ADJUSTMENTS } from '../../constants/prayerMethods';
import { VERSE_COUNT } from '../../constants/quranMetadata';
import { customDhikrDeleted, customDhikrSaved } from '../../redux/adhkar/customAdhkarSlice';
import { favouriteToggled } from '../../redux/adhkar/favouritesSlice';
import * as progressThunks from '../../redux/adhkar/progressThunks';
import { sendToCounter } from '../../redux/adhkar/sendToCounter';
import { alertsChanged } from '../../redux/alerts/alertsSlice';
import { countBead, counterReset, sequenceActivated, undoBead } from '../../redux/counter/counterSlice';
import {
  addSequence,
  selectSequences,
  sequenceDeleted,
  updateSequence,
} from '../../redux/counter/sequencesSlice';
import { chooseCity } from '../../redux/prayer/locationThunks';
import { bookmarkToggled } from '../../redux/quran/bookmarksSlice';
import { planRemoved, startPlan } from '../../redux/quran/readingPlanSlice';
import { completeScope, relocateFullScope, saveReading } from '../../redux/quran/readingThunks';
import { fontScaleStepped, settingsChanged } from '../../redux/settingsSlice';
import { addDays } from '../../utils/dates';
import { getScopeRange, SCOPE_IDS } from '../../utils/quran/scopes';
import { getPageNumber } from '../../utils/quran/verseReference';
import { finishSet } from './adhkar';

const CITIES = [
  { name: 'مكة المكرمة', lat: 21.43, lon: 39.83, tz: 'Asia/Riyadh', country: 'SA' },
  { name: 'ترومسو', lat: 69.65, lon: 18.96, tz: 'Europe/Oslo', country: 'NO' },
];

const category = fc.constantFrom(...SET_CATEGORIES);
const index = fc.nat(40);
const verseIndex = fc.nat(VERSE_COUNT - 1);
const scope = fc.constantFrom(...SCOPE_IDS);
const id = fc.constantFrom('first', 'second', 'third');
const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });
const repeat = fc.integer({ min: 1, max: 4 });
const phrases = fc.uniqueArray(fc.record({ id, text, target: repeat }, { noNullPrototype: true }), {
  minLength: 1,
  selector: (phrase) => phrase.id,
});

const pickItem = (items, itemIndex) => items[itemIndex % items.length];
const dispatchWith =
  (createAction) =>
  (store, ...args) =>
    store.dispatch(createAction(...args));
const dispatchForEntry = (createThunk) =>
  dispatchWith((name, entryIndex) => createThunk(name, pickItem(SET_SUMMARIES[name], entryIndex)));
const dispatchForSequence = (createAction) => (store, sequenceIndex, changes) => {
  const sequence = pickItem(store.getState().sequences, sequenceIndex);
  if (sequence) store.dispatch(createAction(sequence, changes));
};

function readVerses(store, scopeId, startOffset, verseCount) {
  const first = getScopeRange(scopeId).first + startOffset;
  const endIndex = first + verseCount;
  const passedRanges = [{ first, last: endIndex - 1 }];
  store.dispatch(
    saveReading({ scopeId, verseIndex: endIndex, nextPage: getPageNumber(endIndex), passedRanges }),
  );
}

function startPlanToday(store, dayCount) {
  const { today } = store.getState().session;
  store.dispatch(startPlan({ startDate: today, endDate: addDays(today, dayCount) }));
}

/** Each action is `[run(store, ...args), ...arbitraries of args]`. */
const ACTIONS = {
  countDhikr: [dispatchForEntry(progressThunks.countDhikr), category, index],
  finishDhikr: [dispatchForEntry(progressThunks.finishDhikr), category, index],
  undoDhikr: [dispatchForEntry(progressThunks.undoDhikr), category, index],
  finishSet: [finishSet, category],
  finishMorning: [finishSet, fc.constant('morning'), fc.nat(1)],
  resetSet: [dispatchWith(progressThunks.resetAdhkar), category],
  closeReader: [dispatchWith(progressThunks.closeReader), category],
  hideWeak: [dispatchWith(progressThunks.setHideWeakAdhkar), fc.boolean()],
  toggleFavourite: [dispatchWith(favouriteToggled), id],
  saveCustomDhikr: [dispatchWith(customDhikrSaved), fc.record({ id, text, repeat })],
  deleteCustomDhikr: [dispatchWith(customDhikrDeleted), id],
  sendToCounter: [dispatchWith(sendToCounter), fc.record({ text, repeat })],
  countBead: [dispatchWith(countBead)],
  undoBead: [dispatchWith(undoBead)],
  resetCounter: [dispatchWith(counterReset)],
  addSequence: [dispatchWith(addSequence), fc.record({ name: text, phrases })],
  editSequence: [
    dispatchForSequence((sequence, changes) => updateSequence({ ...sequence, ...changes })),
    index,
    fc.record({ phrases }),
  ],
  deleteSequence: [dispatchForSequence((sequence) => sequenceDeleted(sequence.id)), index],
  activateSequence: [
    (store, sequenceIndex) =>
      store.dispatch(sequenceActivated(pickItem(selectSequences(store.getState()), sequenceIndex).id)),
    index,
  ],
  stepFontScale: [dispatchWith(fontScaleStepped), fc.integer({ min: -9, max: 9 })],
  changeMethod: [dispatchWith((method) => settingsChanged({ method })), fc.constantFrom(...METHOD_IDS)],
  adjustIsha: [
    dispatchWith((isha) => settingsChanged({ adjustments: { ...NO_ADJUSTMENTS, isha } })),
    fc.integer({ min: -30, max: 30 }),
  ],
  changeLeadMinutes: [dispatchWith((leadMinutes) => alertsChanged({ leadMinutes })), fc.nat(60)],
  chooseCity: [dispatchWith(chooseCity), fc.constantFrom(...CITIES)],
  readVerses: [readVerses, scope, index, fc.integer({ min: 1, max: 30 })],
  relocateFullScope: [dispatchWith(relocateFullScope), verseIndex],
  completeScope: [dispatchWith(completeScope), scope],
  toggleBookmark: [dispatchWith(bookmarkToggled), verseIndex],
  startPlan: [startPlanToday, index],
  removePlan: [dispatchWith(planRemoved)],
};

/** An arbitrary `[name, ...args]` for runUserAction. */
export const userActionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [, ...args]]) => fc.tuple(fc.constant(name), ...args)),
);

export function runUserAction(store, [name, ...args]) {
  const [runAction] = ACTIONS[name];
  return runAction(store, ...args);
}
