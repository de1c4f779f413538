import { createSelector, createSlice } from '@reduxjs/toolkit';

const customAdhkarSlice = createSlice({
  name: 'customAdhkar',
  initialState: [],
  reducers: {
    /** Adds `{ id, text, repeat }`, or replaces the dhikr that has its id. */
    customDhikrSaved(state, { payload: dhikr }) {
      const index = state.findIndex(({ id }) => id === dhikr.id);
      if (index === -1) state.push(dhikr);
      else state[index] = dhikr;
    },
    customDhikrDeleted: (state, { payload: id }) => state.filter((dhikr) => dhikr.id !== id),
  },
});

export const { customDhikrSaved, customDhikrDeleted } = customAdhkarSlice.actions;
export default customAdhkarSlice.reducer;

/** The user's supplications in the shape of bundled entries. */
export const selectCustomEntries = createSelector([(state) => state.customAdhkar], (customAdhkar) =>
  customAdhkar.map((dhikr) => ({ ...dhikr, category: 'supplication', isCustom: true })),
);
