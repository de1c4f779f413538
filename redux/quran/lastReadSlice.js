import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { FULL_SCOPE_ID, isScopeStarted } from '../../utils/quran/scopes';
import { readingSaved, scopeCompleted, scopeRelocated } from '../actions';
import { selectScopes } from './scopeSlice';

const toLastRead = (state, { payload: { scopeId, reference } }) => ({ scopeId, ...reference });

const lastReadSlice = createSlice({
  name: 'lastRead',
  initialState: null,
  reducers: { readerFocused: toLastRead },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(readingSaved, scopeRelocated, scopeCompleted), toLastRead);
  },
});

export const { readerFocused } = lastReadSlice.actions;
export default lastReadSlice.reducer;

function findLatestScopeId(scopes) {
  const getTimestamp = (scope) => Date.parse(scope.updatedAt) || 0;
  const startedScopes = Object.values(scopes).filter(isScopeStarted);
  return startedScopes.sort((first, second) => getTimestamp(second) - getTimestamp(first))[0]?.id;
}

/** Returns `{ scopeId, surah, ayah, isFirstReading }`: what "Continue" opens. A scope's own record wins. */
export const selectResumeTarget = createSelector(
  [(state) => state.lastRead, selectScopes],
  (lastRead, scopes) => {
    if (lastRead && !lastRead.scopeId) return { ...lastRead, isFirstReading: false };

    const scopeId = lastRead?.scopeId ?? findLatestScopeId(scopes);
    const { id, surah, ayah } = scopes[scopeId ?? FULL_SCOPE_ID];
    return { scopeId: id, surah, ayah, isFirstReading: !scopeId };
  },
);
