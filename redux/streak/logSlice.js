import { createSlice } from '@reduxjs/toolkit';
import { LOG_FIELD_BY_CATEGORY } from '../../constants/adhkarCategories';
import { beadCounted, beadUndone, setCompleted, versesPassed } from '../actions';
import { createStateFromRecords } from '../records';
import { selectToday } from '../sessionSlice';

/** Maps a date to its DailyLog. Holds only the dates that have been loaded. */
const logSlice = createSlice({
  name: 'log',
  initialState: {},
  reducers: {
    logsLoaded: (state, { payload: logsByDate }) => ({ ...logsByDate, ...state }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(setCompleted, (state, { payload: { category, progress } }) => {
        state[progress.date][LOG_FIELD_BY_CATEGORY[category]] = true;
      })
      .addCase(beadCounted, (state, { payload: { date } }) => {
        state[date].beads += 1;
      })
      .addCase(beadUndone, (state, { payload: { date } }) => {
        state[date].beads = Math.max(0, state[date].beads - 1);
      })
      .addCase(versesPassed, (state, { payload: { date, addedCount } }) => {
        state[date].quranVerses += addedCount;
      });
  },
});

export const { logsLoaded } = logSlice.actions;
export default logSlice.reducer;

export const selectLogs = (state) => state.log;
export const selectTodayLog = (state) => state.log[selectToday(state)];

export const loadLogs =
  (dates) =>
  async (dispatch, getState, { persistence }) => {
    const names = [...new Set(dates)]
      .filter((date) => !selectLogs(getState())[date])
      .map((date) => `log:${date}`);
    if (names.length === 0) return;
    const values = await persistence.readRecords(names);
    dispatch(logsLoaded(createStateFromRecords(names, values).log));
  };
