export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
export const OBLIGATORY_PRAYERS = TIME_NAMES.filter((name) => name !== 'sunrise');

/**
 * Angles are degrees below the horizon. A method has either `ishaAngle` or `ishaMinutes` (after Maghrib).
 * `offsets` are minutes that the authority adds. docs/prayer.md gives the measured error of each method.
 */
export const PRAYER_METHODS = {
  mwl: { fajrAngle: 18, ishaAngle: 17 },
  umm_al_qura: { fajrAngle: 18.5, ishaMinutes: 90, ramadanIshaMinutes: 120, countries: ['SA'] },
  egyptian: { fajrAngle: 19.5, ishaAngle: 17.5, countries: ['EG', 'LB'] },
  karachi: { fajrAngle: 18, ishaAngle: 18, countries: ['PK', 'IN', 'BD', 'AF', 'PS', 'LY'] },
  isna: { fajrAngle: 15, ishaAngle: 15, countries: ['US', 'CA'] },
  uae: {
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    offsets: { sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3 },
    countries: ['AE'],
  },
  qatar: { fajrAngle: 18, ishaMinutes: 90, offsets: { maghrib: 2 }, countries: ['QA'] },
  kuwait: { fajrAngle: 18, ishaAngle: 17.5, countries: ['KW'] },
  morocco: {
    fajrAngle: 19,
    ishaAngle: 17,
    offsets: { sunrise: -3, dhuhr: 5, maghrib: 4 },
    countries: ['MA'],
  },
  turkey: {
    fajrAngle: 18,
    ishaAngle: 17,
    offsets: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
    countries: ['TR'],
  },
  singapore: { fajrAngle: 20, ishaAngle: 18, offsets: { dhuhr: 1 }, countries: ['SG'] },
  malaysia: { fajrAngle: 18, ishaAngle: 18, countries: ['MY'] },
  indonesia: {
    fajrAngle: 20,
    ishaAngle: 18,
    offsets: { fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    countries: ['ID'],
  },
  jordan: { fajrAngle: 18, ishaAngle: 18, offsets: { maghrib: 5 }, countries: ['JO'] },
  algeria: { fajrAngle: 18, ishaAngle: 17, offsets: { maghrib: 3 }, countries: ['DZ'] },
  tunisia: { fajrAngle: 18, ishaAngle: 18, offsets: { dhuhr: 7, maghrib: 2 }, countries: ['TN'] },
  oman: { fajrAngle: 18, ishaAngle: 18, offsets: { dhuhr: 5, asr: 5, maghrib: 5 }, countries: ['OM'] },
};
export const METHOD_IDS = Object.keys(PRAYER_METHODS);
export const FALLBACK_METHOD_ID = 'mwl';

export const ASR_RULES = ['standard', 'hanafi'];
export const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF'];

export const MAX_ADJUSTMENT_MINUTES = 30;
export const NO_ADJUSTMENTS = Object.fromEntries(TIME_NAMES.map((name) => [name, 0]));
export const MAX_HIJRI_OFFSET_DAYS = 2;
