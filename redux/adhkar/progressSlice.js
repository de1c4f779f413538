import { createSlice } from '@reduxjs/toolkit';
import { CATEGORIES } from '../../constants/adhkarCategories';
import { isProgressExpired } from '../../utils/adhkar/progress';
import { setCompleted } from '../actions';
import { selectCurrentPrayer } from '../prayer/prayerSelectors';
import { selectToday } from '../sessionSlice';

/** Maps a category to its progress (see utils/adhkar/progress), or to null before its first tap. */
const progressSlice = createSlice({
  name: 'progress',
  initialState: {},
  reducers: {
    progressChanged(state, { payload: { category, progress } }) {
      state[category] = progress;
    },
    progressCleared(state, { payload: category }) {
      state[category] = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(setCompleted, progressSlice.caseReducers.progressChanged);
  },
});

export const { progressChanged, progressCleared } = progressSlice.actions;
export default progressSlice.reducer;

export const selectProgress = (state, category) => state.progress[category];
export const selectProgressDates = (state) =>
  Object.values(state.progress).flatMap((progress) => progress?.date ?? []);

function isFromEarlierPrayer(state, progress) {
  const currentPrayer = selectCurrentPrayer(state);
  return Boolean(currentPrayer) && Date.parse(progress.lastTapAt) < currentPrayer.timestamp;
}

export const clearExpiredProgress = (now) => (dispatch, getState) => {
  const state = getState();
  for (const category of CATEGORIES) {
    const progress = selectProgress(state, category);
    if (!progress) continue;

    const isExpired =
      isProgressExpired(progress, selectToday(state), now) ||
      (category === 'after_prayer' && isFromEarlierPrayer(state, progress));
    if (isExpired) dispatch(progressCleared(category));
  }
};
