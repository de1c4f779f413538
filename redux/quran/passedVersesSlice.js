import { createSlice } from '@reduxjs/toolkit';
import { countDistinctVerses, mergeRanges } from '../../utils/quran/verseRanges';
import { versesPassed } from '../actions';
import { selectToday } from '../sessionSlice';

/** The verse ranges passed on the latest day of reading, so that the log counts each verse once a day. */
const passedVersesSlice = createSlice({
  name: 'passedVerses',
  initialState: null,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(versesPassed, (state, { payload: { date, ranges } }) => ({ date, ranges }));
  },
});

export default passedVersesSlice.reducer;

export const logPassedVerses = (passedRanges) => (dispatch, getState) => {
  const { passedVerses } = getState();
  const date = selectToday(getState());
  const previousRanges = passedVerses?.date === date ? passedVerses.ranges : [];
  const ranges = mergeRanges([...previousRanges, ...passedRanges]);
  const addedCount = countDistinctVerses(ranges) - countDistinctVerses(previousRanges);
  if (addedCount > 0) dispatch(versesPassed({ date, ranges, addedCount }));
};
