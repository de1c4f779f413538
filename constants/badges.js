/** Streak length, in days, that earns each badge. */
export const BADGE_DAYS = { d3: 3, d7: 7, d30: 30, d100: 100 };
export const BADGE_IDS = Object.keys(BADGE_DAYS);
