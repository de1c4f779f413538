import { SET_CATEGORIES } from '../constants/adhkarCategories';
import { SCOPE_IDS } from '../utils/quran/scopes';
import { parseVerseReference } from '../utils/quran/verseReference';

// Route names match the keys of screens/screenLoaders. A `path` is the same in a browser and under aasal://.

export const TABS_ROUTE_NAME = 'Tabs';

export const TAB_ROUTES = {
  Home: { path: '', icon: 'home' },
  Adhkar: { path: 'adhkar', icon: 'list' },
  Counter: { path: 'counter', icon: 'beads' },
  Quran: { path: 'quran', icon: 'book-open' },
  Prayer: { path: 'prayer', icon: 'clock' },
};

/** `tab` is where Back leads from a link. A link whose params fail `isValid` leads Home. */
export const STACK_ROUTES = {
  AdhkarSet: {
    path: 'adhkar/:category',
    tab: 'Adhkar',
    isValid: ({ category }) => SET_CATEGORIES.includes(category),
  },
  SupplicationGroups: { path: 'adhkar/supplication', tab: 'Adhkar' },
  SupplicationGroup: { path: 'adhkar/supplication/:groupId', tab: 'Adhkar' },
  SupplicationChapter: { path: 'adhkar/chapter/:chapterId', tab: 'Adhkar' },
  AdhkarSearch: { path: 'adhkar/search', tab: 'Adhkar' },
  Favourites: { path: 'adhkar/favourites', tab: 'Adhkar' },
  CustomAdhkar: { path: 'adhkar/custom', tab: 'Adhkar' },
  CustomDhikrEditor: { path: 'adhkar/custom/edit', tab: 'Adhkar' },
  Sequences: { path: 'sequences', tab: 'Counter' },
  SequenceEditor: { path: 'sequences/edit', tab: 'Counter' },
  QuranScope: { path: 'quran/:scopeId', tab: 'Quran', isValid: ({ scopeId }) => SCOPE_IDS.includes(scopeId) },
  QuranLookup: {
    path: 'quran/:surah/:ayah',
    tab: 'Quran',
    isValid: (params) => parseVerseReference(params) !== null,
  },
  QuranSearch: { path: 'quran/search', tab: 'Quran' },
  Bookmarks: { path: 'quran/bookmarks', tab: 'Quran' },
  ReadingPlan: { path: 'quran/plan', tab: 'Quran' },
  Qibla: { path: 'qibla', tab: 'Prayer' },
  Location: { path: 'prayer/location', tab: 'Prayer' },
  MonthTable: { path: 'prayer/month', tab: 'Prayer' },
  MosqueMatch: { path: 'prayer/mosque', tab: 'Prayer' },
  Streak: { path: 'streak', tab: 'Home' },
  Settings: { path: 'settings', tab: 'Home' },
  PrayerCalculation: { path: 'settings/prayer', tab: 'Home' },
  PrayerMethod: { path: 'settings/prayer/method', tab: 'Home' },
  PrayerAdjustments: { path: 'settings/prayer/adjustments', tab: 'Home' },
  Reminders: { path: 'settings/reminders', tab: 'Home' },
  PrayerAlerts: { path: 'settings/alerts', tab: 'Home' },
  Backup: { path: 'backup', tab: 'Home' },
  About: { path: 'about', tab: 'Home' },
};
