import { createReducer } from '@reduxjs/toolkit';
import { getDisplayedStreak } from '../../utils/streak';
import { setCompleted } from '../actions';
import { selectToday } from '../sessionSlice';

export default createReducer(null, (builder) => {
  builder.addCase(setCompleted, (state, { payload }) => payload.streak);
});

export const selectStreak = (state) => state.streak;
export const selectCurrentStreak = (state) => getDisplayedStreak(state.streak, selectToday(state));
export const selectBestStreak = (state) => Math.max(state.streak.best, state.streak.current);
