export const SPACE = { xs: 5, sm: 10, md: 15, lg: 20 };
export const RADIUS = { sm: 8, md: 10, lg: 15, full: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_COLUMN_WIDTH = 640;
export const HEADER_HEIGHT = 64;

export const READING_FONT_SIZE = 26;
export const LINE_HEIGHT_RATIOS = { quran: 2.45, prose: 2.1 };
export const FONT_SCALE = { min: 0.8, max: 1.6, step: 0.1 };

/** Upper limit of the system text scale inside fixed-size shapes, and on top of FONT_SCALE. */
export const MAX_FIXED_TEXT_SCALE = 1.3;
