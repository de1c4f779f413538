/** The sets that a DailyLog records, with the log field of each. */
export const LOG_FIELD_BY_CATEGORY = {
  morning: 'morningDone',
  evening: 'eveningDone',
  bedtime: 'bedtimeDone',
};
export const DAILY_CATEGORIES = Object.keys(LOG_FIELD_BY_CATEGORY);

/** The categories that open as one list. Supplications open by group and chapter instead. */
export const SET_CATEGORIES = [...DAILY_CATEGORIES, 'after_prayer', 'ruqyah'];
export const CATEGORIES = [...SET_CATEGORIES, 'supplication'];
