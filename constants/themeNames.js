/** The keys of palettes.json, and the setting that follows the phone. */
export const THEME_NAMES = ['light', 'night', 'system'];
