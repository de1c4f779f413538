import { createSlice } from '@reduxjs/toolkit';
import { FONT_SCALE } from '../constants/scales';
import { clampNumber } from '../utils/numbers';

const settingsSlice = createSlice({
  name: 'settings',
  // The state of every persisted slice is preloaded from its record; the schema holds the defaults.
  initialState: null,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    fontScaleStepped(state, { payload: stepCount }) {
      const fontScale = Number((state.fontScale + stepCount * FONT_SCALE.step).toFixed(1));
      state.fontScale = clampNumber(fontScale, FONT_SCALE.min, FONT_SCALE.max);
    },
  },
});

export const { settingsChanged, fontScaleStepped } = settingsSlice.actions;
export default settingsSlice.reducer;

export const selectSettings = (state) => state.settings;

/** `purpose` is "tap", "target" or "aligned". */
export const playHaptic =
  (purpose) =>
  (dispatch, getState, { haptics }) => {
    if (selectSettings(getState()).haptics) haptics.play(purpose);
  };
