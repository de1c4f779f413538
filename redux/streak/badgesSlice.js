import { createReducer } from '@reduxjs/toolkit';
import { setCompleted } from '../actions';

export default createReducer([], (builder) => {
  builder.addCase(setCompleted, (state, { payload }) => {
    state.push(...payload.newBadges);
  });
});

export const selectBadges = (state) => state.badges;
