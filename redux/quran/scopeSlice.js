import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { readingSaved, scopeCompleted, scopeRelocated } from '../actions';

/** Maps a scope id to its ReadingScope. */
const scopeSlice = createSlice({
  name: 'scope',
  initialState: {},
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(scopeCompleted, (state, { payload: { scopeId } }) => {
        state[scopeId].completions += 1;
      })
      .addMatcher(
        isAnyOf(readingSaved, scopeRelocated, scopeCompleted),
        (state, { payload: { scopeId, reference, updatedAt } }) => {
          if (scopeId) Object.assign(state[scopeId], reference, { updatedAt });
        },
      );
  },
});

export default scopeSlice.reducer;

export const selectScopes = (state) => state.scope;
export const selectScope = (state, scopeId) => state.scope[scopeId];
