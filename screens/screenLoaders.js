/** Every screen except Home, by route name. A screen's code is evaluated when it is first opened. */
export const SCREEN_LOADERS = {
  Onboarding: () => require('./OnboardingScreen'),
  Adhkar: () => require('./adhkar/CategoriesScreen'),
  AdhkarSet: () => require('./adhkar/AdhkarSetScreen'),
  SupplicationGroups: () => require('./adhkar/SupplicationGroupsScreen'),
  SupplicationGroup: () => require('./adhkar/SupplicationGroupScreen'),
  SupplicationChapter: () => require('./adhkar/SupplicationChapterScreen'),
  AdhkarSearch: () => require('./adhkar/AdhkarSearchScreen'),
  Favourites: () => require('./adhkar/FavouritesScreen'),
  CustomAdhkar: () => require('./adhkar/CustomAdhkarScreen'),
  CustomDhikrEditor: () => require('./adhkar/CustomDhikrEditorScreen'),
  Counter: () => require('./counter/CounterScreen'),
  Sequences: () => require('./counter/SequencesScreen'),
  SequenceEditor: () => require('./counter/SequenceEditorScreen'),
  Quran: () => require('./quran/QuranIndexScreen'),
  QuranScope: () => require('./quran/QuranScopeScreen'),
  QuranLookup: () => require('./quran/QuranLookupScreen'),
  QuranSearch: () => require('./quran/QuranSearchScreen'),
  Bookmarks: () => require('./quran/BookmarksScreen'),
  ReadingPlan: () => require('./quran/ReadingPlanScreen'),
  Prayer: () => require('./prayer/PrayerScreen'),
  Qibla: () => require('./prayer/QiblaScreen'),
  Location: () => require('./prayer/LocationScreen'),
  MonthTable: () => require('./prayer/MonthTableScreen'),
  MosqueMatch: () => require('./prayer/MosqueMatchScreen'),
  PrayerCalculation: () => require('./prayer/PrayerCalculationScreen'),
  PrayerMethod: () => require('./prayer/PrayerMethodScreen'),
  PrayerAdjustments: () => require('./prayer/PrayerAdjustmentsScreen'),
  Reminders: () => require('./alerts/RemindersScreen'),
  PrayerAlerts: () => require('./alerts/PrayerAlertsScreen'),
  Streak: () => require('./StreakScreen'),
  Settings: () => require('./SettingsScreen'),
  Backup: () => require('./BackupScreen'),
  About: () => require('./AboutScreen'),
};

/** An import is evaluated on first use, so the first adhkar reader would otherwise wait for Reanimated. */
export function preloadReaderCode() {
  SCREEN_LOADERS.AdhkarSet();
  require('react-native-reanimated');
}
